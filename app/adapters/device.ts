import { setStringAsync } from 'expo-clipboard';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { Appearance, AppState, Share } from 'react-native';
import type { Device } from '../ports/device';

export const createDevice = (): Device => ({
  onForegroundChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
  openSettings: () => openSettings(),
  setSystemTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  haptic(kind) {
    // A phone with no motor rejects, and there is nothing to tell the user.
    (kind === 'tap' ? impactAsync() : notificationAsync()).catch(() => {});
  },
  async copyText(text) {
    await setStringAsync(text);
  },
  async shareText(message) {
    await Share.share({ message });
  },
});
