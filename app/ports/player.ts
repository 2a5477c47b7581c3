export interface TrackStatus {
  state: 'playing' | 'paused' | 'ended' | 'failed';
  positionSec: number;
}

/** One open audio file. The lock screen and headphones can play, pause and move it too. */
export interface Track {
  play(): void;
  pause(): void;
  seek(positionSec: number): Promise<void>;
  setSpeed(speed: number): void;
  /** Silences it and takes it off the lock screen. It reports nothing more. */
  close(): void;
}

export interface TrackSource {
  url: string;
  title: string;
  speaker: string | null;
}

export interface Player {
  /** Resolves with the track paused at its start, and rejects when the file cannot be played. */
  open(source: TrackSource, onStatus: (status: TrackStatus) => void): Promise<Track>;
}
