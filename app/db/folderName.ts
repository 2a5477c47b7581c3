import { eq } from 'drizzle-orm';
import type { Db } from './db';
import { folders } from './schema';

export async function findFolderName(db: Db, id: string): Promise<string> {
  return (await db.select({ name: folders.name }).from(folders).where(eq(folders.id, id)).get())?.name ?? '';
}
