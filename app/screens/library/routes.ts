import type { ScreenTable } from '../shared/routes';
import { ShareScreen } from './shareScreen';

export type LibraryRoutes = {
  Share: { noteId: string };
};

export const libraryScreens: ScreenTable<LibraryRoutes> = {
  Share: () => ShareScreen,
};
