import { sql } from 'drizzle-orm';
import { correctAiResult } from '../../../app/db/aiResults';
import { countStaleNotes, listStaleParts } from '../../../app/db/noteIndex';
import { noteCountsByBook, notesInBook, sermonsInChapter } from '../../../app/db/noteReferences';
import { changeNote } from '../../../app/db/notes';
import { findNoteIds } from '../../../app/db/noteSearch';
import { aiResults, attachments, flashcards, notes } from '../../../app/db/schema';
import { createNoteIndexer, indexStaleNotes } from '../../../app/workflows/noteIndex/noteIndexer';
import { afterTest, testContext } from '../../support/ports';
import { addSermon, verses } from '../../support/sermons';

const now = new Date();
const SERMON = {
  id: 'a',
  title: 'No condemnation',
  preachedOn: '2026-11-01',
  userText: 'Opening\nRomans 8:1 and Psalm 23',
  paragraphTimes: [3, 95],
  photos: [{ text: 'Rom. 8:15', atSec: 400 }],
  cards: [{ front: 'Who?', back: 'Paul' }],
  spoken: { 900: 'All things work together.' },
  result: {
    references: [
      { ...verses('ROM', 8, 28), origin: 'source', atSec: 900 },
      { ...verses('ROM', 8, 31), origin: 'suggested' },
    ],
  },
};

async function indexed(...sermons) {
  const { library } = await testContext();
  for (const sermon of sermons) await addSermon(library.db, sermon);
  await indexStaleNotes(library);
  return library;
}

const romans8 = async (db) =>
  (await sermonsInChapter(db, 'ROM', 8)).map(({ ref, origin, atSec }) => [ref.verseStart, origin, atSec]);

test('a chapter lists what was typed, on a slide, heard and scanned, with its place in the audio', async () => {
  const study = {
    title: 'Study',
    source: 'scan',
    scanRef: verses('ROM', 8, 39),
    madeAt: new Date(2027, 1, 1),
  };
  const { db } = await indexed(SERMON, study);

  expect(await romans8(db)).toEqual([
    [1, 'typed', 95],
    [15, 'slide', 400],
    [28, 'heard', 900],
    [39, 'scanned', null],
  ]);
  expect(await sermonsInChapter(db, 'PSA', 23)).toMatchObject([
    {
      noteId: 'a',
      title: 'No condemnation',
      date: new Date(2026, 10, 1).getTime(),
      ref: verses('PSA', 23, 1, 6),
    },
  ]);
  expect(await sermonsInChapter(db, 'ROM', 9)).toEqual([]);
  expect(await noteCountsByBook(db)).toEqual({ PSA: 1, ROM: 2 });
  expect(await notesInBook(db, 'ROM')).toMatchObject([{ title: 'Study' }, { title: 'No condemnation' }]);
});

test('a title counts once the user wrote it, and unreliable timing gives no moment', async () => {
  const library = await indexed({
    id: 'a',
    title: 'Romans 8:2',
    result: { ...SERMON.result, hasTimestamps: false },
  });
  expect(await romans8(library.db)).toEqual([[28, 'heard', null]]);

  await changeNote(library.db, 'a', { titleIsAutomatic: false }, now);
  await indexStaleNotes(library);
  expect(await romans8(library.db)).toContainEqual([2, 'typed', null]);
});

test.each([
  ['typing', (db) => changeNote(db, 'a', { userText: 'more' }, now), ['typed']],
  ['a new speaker', (db) => changeNote(db, 'a', { speaker: 'Chaplain' }, now), ['heading']],
  ['pinning', (db) => changeNote(db, 'a', { pinned: true }, now), []],
  ['a corrected summary', (db) => correctAiResult(db, 'a', { summary: 'x' }, now), ['ai']],
  ['a corrected transcript', (db) => correctAiResult(db, 'a', { transcript: [] }, now), ['transcript']],
  ['a removed result', (db) => db.delete(aiResults), ['ai', 'transcript']],
  ['reading a slide', (db) => db.update(attachments).set({ text: 'x' }), ['slides']],
  ['an edited card', (db) => db.update(flashcards).set({ back: 'x' }), ['cards']],
  ['a removed card', (db) => db.delete(flashcards), ['cards']],
  ['a reviewed card', (db) => db.update(flashcards).set({ reviewCount: 1 }), []],
])('%s marks only what it changed', async (_name, change, parts) => {
  const { db } = await indexed(SERMON);
  await change(db);
  expect((await listStaleParts(db, 10)).map(({ part }) => part)).toEqual(parts);
});

test('the indexer catches up at launch, follows edits once they pause, and leaves no timer', async () => {
  const { library } = await testContext();
  const { db } = library;
  await addSermon(db, SERMON);
  jest.useFakeTimers();
  afterTest(() => jest.useRealTimers());
  const indexer = createNoteIndexer({ library });
  await indexer.launch();
  expect(await findNoteIds(db, { text: 'opening' })).toEqual(['a']);

  await changeNote(db, 'a', { userText: 'Adoption, Romans 8:14' }, now);
  await db.delete(attachments);
  await jest.runAllTimersAsync();
  expect(await romans8(db)).toEqual([
    [14, 'typed', 3],
    [28, 'heard', 900],
  ]);
  expect(await findNoteIds(db, { text: 'opening' })).toEqual([]);
  expect(await findNoteIds(db, { text: 'adoption together' })).toEqual(['a']);

  await changeNote(db, 'a', { userText: '' }, now);
  await indexer.shutDown();
  expect([jest.getTimerCount(), await countStaleNotes(db)]).toEqual([0, 1]);
});

test('once every note is deleted the index keeps none of their words, and a new note inherits none', async () => {
  const library = await indexed(SERMON, { title: 'Second' });
  const { db } = library;
  const blocksWithWord = () =>
    db.values(sql`SELECT id FROM note_search_data WHERE instr(block, CAST('ondemnation' AS BLOB))`);
  expect(await blocksWithWord()).not.toEqual([]);

  await db.delete(notes);
  expect(await blocksWithWord()).toEqual([]);
  expect(await noteCountsByBook(db)).toEqual({});

  await addSermon(db, { id: 'b', title: 'Fresh' });
  await indexStaleNotes(library);
  expect(await findNoteIds(db, { text: 'together' })).toEqual([]);
  expect(await findNoteIds(db, { text: 'fresh' })).toEqual(['b']);
});
