import { createPacer } from '../../../core/pacer';
import type { OnBytes } from './zip';

/** Reading or writing one note's rows takes about as long as copying this much of a file. */
export const NOTE_WORTH_BYTES = 256 * 1024;

/** Told the share done, from 0 to 1. It may throw, to cancel. */
export type OnProgress = (share: number) => void;

export interface Progress {
  total: number;
  advance: OnBytes;
}

/** A phone's file calls never give the interface a turn by themselves, so each advance may. */
export function trackProgress(onProgress: OnProgress): Progress {
  const pace = createPacer();
  let done = 0;
  const progress: Progress = {
    total: Infinity,
    async advance(count) {
      done += count;
      onProgress(Math.min(1, done / progress.total));
      await pace();
    },
  };
  return progress;
}
