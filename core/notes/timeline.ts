import type { TranscriptSegment } from '../jobs/result';
import type { AudioPart } from './note';
import { paragraphsOf, type TimedText } from './paragraphTimes';

/** People reach for the phone after they have heard something, so their moments play from a little earlier. */
const LEAD_IN_SEC = 5;

export const leadInTo = (atSec: number): number => Math.max(0, atSec - LEAD_IN_SEC);

/** Something the user did at a place in the audio. */
export type Moment = { atSec: number } & (
  { kind: 'paragraph'; text: string } | { kind: 'photo'; id: string; imageUri: string } | { kind: 'mark' }
);

export type TranscriptRow = Moment | { kind: 'segment'; index: number; text: string; atSec: number | null };

export function momentsOf(
  typed: TimedText,
  photos: { id: string; imageUri: string; atSec: number | null }[],
  marks: { atSec: number }[],
): Moment[] {
  return [
    ...paragraphsOf(typed).map(({ text, atSec }) => ({ kind: 'paragraph' as const, text, atSec })),
    ...photos.map(({ id, imageUri, atSec }) => ({ kind: 'photo' as const, id, imageUri, atSec })),
    ...marks.map(({ atSec }) => ({ kind: 'mark' as const, atSec })),
  ]
    .filter((moment): moment is Moment => moment.atSec !== null)
    .sort((a, b) => a.atSec - b.atSec);
}

/** The transcript with each moment after the words being spoken then. Without reliable times it has neither. */
export function transcriptRows(
  { transcript, hasTimestamps }: { transcript: TranscriptSegment[]; hasTimestamps: boolean },
  moments: Moment[],
): TranscriptRow[] {
  const timed = hasTimestamps && transcript.every(({ startSec }) => startSec !== undefined);
  const rows: TranscriptRow[] = [];
  let next = 0;
  transcript.forEach(({ text, startSec = 0 }, index) => {
    while (timed && next < moments.length && moments[next]!.atSec < startSec) rows.push(moments[next++]!);
    rows.push({ kind: 'segment', index, text, atSec: timed ? startSec : null });
  });
  return timed ? rows.concat(moments.slice(next)) : rows;
}

/** Players report a place a hair before the one that they were sent to. */
const SEEK_SLACK_SEC = 0.05;

/** The row of the words being spoken at that place, or -1 before the first and in a transcript without times. */
export function rowSpokenAt(rows: TranscriptRow[], positionSec: number): number {
  let begun = 0;
  let limit = rows.length;
  while (begun < limit) {
    const middle = (begun + limit) >> 1;
    if ((rows[middle]!.atSec ?? Infinity) <= positionSec + SEEK_SLACK_SEC) begun = middle + 1;
    else limit = middle;
  }
  while (begun > 0 && rows[begun - 1]!.kind !== 'segment') begun--;
  return begun - 1;
}

/** The part that holds a place in the whole audio, and where in the whole that part starts. */
export function partAt(parts: AudioPart[], positionSec: number): AudioPart & { startSec: number } {
  let index = 0;
  let startSec = 0;
  while (index < parts.length - 1 && positionSec >= startSec + parts[index]!.durationSec) {
    startSec += parts[index++]!.durationSec;
  }
  return { ...parts[index]!, startSec };
}
