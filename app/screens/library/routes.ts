import type { ScreenTable } from '../common/routes';
import { FolderOrderScreen } from './folderOrderScreen';
import { FolderScreen } from './folderScreen';
import { ShareScreen } from './shareScreen';

export type LibraryRoutes = {
  Folder: { folderId: string };
  FolderOrder: undefined;
  Share: { noteId: string };
};

export const libraryScreens: ScreenTable<LibraryRoutes> = {
  Folder: () => FolderScreen,
  FolderOrder: () => FolderOrderScreen,
  Share: () => ShareScreen,
};
