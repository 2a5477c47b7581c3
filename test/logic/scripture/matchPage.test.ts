import fc from 'fast-check';
import { seededRandom } from '../../../bench/measure';
import { readPassageText } from '../../../app/db/bible';
import { bundledDb } from '../../../app/db/bundled';
import { scanIndexIn } from '../../../app/db/scanIndex';
import { entryProblem, formatRef, refsOverlap, wholeChapter } from '../../../core/scripture/passageRef';
import { matchPage } from '../../../core/scripture/scan/matchPage';
import { createNodeDatabases } from '../../../dev/node/databases';
import { printedPage } from '../../../dev/sample/printedPage';

const db = bundledDb(createNodeDatabases());
const index = scanIndexIn(db);

async function match(text) {
  const { refs, unsure } = await matchPage(index, text);
  const [best, ...others] = refs.map(formatRef);
  return { best, others, unsure };
}

// In wording of our own, which no bundled translation has.
const ZACCHAEUS = `2 A man there named Zacchaeus, a chief tax
collector, was wealthy. * He was trying to see who
Jesus was, but being short he could not because
of the crowd. 4So he ran ahead and climbed a syca-
more tree to see him, since he would pass that way.`;

test.each([
  ['by itself', ZACCHAEUS],
  ['under a running head and a heading', `1043 LUKE 18:35\nJesus Comes to a Rich Man’s House\n${ZACCHAEUS}`],
  ['under a running head that spans the page', `LUKE 19:1–27\n${ZACCHAEUS}`],
  [
    'above footnotes',
    `${ZACCHAEUS}\na 19:4 See Amos 7:14 b 19:5 Or hurry and come down, for today I must stay`,
  ],
  [
    'beside a sliver of the next column',
    `${ZACCHAEUS}\n5 When Jesus\nlooked up and\n“Zacchaeus, hu\ntoday I must st`,
  ],
  ['under a reference that its words contradict', `John 3:16\n${ZACCHAEUS}`],
  ['with its left edge cropped', ZACCHAEUS.replace(/^.../gm, '')],
])('another translation is found %s', async (_, text) => {
  expect(await match(text)).toMatchObject({ best: 'Luke 19:2–4', unsure: false });
});

test.each([
  ['John 3:16 For God so loved…', 'John 3:16'],
  ['Romans 12:1-2', 'Romans 12:1–2'],
  ['| John 4:19', '1 John 4:19'],
  ['John 3;l6', 'John 3:16'],
  ['Love is patient and is kind…\n1 Corinthians 13:4–7', '1 Corinthians 13:4–7'],
])('the printed reference in %j is taken as it stands', async (text, best) => {
  expect(await match(text)).toMatchObject({ best, unsure: false });
});

test.each([
  ['misread letters', 'Tbe L0RD is rny sbepherd', 'Psalm 23:1'],
  ['newer words', 'Consider it joy, brothers and sisters, when you meet trials', 'James 1:2'],
])('one verse is found through %s', async (_, text, best) => {
  expect(await match(text)).toMatchObject({ best });
});

test('words that two passages share are unsure, unless a reference settles it', async () => {
  const saying = 'For where your treasure is, there your heart will be also.';
  const { best, others, unsure } = await match(saying);
  expect([best, others[0]].sort()).toEqual(['Luke 12:34', 'Matthew 6:21']);
  expect(unsure).toBe(true);
  expect(await match(`${saying}\nLuke 12:34`)).toMatchObject({ best: 'Luke 12:34', unsure: false });
});

test.each(['The Sower\n(Mark 4:3–8)', 'The Sower (Mark 4:3–8)'])(
  '%j above Matthew’s telling does not make it Mark’s',
  async (heading) => {
    const { text } = await readPassageText(db, 'WEB', {
      book: 'MAT',
      chapter: 13,
      verseStart: 3,
      verseEnd: 8,
    });
    expect(await match(`${heading}\n${text.replace(/(.{40,}?) /g, '$1\n')}`)).toMatchObject({
      best: 'Matthew 13:3–8',
      unsure: false,
    });
  },
);

test('names printed as they are said are read as names', async () => {
  const text =
    'And the name of the man was E-lim′e-lech, and the name of his wife Nā-ō’-mī, and the name of his two sons Mah′lon and Chil′i-on, Eph′rath-ites';
  expect(await match(text)).toMatchObject({ best: 'Ruth 1:2', unsure: false });
});

test('a list of readings offers them as printed', async () => {
  const text =
    'Order of Worship\nFirst Reading Isaiah 9:2-7\nSecond Reading Titus 2:11-14\nGospel Luke 2:1-20';
  expect(await match(text)).toEqual({
    best: 'Isaiah 9:2–7',
    others: ['Titus 2:11–14', 'Luke 2:1–20'],
    unsure: true,
  });
});

test('a paraphrase that shares under 0.6 of its words is unsure', async () => {
  const text = 'Philippians 4:13\nWhatever turns up, I can cope, thanks to the One powering me.';
  expect(await match(text)).toMatchObject({ best: 'Philippians 4:13', unsure: true });
});

test('a page that runs into the next chapter offers both parts, the fuller first', async () => {
  const parts = [
    { book: 'JON', chapter: 1, verseStart: 17, verseEnd: 17 },
    { book: 'JON', chapter: 2, verseStart: 1, verseEnd: 4 },
  ];
  const texts = await Promise.all(parts.map(async (ref) => (await readPassageText(db, 'KJV', ref)).text));
  const { best, others } = await match(texts.join('\n'));
  expect([best, others[0]]).toEqual(['Jonah 2:1–4', 'Jonah 1:17']);
});

test('a very long passage is cut to the 50 verses that can be sent', async () => {
  const { text } = await readPassageText(db, 'WEB', wholeChapter('PSA', 119));
  expect((await match(text)).best).toBe('Psalm 119:1–50');
});

test.each([
  '',
  ' \n~ |',
  'Preheat the oven to 180 degrees.\nWhisk the sugar and vanilla,\nthen fold in the cocoa.',
])('%j matches nothing', async (text) => expect((await match(text)).best).toBeUndefined());

test('a prayer in the Bible’s idiom is never a sure match', async () => {
  const prayer =
    'Lord our God, we give you thanks for this day.\nKeep us in your peace, forgive what we have done,\nand teach us to love one another. Amen.';
  expect((await match(prayer)).unsure).toBe(true);
});

test('reworded, misread pages from all over the Bible are found, and none is wrong without the flag', async () => {
  const random = seededRandom(9);
  const tally = { found: 0, exact: 0, wrongAndSure: 0 };
  for (let page = 0; page < 100; page++) {
    const { text, ref } = await printedPage(db, random, 2 + (page % 7));
    const { refs, unsure } = await matchPage(index, text);
    if (refs[0] && refsOverlap(refs[0], ref)) tally.found++;
    else if (!unsure) tally.wrongAndSure++;
    if (refs[0] && formatRef(refs[0]) === formatRef(ref)) tally.exact++;
  }
  expect(tally.found).toBeGreaterThanOrEqual(98);
  expect(tally.exact).toBeGreaterThanOrEqual(95);
  expect(tally.wrongAndSure).toBe(0);
});

test('any text gives at most three passages, each of which could be confirmed', async () => {
  const piece = fc.oneof(
    fc.constantFrom(...ZACCHAEUS.split(' '), 'Ps 119', 'NOT', '"', '\n'),
    fc.string({ unit: 'binary' }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(piece, { maxLength: 40, size: 'max' }), async (pieces) => {
      const { refs } = await matchPage(index, pieces.join(' '));
      return refs.length <= 3 && refs.every((ref) => entryProblem(ref) === null);
    }),
    { seed: 4, numRuns: 100 },
  );
});
