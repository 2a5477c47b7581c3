import { useStore } from 'zustand';
import type { RecordingState } from '../workflows/recording/recordingState';
import { useServices } from './services';

export function useRecording<T>(select: (state: RecordingState) => T): T {
  return useStore(useServices().recording.store, select);
}

export const useRecordingNoteId = (): string | null => useRecording(({ noteId }) => noteId);
