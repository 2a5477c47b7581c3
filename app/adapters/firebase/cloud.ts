import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import type { Ports } from '../../ports';
import { createFirebaseCloud } from './firebaseCloud';

export const phonePersistence = (): Persistence => getReactNativePersistence(AsyncStorage);

/** Expo writes these settings into the bundle as it is built; see .env.example. */
export function cloudFromEnvironment(): Ports['cloud'] {
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  if (!apiKey || !projectId) return null;
  return createFirebaseCloud({
    options: { apiKey, projectId },
    functionsUrl:
      process.env.EXPO_PUBLIC_FUNCTIONS_URL || `https://us-central1-${projectId}.cloudfunctions.net`,
    openAuth: (app) => initializeAuth(app, { persistence: phonePersistence() }),
    openFirestore: (app) => getFirestore(app),
  });
}
