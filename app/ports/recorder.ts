/** Where recording can go on. Android allows the background only to an app that may show notifications. */
export type RecordingReach = 'background' | 'foreground';

/** Why a take ended unasked: Stop in the system's notification, a fault, or no more room. */
export type TakeEnding = 'stopped' | 'failed' | 'full';

export interface TakeReading {
  /** False while the system holds it paused, as during a call. It may then carry on by itself. */
  isRecording: boolean;
  /** A stopwatch, which runs whether or not anything is being written. */
  elapsedSec: number;
  /** From -160 for silence to 0. */
  levelDb: number;
}

/** One run of the microphone into one file. */
export interface Take {
  /** In the `FileStore`. What is written there survives a kill. */
  path: string;
  start(): void;
  read(): TakeReading;
  /** Finishes the file and lets the microphone go. Needed however the take ended. */
  close(): Promise<void>;
}

export interface TakeOptions {
  maxBytes: number;
  /** Never called for `close`. */
  onEnded(ending: TakeEnding): void;
}

/** Where takes are written, on Android and on iOS. */
export const TAKE_FOLDERS = ['Audio', 'ExpoAudio'] as const;

export interface Recorder {
  /** Asks for what recording needs. Null when the microphone is refused. */
  requestAccess(): Promise<RecordingReach | null>;
  /** Sets up the app's one audio session. Leaving for `playback` would end an open take. */
  setMode(mode: RecordingReach | 'playback'): Promise<void>;
  prepare(options: TakeOptions): Promise<Take>;
}
