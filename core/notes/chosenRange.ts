import { clamp } from 'es-toolkit/math';
import type { AudioRange } from '../audio/audioRange';

export const SHORTEST_PART_SEC = 5;

/** Moves one edge as far toward `toSec` as it can go inside the audio, short of the other edge. */
export function moveEdge(
  range: AudioRange,
  edge: keyof AudioRange,
  toSec: number,
  durationSec: number,
): AudioRange {
  return edge === 'startSec'
    ? { ...range, startSec: clamp(toSec, 0, range.endSec - SHORTEST_PART_SEC) }
    : { ...range, endSec: clamp(toSec, range.startSec + SHORTEST_PART_SEC, durationSec) };
}
