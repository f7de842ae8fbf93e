import { AggregateField, type Transaction } from 'firebase-admin/firestore';
import { balanceOf } from '../../../src/domain/credits';
import type { LedgerEntry } from '../../../src/types/account';
import { synced, userCollection } from './userRecords';

/** Firestore does the sum, at one read for each thousand entries. */
export async function readBalance(uid: string, transaction?: Transaction): Promise<number> {
  const sum = userCollection(uid, 'ledger').aggregate({ delta: AggregateField.sum('delta') });
  const total = await (transaction ? transaction.get(sum) : sum.get());
  return balanceOf([total.data()]);
}

/** Entries are only ever added: an id that is taken fails the transaction. */
export function addLedgerEntry(entry: LedgerEntry, transaction: Transaction): LedgerEntry {
  transaction.create(userCollection(entry.userId, 'ledger').doc(entry.id), synced(entry));
  return entry;
}
