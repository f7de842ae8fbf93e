import {
  collection as collectionAt,
  deleteField,
  doc,
  getDocFromServer,
  onSnapshot,
  query,
  runTransaction,
  serverTimestamp,
  Timestamp,
  where,
} from 'firebase/firestore';
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  FirestoreError,
  Transaction,
} from 'firebase/firestore';
import { RECORD_SCHEMAS } from '../../types/collections';
import { Refusal } from '../../types/refusal';
import { withDeadline } from '../firebase/deadline';
import { BODIES, type Address, type Edit, type Remote, type SaveEdit, type ServerRecord } from './model';

const DEADLINE_MS = 15_000;
const DENIALS = ['permission-denied', 'invalid-argument'];
const MILLION = 1_000_000;

function toServerRecord(snapshot: DocumentSnapshot): ServerRecord {
  const { syncedAt: stamp, ...data } = snapshot.data() ?? {};
  const syncedAt =
    stamp instanceof Timestamp ? stamp.seconds * MILLION + Math.floor(stamp.nanoseconds / 1000) : 0;
  return { id: snapshot.id, data, syncedAt };
}

/** Every field that this release knows. The server keeps a newer release's fields, and a body that the device lacks. */
function fieldsToWrite({ collection, version }: SaveEdit): Record<string, unknown> {
  const fields = Object.keys(RECORD_SCHEMAS[collection].shape)
    .map((name) => [name, version.record[name] === undefined ? deleteField() : version.record[name]])
    .filter(([name]) => !version.partial || name !== BODIES[collection]?.field);
  return { ...Object.fromEntries(fields), syncedAt: serverTimestamp() };
}

async function answerOf<Result>(request: Promise<Result>): Promise<Result> {
  return withDeadline(
    request.catch(() => Promise.reject(new Refusal('unreachable'))),
    DEADLINE_MS,
  );
}

export function firestoreRemote(firestore: Firestore, uid: string): Remote {
  const recordAt = ({ collection, id }: Address): DocumentReference =>
    doc(firestore, 'users', uid, collection, id);
  const markerOf = ({ collection, id }: Address): DocumentReference =>
    doc(firestore, 'users', uid, 'deletions', `${collection}_${id}`);

  function write(transaction: Transaction, edit: Edit): void {
    if (edit.version) {
      const fields = fieldsToWrite(edit);
      transaction.set(recordAt(edit), fields, { mergeFields: Object.keys(fields) });
    } else {
      transaction.delete(recordAt(edit));
      transaction.set(markerOf(edit), {
        collection: edit.collection,
        recordId: edit.id,
        syncedAt: serverTimestamp(),
      });
    }
  }

  async function send(edit: Edit): ReturnType<Remote['send']> {
    try {
      // Unlike setDoc, a transaction fails without a connection, so no second queue builds up inside the SDK.
      await runTransaction(firestore, async (transaction) => write(transaction, edit), { maxAttempts: 1 });
      return 'accepted';
    } catch (error) {
      if (DENIALS.includes((error as FirestoreError).code)) return 'denied';
      throw error;
    }
  }

  async function read(address: Address): ReturnType<Remote['read']> {
    const snapshot = await getDocFromServer(recordAt(address));
    if (snapshot.exists()) return toServerRecord(snapshot);
    return (await getDocFromServer(markerOf(address))).exists() ? 'deleted' : 'missing';
  }

  return {
    send: (edit) => answerOf(send(edit)),
    read: (address) => answerOf(read(address)),
    listen(feed, since, onRecords, onError): () => void {
      const cursor = new Timestamp(Math.floor(since / MILLION), (since % MILLION) * 1000);
      return onSnapshot(
        query(collectionAt(firestore, 'users', uid, feed), where('syncedAt', '>', cursor)),
        { includeMetadataChanges: true },
        (snapshot) => {
          const changed = snapshot.docChanges().filter((change) => change.type !== 'removed');
          onRecords(
            changed.map((change) => toServerRecord(change.doc)),
            !snapshot.metadata.fromCache,
          );
        },
        onError,
      );
    },
  };
}
