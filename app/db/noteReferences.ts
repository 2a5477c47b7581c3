import { and, between, countDistinct, eq, inArray, notInArray, or, type SQL, sql } from 'drizzle-orm';
import { sermonDate } from '../../core/library/noteDate';
import { BOOK_CODES, type BookCode, chapterCount } from '../../core/scripture/books';
import { type PassageRef, unpackRef, wholeChapter } from '../../core/scripture/passageRef';
import type { Db } from './db';
import { NEWEST_FIRST, type NoteSummary, selectSummaries } from './noteLists';
import { aiResults, type NoteReference, noteReferences, notes } from './schema';

/** One place where a note touches a passage. A note may touch the same verse in several. */
export interface SermonMention extends NoteReference {
  noteId: string;
  title: string;
  /** When it was preached, or else when the note was made. */
  date: number;
}

/** References that begin in these chapters, no later than `last` ends. Packed, they are one range of the index. */
const beginsWithin = (firstChapter: number, last: PassageRef): SQL =>
  between(
    noteReferences.ref,
    { book: last.book, chapter: firstChapter, verseStart: 0, verseEnd: 0 },
    { ...last, verseStart: last.verseEnd + 1, verseEnd: 0 },
  );

export const touchesAny = (passages: PassageRef[]): SQL | undefined =>
  or(
    ...passages.map((passage) =>
      and(beginsWithin(passage.chapter, passage), sql`${noteReferences.ref} % 1000 >= ${passage.verseStart}`),
    ),
  );

/** In verse order. */
export async function sermonsInChapter(db: Db, book: BookCode, chapter: number): Promise<SermonMention[]> {
  type Row = [string, number, NoteReference['origin'], number | null, string, string | null, number];
  const rows = await db.values<Row>(sql`
    SELECT note_id, ref, origin, at_sec, title, preached_on, created_at
    FROM note_references JOIN notes ON notes.id = note_id
    WHERE ${beginsWithin(chapter, wholeChapter(book, chapter))}
    ORDER BY ref, note_id, at_sec`);
  return rows.map(([noteId, ref, origin, atSec, title, preachedOn, createdAt]) => ({
    noteId,
    title,
    date: sermonDate({ preachedOn, createdAt }),
    ref: unpackRef(ref),
    origin,
    atSec,
  }));
}

/** Books that no note touches are absent. */
export async function noteCountsByBook(db: Db): Promise<Partial<Record<BookCode, number>>> {
  const book = sql<number>`${noteReferences.ref} / 1000000000`;
  const rows = await db
    .select({ book, notes: countDistinct(noteReferences.noteId) })
    .from(noteReferences)
    .groupBy(book);
  return Object.fromEntries(rows.map((row) => [BOOK_CODES[row.book - 1], row.notes]));
}

/** Newest first. */
export function notesInBook(db: Db, book: BookCode): Promise<NoteSummary[]> {
  const touching = db
    .select({ id: noteReferences.noteId })
    .from(noteReferences)
    .where(beginsWithin(1, wholeChapter(book, chapterCount(book))));
  return selectSummaries(db, { where: inArray(notes.id, touching), order: NEWEST_FIRST });
}

/** What the server found in a sermon's own words, without what only the model suggested. */
export async function listHeardReferences(db: Db, noteId: string): Promise<NoteReference[]> {
  const rows = await db
    .select({ references: aiResults.references, hasTimestamps: aiResults.hasTimestamps })
    .from(aiResults)
    .innerJoin(notes, eq(notes.id, aiResults.noteId))
    .where(and(eq(notes.id, noteId), notInArray(notes.source, ['scan', 'question'])));
  return rows.flatMap(({ references, hasTimestamps }) =>
    references
      .filter(({ origin }) => origin === 'source')
      .map((ref) => ({ ref, origin: 'heard', atSec: hasTimestamps ? (ref.atSec ?? null) : null })),
  );
}
