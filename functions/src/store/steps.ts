import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { advance, type Batch } from '../pipeline/schedule';
import {
  daysFromNow,
  inBusyTransaction,
  jobDocument,
  type RunningJob,
  type Step,
  stepsOf,
  WORK_DAYS,
} from './documents';
import { putOutput } from './work';

export const LEASE_MS = 90_000;

export type JobKey = Pick<Step, 'uid' | 'jobId' | 'workId'>;

export const stepDocument = ({ workId, id }: Step): DocumentReference<Step> => stepsOf(workId).doc(id);

export function queueStep(tx: Transaction, step: JobKey & Pick<Step, 'kind' | 'index' | 'failures'>): void {
  const document = stepsOf(step.workId).doc();
  const lease = { claimed: false, leaseUntil: Date.now() + LEASE_MS };
  tx.create(document, { ...step, ...lease, id: document.id, expiresAt: daysFromNow(WORK_DAYS) });
}

/** The job, unless it has ended or been cancelled. */
export async function findRunningJob(
  { uid, jobId, workId }: JobKey,
  tx?: Transaction,
): Promise<RunningJob | null> {
  const document = jobDocument(uid, jobId);
  const job = (await (tx ? tx.get(document) : document.get())).data();
  return job?.state === 'processing' && job.workId === workId ? job : null;
}

/** Keeps a step's output and queues what follows, unless the step was given to another run meanwhile. */
export const finishStep = (step: Step, output: unknown, next: Batch, parallel: number): Promise<void> =>
  inBusyTransaction(async (tx) => {
    const job = (await tx.get(stepDocument(step))).exists && (await findRunningJob(step, tx));
    if (!job) return;

    const { schedule, toQueue } = advance(job.schedule, next, parallel);
    putOutput(tx, step, output);
    tx.delete(stepDocument(step));
    tx.set(jobDocument(step.uid, step.jobId), { ...job, schedule });
    for (const index of toQueue) queueStep(tx, { ...step, kind: schedule.kind, index, failures: 0 });
  });
