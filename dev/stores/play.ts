import { randomUUID } from 'node:crypto';
import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import type { Receipt } from '../../src/types/callables/verifyPurchase';
import { DEV_SETTINGS } from '../functions/settings';
import type { Checkout } from './protocol';
import type { Route } from './routes';

const PURCHASES = `/androidpublisher/v3/applications/${DEV_SETTINGS.PLAY_PACKAGE_NAME}/purchases`;
const ONE_PURCHASE = `${PURCHASES}/products/([^/]+)/tokens/([^/:]+)`;
/** Small, so that paging is always at work. */
const PAGE_SIZE = 2;

type ProductPurchase = androidpublisher_v3.Schema$ProductPurchase;

/** The part of Google Play's developer API that Lapel calls, built from the client library's types. */
export function createPlay(): { sell: (checkout: Checkout) => Receipt; routes: Route[] } {
  const purchases = new Map<string, ProductPurchase>();
  const voided: androidpublisher_v3.Schema$VoidedPurchase[] = [];

  function sell({ productId, accountToken, fields }: Checkout): Receipt {
    const purchaseToken = randomUUID();
    purchases.set(purchaseToken, {
      productId,
      obfuscatedExternalAccountId: accountToken,
      purchaseState: 0,
      consumptionState: 0,
      ...fields,
    });
    return { store: 'google', productId, purchaseToken };
  }

  function change([productId, token = '']: string[], fields: ProductPurchase): ProductPurchase | undefined {
    const purchase = purchases.get(token);
    return purchase && purchase.productId === productId ? Object.assign(purchase, fields) : undefined;
  }

  function listVoided(start: number): androidpublisher_v3.Schema$VoidedPurchasesListResponse {
    const end = start + PAGE_SIZE;
    return {
      voidedPurchases: voided.slice(start, end),
      tokenPagination: end < voided.length ? { nextPageToken: String(end) } : undefined,
    };
  }

  return {
    sell,
    routes: [
      [new RegExp(`^GET ${ONE_PURCHASE}$`), ({ parts }) => change(parts, {})],
      [new RegExp(`^POST ${ONE_PURCHASE}:consume$`), ({ parts }) => change(parts, { consumptionState: 1 })],
      [
        new RegExp(`^GET ${PURCHASES}/voidedpurchases$`),
        ({ query }) => listVoided(Number(query.get('token'))),
      ],
      [
        /^POST \/play\/refunds\/(.+)$/,
        ({ parts: [purchaseToken] }) => voided.push({ purchaseToken, voidedTimeMillis: String(Date.now()) }),
      ],
    ],
  };
}
