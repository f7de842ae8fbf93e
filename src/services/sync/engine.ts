import { DeviceStore } from './deviceStore';
import { FEEDS, type FeedName, type KeyValueStorage, type Remote } from './model';
import { follow } from './reading';
import { Replica } from './replica';
import { Sender } from './sender';
import { createStatusStore, type SyncStatusStore } from './status';
import { createUserData, type UserData } from './userData';

/** Each is one record, which an edit made before the first read would overwrite with blanks. */
const ACCOUNT_FEEDS: FeedName[] = ['consent', 'settings', 'profile'];

export interface SyncEngine {
  data: UserData;
  replica: Replica;
  /** Sends nothing until it is told that the device is online. */
  sender: Sender;
  status: SyncStatusStore;
  /** Resolves once every edit made so far is stored. Nothing is written after that. */
  close(): Promise<void>;
}

interface Parts {
  uid: string;
  storage: KeyValueStorage;
  remote: Remote;
  now: () => number;
}

/** Reads the device's store, and from then on keeps it and the server alike. It never waits for the network. */
export async function openSyncEngine({ uid, storage, remote, now }: Parts): Promise<SyncEngine> {
  const status = createStatusStore();
  const store = new DeviceStore(storage, uid, status);
  const stored = await store.load();
  const { cursors } = stored;
  const replica = new Replica(stored, store, status, now);
  const sender = new Sender(replica, remote, status);

  const reportLoaded = (): void =>
    status.setState({
      accountLoaded: ACCOUNT_FEEDS.every((feed) => cursors.has(feed)),
      loaded: FEEDS.every((feed) => cursors.has(feed)),
    });
  reportLoaded();

  const stops = FEEDS.map((feed) =>
    follow({
      replica,
      remote,
      feed,
      cursor: cursors.get(feed),
      onCursor(cursor) {
        cursors.set(feed, cursor);
        void store.putCursor(feed, cursor);
        reportLoaded();
      },
      onUnreadable: () => status.setState({ unreadable: true }),
    }),
  );
  stops.push(
    replica.subscribe((change) => {
      if (!replica.editOf(change)) return;
      if (change.collection === 'consent') sender.flush();
      else sender.schedule();
    }),
  );

  return {
    data: createUserData({ uid, replica, remote, sender, now }),
    replica,
    sender,
    status,
    close(): Promise<void> {
      for (const stop of stops) stop();
      sender.setOnline(false);
      return store.close();
    },
  };
}
