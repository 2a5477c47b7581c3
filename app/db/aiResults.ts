import { eq } from 'drizzle-orm';
import type { Db } from './db';
import { type AiResult, aiResults } from './schema';

export type AiCorrections = Partial<Omit<AiResult, 'noteId' | 'engine' | 'generatedAt' | 'editedAt'>>;

export async function findAiResult(db: Db, noteId: string): Promise<AiResult | null> {
  return (await db.select().from(aiResults).where(eq(aiResults.noteId, noteId)).get()) ?? null;
}

/** Stores the user's own wording, so that processing again asks before replacing it. */
export async function correctAiResult(
  db: Db,
  noteId: string,
  changes: AiCorrections,
  now: Date,
): Promise<void> {
  await db
    .update(aiResults)
    .set({ ...changes, editedAt: now.getTime() })
    .where(eq(aiResults.noteId, noteId));
}
