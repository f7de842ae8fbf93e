import type { Stores } from '../../functions/src/purchases/stores';

/** The stores' own libraries, aimed at the stand-in server: its certificate chain, and no call to Apple or Google. */
export function localStores(url: string): Stores {
  return {
    apple: async () => ({
      rootCertificate: (await (await fetch(`${url}/apple/root`)).json()) as string,
      onlineChecks: false,
    }),
    google: async () => (await import('./localPlayClient')).localPlayClient(url),
  };
}
