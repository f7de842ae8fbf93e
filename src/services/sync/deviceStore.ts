import { Mutex, once } from 'es-toolkit';
import { isLaterEdit } from './conflicts';
import { BODIES, pathOf, updatedAtOf } from './model';
import type { Address, Edit, FeedName, KeyValueStorage, Version } from './model';
import type { SyncStatusStore } from './status';
import {
  decodeCursor,
  decodeEdit,
  decodeRecord,
  encode,
  parseKey,
  storageKey,
  withoutBody,
} from './storedFormat';
import type { Cursor } from './storedFormat';

export interface Stored {
  records: { address: Address; version: Version }[];
  edits: Edit[];
  cursors: Map<string, Cursor>;
}

/** One user's cache and queue in the device's storage. Writes happen one at a time, in the order asked. */
export class DeviceStore {
  private readonly turn = new Mutex();
  /** Keys of synced records that are stored with their body, longest untouched first, by collection. */
  private readonly bodies = new Map(Object.keys(BODIES).map((name) => [name, new Set<string>()]));
  /** Feeds with a change that could not be stored. Their cursors stay, so that the next start reads it again. */
  private readonly incomplete = new Set<FeedName>();
  /** The latest edit of each record that storage does not hold yet. */
  private readonly unstored = new Map<string, Edit>();
  private readonly reportFull = once(() => this.status.setState({ storageFull: true }));
  private closed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly uid: string,
    private readonly status: SyncStatusStore,
  ) {}

  async load(): Promise<Stored> {
    const keys = (await this.storage.getAllKeys()).filter((key) => parseKey(key)?.uid === this.uid);
    const stored: Stored = { records: [], edits: [], cursors: new Map() };
    const damaged = new Set<string>();
    for (const [key, text] of await this.storage.multiGet(keys)) {
      const { kind, feed = '', address } = parseKey(key) ?? {};
      if (kind === 'cursor') {
        const cursor = decodeCursor(text ?? '');
        if (cursor) stored.cursors.set(feed, cursor);
      } else if (kind === 'edit' && address) {
        const edit = decodeEdit(address, text ?? '');
        if (edit) stored.edits.push(edit);
      } else if (kind === 'record' && address) {
        const version = decodeRecord(address, text ?? '');
        if (version) stored.records.push({ address, version });
        else damaged.add(feed);
      }
    }
    for (const feed of damaged)
      if (stored.cursors.has(feed)) stored.cursors.set(feed, { newest: 0, since: 0 });
    stored.records.sort((a, b) => updatedAtOf(a.version) - updatedAtOf(b.version));
    for (const { address, version } of stored.records) {
      if (!version.partial) this.bodies.get(address.collection)?.add(this.keyOf('record', address));
    }
    return stored;
  }

  putRecord(address: Address, version: Version): Promise<void> {
    const { collection } = address;
    const key = this.keyOf('record', address);
    return this.inTurn(
      async () => {
        const text = encode(collection, version);
        this.bodies.get(collection)?.delete(key);
        try {
          await this.write(key, text);
          if (!version.partial) this.bodies.get(collection)?.add(key);
        } catch {
          await this.storage.setItem(key, withoutBody(text));
        }
      },
      () => this.incomplete.add(collection),
    );
  }

  removeRecord(address: Address): Promise<void> {
    const key = this.keyOf('record', address);
    return this.inTurn(
      async () => {
        this.bodies.get(address.collection)?.delete(key);
        await this.storage.removeItem(key);
      },
      () => this.incomplete.add('deletions'),
    );
  }

  putCursor(feed: FeedName, cursor: Cursor): Promise<void> {
    return this.inTurn(async () => {
      if (this.incomplete.has(feed)) return;
      await this.write(storageKey(this.uid, 'cursor', feed), JSON.stringify(cursor));
    });
  }

  /** Saves that arrive while an earlier write is under way become one write. */
  putEdit(edit: Edit): Promise<void> {
    const key = this.keyOf('edit', edit);
    this.unstored.set(key, edit);
    return this.inTurn(
      async () => {
        const latest = this.unstored.get(key);
        if (!latest) return;
        await this.write(key, encode(latest.collection, latest.version, latest.refused));
        this.forgetUnstored(key, latest);
      },
      () => this.status.setState({ unstored: this.unstored.size > 0 }),
    );
  }

  /** Leaves a later edit in place: another browser tab may have put its own under the same key. */
  removeEdit(edit: Edit): Promise<void> {
    const key = this.keyOf('edit', edit);
    this.forgetUnstored(key, edit);
    return this.inTurn(async () => {
      const stored = decodeEdit(edit, (await this.storage.getItem(key)) ?? '');
      if (!stored || !isLaterEdit(stored, edit)) await this.storage.removeItem(key);
    });
  }

  /** Finishes the writes that were asked for, and takes no more. */
  close(): Promise<void> {
    return this.inTurn(async () => {
      this.closed = true;
    });
  }

  private keyOf(kind: 'record' | 'edit', address: Address): string {
    return storageKey(this.uid, kind, pathOf(address));
  }

  private forgetUnstored(key: string, edit: Edit): void {
    if (this.unstored.get(key) === edit) this.unstored.delete(key);
    if (this.unstored.size === 0) this.status.setState({ unstored: false });
  }

  private async inTurn(work: () => Promise<void>, onFailure?: () => void): Promise<void> {
    await this.turn.acquire();
    try {
      if (!this.closed) await work();
    } catch {
      this.reportFull();
      onFailure?.();
    } finally {
      this.turn.release();
    }
  }

  /** Where there is no room, gives up synced bodies, which the server can send again, until the value fits. */
  private async write(key: string, text: string): Promise<void> {
    try {
      await this.storage.setItem(key, text);
    } catch (error) {
      this.reportFull();
      const keys = [...this.bodies.values()].find((set) => set.size > 0);
      const [oldest] = keys ?? [];
      if (!keys || !oldest) throw error;
      keys.delete(oldest);
      const stored = await this.storage.getItem(oldest);
      if (stored) await this.storage.setItem(oldest, withoutBody(stored));
      await this.write(key, text);
    }
  }
}
