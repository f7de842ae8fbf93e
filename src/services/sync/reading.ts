import { isEqual } from 'es-toolkit';
import { deletionSchema } from '../../types/collections';
import { retryDelay } from './backOff';
import { readServerRecord, type Address, type FeedName, type Remote, type ServerRecord } from './model';
import type { Replica } from './replica';
import type { Cursor } from './storedFormat';

/** Firestore stamps a write shortly before it commits, so a write can appear after one with a later stamp. */
const LATE_COMMIT_MICROSECONDS = 2_000_000;

/** Reads one record from the server into the replica. */
export async function refresh(replica: Replica, remote: Remote, address: Address): Promise<void> {
  const found = await remote.read(address);
  if (found === 'missing') return;
  if (found === 'deleted') return replica.receiveDeletion(address);
  const version = readServerRecord(address.collection, found);
  if (version) replica.receive(address.collection, version);
}

/** False for a record that this release cannot read. */
function take(replica: Replica, feed: FeedName, stored: ServerRecord): boolean {
  if (feed === 'deletions') {
    // A marker for a collection that this release does not know concerns nothing on this device.
    const marker = deletionSchema.safeParse(stored.data).data;
    if (marker) replica.receiveDeletion({ collection: marker.collection, id: marker.recordId });
    return true;
  }
  const version = readServerRecord(feed, stored);
  if (version) replica.receive(feed, version);
  return version !== null;
}

interface Following {
  replica: Replica;
  remote: Remote;
  feed: FeedName;
  cursor: Cursor | undefined;
  /** Called after the records that the cursor covers have been handed to the replica. */
  onCursor: (cursor: Cursor) => void;
  onUnreadable: () => void;
}

/** Keeps the replica up with one feed. Only a marker removes a record, so an empty answer changes nothing. */
export function follow({ replica, remote, feed, cursor, onCursor, onUnreadable }: Following): () => void {
  let stopListening: () => void;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function listen(): void {
    const knownAtStart = cursor?.newest ?? 0;
    let newest = knownAtStart;
    // The cursor stays before an unreadable record, so that an updated app gets it.
    let limit = Infinity;

    function onRecords(records: ServerRecord[], caughtUp: boolean): void {
      for (const record of records) {
        newest = Math.max(newest, record.syncedAt);
        if (take(replica, feed, record)) continue;
        limit = Math.min(limit, record.syncedAt - 1);
        onUnreadable();
      }
      if (!caughtUp) return;
      failures = 0;
      // The last moments before `newest` are read once more, by the next listener, in case of a late commit.
      const next = {
        newest,
        since: Math.min(limit, Math.max(knownAtStart, newest - LATE_COMMIT_MICROSECONDS)),
      };
      if (!isEqual(next, cursor)) onCursor((cursor = next));
    }

    stopListening = remote.listen(feed, cursor?.since ?? 0, onRecords, () => {
      retry = setTimeout(listen, retryDelay(failures++));
    });
  }

  listen();
  return () => {
    clearTimeout(retry);
    stopListening();
  };
}
