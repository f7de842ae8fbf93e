import { expect, test, vi } from 'vitest';
import type { Billing, Purchase } from '../../../src/services/billing';
import { buyPack, restorePurchases, type Verify } from '../../../src/services/purchases';
import type { LedgerEntry } from '../../../src/types/account';
import { PURCHASE_FAILURES } from '../../../src/types/callables/verifyPurchase';
import { Refusal } from '../../../src/types/refusal';

const ENTRY: LedgerEntry = { id: 'entry', userId: 'user', delta: 3, reason: 'purchase', createdAt: 1 };

/** The receipt says how the server answers: `new`, `known`, or the reason of a refusal. */
function purchase(answer: string) {
  return { receipt: { store: 'apple' as const, signedTransaction: answer }, finish: vi.fn(async () => {}) };
}

const verify: Verify = async (receipt) => {
  const answer = receipt.store === 'apple' ? receipt.signedTransaction : '';
  if (answer !== 'new' && answer !== 'known') throw new Refusal(answer);
  return { entry: ENTRY, isNew: answer === 'new' };
};

function storeWith(...purchases: Purchase[]): Billing {
  return {
    getPacks: async () => [],
    buy: async () => ({ status: 'bought', purchase: purchases[0]! }),
    restore: async () => purchases,
  };
}

test('the store keeps a purchase unless it is credited or refunded', async () => {
  const finished = [];
  for (const answer of ['new', 'known', ...PURCHASE_FAILURES]) {
    const bought = purchase(answer);
    await buyPack(storeWith(bought), 'pack', verify);
    if (bought.finish.mock.calls.length > 0) finished.push(answer);
  }
  expect(finished).toEqual(['new', 'known', 'purchase_revoked']);
});

test('a purchase counts as credited where recovery was quicker, or finishing fails', async () => {
  const bought = purchase('known');
  bought.finish.mockRejectedValue(new Error('Already consumed'));
  expect(await buyPack(storeWith(bought), 'pack', verify)).toEqual({ status: 'credited', credits: 3 });
});

test.for([
  [[], { status: 'nothingToRestore' }],
  [['known'], { status: 'nothingToRestore' }],
  [['known', 'purchase_pending'], { status: 'pending' }],
  [['other_account'], { status: 'uncredited', reason: 'other_account' }],
  [['other_account', 'new', 'known', 'new'], { status: 'credited', credits: 6 }],
] as const)('restoring %j ends in %j', async ([answers, outcome]) => {
  expect(await restorePurchases(storeWith(...answers.map(purchase)), verify)).toEqual(outcome);
});

test('a store that fails is reported, not thrown', async () => {
  const fail = () => Promise.reject(new Error('No store'));
  const broken: Billing = { getPacks: fail, buy: fail, restore: fail };
  expect(await buyPack(broken, 'pack', verify)).toEqual({ status: 'storeFailed' });
  expect(await restorePurchases(broken, verify)).toEqual({ status: 'storeFailed' });
});
