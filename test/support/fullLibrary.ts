import { subDays } from 'date-fns';
import { putAiResult } from '../../app/db/aiResults';
import { addAudioMark } from '../../app/db/audioMarks';
import { paintPassage, savePassage, writeVerseNote } from '../../app/db/bibleMarks';
import { insertCard } from '../../app/db/cards';
import { addFolder } from '../../app/db/folders';
import { insertNote } from '../../app/db/notes';
import {
  attachments,
  playbackPositions,
  recordingRemarks,
  recordingSegments,
  reflectionDays,
} from '../../app/db/schema';
import { jobResultSchema } from '../../core/jobs/result';
import { localDateOf } from '../../core/localDate';
import { saveMedia } from './sermons';

export const john = (verseStart, verseEnd = verseStart) => ({
  book: 'JHN',
  chapter: 3,
  verseStart,
  verseEnd,
});

/** A processed sermon with a row in every table that belongs to a note. */
export async function addFullNote(
  context,
  { words = 'Grace upon grace', sound = 'sound of a sermon', ...fields } = {},
) {
  const { db } = context.library;
  const now = context.clock.now();
  const audio = { audioUri: await saveMedia(context, 'audio', sound), durationSec: 1800.5 };
  const text = { title: words, titleIsAutomatic: false, userText: words, paragraphTimes: [12.5] };
  const note = await insertNote(
    db,
    { source: 'recording', status: 'ready', ...text, ...audio, ...fields },
    now,
  );
  const noteId = note.id;
  const citation = { quote: words, atSec: 3 };
  const result = {
    summary: words,
    takeaways: [words],
    takeawayCitations: [citation],
    transcript: [{ text: words, startSec: 3, endSec: 9 }],
    references: [{ ...john(16), origin: 'source', atSec: 3 }],
  };

  await putAiResult(db, noteId, jobResultSchema.parse(result), now);
  await insertCard(db, { noteId, front: 'What was preached?', back: words, citation, generated: true }, now);
  await addAudioMark(db, noteId, 61);
  await db
    .insert(attachments)
    .values({ noteId, imageUri: await saveMedia(context, 'photo', words), createdAt: 1, text: words });
  await db.insert(playbackPositions).values({ noteId, atSec: 90 });
  await db.insert(recordingRemarks).values({ noteId, kind: 'silence', startSec: 5, endSec: 40 });
  await db
    .insert(recordingSegments)
    .values({ noteId, position: 0, kind: 'damaged', path: await saveMedia(context, 'audio', 'scraps') });
  return note;
}

/** A row in every table that belongs to no note. Gives the folder's id. */
export async function addMarksAndDays({ library, clock }, { words = 'So loved', daysAgo = [0, 1, 3] } = {}) {
  const { db } = library;
  const now = clock.now();
  await paintPassage(db, john(14, 18), 'yellow', now);
  await writeVerseNote(db, { ref: john(16), text: `Note: ${words}` }, now);
  await savePassage(db, john(16, 17), now, words);
  await insertCard(db, { verseRef: john(16), front: 'John 3:16', back: words }, now);
  for (const ago of daysAgo) {
    const day = subDays(now, ago);
    await db.insert(reflectionDays).values({
      date: localDateOf(day),
      dayIndex: 30 - ago,
      step: 'prayer',
      journal: words,
      completedAt: +day,
      updatedAt: +day,
    });
  }
  return addFolder(db, 'Sundays');
}
