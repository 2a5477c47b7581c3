import type { Mutex } from 'async-mutex';
import type { JobProgress } from '../../../core/jobs/contract';
import { countAttempt, findActiveJob } from '../../db/aiJobs';
import { recordSending } from '../../db/aiSendings';
import type { AiJob } from '../../db/schema';
import { type AiService, isSignedOut, ServiceError } from '../../ports/aiService';
import type { Context } from '../context';
import { type Errand, LONGEST_REST_MS } from './errand';
import { advanceJob, type JobAdvance } from './jobChanges';

/** What a job is waiting for: its hour, Wi-Fi, or any answer from the server. */
export type Hold = 'later' | 'wifi' | 'connection';

export interface JobActivity {
  hold?: Hold;
  /** While uploading, `done` and `total` are bytes. */
  progress?: JobProgress | (Omit<JobProgress, 'stage'> & { stage: 'uploading' });
}

/** One job on its way, with all that its steps share. */
export interface JobRun {
  context: Context;
  ai: AiService;
  job: AiJob;
  errand: Errand;
  /** Shared by all jobs: a phone's uplink carries one part at a time, so that none runs out of time. */
  uplink: Mutex;
  processor(): string | null;
  report(changes: JobActivity): void;
}

/** One try at a call. The row is the last word on whether the job is still wanted. */
export async function attempt<T>({ context, job, report }: JobRun, call: () => Promise<T>): Promise<T> {
  if (!(await countAttempt(context.library.db, job.id))) throw new Error('The job has ended.');
  const reply = await call();
  report({ hold: undefined });
  return reply;
}

export const untilAnswered = <T>({ errand, report }: JobRun, call: () => Promise<T>): Promise<T> =>
  errand.persist(call, () => report({ hold: 'connection' }));

/** One try at a call that carries the user's content. It is on record first, as its reply may be lost. */
export async function attemptSending<T>(
  run: JobRun,
  call: () => Promise<T>,
  bytesOf: (reply: T) => number,
): Promise<T> {
  const { library, network, clock } = run.context;
  const record = (sentAt: number | null, sentBytes: number): Promise<void> =>
    recordSending(library.db, run.job, { processor: run.processor(), sentAt, sentBytes });

  try {
    const reply = await attempt(run, async () => {
      await record((await network.current()) === 'none' ? null : clock.now().getTime(), 0);
      return call();
    });
    await record(clock.now().getTime(), bytesOf(reply));
    return reply;
  } catch (error) {
    // A refusal shows that it arrived, whatever the phone believed about its connection.
    if (error instanceof ServiceError && !isSignedOut(error)) await record(clock.now().getTime(), 0);
    throw error;
  }
}

/** Rests for as long as `restMsOf` asks, judging again by the job's row whenever the errand is woken. */
export async function holdWhile(
  { context, job, errand, report }: JobRun,
  hold: Hold,
  restMsOf: (job: AiJob) => number | Promise<number>,
): Promise<void> {
  for (let held = false; ; held = true) {
    const current = await findActiveJob(context.library.db, job.id);
    // With its row gone, it rests until the queue stops it.
    const restMs = current ? await restMsOf(current) : Infinity;
    if (restMs <= 0) return held ? report({ hold: undefined }) : undefined;
    report({ hold });
    await errand.rest(Math.min(restMs, LONGEST_REST_MS));
  }
}

export const advance = ({ context, job }: JobRun, step: JobAdvance): Promise<void> =>
  context.library.transaction((tx) => advanceJob(tx, job.id, step, context.clock.now()));
