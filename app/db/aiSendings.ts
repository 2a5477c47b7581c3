import {
  and,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
  notExists,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import { ACTIVE_STATES, RESUMABLE_FAILURES } from './aiJobs';
import type { Db } from './db';
import { type AiJob, aiJobs, aiSendings, type Note, notes } from './schema';

/** Its words come from the note, and so go when the note is deleted. */
export type Sending = typeof aiSendings.$inferSelect & {
  note: Pick<Note, 'title' | 'linkUrl' | 'question' | 'scanRef'> | null;
};

/** Records a try before it is made, and again what the server confirmed. The first time and the most bytes stand. */
export async function recordSending(
  db: Db,
  { id, noteId, ownerUid, kind, request }: AiJob,
  sent: Pick<Sending, 'processor' | 'sentAt' | 'sentBytes'>,
): Promise<void> {
  await db
    .insert(aiSendings)
    .values({ id, noteId, ownerUid, kind, range: request.kind === 'audio' ? request.range : null, ...sent })
    .onConflictDoUpdate({
      target: aiSendings.id,
      set: {
        processor: sql`coalesce(${aiSendings.processor}, excluded.processor)`,
        sentAt: sql`coalesce(${aiSendings.sentAt}, excluded.sent_at)`,
        sentBytes: sql`max(${aiSendings.sentBytes}, excluded.sent_bytes)`,
        onServer: true,
      },
    });
}

/** The part of a note's audio that was last sent. Null when that was all of it, or nothing was. */
export async function findLastSentRange(db: Db, noteId: string): Promise<Sending['range']> {
  const [last] = await db
    .select({ range: aiSendings.range })
    .from(aiSendings)
    .where(eq(aiSendings.noteId, noteId))
    .orderBy(desc(sql`rowid`))
    .limit(1);
  return last?.range ?? null;
}

export async function markOffServer(db: Db, id: string): Promise<void> {
  await db.update(aiSendings).set({ onServer: false }).where(eq(aiSendings.id, id));
}

export async function markAccountOffServer(db: Db, ownerUid: string): Promise<void> {
  await db.update(aiSendings).set({ onServer: false }).where(eq(aiSendings.ownerUid, ownerUid));
}

/** The ids of an account's jobs that the server may hold. */
export async function listOnServer(db: Db, ownerUid: string, only?: SQL): Promise<string[]> {
  const rows = await db
    .select({ id: aiSendings.id })
    .from(aiSendings)
    .where(and(eq(aiSendings.onServer, true), eq(aiSendings.ownerUid, ownerUid), only));
  return rows.map(({ id }) => id);
}

/** Those of them that the phone is done with: finished, failed for good, cancelled, or gone with their note. */
export function listAbandoned(db: Db, ownerUid: string): Promise<string[]> {
  const wanted = or(inArray(aiJobs.state, ACTIVE_STATES), inArray(aiJobs.failure, RESUMABLE_FAILURES));
  const itsJob = db
    .select({ id: aiJobs.id })
    .from(aiJobs)
    .where(and(eq(aiJobs.id, aiSendings.id), wanted));
  return listOnServer(db, ownerUid, notExists(itsJob));
}

export const listSendings = (db: Db): Promise<Sending[]> =>
  db
    .select({
      ...getTableColumns(aiSendings),
      note: { title: notes.title, linkUrl: notes.linkUrl, question: notes.question, scanRef: notes.scanRef },
    })
    .from(aiSendings)
    .leftJoin(notes, eq(notes.id, aiSendings.noteId))
    .where(isNotNull(aiSendings.sentAt))
    .orderBy(desc(aiSendings.sentAt));
