import type { ScreenTable } from '../shared/routes';
import { RecordScreen } from './recordScreen';

export type RecordRoutes = {
  Record: undefined;
};

export const recordScreens: ScreenTable<RecordRoutes> = {
  Record: () => RecordScreen,
};
