import type { TranscriptSegment } from '../../../core/jobs/result';
import type { PassageRef } from '../../../core/scripture/passageRef';
import { JobFailure } from '../failure';
import type { Draft } from './draft';

export interface Transcriber {
  /** Shown on the note. */
  name: string;
  /** Takes a few minutes of 16 kHz mono 16-bit WAV. Times, where there are any, count from its start. */
  transcribe(wav: Buffer, signal: AbortSignal): Promise<TranscriptSegment[]>;
}

/** The text of an `overview` is the summaries of a long source's sections, one to a line. */
export type WritingTask = { text: string; isExcerpt: boolean } & (
  { kind: 'sermon' | 'question' | 'overview' } | { kind: 'passage'; ref: PassageRef }
);

export interface Writer {
  /** Shown on the note. */
  name: string;
  /** The most UTF-8 text that one task may hold. */
  maxSourceBytes: number;
  write(task: WritingTask, signal: AbortSignal): Promise<Draft>;
}

/** A task, or the reply to it, did not fit in the model's context. */
export class OverflowError extends Error {}

export interface Models {
  transcriber?: Transcriber;
  writer?: Writer;
}

export function requireTranscriber({ transcriber }: Models): Transcriber {
  if (transcriber) return transcriber;
  throw new JobFailure(
    'refused',
    'Audio can’t be processed yet, because this service has no speech model set up.',
  );
}

export function requireWriter({ writer }: Models): Writer {
  if (writer) return writer;
  throw new JobFailure(
    'refused',
    'AI isn’t available yet, because this service has no language model set up.',
  );
}
