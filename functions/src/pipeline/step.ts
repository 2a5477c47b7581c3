import type { JobResult } from '../../../core/jobs/result';
import type { Setup } from '../settings';
import type { RunningJob, Step } from '../store/documents';
import type { Batch } from './schedule';

export interface StepContext {
  setup: Setup;
  job: RunningJob;
  step: Step;
  /** A temporary folder, removed when the step ends. */
  folder: string;
  signal: AbortSignal;
}

/** Either the job's result, or this step's output and the batch that follows its own. */
export type Outcome = { result: JobResult } | { output: unknown; next: Batch };

/** The work of one kind of step. It is safe to repeat. */
export type StepWork = (context: StepContext) => Promise<Outcome>;

export interface StoredPart {
  name: string;
  byteCount: number;
  startSec: number;
  endSec: number;
}

/** The output of `prepare`: audio in parts, or else text. */
export interface Prepared {
  parts: StoredPart[];
  text: string;
  /** Of the page or episode that a link led to. */
  title?: string;
}
