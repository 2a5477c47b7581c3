import type { Transaction } from 'firebase-admin/firestore';
import type { JobError } from '../../../core/jobs/contract';
import type { JobResult } from '../../../core/jobs/result';
import { withCrisisHelp } from '../checks/crisis';
import {
  daysFromNow,
  inBusyTransaction,
  jobDocument,
  type JobEnding,
  RESULT_DAYS,
  type RunningJob,
} from './documents';
import { refund } from './ledger';
import { findRunningJob, type JobKey } from './steps';
import { discardWork, pack } from './work';

const OUR_FAULTS: JobError['code'][] = ['internal', 'not-found'];

/** Only the first ending counts. It replaces the whole document, so what the user sent is gone from it. */
async function endJob(
  key: JobKey,
  end: (tx: Transaction, job: RunningJob) => Promise<JobEnding>,
): Promise<void> {
  await inBusyTransaction(async (tx) => {
    const job = await findRunningJob(key, tx);
    if (!job) return;
    const ending = await end(tx, job);
    tx.set(jobDocument(key.uid, key.jobId), {
      ...ending,
      workId: key.workId,
      expiresAt: daysFromNow(RESULT_DAYS),
    });
  });
  await discardWork(key.workId);
}

export const completeJob = (key: JobKey, result: JobResult): Promise<void> =>
  endJob(key, async () => ({ state: 'done', result: pack(result) }));

export const failJob = (key: JobKey, { code, message }: JobError): Promise<void> =>
  endJob(key, async (tx, job) => {
    if (OUR_FAULTS.includes(code)) await refund(tx, job);
    return { state: 'failed', error: { code, message: withCrisisHelp(job.request, message) } };
  });
