import config from '../test/firebase.json';

export const HOST = '127.0.0.1';

/** The `demo-` prefix keeps the Firebase CLI and SDKs away from any real project. */
export const PROJECT_ID = 'demo-lapel';

export const PORTS = {
  app: 8081,
  auth: config.emulators.auth.port,
  firestore: config.emulators.firestore.port,
  functions: config.emulators.functions.port,
  hub: config.emulators.hub.port,
  model: 8491,
  smtp: 8492,
  inbox: 8493,
  ads: 8494,
  printer: 8495,
  stores: 8496,
};

export function localUrl(server: keyof typeof PORTS): string {
  return `http://${HOST}:${PORTS[server]}`;
}

/** Points the Admin SDK and the CLI at the emulators, and stops them from looking for a metadata server. */
export const EMULATOR_ENV = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
};
