import '@expo/metro-runtime';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { readAppConfig } from '../src/config/appConfig';
import { createFirebaseClient } from '../src/services/firebase/client';
import { start } from '../src/start';
import { localBilling } from '../test/billing/localBilling';
import { HOST, localUrl, PORTS } from './addresses';
import { TestLogins } from './logins/TestLogins';
import { localPdfStore } from './pdfStore/localPdfStore';
import { devPrinter } from './printer/devPrinter';
import { StandInNotice } from './StandInNotice';
import { STAND_IN_PROVIDER } from './standInProvider';

const config = readAppConfig();
const firebase = createFirebaseClient(config);
connectAuthEmulator(firebase.auth, localUrl('auth'), { disableWarnings: true });
connectFirestoreEmulator(firebase.firestore, HOST, PORTS.firestore);
connectFunctionsEmulator(firebase.functions, HOST, PORTS.functions);

start({
  config,
  firebase,
  billing: localBilling,
  pdfStore: localPdfStore,
  printer: devPrinter,
  SignInOptions: TestLogins,
  ModelNotice: config.modelProvider === STAND_IN_PROVIDER ? StandInNotice : undefined,
});
