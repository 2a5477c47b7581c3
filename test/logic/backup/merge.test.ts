import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { correctAiResult } from '../../../app/db/aiResults';
import { paintPassage, savePassage } from '../../../app/db/bibleMarks';
import { addFolder, removeFolder } from '../../../app/db/folders';
import { changeNote, findNote } from '../../../app/db/notes';
import { aiResults, flashcards, highlights, reflectionDays, verseNotes } from '../../../app/db/schema';
import { restoreBackup } from '../../../app/workflows/backup/restoreBackup';
import { writeBackup } from '../../../app/workflows/backup/writeBackup';
import { removeAudio } from '../../../app/workflows/storage';
import { keepBoth, keepBothTimed, OR } from '../../../core/backup/keepBoth';
import { addFullNote, addMarksAndDays, john } from '../../support/fullLibrary';
import { libraryState } from '../../support/libraryState';
import { testContext } from '../../support/ports';

test('restoring into a library that has moved on loses nothing from either side, and twice changes nothing', async () => {
  const context = await testContext();
  const { db } = context.library;
  const now = context.clock.now();
  const folderId = await addMarksAndDays(context);
  const note = await addFullNote(context, { folderId });
  await writeBackup(context, 'backup.zip', { withMedia: true });
  const backedUp = await libraryState(context);

  await changeNote(
    db,
    note.id,
    { title: 'Mercy', userText: 'Rewritten\nby hand', paragraphTimes: [40] },
    now,
  );
  await correctAiResult(db, note.id, { summary: 'Corrected' }, now);
  await removeAudio(context, note.id);
  await removeFolder(db, folderId);
  const sameName = await addFolder(db, ' SUNDAYS ');
  await db.update(flashcards).set({ back: 'Reworded' }).where(eq(flashcards.noteId, note.id));
  await db.update(verseNotes).set({ text: 'A second thought' });
  await db.update(reflectionDays).set({ completedAt: null, step: 'verse', journal: 'Begun again' });
  await db.delete(highlights);
  await paintPassage(db, john(16), 'blue', now);
  await savePassage(db, john(16, 17), now, 'Memorize');
  await addFullNote(context, { words: 'Since the backup' });
  const movedOn = await libraryState(context);

  await restoreBackup(context, 'backup.zip');

  const { rows, files } = await libraryState(context);
  expect(files).toEqual({ ...backedUp.files, ...movedOn.files });
  expect(await findNote(db, note.id)).toMatchObject({
    title: 'Mercy / Grace upon grace',
    userText: 'Rewritten\nby hand\n\nFrom a backup:\nGrace upon grace',
    paragraphTimes: [40, null, null, null, 12.5],
    audioUri: note.audioUri,
    folderId: sameName,
  });
  expect(rows.folders).toHaveLength(1);
  expect(rows.aiResults.map(({ summary }) => summary).sort()).toEqual([
    'Corrected',
    'Grace upon grace',
    'Since the backup',
  ]);
  expect(rows.flashcards.map(({ back }) => back).sort()).toEqual([
    'Grace upon grace',
    'Reworded',
    'Since the backup',
    'So loved',
  ]);
  expect(rows.verseNotes).toMatchObject([{ text: 'A second thought\n\nFrom a backup:\nNote: So loved' }]);
  expect(rows.savedPassages).toMatchObject([{ label: 'Memorize / So loved' }]);
  expect(
    rows.highlights.map(({ ref, color }) => `${ref.verseStart}-${ref.verseEnd} ${color}`).sort(),
  ).toEqual(['14-15 yellow', '16-16 blue', '17-18 yellow']);
  expect(rows.reflectionDays).toEqual(
    backedUp.rows.reflectionDays.map((day) => ({
      ...day,
      journal: 'Begun again\n\nFrom a backup:\nSo loved',
    })),
  );

  await restoreBackup(context, 'backup.zip');
  expect(await libraryState(context)).toEqual({ rows, files });
});

test('a verse card made on both phones becomes one, with the longer history', async () => {
  const context = await testContext();
  const { db } = context.library;
  await addMarksAndDays(context);
  await db.update(flashcards).set({ reviewCount: 9 });
  await writeBackup(context, 'backup.zip', { withMedia: true });
  await db.update(flashcards).set({ id: 'made-again', reviewCount: 1 });

  await restoreBackup(context, 'backup.zip');

  expect(await db.select().from(flashcards)).toMatchObject([{ id: 'made-again', reviewCount: 9 }]);
});

test.each(['draft', 'failed'])(
  'a %s note that the other phone processed becomes ready, under its title',
  async (status) => {
    const context = await testContext();
    const { db } = context.library;
    const { id, title } = await addFullNote(context, { titleIsAutomatic: true });
    await writeBackup(context, 'backup.zip', { withMedia: true });
    await db.delete(aiResults);
    await changeNote(
      db,
      id,
      { status, title: 'Sunday morning', errorMessage: 'No signal' },
      context.clock.now(),
    );

    await restoreBackup(context, 'backup.zip');

    expect(await findNote(db, id)).toMatchObject({ status: 'ready', title, errorMessage: null });
  },
);

test.each([
  ['Psalm 119', 'Psalm 1', 'Psalm 119 / Psalm 1'],
  ['happy', 'unhappy', 'happy / unhappy'],
  ['Grace', 'Grace abounding', 'Grace abounding'],
])('“%s” and “%s” merge as “%s”', (ours, theirs, merged) => {
  expect(keepBoth(ours, theirs, OR)).toBe(merged);
  expect(keepBoth(merged, theirs, OR)).toBe(merged);
});

test('a merged text holds both versions, and merging again changes nothing', () => {
  const side = fc.record({
    userText: fc.string({ unit: fc.constantFrom('a', 'b', '\n'), maxLength: 5 }),
    paragraphTimes: fc.array(fc.option(fc.nat())),
  });
  fc.assert(
    fc.property(side, side, (ours, theirs) => {
      const merged = keepBothTimed(ours, theirs);
      expect(merged.userText).toContain(ours.userText);
      expect(merged.userText).toContain(theirs.userText);
      expect(keepBothTimed(merged, theirs)).toEqual(merged);
    }),
    { seed: 8, numRuns: 300 },
  );
});
