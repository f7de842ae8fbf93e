import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, QueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { doc, onSnapshot } from 'firebase/firestore';
import { AppState } from 'react-native';
import { reportError } from '../crashReports';
import { clearSharedFiles } from '../files/shareFile';
import type { PdfStore } from '../pdfStore';
import type { Services } from '../services';
import { openSyncEngine, type SyncEngine } from '../sync/engine';
import { firestoreRemote } from '../sync/firestoreRemote';
import { watchOtherTabs } from '../sync/otherTabs';
import { publishChanges } from '../sync/queries';
import type { Change } from '../sync/replica';
import type { Account } from './lastAccount';

/** All that is in memory for one signed-in user. The next user gets a new one. */
export interface UserSession extends Account {
  engine: SyncEngine;
  queryClient: QueryClient;
  close(): Promise<void>;
}

async function removeOldFiles(
  { collection, before, after }: Change,
  pdfStore: PdfStore | null,
): Promise<void> {
  if (collection !== 'documents' || !before) return;
  if (typeof before.pdfKey === 'string' && before.pdfKey !== after?.pdfKey)
    await pdfStore?.remove(before.pdfKey);
  if (!after) clearSharedFiles();
}

export async function openUserSession(
  account: Account,
  { firebase: { firestore }, pdfStore }: Services,
  onAccountDeleted: (finished: boolean) => void,
): Promise<UserSession> {
  const { uid } = account;
  const remote = firestoreRemote(firestore, uid);
  const engine = await openSyncEngine({ uid, storage: AsyncStorage, remote, now: () => Date.now() });
  const { replica, sender } = engine;
  const queryClient = new QueryClient();

  // A phone may stop an app soon after it leaves the screen, so edits do not wait for a pause then.
  const appState = AppState.addEventListener('change', () => sender.flush());
  const stops = [
    (): void => appState.remove(),
    publishChanges(replica, queryClient),
    watchOtherTabs(uid, (edit) => replica.adopt(edit)),
    onlineManager.subscribe((online) => sender.setOnline(online)),
    replica.subscribe((change) => void removeOldFiles(change, pdfStore).catch(reportError)),
    // This listener fails only when the sign-in has ended, which Firebase Auth reports by itself.
    onSnapshot(
      doc(firestore, 'deletedAccounts', uid),
      (marker) => marker.exists() && onAccountDeleted(marker.get('finished') === true),
      noop,
    ),
  ];
  sender.setOnline(onlineManager.isOnline());

  return {
    ...account,
    engine,
    queryClient,
    close(): Promise<void> {
      for (const stop of stops) stop();
      return engine.close();
    },
  };
}
