import { AggregateField, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import { balanceOf } from '../../../src/domain/credits';
import type { LedgerEntry } from '../../../src/types/account';
import { synced, userCollection } from './userRecords';

/** The ledger's lock. Every new entry writes it, so a transaction that has read it commits only on an unchanged balance. */
export function creditsRecord(uid: string): DocumentReference {
  return userCollection(uid, 'server').doc('credits');
}

/** For a transaction that has read `creditsRecord`. Firestore does the sum, at one read for each thousand entries. */
export async function readBalance(uid: string): Promise<number> {
  const sum = userCollection(uid, 'ledger').aggregate({ delta: AggregateField.sum('delta') });
  return balanceOf([(await sum.get()).data()]);
}

/** Entries are only ever added: an id that is taken fails the transaction. */
export function addLedgerEntry(entry: LedgerEntry, transaction: Transaction): LedgerEntry {
  transaction.create(userCollection(entry.userId, 'ledger').doc(entry.id), synced(entry));
  transaction.set(creditsRecord(entry.userId), { lastEntryId: entry.id }, { merge: true });
  return entry;
}
