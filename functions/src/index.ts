import { defineString } from 'firebase-functions/params';
import { buildFunctions } from './buildFunctions';
import { realStores } from './purchases/stores';

export const {
  sendMagicLink,
  signInPage,
  exchangeMagicLink,
  importJob,
  readCv,
  readCvWithAi,
  generateDocument,
  verifyPurchase,
  appleNotification,
  collectPlayRefunds,
  deleteAccount,
  finishDeletions,
} = buildFunctions({
  // A parameter, since the region is needed at deployment, before the other settings are in the environment.
  region: defineString('FUNCTIONS_REGION', { default: 'europe-west1' }),
  secrets: { mail: ['SMTP_URL'], model: ['MODEL_KEY'] },
  stores: realStores,
  fetchPage: async (url) => (await import('./import/fetchPage')).fetchPublicPage(url),
});
