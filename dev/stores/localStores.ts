import type { Stores } from '../../functions/src/purchases/stores';

/** The stores' own libraries, aimed at the stand-in server: its certificate chain, and no call to Apple or Google. */
export function localStores(url: string): Stores {
  return {
    apple: async () => ({
      rootCertificate: (await (await fetch(`${url}/apple/root`)).json()) as string,
      onlineChecks: false,
    }),
    google: async () => {
      const { androidpublisher, auth } = await import('@googleapis/androidpublisher');
      const fixedToken = new auth.OAuth2({ credentials: { access_token: 'stand-in' } });
      return androidpublisher({ version: 'v3', rootUrl: url, auth: fixedToken });
    },
  };
}
