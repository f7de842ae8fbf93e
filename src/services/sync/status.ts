import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Edit } from './model';

export interface SyncStatus {
  /** Edits that the server has not confirmed yet, refused ones aside. */
  waiting: number;
  /** Edits that the server would not take. They stay on the device until the user retries or discards them. */
  refused: Edit[];
  /** The last try to send got no answer. */
  stalled: boolean;
  /** Consent, settings and profile have been read from the server on this device, now or at an earlier start. */
  accountLoaded: boolean;
  /** The same, for every collection. */
  loaded: boolean;
  /** The store ran out of room since the app started. */
  storageFull: boolean;
  /** An edit is in memory only, since the store had no room for it. */
  unstored: boolean;
  /** The server holds a record that this release cannot read. */
  unreadable: boolean;
}

export type SyncStatusStore = StoreApi<SyncStatus>;

export function createStatusStore(): SyncStatusStore {
  return createStore<SyncStatus>(() => ({
    waiting: 0,
    refused: [],
    stalled: false,
    accountLoaded: false,
    loaded: false,
    storageFull: false,
    unstored: false,
    unreadable: false,
  }));
}
