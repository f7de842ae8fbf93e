import { accountTokenOf } from '../../../src/domain/accountToken';
import { creditsInPack } from '../../../src/domain/creditPacks';
import type { PurchaseFailure, Receipt } from '../../../src/types/callables/verifyPurchase';
import { Refusal } from '../../../src/types/refusal';
import { auth, normalizeEmail } from '../auth/users';
import { logFault } from '../shared/logFault';
import { listSetting } from '../shared/settings';
import { creditSale, type Crediting } from './bookkeeping';
import { limitingInvalidReceipts } from './invalidReceipts';
import type { Sale } from './sale';
import type { Stores } from './stores';

export async function verifyPurchase(
  uid: string,
  { receipt }: { receipt: Receipt },
  stores: Stores,
): Promise<Crediting> {
  const sale = await limitingInvalidReceipts(uid, () => readSale(receipt, stores));
  const isForCaller = sale.accountToken ? sale.accountToken === accountTokenOf(uid) : sale.isPromotion;
  if (!isForCaller) throw new Refusal<PurchaseFailure>('other_account');
  if (sale.isTest && !(await isStoreTester(uid))) throw new Refusal<PurchaseFailure>('test_purchase');
  const credits = creditsInPack(sale.productId);
  if (!credits) throw new Refusal<PurchaseFailure>('unknown_product');

  const crediting = await creditSale(uid, sale.storeTransactionId, credits * sale.quantity);
  // The credits are safe either way: the device finishes the purchase too, or sends it again.
  await sale.settle?.().catch((error: unknown) => logFault('A credited sale was not settled', error));
  return crediting;
}

async function readSale(receipt: Receipt, stores: Stores): Promise<Sale> {
  return receipt.store === 'apple'
    ? (await import('./appStore')).readAppleSale(receipt.signedTransaction, await stores.apple())
    : (await import('./googlePlay')).readPlaySale(receipt, await stores.google());
}

async function isStoreTester(uid: string): Promise<boolean> {
  const { email = '' } = await auth.getUser(uid);
  return listSetting('STORE_TEST_ACCOUNTS').map(normalizeEmail).includes(normalizeEmail(email));
}
