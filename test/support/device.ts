import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { onTestFinished } from 'vitest';
import { HOST, localUrl, PORTS, PROJECT_ID } from '../../dev/addresses';
import { DEV_SETTINGS } from '../../dev/functions/settings';
import { auth as adminAuth } from '../../functions/src/auth/users';

/** Firebase's own client on the emulators, with none of the app's code, for the length of one test. */
export async function newDevice(uid?: string) {
  setLogLevel('silent');
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'test' }, randomUUID());
  onTestFinished(() => deleteApp(app));
  const [auth, firestore, functions] = [
    getAuth(app),
    getFirestore(app),
    getFunctions(app, DEV_SETTINGS.FUNCTIONS_REGION),
  ];
  connectAuthEmulator(auth, localUrl('auth'), { disableWarnings: true });
  connectFirestoreEmulator(firestore, HOST, PORTS.firestore);
  connectFunctionsEmulator(functions, HOST, PORTS.functions);
  if (uid) await signInWithCustomToken(auth, await adminAuth.createCustomToken(uid));

  const call = async (name: string, request: unknown): Promise<any> =>
    (await httpsCallable(functions, name)(request)).data;
  return { auth, firestore, call };
}
