import { between, eq, inArray, type SQL } from 'drizzle-orm';
import type { BookCode } from '../../core/scripture/books';
import { type HighlightColor, repaint } from '../../core/scripture/highlights';
import type { PassageRef } from '../../core/scripture/passageRef';
import { verseRef } from '../../core/scripture/verse';
import { UserError } from '../../core/userError';
import type { Db } from './db';
import {
  type Highlight,
  highlights,
  type SavedPassage,
  savedPassages,
  type VerseNote,
  verseNotes,
} from './schema';

const MAX_LABEL_LENGTH = 80;
const MAX_NOTE_LENGTH = 10_000;

const TABLES = { passage: savedPassages, highlight: highlights, note: verseNotes };

/** Anything that the user has left on a passage. */
export type Mark =
  ({ kind: 'passage' } & SavedPassage) | ({ kind: 'highlight' } & Highlight) | ({ kind: 'note' } & VerseNote);

export type MarkKind = Mark['kind'];

export interface ChapterMarks {
  passages: SavedPassage[];
  highlights: Highlight[];
  notes: VerseNote[];
}

const inChapter = (kind: MarkKind, book: BookCode, chapter: number): SQL =>
  between(TABLES[kind].ref, verseRef(book, chapter, 0), verseRef(book, chapter + 1, 0));

export async function marksInChapter(db: Db, book: BookCode, chapter: number): Promise<ChapterMarks> {
  return {
    passages: await db
      .select()
      .from(savedPassages)
      .where(inChapter('passage', book, chapter)),
    highlights: await db
      .select()
      .from(highlights)
      .where(inChapter('highlight', book, chapter)),
    notes: await db
      .select()
      .from(verseNotes)
      .where(inChapter('note', book, chapter)),
  };
}

export const markedAt = (mark: Mark): number => (mark.kind === 'note' ? mark.updatedAt : mark.createdAt);

/** Newest first. */
export async function listMarks(db: Db): Promise<Mark[]> {
  const marks: Mark[] = [];
  for (const [kind, table] of Object.entries(TABLES)) {
    for (const row of await db.select().from(table).orderBy(table.ref)) marks.push({ ...row, kind } as Mark);
  }
  return marks.sort((a, b) => markedAt(b) - markedAt(a));
}

export async function deleteMark(db: Db, { kind, id }: Mark): Promise<void> {
  await db.delete(TABLES[kind]).where(eq(TABLES[kind].id, id));
}

/** Undoes `deleteMark`, by the same rules as marking afresh: the passage may have been marked again since. */
export async function restoreMark(tx: Db, mark: Mark): Promise<void> {
  if (mark.kind === 'note') await tx.insert(verseNotes).values(mark).onConflictDoNothing();
  else if (mark.kind === 'highlight') await paintPassage(tx, mark.ref, mark.color, new Date(mark.createdAt));
  else await savePassage(tx, mark.ref, new Date(mark.createdAt), mark.label ?? undefined);
}

/** Highlights a passage, or clears it with a null color. It takes several statements, so needs a transaction. */
export async function paintPassage(
  tx: Db,
  ref: PassageRef,
  color: HighlightColor | null,
  now: Date,
): Promise<void> {
  const existing = await tx
    .select()
    .from(highlights)
    .where(inChapter('highlight', ref.book, ref.chapter));
  const { removed, added } = repaint(existing, { ref, color, createdAt: now.getTime() });
  const removedIds = removed.map(({ id }) => id);
  await tx.delete(highlights).where(inArray(highlights.id, removedIds));
  if (added.length > 0) await tx.insert(highlights).values(added);
}

export async function findSavedPassage(db: Db, ref: PassageRef): Promise<SavedPassage | null> {
  return (await db.select().from(savedPassages).where(eq(savedPassages.ref, ref)).get()) ?? null;
}

/** A passage is saved once. Saving it again changes only its label, and only if one is given. */
export async function savePassage(db: Db, ref: PassageRef, now: Date, typedLabel?: string): Promise<void> {
  const label = typedLabel?.trim() || null;
  if (label && label.length > MAX_LABEL_LENGTH)
    throw new UserError(`Keep the label to ${MAX_LABEL_LENGTH} characters.`);
  const saved = await findSavedPassage(db, ref);
  if (!saved) await db.insert(savedPassages).values({ ref, label, createdAt: now.getTime() });
  else if (typedLabel !== undefined)
    await db.update(savedPassages).set({ label }).where(eq(savedPassages.id, saved.id));
}

/** Adds a note, or rewrites the one with this id. */
export async function writeVerseNote(
  db: Db,
  note: { id?: string; ref: PassageRef; text: string },
  now: Date,
): Promise<void> {
  const text = note.text.trim();
  if (!text) throw new UserError('Write something first.');
  if (text.length > MAX_NOTE_LENGTH)
    throw new UserError(`Keep the note to ${MAX_NOTE_LENGTH.toLocaleString('en-US')} characters.`);
  const written = { text, updatedAt: now.getTime() };
  await db
    .insert(verseNotes)
    .values({ id: note.id, ref: note.ref, ...written })
    .onConflictDoUpdate({ target: verseNotes.id, set: written });
}
