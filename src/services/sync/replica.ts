import { isEqual, partition } from 'es-toolkit';
import { shallow } from 'zustand/vanilla/shallow';
import type { CollectionName, DeletableCollection, EditableCollection } from '../../types/collections';
import { isLaterEdit, reconcile, supersedes } from './conflicts';
import type { DeviceStore, Stored } from './deviceStore';
import { BODIES, pathOf, updatedAtOf, type Address, type Edit, type Fields, type Version } from './model';
import type { SyncStatusStore } from './status';

export interface Change extends Address {
  before: Fields | undefined;
  after: Fields | undefined;
}

/** A user's records as this device knows them: the server's versions, with the queued edits laid over them. */
export class Replica {
  private readonly synced = new Map<CollectionName, Map<string, Version>>();
  private readonly queue = new Map<string, Edit>();
  /** Deleted since the app started. A late reply or a screen's last save must not bring these back. */
  private readonly deleted = new Set<string>();
  private readonly listeners = new Set<(change: Change) => void>();

  constructor(
    stored: Stored,
    private readonly store: DeviceStore,
    private readonly status: SyncStatusStore,
    private readonly now: () => number,
  ) {
    for (const { address, version } of stored.records) this.syncedOf(address).set(address.id, version);
    for (const edit of stored.edits) this.queue.set(pathOf(edit), edit);
    // The app may have stopped between storing the server's version and dropping the edit that it settled.
    for (const edit of stored.edits) this.settle(edit);
    this.count();
  }

  subscribe(listener: (change: Change) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  shown(address: Address): Version | undefined {
    const edit = this.editOf(address);
    return edit ? (edit.version ?? undefined) : this.syncedOf(address).get(address.id);
  }

  list(collection: CollectionName): Fields[] {
    const versions = new Map<string, Version | null>(this.syncedOf({ collection }));
    for (const edit of this.queue.values())
      if (edit.collection === collection) versions.set(edit.id, edit.version);
    return [...versions.values()].flatMap((version) => (version ? [version.record] : []));
  }

  edits(): Edit[] {
    return [...this.queue.values()];
  }

  editOf(address: Address): Edit | undefined {
    return this.queue.get(pathOf(address));
  }

  /** Stamps the edit later than the version that it changes, whatever the clock says. */
  async save(collection: EditableCollection, fields: Fields): Promise<void> {
    const address = { collection, id: fields.id };
    if (this.isDeleted(address)) return;
    const shown = this.shown(address);
    const latest = Math.max(updatedAtOf(shown), updatedAtOf(this.syncedOf(address).get(address.id)));
    const record: Fields = { ...fields, updatedAt: Math.max(this.now(), latest + 1) };
    const body = BODIES[collection];
    // A screen that read the record while its body was missing holds a blank, which must never replace the text.
    const keepsBody = !!body && !!shown && record[body.field] === body.blank;
    if (keepsBody) record[body.field] = shown.record[body.field];
    const version = { record, partial: keepsBody && shown.partial };
    await this.change(address, () => this.enqueue({ ...address, version }));
  }

  async remove(address: Address<DeletableCollection>): Promise<void> {
    if (this.isDeleted(address)) return;
    const stored = this.change(address, () => this.enqueue({ ...address, version: null }));
    await Promise.all([stored, this.removeDocumentsOf(address)]);
  }

  /** Takes over an edit that another browser tab has stored. */
  adopt(edit: Edit): void {
    const own = this.editOf(edit);
    if (this.deleted.has(pathOf(edit)) || (own && !isLaterEdit(edit, own))) return;
    this.change(edit, () => {
      this.queue.set(pathOf(edit), edit);
      this.settle(edit);
      this.count();
    });
  }

  receive(collection: CollectionName, incoming: Version): void {
    const address = { collection, id: incoming.record.id };
    if (this.deleted.has(pathOf(address))) return;
    this.change(address, () => {
      if (supersedes(incoming, this.syncedOf(address).get(address.id))) {
        // The echo of our own write keeps the object that the screens hold, so nothing renders again.
        const shown = this.shown(address)?.record;
        const version = shown && isEqual(shown, incoming.record) ? { ...incoming, record: shown } : incoming;
        this.syncedOf(address).set(address.id, version);
        void this.store.putRecord(address, version);
      }
      this.settle(address);
    });
    if (
      collection === 'documents' &&
      this.isDeleted({ collection: 'jobs', id: String(incoming.record.jobId) })
    ) {
      void this.remove({ collection, id: address.id });
    }
  }

  receiveDeletion(address: Address): void {
    this.deleted.add(pathOf(address));
    this.change(address, () => {
      this.syncedOf(address).delete(address.id);
      void this.store.removeRecord(address);
      this.dequeue(address);
    });
    // The device that deleted a job may not have known of all its documents.
    void this.removeDocumentsOf(address);
  }

  refuse(edit: Edit): void {
    if (this.editOf(edit) === edit) void this.enqueue({ ...edit, refused: true });
  }

  retry(address: Address): void {
    const edit = this.editOf(address);
    if (edit?.version) void this.save(edit.collection, edit.version.record);
    else if (edit) void this.enqueue({ ...edit, refused: false });
  }

  discard(address: Address): void {
    if (this.editOf(address)?.refused) this.change(address, () => this.dequeue(address));
  }

  private syncedOf({ collection }: Pick<Address, 'collection'>): Map<string, Version> {
    const versions = this.synced.get(collection) ?? new Map<string, Version>();
    this.synced.set(collection, versions);
    return versions;
  }

  private isDeleted(address: Address): boolean {
    return this.deleted.has(pathOf(address)) || this.editOf(address)?.version === null;
  }

  private async removeDocumentsOf({ collection, id: jobId }: Address): Promise<void> {
    if (collection !== 'jobs') return;
    const documents = this.list('documents').filter((document) => document.jobId === jobId);
    await Promise.all(documents.map(({ id }) => this.remove({ collection: 'documents', id })));
  }

  private settle(address: Address): void {
    const edit = this.editOf(address);
    const server = this.syncedOf(address).get(address.id);
    if (!edit?.version || !server) return;
    const remaining = reconcile(edit, server);
    if (!remaining) this.dequeue(address);
    else if (remaining !== edit) void this.enqueue(remaining);
  }

  private enqueue(edit: Edit): Promise<void> {
    this.queue.set(pathOf(edit), edit);
    const stored = this.store.putEdit(edit);
    this.count();
    return stored;
  }

  private dequeue(address: Address): void {
    const edit = this.editOf(address);
    if (!edit) return;
    this.queue.delete(pathOf(address));
    void this.store.removeEdit(edit);
    this.count();
  }

  private count(): void {
    const [refused, waiting] = partition(this.edits(), (edit) => !!edit.refused);
    // Every setState re-renders the subscribers, and this method runs on each keystroke.
    const status = this.status.getState();
    if (waiting.length !== status.waiting) this.status.setState({ waiting: waiting.length });
    if (!shallow(refused, status.refused)) this.status.setState({ refused });
  }

  private change<Result>({ collection, id }: Address, work: () => Result): Result {
    const before = this.shown({ collection, id })?.record;
    const result = work();
    const after = this.shown({ collection, id })?.record;
    if (after !== before) for (const listener of this.listeners) listener({ collection, id, before, after });
    return result;
  }
}
