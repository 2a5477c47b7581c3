import type { ScreenTable } from '../common/routes';
import { RecordScreen } from './recordScreen';

export type RecordRoutes = {
  Record: undefined;
};

export const recordScreens: ScreenTable<RecordRoutes> = {
  Record: () => RecordScreen,
};
