import {
  RECORD_SCHEMAS,
  type CollectionName,
  type DeletableCollection,
  type EditableCollection,
} from '../../types/collections';

export const COLLECTIONS = Object.keys(RECORD_SCHEMAS) as CollectionName[];

/** What a device listens to: each collection, and the markers that deletes leave. */
export type FeedName = CollectionName | 'deletions';
export const FEEDS: FeedName[] = [...COLLECTIONS, 'deletions'];

export interface Address<Name extends CollectionName = CollectionName> {
  collection: Name;
  id: string;
}

export function pathOf({ collection, id }: Address): string {
  return `${collection}/${id}`;
}

/** A record of any collection. `UserData` gives the screens each collection's own type. */
export type Fields = { id: string; updatedAt?: number; [field: string]: unknown };

export interface Version {
  record: Fields;
  /** The server's stamp in microseconds. A version that did not come from Firestore itself has none. */
  syncedAt?: number;
  /** The record's body is not on this device, and a blank stands in its place. */
  partial?: boolean;
}

export interface SaveEdit extends Address<EditableCollection> {
  version: Version;
  refused?: boolean;
}

interface DeleteEdit extends Address<DeletableCollection> {
  version: null;
  refused?: boolean;
}

/** The queue holds one edit per record: the latest. */
export type Edit = SaveEdit | DeleteEdit;

export function updatedAtOf(version: Version | null | undefined): number {
  return version?.record.updatedAt ?? 0;
}

/** The one large field of a collection, in the order in which a full store gives them up. */
export const BODIES: Partial<Record<CollectionName, { field: string; blank: '' | null }>> = {
  documents: { field: 'content', blank: null },
  jobs: { field: 'rawText', blank: '' },
};

export interface ServerRecord {
  id: string;
  data: unknown;
  syncedAt: number;
}

/** Null for a record that this release cannot read, such as one that a newer release wrote. */
export function readServerRecord(collection: CollectionName, stored: ServerRecord): Version | null {
  const record = RECORD_SCHEMAS[collection].safeParse(stored.data).data;
  return record?.id === stored.id ? { record, syncedAt: stored.syncedAt } : null;
}

/** One user's records on the server. A call that gets no answer rejects with a `Refusal`. */
export interface Remote {
  send(edit: Edit): Promise<'accepted' | 'denied'>;
  read(address: Address): Promise<ServerRecord | 'deleted' | 'missing'>;
  /** Reports what is stamped after `since`, now and from then on. `caughtUp` says that nothing is outstanding. */
  listen(
    feed: FeedName,
    since: number,
    onRecords: (records: ServerRecord[], caughtUp: boolean) => void,
    onError: () => void,
  ): () => void;
}

/** The part of AsyncStorage that sync uses. Only a single key's write is atomic on every platform. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}
