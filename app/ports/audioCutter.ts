import type { AudioRange, Clip } from '../../core/audio/audioRange';

export interface Measurement {
  durationSec: number;
  /** Files with the same encoding can be joined. */
  encoding: string;
  /** What the content is, whatever the file is called. */
  extension: string;
  /** True when a stretch of the file is unreadable, and repackaging would leave it out. */
  isDamaged: boolean;
}

/** A new, seekable file in the temporary folder, and the range of its source that it holds. */
export interface CutFile extends AudioRange {
  path: string;
}

/** Repackages what the `Recorder` writes, without encoding it again. A failure leaves no new file. */
export interface AudioCutter {
  /** Null when the file holds nothing that it can repackage. */
  measure(path: string): Promise<Measurement | null>;
  join(paths: string[]): Promise<CutFile>;
  /** Null when the file is not of a kind that it can cut. */
  cut(clip: Clip): Promise<CutFile | null>;
}
