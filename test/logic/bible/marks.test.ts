import { range } from 'es-toolkit';
import fc from 'fast-check';
import {
  deleteMark,
  listMarks,
  marksInChapter,
  paintPassage,
  restoreMark,
  savePassage,
  writeVerseNote,
} from '../../../app/db/bibleMarks';
import { filterMarks } from '../../../app/screens/saved/markFilter';
import { colorThroughout, HIGHLIGHT_COLORS, repaint } from '../../../core/scripture/highlights';
import { formatRef } from '../../../core/scripture/passageRef';
import { includesVerse } from '../../../core/scripture/reading';
import { ref } from '../../support/bible';
import { testContext } from '../../support/ports';

const now = new Date(2027, 0, 10);
const john = (first, last?) => ref('JHN', 3, first, last);

let library;
beforeEach(async () => {
  ({ library } = await testContext());
});

const paint = (passage, color) => library.transaction((tx) => paintPassage(tx, passage, color, now));
const strokes = async () =>
  (await listMarks(library.db)).map((mark) => `${formatRef(mark.ref)} ${mark.color}`);

test('a new color splits the highlight under it, and the same color joins it', async () => {
  await paint(john(1, 9), 'yellow');
  await paint(john(4, 5), 'blue');
  expect(await strokes()).toEqual(['John 3:1–3 yellow', 'John 3:4–5 blue', 'John 3:6–9 yellow']);
  const { highlights } = await marksInChapter(library.db, 'JHN', 3);
  expect(
    [john(4, 5), john(3, 4), john(9, 10)].map((passage) => colorThroughout(highlights, passage)),
  ).toEqual(['blue', null, null]);

  await paint(john(3, 6), 'yellow');
  expect(await strokes()).toEqual(['John 3:1–9 yellow']);
  await paint(john(8, 12), null);
  expect(await strokes()).toEqual(['John 3:1–7 yellow']);
});

test('after any painting, each verse has exactly the last color given to it', () => {
  const stroke = fc.tuple(
    fc.integer({ min: 1, max: 8 }),
    fc.nat(4),
    fc.constantFrom(...HIGHLIGHT_COLORS, null),
  );
  fc.assert(
    fc.property(fc.array(stroke), (given) => {
      const steps = given.map(([first, more, color]) => ({
        ref: john(first, first + more),
        color,
        createdAt: 0,
      }));
      const painted = steps.reduce((existing, step) => {
        const { removed, added } = repaint(existing, step);
        return [...existing.filter((old) => !removed.includes(old)), ...added];
      }, []);
      for (const verse of range(1, 13)) {
        const colorsOn = (list) =>
          list.filter((item) => includesVerse(item.ref, verse)).map(({ color }) => color);
        expect(colorsOn(painted)).toEqual(colorsOn(steps).slice(-1).filter(Boolean));
      }
    }),
    { seed: 3 },
  );
});

test('a chapter’s marks leave out its neighbors’', async () => {
  for (const passage of [ref('JHN', 2, 25), john(1), john(36), ref('JHN', 4, 1), ref('1JN', 3, 1)])
    await paint(passage, 'pink');
  const { highlights } = await marksInChapter(library.db, 'JHN', 3);
  expect(highlights.map((mark) => mark.ref)).toEqual([john(1), john(36)]);
});

test('a passage is saved once, and keeps its label unless given another', async () => {
  await savePassage(library.db, john(16), now, '  For Anna ');
  await savePassage(library.db, john(16), now);
  expect(await listMarks(library.db)).toMatchObject([{ kind: 'passage', label: 'For Anna' }]);
  await expect(savePassage(library.db, john(16), now, 'x'.repeat(81))).rejects.toThrow('80 characters');
  await savePassage(library.db, john(16), now, ' ');
  expect(await listMarks(library.db)).toMatchObject([{ label: null }]);
});

test('a verse note is rewritten in place, and never emptied', async () => {
  await writeVerseNote(library.db, { ref: john(16), text: 'first' }, now);
  const [note] = await listMarks(library.db);
  const later = new Date(2027, 1, 1);
  await writeVerseNote(library.db, { ...note, text: 'second' }, later);
  await expect(writeVerseNote(library.db, { ...note, text: ' \n' }, now)).rejects.toThrow('Write something');
  await expect(writeVerseNote(library.db, { ...note, text: 'x'.repeat(10_001) }, now)).rejects.toThrow(
    '10,000',
  );
  expect(await listMarks(library.db)).toEqual([{ ...note, text: 'second', updatedAt: later.getTime() }]);
});

test('each kind of mark comes back as it was after Undo', async () => {
  await paint(john(1, 2), 'green');
  await savePassage(library.db, john(3), new Date(2026, 5, 1), 'Born again');
  await writeVerseNote(library.db, { ref: john(4), text: 'How?' }, new Date(2026, 6, 1));
  const before = await listMarks(library.db);
  expect(before.map(({ kind }) => kind)).toEqual(['highlight', 'note', 'passage']);

  for (const mark of before) await deleteMark(library.db, mark);
  expect(await listMarks(library.db)).toEqual([]);
  for (const mark of before) await library.transaction((tx) => restoreMark(tx, mark));
  expect(await listMarks(library.db)).toEqual(before.map((mark) => ({ ...mark, id: expect.any(String) })));
});

test('among 500 verse notes, Saved finds the one with a word, however it is typed', async () => {
  await library.transaction(async (tx) => {
    for (const day of range(499))
      await writeVerseNote(tx, { ref: john(1 + (day % 36)), text: `Day ${day}` }, now);
    await writeVerseNote(tx, { ref: ref('RUT', 1, 16, 17), text: 'Read at Zoë’s wedding, 100%' }, now);
  });
  await paint(john(1), 'blue');
  await paint(john(2), 'pink');
  const marks = await listMarks(library.db);
  const found = (filter) =>
    filterMarks(marks, { kind: 'all', color: 'any', typed: '', ...filter }).map((mark) =>
      formatRef(mark.ref),
    );

  for (const typed of ["ZOE'S wedd", 'zoes', '%', 'ruth 1:16-17'])
    expect(found({ typed })).toEqual(['Ruth 1:16–17']);
  expect(found({ kind: 'passage', typed: 'wedding' })).toEqual([]);
  expect(found({ kind: 'highlight', color: 'pink' })).toEqual(['John 3:2']);
});
