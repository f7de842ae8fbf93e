import type { Receipt } from '../types/callables/verifyPurchase';

export interface Pack {
  /** The store's product id. domain/creditPacks.ts says how many credits it gives. */
  id: string;
  /** As the store words it, in the buyer's currency: "49,00 kr.". */
  price: string;
}

export interface Purchase {
  receipt: Receipt;
  /** Tells the store that the purchase is dealt with. Until then, `restore` returns it. */
  finish(): Promise<void>;
}

export type BuyResult = { status: 'bought'; purchase: Purchase } | { status: 'cancelled' | 'pending' };

/** The app store's billing for one account, whose token it puts in each purchase. */
export interface Billing {
  /** With live prices. Rejects where the store cannot be asked. */
  getPacks(): Promise<Pack[]>;
  buy(packId: string): Promise<BuyResult>;
  /** The purchases that are not finished. It runs at each start, so it must not prompt the user. */
  restore(): Promise<Purchase[]>;
}
