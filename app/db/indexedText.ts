import { eq } from 'drizzle-orm';
import type { TimedLine } from '../../core/library/timedLine';
import { paragraphsOf } from '../../core/notes/paragraphTimes';
import type { Db } from './db';
import { listPhotos } from './photos';
import { aiResults, flashcards, type NotePart, notes } from './schema';

const untimed = (texts: (string | null)[]): TimedLine[] =>
  texts.flatMap((text) => (text ? [{ text, atSec: null }] : []));

const READERS: Record<NotePart, (db: Db, noteId: string) => Promise<TimedLine[]>> = {
  async heading(db, noteId) {
    const { title, speaker, series, question } = notes;
    const rows = await db
      .select({ title, speaker, series, question })
      .from(notes)
      .where(eq(notes.id, noteId));
    return untimed(rows.flatMap((row) => Object.values(row)));
  },
  async typed(db, noteId) {
    const { userText, paragraphTimes } = notes;
    const rows = await db.select({ userText, paragraphTimes }).from(notes).where(eq(notes.id, noteId));
    return rows.flatMap(paragraphsOf);
  },
  async ai(db, noteId) {
    const { summary, takeaways, insights, prompts, prayer } = aiResults;
    const rows = await db
      .select({ summary, takeaways, insights, prompts, prayer })
      .from(aiResults)
      .where(eq(aiResults.noteId, noteId));
    return untimed(rows.flatMap((row) => Object.values(row).flat()));
  },
  async slides(db, noteId) {
    return (await listPhotos(db, noteId)).map(({ text, atSec }) => ({ text: text ?? '', atSec }));
  },
  async cards(db, noteId) {
    const { front, back } = flashcards;
    const rows = await db.select({ front, back }).from(flashcards).where(eq(flashcards.noteId, noteId));
    return untimed(rows.flatMap((row) => Object.values(row)));
  },
  async transcript(db, noteId) {
    const { transcript, hasTimestamps } = aiResults;
    const rows = await db
      .select({ transcript, hasTimestamps })
      .from(aiResults)
      .where(eq(aiResults.noteId, noteId));
    return rows.flatMap((row) =>
      row.transcript.map(({ text, startSec = null }) => ({
        text,
        atSec: row.hasTimestamps ? startSec : null,
      })),
    );
  },
};

/** The words of one part of a note, as the index and search snippets both see them. */
export const readPartLines = (db: Db, noteId: string, part: NotePart): Promise<TimedLine[]> =>
  READERS[part](db, noteId);
