import { Platform } from 'react-native';
import { localUrl } from '../../dev/addresses';
import type { Checkout, LocalPurchase } from '../../dev/stores/protocol';
import type { Billing, Pack, Purchase } from '../../src/services/billing';

const PACKS: Pack[] = [
  { id: 'credits_3', price: '39,00 kr.' },
  { id: 'credits_10', price: '99,00 kr.' },
  { id: 'credits_25', price: '199,00 kr.' },
];

async function askStore<Answer>(path: string, body?: object): Promise<Answer> {
  const request = body && { method: 'POST', body: JSON.stringify(body) };
  const response = await fetch(`${localUrl('stores')}/device/${path}`, request);
  if (!response.ok) throw new Error(`The stand-in store answered ${response.status}`);
  return (await response.json()) as Answer;
}

function toPurchase({ id, receipt }: LocalPurchase): Purchase {
  return { receipt, finish: () => askStore(`purchases/${id}/finish`, {}) };
}

/** Fixed packs that cost nothing. The stand-in store makes their receipts, which the server checks as real ones. */
export function localBilling(accountToken: string): Billing {
  const store = Platform.OS === 'android' ? 'google' : 'apple';
  return {
    getPacks: () => askStore('open').then(() => PACKS),
    buy: async (productId) => {
      const checkout: Checkout = { store, productId, accountToken };
      // A browser test answers in the store's place to play a cancelled or pending payment.
      const answer = await askStore<LocalPurchase | { status: 'cancelled' | 'pending' }>(
        'purchases',
        checkout,
      );
      return 'status' in answer ? answer : { status: 'bought', purchase: toPurchase(answer) };
    },
    restore: async () => (await askStore<LocalPurchase[]>(`unfinished/${accountToken}`)).map(toPurchase),
  };
}
