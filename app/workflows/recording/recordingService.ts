import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Context, Service } from '../context';

export interface RecordingState {
  /** The note being recorded, from its start until it is saved, pauses included. */
  noteId: string | null;
}

export interface RecordingService extends Service {
  store: StoreApi<RecordingState>;
  /** How far into its audio the open recording is; null when there is none. */
  audioSec(): number | null;
  /** Call before deleting notes: ends the recording of any of them, and removes audio not yet saved to them. */
  discard(noteIds: string[]): Promise<void>;
}

// SCAFFOLD
export function createRecordingService(context: Context): RecordingService {
  return {
    store: createStore<RecordingState>(() => ({ noteId: null })),
    audioSec: () => null,
    discard: async () => {},
    launch: async () => {},
    shutDown: async () => {},
  };
}
