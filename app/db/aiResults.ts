import { eq } from 'drizzle-orm';
import type { JobResult } from '../../core/jobs/result';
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

/** Null when the note has no result. It leaves the long parts unread. */
export async function findResultEdit(db: Db, noteId: string): Promise<Pick<AiResult, 'editedAt'> | null> {
  const row = await db
    .select({ editedAt: aiResults.editedAt })
    .from(aiResults)
    .where(eq(aiResults.noteId, noteId))
    .get();
  return row ?? null;
}

/** Replaces every part, so one that the new result lacks is stored empty. */
export async function putAiResult(db: Db, noteId: string, result: JobResult, now: Date): Promise<void> {
  const { takeaways, takeawayCitations, references, insights, prompts, transcript } = result;
  const parts = {
    engine: result.engine ?? null,
    generatedAt: now.getTime(),
    editedAt: null,
    hasTimestamps: transcript.length > 0 && transcript.every(({ startSec }) => startSec !== undefined),
    summary: result.summary?.trim() || null,
    takeaways,
    takeawayCitations,
    references,
    insights,
    prompts,
    prayer: result.prayer?.trim() || null,
    transcript,
  };
  await db
    .insert(aiResults)
    .values({ noteId, ...parts })
    .onConflictDoUpdate({ target: aiResults.noteId, set: parts });
}
