import type { AudioRange } from './audioRange';
import type { ByteSource } from './byteSource';

export const SAMPLES_PER_FRAME = 1024;
const SAMPLE_RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350,
];

export interface AacFormat {
  /** The two bytes of MPEG-4's AudioSpecificConfig. Tracks that share them can be joined. */
  config: number;
  sampleRate: number;
  channels: number;
}

/** Where each AAC frame lies in a file, whatever its container. */
export interface AacTrack {
  source: ByteSource;
  format: AacFormat;
  offsets: Uint32Array;
  sizes: Uint16Array;
  /** Bytes that should have been audio and could not be read as any. */
  unreadBytes: number;
}

/** Null for a profile, rate or channel layout that two bytes cannot describe. */
export function aacFormatOf(config: number): AacFormat | null {
  const objectType = config >> 11;
  const sampleRate = SAMPLE_RATES[(config >> 7) & 0xf];
  const channels = (config >> 3) & 0xf;
  const isPlain = objectType >= 1 && objectType <= 4 && (config & 0b111) === 0;
  return isPlain && sampleRate && channels >= 1 && channels <= 6 ? { config, sampleRate, channels } : null;
}

export const secondsOf = (frameCount: number, { sampleRate }: AacFormat): number =>
  (frameCount * SAMPLES_PER_FRAME) / sampleRate;

/** The frames that lie wholly inside a range, and the time at which the first begins. */
export function framesIn(track: AacTrack, range: AudioRange): { track: AacTrack; startSec: number } {
  const frameSec = secondsOf(1, track.format);
  const first = Math.ceil(range.startSec / frameSec - 1e-6);
  const end = Math.floor(range.endSec / frameSec + 1e-6);
  return {
    track: { ...track, offsets: track.offsets.subarray(first, end), sizes: track.sizes.subarray(first, end) },
    startSec: secondsOf(first, track.format),
  };
}
