import { browserLocalPersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import { phonePersistence } from '../app/adapters/firebase/cloud';
import { createFirebaseCloud } from '../app/adapters/firebase/firebaseCloud';
import type { Ports } from '../app/ports';
import { emulatorSettings } from './emulatorSettings';

export const createEmulatorCloud = (): Ports['cloud'] =>
  createFirebaseCloud(
    emulatorSettings(Platform.OS === 'web' ? () => browserLocalPersistence : phonePersistence),
  );
