import { blankProfile } from '../../domain/profile/fullProfile';
import type {
  CollectionName,
  DeletableCollection,
  EditableCollection,
  RecordOf,
} from '../../types/collections';
import { Refusal } from '../../types/refusal';
import type { Fields, Remote } from './model';
import { refresh } from './reading';
import type { Replica } from './replica';
import type { Sender } from './sender';

type Unstamped<Name extends EditableCollection> = Omit<RecordOf<Name>, 'updatedAt'>;

/** An edit shows at once and resolves when it is stored. It never rejects: a failure shows in the sync status. */
export interface UserData {
  uid: string;
  get<Name extends CollectionName>(collection: Name, id: string): RecordOf<Name> | undefined;
  list<Name extends CollectionName>(collection: Name): RecordOf<Name>[];
  /** An id that was removed stays removed. */
  save<Name extends EditableCollection>(collection: Name, record: Unstamped<Name>): Promise<void>;
  /** Does nothing where the record is gone. A missing profile starts blank. */
  update<Name extends EditableCollection>(
    collection: Name,
    id: string,
    patch: Partial<Unstamped<Name>>,
  ): Promise<void>;
  /** A job takes its documents with it. */
  remove(collection: DeletableCollection, id: string): Promise<void>;
  /** Takes in a record that a function returned. */
  receive<Name extends CollectionName>(collection: Name, record: RecordOf<Name>): void;

  // The rest need the server, and reject with a Refusal without it.
  drain(): Promise<void>;
  createOnline(collection: 'documents', record: Unstamped<'documents'>): Promise<void>;
  refresh(collection: CollectionName, id: string): Promise<void>;
}

interface Parts {
  uid: string;
  replica: Replica;
  remote: Remote;
  sender: Sender;
  now: () => number;
}

export function createUserData({ uid, replica, remote, sender, now }: Parts): UserData {
  return {
    uid,
    get: <Name extends CollectionName>(collection: Name, id: string) =>
      replica.shown({ collection, id })?.record as RecordOf<Name> | undefined,
    list: <Name extends CollectionName>(collection: Name) => replica.list(collection) as RecordOf<Name>[],
    save: (collection, record) => replica.save(collection, record as Fields),
    async update(collection, id, patch): Promise<void> {
      const blank = collection === 'profile' ? blankProfile(uid) : undefined;
      const current = replica.shown({ collection, id })?.record ?? blank;
      if (current) await replica.save(collection, { ...current, ...patch, id });
    },
    remove: (collection, id) => replica.remove({ collection, id }),
    receive: (collection, record) => replica.receive(collection, { record }),
    drain: () => sender.drain(),
    async createOnline(collection, fields): Promise<void> {
      const version = { record: { ...fields, updatedAt: now() } };
      if ((await remote.send({ collection, id: fields.id, version })) === 'denied')
        throw new Refusal('failed');
      replica.receive(collection, version);
    },
    refresh: (collection, id) => refresh(replica, remote, { collection, id }),
  };
}
