import { sumBy } from 'es-toolkit';
import type { LedgerEntry } from '../types/account';
import { PURCHASE_FAILURES, type PurchaseFailure, type Receipt } from '../types/callables/verifyPurchase';
import { reasonOf } from '../types/refusal';
import type { Billing, Purchase } from './billing';

export type Verify = (receipt: Receipt) => Promise<{ entry: LedgerEntry; isNew: boolean }>;

export type PurchaseOutcome =
  | { status: 'credited'; credits: number }
  | { status: 'uncredited'; reason: Exclude<PurchaseFailure, 'purchase_pending'> }
  | { status: 'cancelled' | 'pending' | 'storeFailed' | 'nothingToRestore' };

/** The store keeps a purchase until the server has credited it, so no crash or lost reply loses what was paid. */
async function redeem(
  purchase: Purchase,
  verify: Verify,
): Promise<{ outcome: PurchaseOutcome; added: number }> {
  // Where finishing fails, the store offers the purchase again, and the server credits it only once.
  const finish = (): Promise<void> => purchase.finish().catch(() => undefined);
  try {
    const { entry, isNew } = await verify(purchase.receipt);
    await finish();
    return { outcome: { status: 'credited', credits: entry.delta }, added: isNew ? entry.delta : 0 };
  } catch (error) {
    const reason = reasonOf(error, PURCHASE_FAILURES);
    if (reason === 'purchase_pending') return { outcome: { status: 'pending' }, added: 0 };
    if (reason === 'purchase_revoked') await finish();
    return { outcome: { status: 'uncredited', reason }, added: 0 };
  }
}

export async function buyPack(billing: Billing, packId: string, verify: Verify): Promise<PurchaseOutcome> {
  const result = await billing.buy(packId).catch(() => ({ status: 'storeFailed' as const }));
  return result.status === 'bought' ? (await redeem(result.purchase, verify)).outcome : result;
}

export async function restorePurchases(billing: Billing, verify: Verify): Promise<PurchaseOutcome> {
  const purchases = await billing.restore().catch(() => null);
  if (!purchases) return { status: 'storeFailed' };

  const results = await Promise.all(purchases.map((purchase) => redeem(purchase, verify)));
  const credits = sumBy(results, ({ added }) => added);
  if (credits > 0) return { status: 'credited', credits };
  return (
    results.find(({ outcome }) => outcome.status !== 'credited')?.outcome ?? { status: 'nothingToRestore' }
  );
}
