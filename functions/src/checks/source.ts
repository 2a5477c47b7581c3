import type { TranscriptSegment } from '../../../core/jobs/result';
import { linesOf } from './words';

/** The material that a note is made from and checked against. */
export interface Source {
  /** The segments, with one character between each and the next. */
  text: string;
  segments: TranscriptSegment[];
  isSpoken: boolean;
  title?: string;
}

/** Within a segment a time is an estimate, so playing starts this much sooner. */
const LEAD_IN_SEC = 2;

export const sourceOfTranscript = (segments: TranscriptSegment[]): Source => ({
  text: segments.map(({ text }) => text).join(' '),
  segments,
  isSpoken: true,
});

export function sourceOfText(text: string): Source {
  const lines = linesOf(text);
  return { text: lines.join('\n'), segments: lines.map((line) => ({ text: line })), isSpoken: false };
}

/** Where to start playing to hear the words at this place in the text, if the source is timed. */
export function timeAt({ segments }: Source, position: number): number | undefined {
  let within = position;
  for (const { text, startSec, endSec = startSec } of segments) {
    if (startSec === undefined || endSec === undefined) break;
    if (within <= text.length)
      return startSec + Math.max(0, Math.floor(((endSec - startSec) * within) / text.length - LEAD_IN_SEC));
    within -= text.length + 1;
  }
  return undefined;
}
