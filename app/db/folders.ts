import { eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { folderNameSchema, nameKey } from '../../core/library/names';
import { UserError } from '../../core/userError';
import type { Db } from './db';
import { listOf } from './listOf';
import { type Folder, folders, notes } from './schema';

export type CountedFolder = Folder & { noteCount: number };

export const listFolders = (db: Db): Promise<CountedFolder[]> =>
  db
    .select({ ...getTableColumns(folders), noteCount: db.$count(notes, eq(notes.folderId, folders.id)) })
    .from(folders)
    .orderBy(folders.sortOrder, folders.nameKey);

async function checkName(db: Db, typed: string, ownId?: string): Promise<Pick<Folder, 'name' | 'nameKey'>> {
  const { data: name, error } = folderNameSchema.safeParse(typed);
  if (error) throw new UserError(error.issues[0]!.message);
  const [holder] = await db
    .select()
    .from(folders)
    .where(eq(folders.nameKey, nameKey(name)));
  if (holder && holder.id !== ownId) throw new UserError(`You already have a folder named “${holder.name}”.`);
  return { name, nameKey: nameKey(name) };
}

/** Adds it after the others, and gives its id. */
export async function addFolder(db: Db, name: string): Promise<string> {
  const sortOrder = sql`(SELECT coalesce(max(sort_order), -1) + 1 FROM folders)`;
  const row = { ...(await checkName(db, name)), sortOrder };
  return (await db.insert(folders).values(row).returning().get()).id;
}

export async function renameFolder(db: Db, id: string, name: string): Promise<void> {
  await db
    .update(folders)
    .set(await checkName(db, name, id))
    .where(eq(folders.id, id));
}

/** Its notes stay, in no folder. */
export async function removeFolder(db: Db, id: string): Promise<void> {
  await db.delete(folders).where(eq(folders.id, id));
}

export async function orderFolders(tx: Db, ids: string[]): Promise<void> {
  for (const [sortOrder, id] of ids.entries())
    await tx.update(folders).set({ sortOrder }).where(eq(folders.id, id));
}

/** A null `folderId` takes them out of their folders. */
export async function moveNotes(db: Db, ids: string[], folderId: string | null, now: Date): Promise<void> {
  await db
    .update(notes)
    .set({ folderId, updatedAt: now.getTime() })
    .where(inArray(notes.id, listOf(ids)));
}
