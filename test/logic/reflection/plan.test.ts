import { chunk, countBy, range } from 'es-toolkit';
import { readPassage } from '../../../app/db/bible';
import { bundledDb } from '../../../app/db/bundled';
import { readPlanItem } from '../../../app/db/plan';
import { testamentOf } from '../../../core/scripture/books';
import { entryProblem, formatRef, refsOverlap } from '../../../core/scripture/passageRef';
import { createNodeDatabases } from '../../../dev/node/databases';

const bundled = bundledDb(createNodeDatabases());
let plan;
beforeAll(async () => {
  plan = await Promise.all(range(364).map((day) => readPlanItem(bundled, day)));
});

const daysWhere = (isWrong) => plan.filter(isWrong).map(({ ref }) => formatRef(ref));
const prose = ({ teaching, prayer }) => `${teaching} ${prayer}`;
const wordCount = (text) => text.split(/\s+/).length;
const bare = (text) => ` ${(text.toLowerCase().replaceAll('’', '').match(/\w+/g) ?? []).join(' ')} `;
const repeatsIn = (values) =>
  Object.entries(countBy(values, (value) => value)).flatMap(([value, times]) => (times > 1 ? [value] : []));

test('it has 52 themes of seven days each, and then begins again', async () => {
  const weeks = chunk(plan, 7).map((week) => [...new Set(week.map(({ theme }) => theme))]);
  expect(weeks.filter((themes) => themes.length !== 1)).toEqual([]);
  expect(repeatsIn(weeks.flat())).toEqual([]);
  expect(plan.map(({ dayIndex }) => dayIndex)).toEqual(range(364));
  expect(await readPlanItem(bundled, 364 + 5)).toEqual(plan[5]);
  expect(await readPlanItem(bundled, -1)).toEqual(plan[363]);
});

test('each testament has at least a third of the days', () => {
  const days = countBy(plan, ({ ref }) => testamentOf(ref.book));
  expect(Math.min(days.old, days.new)).toBeGreaterThan(364 / 3);
});

test.each(['WEB', 'KJV'])('every passage is short, and whole in the %s', async (translation) => {
  for (const { ref } of plan) {
    const length = ref.verseEnd - ref.verseStart + 1;
    expect(entryProblem(ref)).toBeNull();
    expect(length).toBeLessThanOrEqual(6);
    expect(await readPassage(bundled, translation, ref)).toHaveLength(length);
  }
});

test('no verse is read on two days', () => {
  expect(daysWhere((day) => plan.some((other) => other !== day && refsOverlap(day.ref, other.ref)))).toEqual(
    [],
  );
});

test('teachings have 80 to 130 words, and prayers 30 to 60', () => {
  expect(daysWhere(({ teaching }) => wordCount(teaching) < 80 || wordCount(teaching) > 130)).toEqual([]);
  expect(daysWhere(({ prayer }) => wordCount(prayer) < 30 || wordCount(prayer) > 60)).toEqual([]);
});

test('no sentence but “Amen” is used twice', () => {
  const sentences = plan.flatMap((day) => prose(day).split(/(?<=[.?!]”?)\s+/));
  expect(repeatsIn(sentences.map(bare))).toEqual([' amen ']);
});

test('words in quotation marks are in that day’s passage', async () => {
  const quotations = [];
  for (const day of plan) {
    const passage = bare((await readPassage(bundled, 'WEB', day.ref)).map(({ text }) => text).join(' '));
    for (const [words] of prose(day).matchAll(/“[^”]*”/g)) {
      quotations.push({ words, found: passage.includes(bare(words)) });
    }
  }
  expect(quotations.length).toBeGreaterThan(100);
  expect(quotations.filter(({ found }) => !found)).toEqual([]);
  expect(daysWhere((day) => /["'‘“”]/.test(prose(day).replace(/“[^“”]*”/g, '')))).toEqual([]);
});

test('no day is tied to a weekday or a feast', () => {
  const dated =
    /\b((Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)days?|weekend|Christmas|Easter|Lent|Advent|New Year)\b/;
  expect(daysWhere((day) => dated.test(`${day.theme} ${prose(day)}`))).toEqual([]);
});
