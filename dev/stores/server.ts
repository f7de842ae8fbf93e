import { randomUUID } from 'node:crypto';
import type { Receipt } from '../../src/types/callables/verifyPurchase';
import { DEV_SETTINGS } from '../functions/settings';
import { serve, type LocalServer } from '../serve';
import { createAppleChain, type AppleChain } from './appleChain';
import { createPlay } from './play';
import type { Checkout, LocalPurchase } from './protocol';
import { answerByRoute, type Route } from './routes';

async function sellOnAppStore(
  apple: AppleChain,
  { productId, accountToken, fields }: Checkout,
): Promise<Receipt> {
  const signedTransaction = await apple.sign({
    transactionId: randomUUID(),
    bundleId: DEV_SETTINGS.APPLE_BUNDLE_ID,
    environment: 'Production',
    type: 'Consumable',
    productId,
    quantity: 1,
    appAccountToken: accountToken,
    signedDate: Date.now(),
    ...fields,
  });
  return { store: 'apple', signedTransaction };
}

/** Both app stores: what a device asks of them under /device, and what the functions ask. */
export async function startStoresServer(port: number): Promise<LocalServer & { apple: AppleChain }> {
  const apple = await createAppleChain();
  const play = createPlay();
  const unfinished = new Map<string, LocalPurchase & { accountToken: string }>();

  async function sell(checkout: Checkout): Promise<LocalPurchase> {
    const receipt = checkout.store === 'apple' ? await sellOnAppStore(apple, checkout) : play.sell(checkout);
    const purchase = { id: randomUUID(), receipt, accountToken: checkout.accountToken };
    unfinished.set(purchase.id, purchase);
    return purchase;
  }

  const routes: Route[] = [
    [/^POST \/device\/purchases$/, ({ body }) => sell(JSON.parse(body))],
    [/^POST \/device\/purchases\/(.+)\/finish$/, ({ parts: [id = ''] }) => unfinished.delete(id)],
    [
      /^GET \/device\/unfinished\/(.+)$/,
      ({ parts: [token] }) => [...unfinished.values()].filter(({ accountToken }) => accountToken === token),
    ],
    [/^GET \/device\/open$/, () => true],
    [/^GET \/apple\/root$/, () => apple.rootCertificate],
    ...play.routes,
  ];
  return { ...(await serve(port, (request, response) => answerByRoute(routes, request, response))), apple };
}
