import { desc, eq, isNull, sql } from 'drizzle-orm';
import type { Db } from './db';
import { type Attachment, attachments } from './schema';

export async function insertPhoto(db: Db, photo: typeof attachments.$inferInsert): Promise<void> {
  await db.insert(attachments).values(photo);
}

/** In the order they were added. */
export function listPhotos(db: Db, noteId: string): Promise<Attachment[]> {
  return db
    .select()
    .from(attachments)
    .where(eq(attachments.noteId, noteId))
    .orderBy(attachments.createdAt, sql`rowid`);
}

export function listUnreadPhotos(db: Db): Promise<Attachment[]> {
  return db.select().from(attachments).where(isNull(attachments.text)).orderBy(desc(attachments.createdAt));
}

export async function savePhotoText(db: Db, id: string, text: string): Promise<void> {
  await db.update(attachments).set({ text }).where(eq(attachments.id, id));
}

export async function deletePhoto(db: Db, id: string): Promise<void> {
  await db.delete(attachments).where(eq(attachments.id, id));
}
