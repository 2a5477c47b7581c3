import { insertNote } from '../../app/db/notes';
import { aiResults, attachments, flashcards } from '../../app/db/schema';
import { withWriter } from '../../app/ports/withWriter';

/** Adds a note with any of its other parts, and gives its id. `spoken` is a transcript as `{ startSec: text }`. */
export async function addSermon(db, sermon) {
  const { madeAt = new Date(2027, 0, 10, 11), result, spoken, photos = [], cards = [], ...note } = sermon;
  const processed = Boolean(result ?? spoken);
  const { id: noteId } = await insertNote(
    db,
    { source: 'recording', status: processed ? 'ready' : 'draft', ...note },
    madeAt,
  );
  if (processed) {
    const transcript = Object.entries(spoken ?? {}).map(([start, text]) => ({
      text,
      startSec: Number(start),
    }));
    await db.insert(aiResults).values({ noteId, generatedAt: 0, hasTimestamps: true, transcript, ...result });
  }
  for (const [createdAt, photo] of photos.entries()) {
    await db
      .insert(attachments)
      .values({ noteId, imageUri: 'media/photo/absent.jpg', createdAt, text: '', ...photo });
  }
  for (const card of cards) await db.insert(flashcards).values({ noteId, ...card });
  return noteId;
}

export async function saveMedia({ files, media }, kind, content) {
  const path = `tmp/new.${kind === 'photo' ? 'jpg' : 'm4a'}`;
  await withWriter(files, path, (writer) => writer.write(Buffer.from(content)));
  return media.save(kind, path);
}

export const verses = (book, chapter, verseStart, verseEnd = verseStart) => ({
  book,
  chapter,
  verseStart,
  verseEnd,
});
