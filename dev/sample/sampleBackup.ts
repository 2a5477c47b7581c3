import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { subDays, subWeeks } from 'date-fns';
import { paintPassage, savePassage, writeVerseNote } from '../../app/db/bibleMarks';
import { reflectionDays } from '../../app/db/schema';
import { writeBackup } from '../../app/workflows/backup/writeBackup';
import { localDateOf } from '../../core/localDate';
import { verseRef } from '../../core/scripture/verse';
import { type NodeLibrary, openNodeLibrary } from '../node/library';
import { generateNotes } from './generatedNotes';
import { addSpokenSermons } from './spokenSermons';
import { inTempFolder } from '../node/tempFolder';

const STREAK_DAYS = 12;

async function addMarksAndStreak({ library: { db }, preferences, clock }: NodeLibrary): Promise<void> {
  const now = clock.now();
  await paintPassage(db, verseRef('PSA', 23, 4), 'yellow', now);
  await paintPassage(db, verseRef('LUK', 15, 20), 'green', now);
  await savePassage(db, { ...verseRef('ROM', 8, 38), verseEnd: 39 }, now, 'For hard weeks');
  await writeVerseNote(
    db,
    { ref: verseRef('PSA', 23, 4), text: 'Here the psalm stops talking about God and talks to him.' },
    now,
  );

  await preferences.change({ firstUseDate: localDateOf(subDays(now, STREAK_DAYS)) });
  for (let dayIndex = 0; dayIndex < STREAK_DAYS; dayIndex++) {
    const time = subDays(now, STREAK_DAYS - dayIndex).getTime();
    await db
      .insert(reflectionDays)
      .values({ date: localDateOf(time), dayIndex, step: 'prayer', completedAt: time, updatedAt: time });
  }
}

/** A lived-in library as a backup file, which a browser or a phone loads through Settings. */
export async function writeSampleBackup(file: string, olderNotes: number): Promise<void> {
  return inTempFolder(async (root) => {
    const context = await openNodeLibrary(root);
    await generateNotes(context.library, olderNotes, {
      now: subWeeks(context.clock.now(), 4),
      indexed: false,
    });
    await addSpokenSermons(context);
    await addMarksAndStreak(context);
    await writeBackup(context, 'sample.zip', { withMedia: true });
    copyFileSync(join(root, 'sample.zip'), file);
  });
}
