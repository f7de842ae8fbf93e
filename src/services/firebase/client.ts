import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import { initializeFirestore, setLogLevel, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import type { AppConfig } from '../../config/appConfig';
import { signInPersistence } from './signInPersistence';

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createFirebaseClient(config: AppConfig): FirebaseClient {
  // Firestore logs a failed write whole, with the user's text in it.
  setLogLevel('silent');
  const app = initializeApp(config.firebase);
  return {
    auth: initializeAuth(app, { persistence: signInPersistence }),
    firestore: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    functions: getFunctions(app, config.functionsRegion),
  };
}
