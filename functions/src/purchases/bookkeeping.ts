import { randomUUID } from 'node:crypto';
import { round } from 'es-toolkit';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { sha256Hex } from '../../../src/domain/hash';
import type { LedgerEntry } from '../../../src/types/account';
import type { PurchaseFailure, VERIFY_PURCHASE } from '../../../src/types/callables/verifyPurchase';
import { Refusal } from '../../../src/types/refusal';
import { db } from '../shared/firebase';
import { addLedgerEntry, creditsRecord, readBalance } from '../shared/ledger';
import { deletedAccountMarker, readRecord, userTransaction } from '../shared/userRecords';
import type { RefundNotice } from './sale';

export type Crediting = z.output<typeof VERIFY_PURCHASE.response>;

/** One for each store transaction, over all users. It outlives its account, so that a receipt never counts twice. */
interface SaleMarker {
  credited?: { uid: string; entryId: string; credits: number };
  refund?: { share: number; decidedAt: number; creditsTaken: number };
}

function saleMarker(storeTransactionId: string): DocumentReference<SaleMarker> {
  return db.collection('storeTransactions').doc(sha256Hex(storeTransactionId));
}

/** The id is random: a device picks the ids of debits, and could take one that it can foresee. */
function storeEntry(
  uid: string,
  storeTransactionId: string,
  reason: LedgerEntry['reason'],
  delta: number,
): LedgerEntry {
  return { id: randomUUID(), userId: uid, delta, reason, storeTransactionId, createdAt: Date.now() };
}

export function creditSale(uid: string, storeTransactionId: string, credits: number): Promise<Crediting> {
  const marker = saleMarker(storeTransactionId);
  return userTransaction(
    uid,
    async (transaction, [stored]) => {
      const { credited, refund }: SaleMarker = stored?.data() ?? {};
      if (credited && credited.uid !== uid) throw new Refusal<PurchaseFailure>('other_account');
      if (refund?.share) throw new Refusal<PurchaseFailure>('purchase_revoked');
      if (credited) {
        const entry = await readRecord(uid, 'ledger', credited.entryId, transaction);
        if (!entry) throw new Error('A credited sale has no ledger entry');
        return { entry, isNew: false };
      }

      const entry = addLedgerEntry(storeEntry(uid, storeTransactionId, 'purchase', credits), transaction);
      transaction.set(marker, { credited: { uid, entryId: entry.id, credits }, refund });
      return { entry, isNew: true };
    },
    [marker],
  );
}

/** Null where the account is deleted. */
async function lockedBalance(uid: string, transaction: Transaction): Promise<number | null> {
  const [deletion] = await transaction.getAll(deletedAccountMarker(uid), creditsRecord(uid));
  return deletion?.exists ? null : readBalance(uid);
}

/** A notice about a sale that was never credited is kept too: its receipt may still turn up. */
export function applyRefund({ storeTransactionId, share, decidedAt }: RefundNotice): Promise<void> {
  const marker = saleMarker(storeTransactionId);
  return db.runTransaction(async (transaction) => {
    const { credited, refund } = (await transaction.get(marker)).data() ?? {};
    if (refund && refund.decidedAt >= decidedAt) return;

    let creditsTaken = refund?.creditsTaken ?? 0;
    const isNews = Boolean(share) !== Boolean(refund?.share);
    const balance = credited && isNews ? await lockedBalance(credited.uid, transaction) : null;
    if (credited && balance !== null) {
      if (share) {
        // What is spent already stays spent: the balance never goes below 0.
        creditsTaken = Math.min(round(credited.credits * share, 1), balance);
        addLedgerEntry(storeEntry(credited.uid, storeTransactionId, 'refund', 0 - creditsTaken), transaction);
      } else if (creditsTaken > 0) {
        addLedgerEntry(storeEntry(credited.uid, storeTransactionId, 'purchase', creditsTaken), transaction);
        creditsTaken = 0;
      }
    }
    transaction.set(marker, { credited, refund: { share, decidedAt, creditsTaken } });
  });
}
