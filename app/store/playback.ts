import { useStore } from 'zustand';
import { findPlayable, findPlaybackPosition } from '../db/playback';
import { useLibraryQuery } from './queries';
import { useServices } from './services';

/** Undefined until it is known. */
export const useHasAudio = (noteId: string): boolean | undefined =>
  useLibraryQuery(['hasAudio', noteId], async (db) => (await findPlayable(db, noteId)) !== null).data;

export const useIsPlaying = (noteId: string): boolean =>
  useStore(useServices().playback.store, (state) => state.noteId === noteId && state.playing);

/** Where the note's audio stands, or last stood. It changes several times a second, so keep its user small. */
export function usePlaybackPosition(noteId: string): number {
  const stored = useLibraryQuery(['playbackPosition', noteId], (db) => findPlaybackPosition(db, noteId));
  const live = useStore(useServices().playback.store, (state) =>
    state.noteId === noteId ? state.positionSec : null,
  );
  return live ?? stored.data ?? 0;
}
