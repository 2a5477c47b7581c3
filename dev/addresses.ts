import firebase from '../firebase.dev.json';

/** The `demo-` prefix keeps the Firebase tools from reaching any real project. */
export const PROJECT_ID = 'demo-sundayleaf';

export const EMULATORS = firebase.emulators;

export const APP_PORT = 8081;
export const APP_URL = `http://localhost:${APP_PORT}`;

export const hostOf = ({ host, port }: { host: string; port: number }): string => `${host}:${port}`;

export const HUB_URL = `http://${hostOf(EMULATORS.hub)}`;
export const AUTH_URL = `http://${hostOf(EMULATORS.auth)}`;
export const FUNCTIONS_URL = `http://${hostOf(EMULATORS.functions)}/${PROJECT_ID}/us-central1`;
export const DOCUMENTS_URL = `http://${hostOf(EMULATORS.firestore)}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
