import type { AudioRange, Clip } from '../../core/audio/audioRange';

/** A new file in the temporary folder, and the range of its source that it holds. */
export interface CutFile extends AudioRange {
  path: string;
}

/** Repackages what the `Recorder` writes, without encoding it again. */
export interface AudioCutter {
  /** Null when the file is not of a kind that it can cut. */
  cut(clip: Clip): Promise<CutFile | null>;
}
