import type { Receipt } from '../../src/types/callables/verifyPurchase';

/** The body of POST /device/purchases. */
export interface Checkout {
  store: Receipt['store'];
  productId: string;
  accountToken: string;
  /** Laid over the store's own record: Apple's transaction, or Google's ProductPurchase. */
  fields?: Record<string, unknown>;
}

export interface LocalPurchase {
  id: string;
  receipt: Receipt;
}
