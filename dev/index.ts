import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { createPhonePorts } from '../app/adapters/phonePorts';
import { createRoot } from '../app/root';
import { withBrowserStandIns } from './browser/standIns';
import { createEmulatorCloud } from './emulatorCloud';

// As on a phone, screens that are out of sight leave the layout, and so the reach of a keyboard.
enableScreens();

const ports = createPhonePorts(createEmulatorCloud());

registerRootComponent(createRoot(Platform.OS === 'web' ? withBrowserStandIns(ports) : ports));
