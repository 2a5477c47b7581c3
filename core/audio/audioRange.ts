import type { AudioPart } from '../notes/note';

export interface AudioRange {
  startSec: number;
  endSec: number;
}

/** A stretch of one file, in that file's own time. */
export interface Clip extends AudioRange {
  uri: string;
}

/** A shorter stretch may hold no whole frame, and holds no word. */
const SHORTEST_CLIP_SEC = 0.25;

/** The stretch of each part that falls in a range of the whole audio, with where that part begins. */
export function clipsIn(parts: AudioPart[], range: AudioRange): (Clip & { partStartSec: number })[] {
  let elapsedSec = 0;
  return parts.flatMap(({ uri, durationSec }) => {
    const partStartSec = elapsedSec;
    elapsedSec += durationSec;
    const startSec = Math.max(0, range.startSec - partStartSec);
    const endSec = Math.min(durationSec, range.endSec - partStartSec);
    return endSec - startSec >= SHORTEST_CLIP_SEC ? [{ uri, startSec, endSec, partStartSec }] : [];
  });
}
