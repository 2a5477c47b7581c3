/** Expo asks no server anything, and makes one bundle as it does for a phone, so the page works offline. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_METRO_LAZY: '1',
  EXPO_NO_BUNDLE_SPLITTING: '1',
};
