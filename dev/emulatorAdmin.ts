import { once } from 'es-toolkit';
import { type App, initializeApp } from 'firebase-admin/app';
import { EMULATORS, hostOf, PROJECT_ID } from './addresses';

/** Keeps Google's auth library from looking for a cloud metadata server. */
export const NO_METADATA_SERVER = {
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: hostOf(EMULATORS.hub),
};

/** The Admin SDK, pointed at the emulators. */
export const emulatorAdmin: () => App = once(() => {
  Object.assign(process.env, NO_METADATA_SERVER, {
    FIREBASE_AUTH_EMULATOR_HOST: hostOf(EMULATORS.auth),
    FIRESTORE_EMULATOR_HOST: hostOf(EMULATORS.firestore),
  });
  return initializeApp({ projectId: PROJECT_ID });
});
