import { once } from 'es-toolkit';
import { type App, initializeApp } from 'firebase-admin/app';
import { EMULATORS, PROJECT_ID } from './addresses';

const hostOf = ({ host, port }: { host: string; port: number }): string => `${host}:${port}`;

export const HUB_URL = `http://${hostOf(EMULATORS.hub)}`;
export const AUTH_URL = `http://${hostOf(EMULATORS.auth)}`;
export const FUNCTIONS_URL = `http://${hostOf(EMULATORS.functions)}/${PROJECT_ID}/us-central1`;
export const DOCUMENTS_URL = `http://${hostOf(EMULATORS.firestore)}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;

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
