/**
 * A job is a run of batches, each of one or more steps of a kind:
 * prepare, then transcribe for each part of any audio, then write. A source too long to
 * write at once goes on to a step for each section, and then combine.
 */
import { range } from 'es-toolkit';
import type { JobKind, JobProgress } from '../../../core/jobs/contract';

export type StepKind = 'prepare' | 'transcribe' | 'write' | 'section' | 'combine';

export interface Batch {
  kind: StepKind;
  count: number;
}

export interface Schedule extends Batch {
  /** How many of the batch's steps have been queued. */
  queued: number;
  progress: JobProgress;
}

export const firstSchedule = (kind: JobKind): Schedule => ({
  kind: 'prepare',
  count: 1,
  queued: 1,
  progress: { stage: kind === 'link' ? 'fetching' : 'preparing', done: 0, total: 1 },
});

/**
 * The schedule once one more step has finished, and the indexes of the steps to queue.
 * Each step makes room for another of its batch, and the last to finish starts `next`.
 */
export function advance(
  { kind, count, queued, progress }: Schedule,
  next: Batch,
  parallel: number,
): { schedule: Schedule; toQueue: number[] } {
  const done = progress.done + 1;
  if (done < progress.total) {
    const toQueue = queued < count ? [queued] : [];
    return {
      schedule: { kind, count, queued: queued + toQueue.length, progress: { ...progress, done } },
      toQueue,
    };
  }

  const stage = next.kind === 'transcribe' ? 'transcribing' : 'writing';
  const carried = stage === progress.stage ? done : 0;
  const toQueue = range(Math.min(parallel, next.count));
  return {
    schedule: {
      ...next,
      queued: toQueue.length,
      progress: { stage, done: carried, total: carried + next.count },
    },
    toQueue,
  };
}
