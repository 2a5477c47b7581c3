import { and, between, eq, isNotNull, or } from 'drizzle-orm';
import type { Db } from './db';
import { type ReflectionDay, reflectionDays } from './schema';

export type DayKey = Pick<ReflectionDay, 'date' | 'dayIndex'>;

export async function findReflectionDay(db: Db, date: string): Promise<ReflectionDay | null> {
  return (await db.select().from(reflectionDays).where(eq(reflectionDays.date, date)).get()) ?? null;
}

/** The first save of a date begins its day, and fixes its plan item. */
export async function saveReflectionDay(
  db: Db,
  { date, dayIndex }: DayKey,
  changes: Partial<Omit<ReflectionDay, 'date' | 'updatedAt'>>,
  now: Date,
): Promise<void> {
  const set = { ...changes, updatedAt: now.getTime() };
  await db
    .insert(reflectionDays)
    .values({ date, dayIndex, step: 'verse', ...set })
    .onConflictDoUpdate({ target: reflectionDays.date, set });
}

export const saveJournal = (db: Db, day: DayKey, text: string, now: Date): Promise<void> =>
  saveReflectionDay(db, day, { journal: text.trim() ? text : null }, now);

export async function deleteReflectionDay(db: Db, date: string): Promise<void> {
  await db.delete(reflectionDays).where(eq(reflectionDays.date, date));
}

/** The days of a month (YYYY-MM) that were completed or written in. */
export function listMonthDays(db: Db, month: string): Promise<ReflectionDay[]> {
  const { date, completedAt, journal } = reflectionDays;
  return db
    .select()
    .from(reflectionDays)
    .where(and(between(date, `${month}-01`, `${month}-31`), or(isNotNull(completedAt), isNotNull(journal))))
    .orderBy(date);
}
