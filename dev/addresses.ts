import firebase from '../firebase.dev.json';

/** The `demo-` prefix keeps the Firebase tools from reaching any real project. */
export const PROJECT_ID = 'demo-sundayleaf';

export const EMULATORS = firebase.emulators;

export const APP_PORT = 8081;
export const APP_URL = `http://localhost:${APP_PORT}`;
