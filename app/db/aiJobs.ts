import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Db } from './db';
import { type AiJob, aiJobs } from './schema';

export const ACTIVE_STATES: AiJob['state'][] = ['queued', 'uploading', 'processing'];

/** After these the server's side of a job is still sound, so Retry carries on with it and nothing is paid twice. */
export const RESUMABLE_FAILURES: NonNullable<AiJob['failure']>[] = ['unauthenticated', 'device'];

export const isActive = (job: AiJob): boolean => ACTIVE_STATES.includes(job.state);

const active = inArray(aiJobs.state, ACTIVE_STATES);

export async function findJobOfNote(db: Db, noteId: string): Promise<AiJob | null> {
  return (await db.select().from(aiJobs).where(eq(aiJobs.noteId, noteId)).get()) ?? null;
}

export async function findActiveJob(db: Db, id: string): Promise<AiJob | null> {
  return (
    (await db
      .select()
      .from(aiJobs)
      .where(and(eq(aiJobs.id, id), active))
      .get()) ?? null
  );
}

/** In the order in which they were confirmed. */
export const listActiveJobs = (db: Db): Promise<AiJob[]> =>
  db
    .select()
    .from(aiJobs)
    .where(active)
    .orderBy(sql`rowid`);

export async function replaceJobOfNote(db: Db, job: typeof aiJobs.$inferInsert): Promise<void> {
  await deleteJobOfNote(db, job.noteId);
  await db.insert(aiJobs).values(job);
}

export async function changeJob(db: Db, id: string, changes: Partial<AiJob>): Promise<void> {
  await db.update(aiJobs).set(changes).where(eq(aiJobs.id, id));
}

/** False when the job is no longer under way. */
export async function countAttempt(db: Db, id: string): Promise<boolean> {
  const counted = await db
    .update(aiJobs)
    .set({ attempts: sql`${aiJobs.attempts} + 1` })
    .where(and(eq(aiJobs.id, id), active))
    .returning({ id: aiJobs.id });
  return counted.length > 0;
}

export async function deleteJobOfNote(db: Db, noteId: string): Promise<void> {
  await db.delete(aiJobs).where(eq(aiJobs.noteId, noteId));
}
