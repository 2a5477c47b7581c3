import type { StoreApi } from 'zustand/vanilla';
import type { TakeEnding } from '../../ports/recorder';
import type { Hold } from './watchTake';

export type Interruption = Hold | Exclude<TakeEnding, 'full'>;

export interface RecordingState {
  /** The note being recorded, from its start until it is saved, pauses included. */
  noteId: string | null;
  phase: 'idle' | 'recording' | 'paused' | 'saving';
  /** Why it is paused, when the user did not ask for that. */
  interruption: Interruption | null;
  /** In whole seconds. */
  elapsedSec: number;
  isSilent: boolean;
  /** True when locking the phone or leaving the app would pause the recording. */
  needsScreenOn: boolean;
}

export interface RecordingStores {
  store: StoreApi<RecordingState>;
  /** From 0 to 1. It changes many times a second, so it has a store to itself. */
  meter: StoreApi<{ level: number }>;
}

export const NOT_RECORDING: RecordingState = {
  noteId: null,
  phase: 'idle',
  interruption: null,
  elapsedSec: 0,
  isSilent: false,
  needsScreenOn: false,
};
