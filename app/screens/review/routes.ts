import type { ScreenTable } from '../shared/routes';
import { CardEditorScreen } from './cardEditorScreen';
import { ReviewScreen } from './reviewScreen';

export type ReviewRoutes = {
  Review: { noteId?: string } | undefined;
  CardEditor: { noteId: string } | { cardId: string };
};

export const reviewScreens: ScreenTable<ReviewRoutes> = {
  Review: () => ReviewScreen,
  CardEditor: () => CardEditorScreen,
};
