import {
  FieldValue,
  type CollectionReference,
  type DocumentReference,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import { RECORD_SCHEMAS, type CollectionName, type RecordOf } from '../../../src/types/collections';
import { Refusal } from '../../../src/types/refusal';
import { db } from './firebase';

export const deletedAccounts = db.collection('deletedAccounts');

export function userRoot(uid: string): DocumentReference {
  return db.collection('users').doc(uid);
}

/** `server` holds what no device may read or write, such as holds and rate counters. */
export function userCollection(
  uid: string,
  name: CollectionName | 'deletions' | 'server',
): CollectionReference {
  return userRoot(uid).collection(name);
}

export function deletedAccountMarker(uid: string): DocumentReference {
  return deletedAccounts.doc(uid);
}

/** Every write that a device should see carries this stamp: it is the cursor for reading changes. */
export function synced<Fields extends object>(fields: Fields): Fields & { syncedAt: FieldValue } {
  return { ...fields, syncedAt: FieldValue.serverTimestamp() };
}

export function parseRecord<Name extends CollectionName>(name: Name, data: unknown): RecordOf<Name> {
  return RECORD_SCHEMAS[name].parse(data) as RecordOf<Name>;
}

export async function readRecord<Name extends CollectionName>(
  uid: string,
  name: Name,
  id: string,
  transaction?: Transaction,
): Promise<RecordOf<Name> | undefined> {
  const reference = userCollection(uid, name).doc(id);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.exists ? parseRecord(name, snapshot.data()) : undefined;
}

/**
 * The one way to write under a user. A deleted user's token works for another hour, and must write nothing back.
 * `records` are read in the first round trip and handed to `work`. Name those that simultaneous calls contend
 * for, so that a call waits for them before it has locked anything else.
 */
export function userTransaction<Result>(
  uid: string,
  work: (transaction: Transaction, snapshots: DocumentSnapshot[]) => Promise<Result>,
  records: DocumentReference[] = [],
): Promise<Result> {
  return db.runTransaction(
    async (transaction) => {
      const [marker, ...snapshots] = await transaction.getAll(deletedAccountMarker(uid), ...records);
      if (marker?.exists) throw new Refusal('unauthenticated');
      return work(transaction, snapshots);
    },
    // One user's simultaneous calls contend for the same few records.
    { maxAttempts: 20 },
  );
}
