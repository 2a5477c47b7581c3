import type { ScreenTable } from '../common/routes';
import { NoteScreen } from './noteScreen';
import { PhotoScreen } from './photoScreen';

export type NoteRoutes = {
  /** With `atSec` it opens at that place in the audio and the transcript. */
  Note: { noteId: string; atSec?: number; play?: boolean };
  Photo: { noteId: string; photoId: string };
};

export const noteScreens: ScreenTable<NoteRoutes> = {
  Note: () => NoteScreen,
  Photo: () => PhotoScreen,
};
