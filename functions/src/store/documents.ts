import { limitAsync } from 'es-toolkit';
import {
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  getFirestore,
  Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import { type JobError, jobPath, type StartJob } from '../../../core/jobs/contract';
import type { Schedule, StepKind } from '../pipeline/schedule';

export interface Payer {
  uid: string;
  /** Names the email's entry in the ledger. */
  ledgerId: string;
  emailVerified: boolean;
}

interface JobBase {
  /** Names its audio, steps and charge. A job made again under a deleted one's id shares none of them. */
  workId: string;
  /** When Firestore's TTL may delete the document. */
  expiresAt: Timestamp;
}

interface OpenJobBase extends JobBase {
  fileBytes: number[];
  /** When its audio may be gone, and it is given up. */
  deadline: Timestamp;
}

export type UploadingJob = OpenJobBase & { state: 'uploading'; nextPart: number };
export type RunningJob = OpenJobBase & {
  state: 'processing';
  request: StartJob;
  payer: Payer;
  schedule: Schedule;
};
export type JobEnding = { state: 'done'; result: Buffer } | { state: 'failed'; error: JobError };
export type Job = UploadingJob | RunningJob | (JobBase & JobEnding);

/** Creating one runs a function. It is deleted when that run's work is kept or given up. */
export interface Step {
  id: string;
  uid: string;
  jobId: string;
  workId: string;
  kind: StepKind;
  index: number;
  /** How many runs have failed or died before this one. */
  failures: number;
  claimed: boolean;
  /** In epoch milliseconds. */
  leaseUntil: number;
  expiresAt: Timestamp;
}

export const WORK_DAYS = 1;
export const RESULT_DAYS = 30;

export const daysFromNow = (days: number): Timestamp => Timestamp.fromMillis(Date.now() + days * 86_400_000);

export const hasPassed = (moment: Timestamp): boolean => moment.toMillis() <= Date.now();

export const documentAt = <Data = DocumentData>(path: string): DocumentReference<Data> =>
  getFirestore().doc(path) as DocumentReference<Data>;

export const jobDocument = (uid: string, jobId: string): DocumentReference<Job> =>
  documentAt(jobPath(uid, jobId));

export const stepsOf = (workId: string): CollectionReference<Step> =>
  getFirestore().collection(`work/${workId}/steps`) as CollectionReference<Step>;

/** Parts that finish together all write their job, so more tries are allowed than the usual five. */
export const inTransaction = <Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> =>
  getFirestore().runTransaction(work, { maxAttempts: 12 });

/**
 * For a transaction on what many steps write: a running job, or the day's pool.
 * Those within one process take turns, rather than abort one another and back off.
 */
export const inBusyTransaction = limitAsync(inTransaction, 1);
