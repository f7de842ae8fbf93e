import { randomUUID } from 'node:crypto';
import { decodeJwt } from 'jose';
import { afterAll } from 'vitest';
import { DEV_SETTINGS } from '../../../dev/functions/settings';
import { localStores } from '../../../dev/stores/localStores';
import type { Checkout, LocalPurchase } from '../../../dev/stores/protocol';
import { startStoresServer } from '../../../dev/stores/server';
import { takeAppleNotification } from '../../../functions/src/purchases/appleNotification';
import { collectPlayRefunds } from '../../../functions/src/purchases/collectPlayRefunds';
import { verifyPurchase } from '../../../functions/src/purchases/verifyPurchase';
import { accountTokenOf } from '../../../src/domain/accountToken';
import type { Receipt } from '../../../src/types/callables/verifyPurchase';

export function transactionOf(receipt: Receipt) {
  return decodeJwt((receipt as Extract<Receipt, { store: 'apple' }>).signedTransaction);
}

/** Stand-in stores of the test file's own, and the server's handlers aimed at them. */
export async function openShop() {
  const server = await startStoresServer(0);
  afterAll(server.close);
  const stores = localStores(server.url);

  async function buy({ uid }: { uid: string }, store: Receipt['store'], changes: Partial<Checkout> = {}) {
    const body = JSON.stringify({
      store,
      productId: 'credits_3',
      accountToken: accountTokenOf(uid),
      ...changes,
    });
    const response = await fetch(`${server.url}/device/purchases`, { method: 'POST', body });
    return ((await response.json()) as LocalPurchase).receipt;
  }

  async function notifyApple(
    receipt: Receipt,
    { type = 'REFUND', signedDate = Date.now(), signer = server.apple, fields = {} } = {},
  ) {
    const transaction = transactionOf(receipt);
    const signedPayload = await signer.sign({
      notificationType: type,
      notificationUUID: randomUUID(),
      signedDate,
      data: {
        bundleId: transaction.bundleId,
        environment: transaction.environment,
        appAppleId: transaction.environment === 'Production' ? Number(DEV_SETTINGS.APPLE_APP_ID) : undefined,
        signedTransactionInfo: await signer.sign({ ...transaction, ...fields }),
      },
    });
    return takeAppleNotification({ signedPayload }, await stores.apple());
  }

  /** The store refunds the purchase, and the server hears of it. */
  async function refund(receipt: Receipt) {
    if (receipt.store === 'apple') {
      await notifyApple(receipt, { fields: { revocationDate: Date.now() } });
    } else {
      await fetch(`${server.url}/play/refunds/${receipt.purchaseToken}`, { method: 'POST' });
      await collectPlayRefunds(await stores.google());
    }
  }

  const verify = ({ uid }: { uid: string }, receipt: Receipt) => verifyPurchase(uid, { receipt }, stores);
  return { buy, verify, refund, notifyApple, stores };
}
