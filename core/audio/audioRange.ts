import type { AudioPart } from '../notes/note';

export interface AudioRange {
  startSec: number;
  endSec: number;
}

/** A stretch of one file, in that file's own time. */
export interface Clip extends AudioRange {
  uri: string;
}

/** The stretch of each part that falls in a range of the whole audio, with where that part begins. */
export function clipsIn(parts: AudioPart[], range: AudioRange): (Clip & { partStartSec: number })[] {
  let elapsedSec = 0;
  return parts.flatMap(({ uri, durationSec }) => {
    const partStartSec = elapsedSec;
    elapsedSec += durationSec;
    const startSec = Math.max(0, range.startSec - partStartSec);
    const endSec = Math.min(durationSec, range.endSec - partStartSec);
    return endSec > startSec ? [{ uri, startSec, endSec, partStartSec }] : [];
  });
}
