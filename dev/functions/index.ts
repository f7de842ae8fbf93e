import { buildFunctions } from '../../functions/src/buildFunctions';
import { localUrl } from '../addresses';
import { localStores } from '../stores/localStores';
import { DEV_SETTINGS } from './settings';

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
  region: DEV_SETTINGS.FUNCTIONS_REGION,
  // The emulator would ask the real Secret Manager for any that were named.
  secrets: { mail: [], model: [] },
  stores: localStores(localUrl('stores')),
  fetchPage: async (url) => (await import('../ads/fetcher')).fetchDevPage(url),
});
