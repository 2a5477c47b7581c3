import type { ScreenTable } from '../common/routes';
import { AboutScreen } from './aboutScreen';
import { BackupScreen } from './backupScreen';
import { PrivacyScreen } from './privacyScreen';
import { SettingsScreen } from './settingsScreen';
import { StorageScreen } from './storageScreen';

export type SettingsRoutes = {
  Settings: undefined;
  Backup: undefined;
  Storage: undefined;
  Privacy: undefined;
  About: undefined;
};

export const settingsScreens: ScreenTable<SettingsRoutes> = {
  Settings: () => SettingsScreen,
  Backup: () => BackupScreen,
  Storage: () => StorageScreen,
  Privacy: () => PrivacyScreen,
  About: () => AboutScreen,
};
