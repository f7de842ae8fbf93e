import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { serve } from '../../../dev/serve';
import { createAppleChain } from '../../../dev/stores/appleChain';
import { localStores } from '../../../dev/stores/localStores';
import { deleteAccount } from '../../../functions/src/account/deleteAccount';
import { APPLE_ROOT_CERTIFICATE } from '../../../functions/src/purchases/appleRoot';
import { INVALID_RECEIPTS } from '../../../functions/src/purchases/invalidReceipts';
import { verifyPurchase } from '../../../functions/src/purchases/verifyPurchase';
import { VERIFY_PURCHASE, type Receipt } from '../../../src/types/callables/verifyPurchase';
import { createUser } from '../../support/users';
import { ledgerOf, outcomeOf, storedBalance, tally, withDevSettings } from '../server';
import { openShop, transactionOf } from './shop';

withDevSettings();
const { buy, verify, stores } = await openShop();

describe.for([
  {
    store: 'apple',
    sandbox: { environment: 'Sandbox' },
    promotion: { offerType: 3 },
    setting: 'APPLE_BUNDLE_ID',
  },
  {
    store: 'google',
    sandbox: { purchaseType: 0 },
    promotion: { purchaseType: 1 },
    setting: 'PLAY_PACKAGE_NAME',
  },
] as const)('a receipt from $store', ({ store, sandbox, promotion, setting }) => {
  test('gives what the catalogue says, once', async () => {
    const user = await createUser();
    const receipt = await buy(user, store, { productId: 'credits_10', fields: { quantity: 2 } });
    const first = VERIFY_PURCHASE.response.parse(
      await verify(user, VERIFY_PURCHASE.request.parse({ receipt }).receipt),
    );
    expect(first).toMatchObject({ isNew: true, entry: { userId: user.uid, delta: 20, reason: 'purchase' } });
    expect(await verify(user, receipt)).toEqual({ ...first, isNew: false });
    expect(await storedBalance(user)).toBe(20);
  });

  test('gives nothing to another account, for no account, or for an unknown product', async () => {
    const [user, other] = await Promise.all([createUser(), createUser()]);
    expect(await outcomeOf(verify(user, await buy(other, store)))).toBe('other_account');
    expect(await outcomeOf(verify(user, await buy(user, store, { accountToken: undefined })))).toBe(
      'other_account',
    );
    expect(await outcomeOf(verify(user, await buy(user, store, { productId: 'constructor' })))).toBe(
      'unknown_product',
    );
    expect(await ledgerOf(user)).toEqual([]);
  });

  test('from the sandbox counts only for an account named in the settings', async () => {
    const [user, reviewer] = await Promise.all([createUser(), createUser()]);
    vi.stubEnv('STORE_TEST_ACCOUNTS', `someone@example.com, ${reviewer.email.toUpperCase()}`);
    expect(await outcomeOf(verify(user, await buy(user, store, { fields: sandbox })))).toBe('test_purchase');
    await verify(reviewer, await buy(reviewer, store, { fields: sandbox }));
    expect([await storedBalance(user), await storedBalance(reviewer)]).toEqual([0, 3]);
  });

  test('for a promotion goes to the first who sends it, and stays spent when that account is gone', async () => {
    const [first, second] = await Promise.all([createUser(), createUser()]);
    const receipt = await buy(first, store, { accountToken: undefined, fields: promotion });
    expect(await outcomeOf(verify(first, receipt))).toBe('ok');
    await deleteAccount(first.uid);
    expect(await outcomeOf(verify(second, receipt))).toBe('other_account');
  });

  test('is refused where that store is not configured', async () => {
    const user = await createUser();
    vi.stubEnv(setting, '');
    expect(await outcomeOf(verify(user, await buy(user, store)))).toBe('not_configured');
  });
});

test.concurrent.for([
  { store: 'apple', changes: {} },
  { store: 'google', changes: { accountToken: undefined, fields: { purchaseType: 1 } } },
] as const)(
  'one $store receipt sent 20 times, from two accounts, is credited once',
  async ({ store, changes }) => {
    const users = await Promise.all([createUser(), createUser()]);
    const receipt = await buy(users[0], store, changes);
    const outcomes = await tally(range(10).flatMap(() => users.map((user) => verify(user, receipt))));
    expect(outcomes).toEqual({ ok: 10, other_account: 10 });
    expect((await Promise.all(users.map(ledgerOf))).flat()).toMatchObject([{ delta: 3 }]);
  },
);

test.for([
  ['apple', { revocationDate: 1 }, 'purchase_revoked'],
  ['apple', { bundleId: 'test.other.app' }, 'receipt_invalid'],
  ['apple', { environment: 'Xcode' }, 'receipt_invalid'],
  ['apple', { environment: 'LocalTesting' }, 'receipt_invalid'],
  ['google', { purchaseState: 1 }, 'purchase_revoked'],
  ['google', { purchaseState: 2 }, 'purchase_pending'],
] as const)('a receipt from %s with %o is refused as %s', async ([store, fields, reason]) => {
  const user = await createUser();
  expect(await outcomeOf(verify(user, await buy(user, store, { fields })))).toBe(reason);
  expect(await ledgerOf(user)).toEqual([]);
});

test('a forged receipt gives nothing', async () => {
  const user = await createUser();
  const apple = (await buy(user, 'apple')) as Extract<Receipt, { store: 'apple' }>;
  const google = (await buy(user, 'google')) as Extract<Receipt, { store: 'google' }>;
  const dearer = { ...transactionOf(apple), productId: 'credits_25' };
  const [header, , signature] = apple.signedTransaction.split('.');
  const altered = [header, Buffer.from(JSON.stringify(dearer)).toString('base64url'), signature].join('.');
  const forgeries: Receipt[] = [
    { ...apple, signedTransaction: altered },
    { ...apple, signedTransaction: await (await createAppleChain()).sign(dearer) },
    { ...apple, signedTransaction: 'not a receipt' },
    { ...google, productId: 'credits_25' },
    { ...google, purchaseToken: randomUUID() },
  ];
  expect(await tally(forgeries.map((receipt) => verify(user, receipt)))).toEqual({ receipt_invalid: 5 });

  vi.stubEnv('PLAY_PACKAGE_NAME', 'test.other.app');
  expect(await outcomeOf(verify(user, google))).toBe('receipt_invalid');
  expect(await ledgerOf(user)).toEqual([]);
});

test('made-up receipts are rate-limited', async () => {
  const user = await createUser();
  const receipt: Receipt = { store: 'google', productId: 'credits_3', purchaseToken: 'made-up' };
  const outcomes = [];
  while (outcomes.length <= INVALID_RECEIPTS.perHour) outcomes.push(await outcomeOf(verify(user, receipt)));
  expect(outcomes.slice(-2)).toEqual(['receipt_invalid', 'rate_limited']);
});

test('Apple’s real root certificate does not vouch for the test chain', async () => {
  const user = await createUser();
  const apple = async () => ({ rootCertificate: APPLE_ROOT_CERTIFICATE, onlineChecks: false });
  const receipt = await buy(user, 'apple');
  expect(await outcomeOf(verifyPurchase(user.uid, { receipt }, { ...stores, apple }))).toBe(
    'receipt_invalid',
  );
});

test('a Play purchase is consumed once it is credited, and not before', async () => {
  const [user, other] = await Promise.all([createUser(), createUser()]);
  const receipt = (await buy(user, 'google')) as Extract<Receipt, { store: 'google' }>;
  const key = {
    packageName: process.env.PLAY_PACKAGE_NAME,
    productId: receipt.productId,
    token: receipt.purchaseToken,
  };
  const consumption = async () =>
    (await (await stores.google()).purchases.products.get(key)).data.consumptionState;
  await outcomeOf(verify(other, receipt));
  expect(await consumption()).toBe(0);
  await verify(user, receipt);
  expect(await consumption()).toBe(1);
});

test('Play refusing our own credentials does not make the receipt invalid', async () => {
  const user = await createUser();
  const refusing = await serve(0, (_request, response) => response.writeHead(403).end());
  onTestFinished(refusing.close);
  const receipt = await buy(user, 'google');
  expect(await outcomeOf(verifyPurchase(user.uid, { receipt }, localStores(refusing.url)))).toBe(
    'store_unavailable',
  );
  expect(await outcomeOf(verify(user, receipt))).toBe('ok');
});
