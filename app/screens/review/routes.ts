import type { ScreenTable } from '../shared/routes';
import { ReviewScreen } from './reviewScreen';

export type ReviewRoutes = {
  Review: { noteId?: string } | undefined;
};

export const reviewScreens: ScreenTable<ReviewRoutes> = {
  Review: () => ReviewScreen,
};
