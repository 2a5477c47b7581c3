import { once } from 'es-toolkit/function';
import { type FirebaseApp, type FirebaseOptions, initializeApp } from 'firebase/app';
import type { Auth as FirebaseAuth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore/lite';
import type { Ports } from '../../ports';
import { createAiService } from './aiService';
import { createAuth } from './auth';

export interface FirebaseSettings {
  options: FirebaseOptions;
  /** The address that the three calls' names are appended to. */
  functionsUrl: string;
  openAuth(app: FirebaseApp): FirebaseAuth;
  openFirestore(app: FirebaseApp): Firestore;
}

/** Firebase is neither loaded nor started until a method is called. */
export function createFirebaseCloud(settings: FirebaseSettings): NonNullable<Ports['cloud']> {
  const app = once(() => initializeApp(settings.options, { automaticDataCollectionEnabled: false }));
  const auth = once(() => settings.openAuth(app()));
  const firestore = once(() => settings.openFirestore(app()));
  return { auth: createAuth(auth), ai: createAiService(auth, firestore, settings.functionsUrl) };
}
