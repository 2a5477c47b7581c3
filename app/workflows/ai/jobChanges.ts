/** Each change to a job, together with what it does to the note. Run each in a transaction. */
import { pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import type { JobResult } from '../../../core/jobs/result';
import { nextStatus, type StatusEvent } from '../../../core/notes/status';
import {
  changeJob,
  deleteJobOfNote,
  findActiveJob,
  findJobOfNote,
  isActive,
  replaceJobOfNote,
  RESUMABLE_FAILURES,
} from '../../db/aiJobs';
import { findResultEdit, putAiResult } from '../../db/aiResults';
import type { Db } from '../../db/db';
import { replaceGeneratedCards } from '../../db/generatedCards';
import { changeNote, findNote } from '../../db/notes';
import type { AiJob, JobFailure } from '../../db/schema';

async function moveNote(
  tx: Db,
  noteId: string,
  event: StatusEvent,
  now: Date,
  errorMessage: string | null = null,
): Promise<void> {
  const note = await findNote(tx, noteId);
  if (!note) return;
  const status = nextStatus(note.status, event);
  if (status !== note.status) await changeNote(tx, noteId, { status, errorMessage }, now);
}

export type JobOrder = Pick<AiJob, 'noteId' | 'ownerUid' | 'request' | 'replacesEditAt' | 'notBefore'>;

const resumes = (order: JobOrder, job: AiJob): boolean =>
  RESUMABLE_FAILURES.some((code) => code === job.failure) &&
  job.ownerUid === order.ownerUid &&
  isEqual(job.request, order.request);

/** Does nothing while the note already has a job under way. */
export async function confirmJob(tx: Db, order: JobOrder, now: Date): Promise<void> {
  const note = await findNote(tx, order.noteId);
  const last = await findJobOfNote(tx, order.noteId);
  if (!note || (last && isActive(last))) return;

  await replaceJobOfNote(tx, {
    ...order,
    ...(last && resumes(order, last) && pick(last, ['id', 'remoteId', 'nextPart', 'attempts'])),
    kind: order.request.kind,
    state: 'queued',
    earlierStatus: note.status,
    earlierError: note.errorMessage,
  });
  await moveNote(tx, note.id, { type: 'confirm' }, now);
}

export type JobAdvance = { state: 'uploading'; nextPart: number } | { state: 'processing'; remoteId: string };

export async function advanceJob(tx: Db, id: string, advance: JobAdvance, now: Date): Promise<void> {
  const job = await findActiveJob(tx, id);
  if (!job) return;
  await changeJob(tx, id, advance);
  await moveNote(tx, job.noteId, { type: 'begin' }, now);
}

async function storeResult(tx: Db, noteId: string, result: JobResult, now: Date): Promise<void> {
  await putAiResult(tx, noteId, result, now);
  await replaceGeneratedCards(tx, noteId, result.flashcards, now);
  const title = result.title?.trim();
  if (title && (await findNote(tx, noteId))?.titleIsAutomatic) await changeNote(tx, noteId, { title }, now);
}

export async function finishJob(tx: Db, id: string, result: JobResult, now: Date): Promise<void> {
  const job = await findActiveJob(tx, id);
  if (!job) return;
  const editedAt = (await findResultEdit(tx, job.noteId))?.editedAt;
  const mustAsk = Boolean(editedAt) && editedAt !== job.replacesEditAt;
  if (!mustAsk) await storeResult(tx, job.noteId, result, now);
  await changeJob(tx, id, { state: 'done', heldResult: mustAsk ? result : null });
  await moveNote(tx, job.noteId, { type: 'finish' }, now);
}

export async function settleHeldResult(
  tx: Db,
  noteId: string,
  keep: 'new' | 'edited',
  now: Date,
): Promise<void> {
  const job = await findJobOfNote(tx, noteId);
  if (!job?.heldResult) return;
  if (keep === 'new') await storeResult(tx, noteId, job.heldResult, now);
  await changeJob(tx, job.id, { heldResult: null });
}

export async function failJob(tx: Db, id: string, { code, message }: JobFailure, now: Date): Promise<void> {
  const job = await findActiveJob(tx, id);
  if (!job) return;
  await changeJob(tx, id, { state: 'failed', failure: code });
  await moveNote(tx, job.noteId, { type: 'fail' }, now, message);
}

export async function cancelJob(tx: Db, noteId: string, now: Date): Promise<void> {
  const job = await findJobOfNote(tx, noteId);
  if (!job || !isActive(job)) return;
  await deleteJobOfNote(tx, noteId);
  await moveNote(tx, noteId, { type: 'cancel', earlier: job.earlierStatus }, now, job.earlierError);
}

export async function dismissFailure(tx: Db, noteId: string, now: Date): Promise<void> {
  if ((await findNote(tx, noteId))?.status !== 'failed') return;
  await deleteJobOfNote(tx, noteId);
  await moveNote(
    tx,
    noteId,
    { type: 'dismiss', hasResult: (await findResultEdit(tx, noteId)) !== null },
    now,
  );
}
