import { describe, expect, test } from 'vitest';
import { createAppleChain } from '../../../dev/stores/appleChain';
import { deleteAccount } from '../../../functions/src/account/deleteAccount';
import { generateDocument } from '../../../functions/src/generation/generateDocument';
import { takeAppleNotification } from '../../../functions/src/purchases/appleNotification';
import { applyRefund, creditSale } from '../../../functions/src/purchases/bookkeeping';
import type { Receipt } from '../../../src/types/callables/verifyPurchase';
import { createApplicant, createUser, storeRecords } from '../../support/users';
import { pausedWriter } from '../generation/pausedWriter';
import { ledgerOf, orderDocument, outcomeOf, storedBalance, withDevSettings } from '../server';
import { openShop } from './shop';

withDevSettings();
const { buy, verify, refund, notifyApple, stores } = await openShop();

/** Someone who has bought three credits and spent some. */
async function customer(store: Receipt['store'], spent: number) {
  const user = await createUser();
  const receipt = await buy(user, store);
  await verify(user, receipt);
  await storeRecords(user.uid, 'ledger', [
    { id: 'spent', userId: user.uid, delta: -spent, reason: 'generate', createdAt: 1 },
  ]);
  return { user, receipt };
}

describe.concurrent.for(['apple', 'google'] as const)('a refund from %s', (store) => {
  test.for([
    { spent: 0, delta: -3 },
    { spent: 2.5, delta: -0.5 },
    { spent: 3, delta: 0 },
  ])('with $spent spent writes one entry of $delta, however often it is told', async ({ spent, delta }) => {
    const { user, receipt } = await customer(store, spent);
    await refund(receipt);
    await refund(receipt);
    expect((await ledgerOf(user)).filter(({ reason }) => reason === 'refund')).toMatchObject([{ delta }]);
    expect(await outcomeOf(verify(user, receipt))).toBe('purchase_revoked');
    expect(await storedBalance(user)).toBe(0);
  });

  test('that comes before the receipt makes the receipt worthless', async () => {
    const user = await createUser();
    const receipt = await buy(user, store);
    await refund(receipt);
    expect(await outcomeOf(verify(user, receipt))).toBe('purchase_revoked');
    expect(await ledgerOf(user)).toEqual([]);
  });

  test('writes nothing under a deleted account', async () => {
    const { user, receipt } = await customer(store, 0);
    await deleteAccount(user.uid);
    await refund(receipt);
    expect(await ledgerOf(user)).toEqual([]);
  });
});

test('two refunds and a debit at the same moment do not take the balance below 0', async () => {
  const user = await createApplicant('en', { credits: 0 });
  const sales = ['first', 'second'].map((name) => `${user.uid}:${name}`);
  for (const sale of sales) await creditSale(user.uid, sale, 0.5);
  const writer = pausedWriter();
  const generation = outcomeOf(generateDocument(user.uid, await orderDocument(user), writer.write));
  await writer.started;

  writer.finish();
  const refunds = sales.map((storeTransactionId) =>
    applyRefund({ storeTransactionId, share: 1, decidedAt: 1 }),
  );
  await Promise.all([generation, ...refunds]);

  expect(await storedBalance(user)).toBe(0);
});

describe.concurrent('Apple’s notifications', () => {
  test('a forged, malformed or unrelated one changes nothing', async () => {
    const { user, receipt } = await customer('apple', 0);
    expect(await notifyApple(receipt, { signer: await createAppleChain() })).toBe(400);
    expect(await takeAppleNotification('text', await stores.apple())).toBe(400);
    expect(await notifyApple(receipt, { type: 'REFUND_DECLINED' })).toBe(200);
    expect(await storedBalance(user)).toBe(3);
  });

  test('a partial refund takes its share', async () => {
    const { user, receipt } = await customer('apple', 0);
    await notifyApple(receipt, { fields: { revocationPercentage: 33_333 } });
    expect(await storedBalance(user)).toBe(2);
  });

  test('a reversal gives back what was taken, and a late copy of the refund does not take it again', async () => {
    const { user, receipt } = await customer('apple', 1);
    const signedDate = Date.now();
    await notifyApple(receipt, { signedDate });
    await notifyApple(receipt, { type: 'REFUND_REVERSED', signedDate: signedDate + 1 });
    await notifyApple(receipt, { type: 'REFUND_REVERSED', signedDate: signedDate + 2 });
    await notifyApple(receipt, { signedDate });
    expect(await storedBalance(user)).toBe(2);
  });
});
