import { randomUUID } from 'node:crypto';
import { sum } from 'es-toolkit';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { MAX_AUDIO_BYTES } from '../../../core/limits';
import { JobFailure } from '../failure';
import { daysFromNow, hasPassed, type Job, type UploadingJob, WORK_DAYS } from '../store/documents';

const MAX_PENDING_BYTES = 2 * MAX_AUDIO_BYTES;
const MAX_OPEN_JOBS = 10;

/** A new job that has nothing uploaded yet, provided that its user has room for one more. */
export async function admitJob(
  tx: Transaction,
  document: DocumentReference<Job>,
  fileBytes: number[],
): Promise<UploadingJob> {
  // A user's admissions take turns by each writing this document. A query within the transaction would lock far more.
  const turn = document.parent.parent!.collection('locks').doc('admission');
  await tx.get(turn);
  tx.set(turn, { jobId: document.id });

  const { docs } = await document.parent.where('state', 'in', ['uploading', 'processing']).get();
  const open = docs.filter((job) => !hasPassed(job.get('deadline')));
  const pendingBytes = sum([...open.flatMap((job) => job.get('fileBytes')), ...fileBytes]);
  if (open.length >= MAX_OPEN_JOBS || pendingBytes > MAX_PENDING_BYTES)
    throw new JobFailure(
      'quota',
      'You have too much waiting to be processed. Try again when some of it has finished.',
    );

  const deadline = daysFromNow(WORK_DAYS);
  return { state: 'uploading', workId: randomUUID(), fileBytes, nextPart: 0, deadline, expiresAt: deadline };
}

/** The job, unless it has expired: TTL may take another day to delete it. */
export const unlessExpired = (job: Job | undefined): Job | undefined =>
  job && hasPassed(job.expiresAt) ? undefined : job;
