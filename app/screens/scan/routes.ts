import type { ScreenTable } from '../shared/routes';
import { ScanScreen } from './scanScreen';

export type ScanRoutes = {
  Scan: undefined;
};

export const scanScreens: ScreenTable<ScanRoutes> = {
  Scan: () => ScanScreen,
};
