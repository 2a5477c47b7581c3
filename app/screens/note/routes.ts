import type { ScreenTable } from '../shared/routes';
import { NoteScreen } from './noteScreen';

export type NoteRoutes = {
  Note: { noteId: string; atSec?: number; play?: boolean };
};

export const noteScreens: ScreenTable<NoteRoutes> = {
  Note: () => NoteScreen,
};
