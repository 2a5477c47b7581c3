import type { ScreenTable } from '../shared/routes';
import { SettingsScreen } from './settingsScreen';

export type SettingsRoutes = {
  Settings: undefined;
};

export const settingsScreens: ScreenTable<SettingsRoutes> = {
  Settings: () => SettingsScreen,
};
