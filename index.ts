import '@expo/metro-runtime';
import { readAppConfig } from './src/config/appConfig';
import { createFirebaseClient } from './src/services/firebase/client';
import { systemPrinter } from './src/services/pdf/systemPrinter';
import { start } from './src/start';

const config = readAppConfig();

// docs/releasing.md shows how to hand in a Billing and a PdfStore.
start({
  config,
  firebase: createFirebaseClient(config),
  billing: null,
  pdfStore: null,
  printer: systemPrinter,
});
