import { eq, sql } from 'drizzle-orm';
import type { TranscriptSegment } from '../../core/jobs/result';
import type { Phrase } from '../../core/library/noteQuery';
import type { TimedLine } from '../../core/library/timedLine';
import { paragraphsOf } from '../../core/notes/paragraphTimes';
import type { Db } from './db';
import { listPhotos } from './photos';
import { aiResults, flashcards, type NotePart, notes } from './schema';

const untimed = (texts: (string | null)[]): TimedLine[] =>
  texts.flatMap((text) => (text ? [{ text, atSec: null }] : []));

/** No text can hold this, since JSON escapes its quotes. */
const NEXT_SEGMENT = ',{"text":';
/** Enough for a snippet even when each segment is one word. */
const NEARBY_CHARACTERS = 1000;

/** A transcript's JSON, cut to the segments around the phrase. It stays whole unless the phrase is plainly there. */
function segmentsAround(json: string, { words, prefix }: Phrase): string {
  const ending = prefix ? '' : '(?=[ .,;:!?"”])';
  const notAFieldName = '(?!\\w*":)';
  const at = json.search(new RegExp(`[ "“]${words.join(' ')}${ending}${notAFieldName}`, 'i'));
  if (at < 0) return json;
  const before = Math.max(0, json.lastIndexOf(NEXT_SEGMENT, at - NEARBY_CHARACTERS));
  // With no later segment this is -1, which leaves out just the closing bracket.
  const after = json.indexOf(NEXT_SEGMENT, at + NEARBY_CHARACTERS);
  return `[${json.slice(before + 1, after)}]`;
}

/** With `near`, it may give only the lines around that phrase: parsing whole sermons at each key is slow. */
export async function readTranscript(db: Db, noteId: string, near?: Phrase): Promise<TimedLine[]> {
  const [row] = await db.values<[string, number]>(
    sql`SELECT transcript, has_timestamps FROM ai_results WHERE note_id = ${noteId}`,
  );
  if (!row) return [];
  const [json, isTimed] = row;
  const segments: TranscriptSegment[] = JSON.parse(near ? segmentsAround(json, near) : json);
  return segments.map(({ text, startSec = null }) => ({ text, atSec: isTimed ? startSec : null }));
}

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
  transcript: readTranscript,
};

/** The words of one part of a note, as the index and search snippets both see them. */
export const readPartLines = (db: Db, noteId: string, part: NotePart): Promise<TimedLine[]> =>
  READERS[part](db, noteId);
