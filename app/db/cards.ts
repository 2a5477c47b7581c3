import { endOfDay } from 'date-fns/endOfDay';
import { and, count, eq, exists, inArray, isNull, lte, min, type SQL, sql } from 'drizzle-orm';
import { sortBy } from 'es-toolkit/array';
import type { CardProgress, CardText } from '../../core/cards/card';
import type { Db } from './db';
import { type Flashcard, flashcards } from './schema';

/** Counting stops just past this, so that a great backlog costs no more than a small one. */
export const MAX_DUE_COUNT = 99;

const IN_ORDER_ADDED = sql`rowid`;

const belongsTo = (noteId: string | null): SQL =>
  noteId === null ? isNull(flashcards.noteId) : eq(flashcards.noteId, noteId);

/** By the day, so that after travel nothing comes due in the middle of one. */
const isDue = (now: Date): SQL => lte(flashcards.dueAt, endOfDay(now).getTime());

/** A new card is due at once. */
export async function insertCard(db: Db, card: typeof flashcards.$inferInsert, now: Date): Promise<void> {
  await db.insert(flashcards).values({ dueAt: now.getTime(), ...card });
}

export async function findCard(db: Db, id: string): Promise<Flashcard | null> {
  return (await db.select().from(flashcards).where(eq(flashcards.id, id)).get()) ?? null;
}

export async function hasVerseCard(db: Db, front: string): Promise<boolean> {
  return (await db.$count(flashcards, and(belongsTo(null), eq(flashcards.front, front)))) > 0;
}

export async function changeCard(db: Db, id: string, changes: Partial<Flashcard>): Promise<void> {
  await db.update(flashcards).set(changes).where(eq(flashcards.id, id));
}

/** Puts the card back if a new result removed it while it was being edited. */
export async function rewriteCard(db: Db, card: Flashcard, text: CardText): Promise<void> {
  const { front, back, generated, original } = card;
  if (text.front === front && text.back === back) return;
  const set = { ...text, original: generated ? (original ?? { front, back }) : null };
  await db
    .insert(flashcards)
    .values({ ...card, ...set })
    .onConflictDoUpdate({ target: flashcards.id, set });
}

export function saveCardProgress(db: Db, id: string, progress: CardProgress): Promise<void> {
  const { lastResult, reviewCount, reviewedAt, dueAt, stability, difficulty } = progress;
  return changeCard(db, id, { lastResult, reviewCount, reviewedAt, dueAt, stability, difficulty });
}

export async function deleteCard(db: Db, id: string): Promise<void> {
  await db.delete(flashcards).where(eq(flashcards.id, id));
}

/** A note's cards or, for null, those made from verses. */
export function listCards(db: Db, noteId: string | null): Promise<Flashcard[]> {
  return db.select().from(flashcards).where(belongsTo(noteId)).orderBy(IN_ORDER_ADDED);
}

/** Those that still exist, in the order given. */
export async function listCardsById(db: Db, ids: string[]): Promise<Flashcard[]> {
  const cards = await db.select().from(flashcards).where(inArray(flashcards.id, ids));
  return sortBy(cards, [({ id }) => ids.indexOf(id)]);
}

/** Across all notes and verses, the longest waiting first. */
export function listDueCards(db: Db, now: Date, limit: number): Promise<Flashcard[]> {
  return db
    .select()
    .from(flashcards)
    .where(isDue(now))
    .orderBy(flashcards.dueAt, IN_ORDER_ADDED)
    .limit(limit);
}

export interface DueSummary {
  /** At most one more than `MAX_DUE_COUNT`. */
  dueCount: number;
  /** Null when there are no cards at all. */
  firstDueAt: number | null;
  hasVerseCards: boolean;
}

export async function summarizeDue(db: Db, now: Date): Promise<DueSummary> {
  const due = db
    .select({ dueAt: flashcards.dueAt })
    .from(flashcards)
    .where(isDue(now))
    .limit(MAX_DUE_COUNT + 1)
    .as('due');
  const first = db.select({ dueAt: min(flashcards.dueAt) }).from(flashcards);
  const verseCards = db.select({ id: flashcards.id }).from(flashcards).where(belongsTo(null));
  return (await db
    .select({
      dueCount: count(),
      firstDueAt: sql<number | null>`${first}`,
      hasVerseCards: exists(verseCards).mapWith(Boolean),
    })
    .from(due)
    .get())!;
}
