import { androidpublisher, auth, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { sha256Hex } from '../../../src/domain/hash';
import type { PurchaseFailure, Receipt } from '../../../src/types/callables/verifyPurchase';
import { Refusal } from '../../../src/types/refusal';
import { requireSettings } from '../shared/settings';
import type { RefundNotice, Sale } from './sale';

export type PlayClient = androidpublisher_v3.Androidpublisher;

const PURCHASE_STATE = { bought: 0, pending: 2 };
const PURCHASE_TYPE = { test: 0, promotion: 1 };
const CONSUMED = 1;
/** Play's answers to a token that is made up, too old, or for another app or product. */
const BAD_TOKEN_STATUSES = [400, 404, 410];

/** Signs in as the functions' own service account, which must be invited to the Play Console. */
export function createPlayClient(): PlayClient {
  return androidpublisher({
    version: 'v3',
    auth: new auth.GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' }),
    timeout: 10_000,
  });
}

/** A promotion has no order id, so the token is what tells purchases apart. */
function idOf(purchaseToken: string): string {
  return `google:${sha256Hex(purchaseToken)}`;
}

/** Only the status is passed on: the library's error holds the token. */
function refuse({ status }: { status?: number }): never {
  const reason = status && BAD_TOKEN_STATUSES.includes(status) ? 'receipt_invalid' : 'store_unavailable';
  throw new Refusal<PurchaseFailure>(
    reason,
    `Google Play ${status ? `answered ${status}` : 'gave no answer'}`,
  );
}

export async function readPlaySale(
  { productId, purchaseToken }: Extract<Receipt, { store: 'google' }>,
  play: PlayClient,
): Promise<Sale> {
  const { PLAY_PACKAGE_NAME } = requireSettings('PLAY_PACKAGE_NAME');
  const key = { packageName: PLAY_PACKAGE_NAME, productId, token: purchaseToken };
  const { data } = await play.purchases.products.get(key).catch(refuse);
  if (data.purchaseState === PURCHASE_STATE.pending) throw new Refusal<PurchaseFailure>('purchase_pending');
  if (data.purchaseState !== PURCHASE_STATE.bought) throw new Refusal<PurchaseFailure>('purchase_revoked');
  return {
    storeTransactionId: idOf(purchaseToken),
    productId: data.productId ?? productId,
    quantity: data.quantity ?? 1,
    accountToken: data.obfuscatedExternalAccountId ?? undefined,
    isPromotion: data.purchaseType === PURCHASE_TYPE.promotion,
    isTest: data.purchaseType === PURCHASE_TYPE.test,
    // Google refunds a purchase that nobody has consumed in three days.
    settle: async (): Promise<void> => {
      if (data.consumptionState !== CONSUMED) await play.purchases.products.consume(key);
    },
  };
}

/** The purchases that Google has voided since the given time, at most 30 days ago. */
export async function* readPlayRefunds(play: PlayClient, since: number): AsyncGenerator<RefundNotice> {
  const { PLAY_PACKAGE_NAME } = requireSettings('PLAY_PACKAGE_NAME');
  let token: string | undefined;
  do {
    const page = { packageName: PLAY_PACKAGE_NAME, startTime: String(since), token };
    const { data } = await play.purchases.voidedpurchases.list(page).catch(refuse);
    for (const { purchaseToken, voidedTimeMillis } of data.voidedPurchases ?? []) {
      if (!purchaseToken) continue;
      yield { storeTransactionId: idOf(purchaseToken), share: 1, decidedAt: Number(voidedTimeMillis ?? 0) };
    }
    token = data.tokenPagination?.nextPageToken ?? undefined;
  } while (token);
}
