import { APPLE_ROOT_CERTIFICATE } from './appleRoot';
import type { AppleTrust } from './appStore';
import type { PlayClient } from './googlePlay';

/** How each store is reached. They are functions, so that a receipt loads only its own store's library. */
export interface Stores {
  apple: () => Promise<AppleTrust>;
  google: () => Promise<PlayClient>;
}

export const realStores: Stores = {
  apple: async () => ({ rootCertificate: APPLE_ROOT_CERTIFICATE, onlineChecks: true }),
  google: async () => (await import('./googlePlay')).createPlayClient(),
};
