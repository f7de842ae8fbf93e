import type { ComponentType } from 'react';
import type { AppConfig } from '../config/appConfig';
import type { Billing } from './billing';
import type { FirebaseClient } from './firebase/client';
import type { PdfPrinter } from './pdf/pdfPrinter';
import type { PdfStore } from './pdfStore';

/** What an entry point hands to the app. */
export interface Services {
  config: AppConfig;
  firebase: FirebaseClient;
  /** Builds the store's billing for one account. Without it, Credits shows no packs. */
  billing: ((accountToken: string) => Billing) | null;
  /** Without it, a PDF is printed again from the saved content whenever it is opened. */
  pdfStore: PdfStore | null;
  printer: PdfPrinter;
  /** Further ways to sign in, shown under the app's own. */
  SignInOptions?: ComponentType;
  /** A notice about the model in use, shown before the user generates. */
  ModelNotice?: ComponentType;
}
