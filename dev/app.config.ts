import type { ExpoConfig } from 'expo/config';
import app from '../app.json';

// The shipped config, with its paths made relative to this folder.
const shipped: ExpoConfig = JSON.parse(JSON.stringify(app.expo).replaceAll('"./', '"../'));

export default {
  ...shipped,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
} satisfies ExpoConfig;
