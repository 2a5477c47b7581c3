import { desc, isNotNull, max, sql } from 'drizzle-orm';
import { monthOf, type Period } from '../../core/library/noteDate';
import type { Db } from './db';
import { notes } from './schema';

export type NamedDetail = 'speaker' | 'series';

/** The speakers or series of earlier notes, the latest first and as it was last spelled. */
export async function listUsedNames(db: Db, detail: NamedDetail): Promise<string[]> {
  const rows = await db
    .select({ name: notes[detail] })
    .from(notes)
    .where(isNotNull(notes[detail]))
    .groupBy(sql`${notes[detail]} COLLATE NOCASE`)
    .orderBy(desc(max(notes.createdAt)));
  return rows.map(({ name }) => name!);
}

/** The months that have a note, in order. */
export async function listUsedMonths(db: Db): Promise<Period[]> {
  const rows = await db.select({ preachedOn: notes.preachedOn, createdAt: notes.createdAt }).from(notes);
  return [...new Set(rows.map(monthOf))].sort();
}
