/** A paid transaction, as its store vouches for it. */
export interface Sale {
  /** Unique over both stores. */
  storeTransactionId: string;
  productId: string;
  quantity: number;
  /** The token of the account that it was bought for. */
  accountToken: string | undefined;
  /** A code redeemed in the store itself, which names no account. */
  isPromotion: boolean;
  /** Made in a store's sandbox, for no money. */
  isTest: boolean;
  /** What the store needs once the credits are given. */
  settle?: () => Promise<void>;
}

/** A store's word that it has refunded a sale, or taken a refund back. */
export interface RefundNotice {
  storeTransactionId: string;
  /** How much of the sale now stands refunded, from 0 to 1. */
  share: number;
  /** Notices can come twice and out of order, so the latest decision stands. */
  decidedAt: number;
}
