import { eq } from 'drizzle-orm';
import type { Db } from './db';
import { type Note, notes } from './schema';

export type NewNote = Omit<typeof notes.$inferInsert, 'createdAt' | 'updatedAt'>;
export type NoteChanges = Partial<Omit<NewNote, 'id'>>;

export function insertNote(db: Db, note: NewNote, now: Date): Promise<Note> {
  return db
    .insert(notes)
    .values({ ...note, createdAt: now.getTime(), updatedAt: now.getTime() })
    .returning()
    .get();
}

export async function findNote(db: Db, id: string): Promise<Note | null> {
  return (await db.select().from(notes).where(eq(notes.id, id)).get()) ?? null;
}

/** Oldest first. */
export async function listNoteIds(db: Db): Promise<string[]> {
  return (await db.select({ id: notes.id }).from(notes).orderBy(notes.createdAt)).map(({ id }) => id);
}

export async function changeNote(db: Db, id: string, changes: NoteChanges, now: Date): Promise<void> {
  await db
    .update(notes)
    .set({ ...changes, updatedAt: now.getTime() })
    .where(eq(notes.id, id));
}
