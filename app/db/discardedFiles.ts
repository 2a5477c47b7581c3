import { eq } from 'drizzle-orm';
import type { Db } from './db';
import { discardedFiles } from './schema';

/** Call it in the transaction that removes the files' rows, then `sweepDiscarded`. */
export async function markDiscarded(db: Db, uris: string[]): Promise<void> {
  for (const uri of uris) await db.insert(discardedFiles).values({ uri }).onConflictDoNothing();
}

export async function unmarkDiscarded(db: Db, uri: string): Promise<void> {
  await db.delete(discardedFiles).where(eq(discardedFiles.uri, uri));
}

export async function listDiscarded(db: Db): Promise<string[]> {
  return (await db.select().from(discardedFiles)).map(({ uri }) => uri);
}
