import { clamp, round } from 'es-toolkit';
import type { TranscriptSegment } from '../../../core/jobs/result';
import { isInLatinScript, withoutPhantoms, withoutStrayScript } from './phantoms';
import { withoutLoops } from './repeats';
import { lettersOf } from './words';

const MOST_LINES_IN_A_LOOP = 4;

/** What a transcriber made of one part of the audio, with times from the part's own start. */
interface HeardPart {
  startSec: number;
  endSec: number;
  segments: TranscriptSegment[];
}

const isReliablyTimed = ({ segments, ...part }: HeardPart): boolean =>
  segments.every(
    ({ startSec }, index) =>
      startSec !== undefined &&
      (index === 0 ? startSec >= 0 : startSec > segments[index - 1]!.startSec!) &&
      part.startSec + startSec < part.endSec,
  );

function inWholeAudio(part: HeardPart, offsetSec: number): TranscriptSegment[] {
  const place = (seconds: number): number => round(offsetSec + part.startSec + seconds, 2);
  return part.segments.map(({ text, startSec = 0, endSec }) => ({
    text,
    startSec: place(startSec),
    // Whisper ends its last line where its 30-second window ends, even past the audio.
    endSec: endSec === undefined ? undefined : place(clamp(endSec, startSec, part.endSec - part.startSec)),
  }));
}

/** One transcript without phantom lines or loops. It has times only if every line's can be trusted. */
export function joinTranscript(heard: HeardPart[], offsetSec = 0): TranscriptSegment[] {
  const isLatin = isInLatinScript(heard.flatMap(({ segments }) => segments.map(({ text }) => text)).join(''));
  const inOwnScript = (segment: TranscriptSegment): TranscriptSegment =>
    isLatin ? { ...segment, text: withoutStrayScript(segment.text) } : segment;
  const unlooped = (segments: TranscriptSegment[]): TranscriptSegment[] =>
    withoutLoops(segments, ({ text }) => lettersOf(text), MOST_LINES_IN_A_LOOP);

  const parts = heard.map((part) => ({
    ...part,
    segments: unlooped(withoutPhantoms(part.segments.map(inOwnScript))),
  }));
  return unlooped(
    parts.every(isReliablyTimed)
      ? parts.flatMap((part) => inWholeAudio(part, offsetSec))
      : parts.flatMap(({ segments }) => segments.map(({ text }) => ({ text }))),
  );
}
