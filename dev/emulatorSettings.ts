import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import type { FirebaseSettings } from '../app/adapters/firebase/firebaseCloud';
import { AUTH_URL, EMULATORS, FUNCTIONS_URL, PROJECT_ID } from './addresses';

/** Points the app's own Firebase adapters at the local emulators, in the app or under Node. */
export const emulatorSettings = (persistence: () => Persistence): FirebaseSettings => ({
  options: { apiKey: 'unused-by-the-emulators', projectId: PROJECT_ID },
  functionsUrl: FUNCTIONS_URL,
  openAuth(app) {
    const auth = initializeAuth(app, { persistence: persistence() });
    connectAuthEmulator(auth, AUTH_URL, { disableWarnings: true });
    return auth;
  },
  openFirestore(app) {
    const firestore = getFirestore(app);
    connectFirestoreEmulator(firestore, EMULATORS.firestore.host, EMULATORS.firestore.port);
    return firestore;
  },
});
