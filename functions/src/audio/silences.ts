import { minBy, range, sum } from 'es-toolkit';

/** All audio is decoded to 16-bit mono at this rate, which every speech model takes. */
export const SAMPLE_RATE = 16_000;
export const FRAMES_PER_SEC = 20;
export const FRAME_SAMPLES = SAMPLE_RATE / FRAMES_PER_SEC;

/** About -66 dBFS: under the hiss of an empty room, so a distant preacher is never taken for silence. */
const SILENT_LEVEL = 16;

/** A cut looks this many frames each way, so that it falls in a pause and not between two syllables. */
const PAUSE_FRAMES = 4;

export interface Stretch {
  startSec: number;
  endSec: number;
  silent: boolean;
}

/** The loudness (root mean square) of each whole frame of 16-bit samples. */
export function levelsOf(pcm: Buffer): number[] {
  const samples = new DataView(pcm.buffer, pcm.byteOffset, pcm.length);
  return range(Math.floor(pcm.length / 2 / FRAME_SAMPLES)).map((frame) => {
    let energy = 0;
    for (let at = frame * FRAME_SAMPLES; at < (frame + 1) * FRAME_SAMPLES; at++) {
      const sample = samples.getInt16(at * 2, true);
      energy += sample * sample;
    }
    return Math.sqrt(energy / FRAME_SAMPLES);
  });
}

/**
 * Divides audio at the quietest moment that gives each stretch a length in the range; the last may be shorter.
 * Taking the quietest needs no threshold, so it works in a room that is never silent.
 */
export function cutAtSilences(levels: number[], seconds: { shortest: number; longest: number }): Stretch[] {
  const [shortest, longest] = [seconds.shortest * FRAMES_PER_SEC, seconds.longest * FRAMES_PER_SEC];
  const loudnessAround = (frame: number): number =>
    sum(levels.slice(frame - PAUSE_FRAMES, frame + PAUSE_FRAMES));

  const stretches: Stretch[] = [];
  for (let start = 0, end = 0; start < levels.length; start = end) {
    // Leaves at least a second for the last stretch, since some servers refuse a sliver.
    const latest = Math.min(start + longest, levels.length - FRAMES_PER_SEC);
    end =
      levels.length - start <= longest
        ? levels.length
        : minBy(range(start + shortest, latest + 1), loudnessAround)!;
    const silent = levels.slice(start, end).every((level) => level < SILENT_LEVEL);
    stretches.push({ startSec: start / FRAMES_PER_SEC, endSec: end / FRAMES_PER_SEC, silent });
  }
  return stretches;
}
