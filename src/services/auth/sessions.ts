import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'es-toolkit';
import { onAuthStateChanged, signOut } from 'firebase/auth';
import { createStore } from 'zustand/vanilla';
import { DELETE_ACCOUNT } from '../../types/callables/deleteAccount';
import { reportError } from '../crashReports';
import { clearSharedFiles } from '../files/shareFile';
import { deleteTemporaryDirectories } from '../files/temporaryFiles';
import { callFunction } from '../firebase/call';
import { watchNetwork } from '../firebase/network';
import type { Services } from '../services';
import { eraseUserData } from '../sync/erase';
import { forgetAccount, readLastAccount, rememberAccount, type Account } from './lastAccount';
import { openUserSession, type UserSession } from './userSession';

export type Session =
  | { status: 'loading'; error?: unknown }
  | { status: 'signedOut'; accountDeleted: boolean }
  | ({ status: 'signedIn' } & UserSession);

/** Follows who is signed in, opens their data, and clears it when they leave. One change happens at a time. */
export class Sessions {
  readonly current = createStore<Session>(() => ({ status: 'loading' }));
  private readonly turn = new Mutex();
  private open: UserSession | null = null;
  private deletingHere = false;
  private deletionStarted = false;

  constructor(private readonly services: Services) {}

  start(): () => void {
    const { auth, firestore } = this.services.firebase;
    const fail = (error: unknown): void => this.current.setState({ status: 'loading', error }, true);
    const stopWatchingNetwork = watchNetwork(firestore);
    this.inTurn(async () => {
      const account = await readLastAccount();
      if (account) await this.enter(account);
    }).catch(fail);
    const stopWatchingAuth = onAuthStateChanged(auth, (user) => {
      this.inTurn(() =>
        user ? this.enter({ uid: user.uid, email: user.email ?? '' }) : this.expire(),
      ).catch(fail);
    });
    return () => {
      stopWatchingAuth();
      stopWatchingNetwork();
      void this.inTurn(() => this.close());
    };
  }

  signOut(): Promise<void> {
    return this.leave(this.open?.uid, false);
  }

  /** Rejects with a Refusal, and can then be called again. */
  async deleteAccount(): Promise<void> {
    const uid = this.open?.uid;
    this.deletingHere = true;
    await callFunction(this.services.firebase.functions, DELETE_ACCOUNT, {});
    await this.leave(uid, true);
  }

  private async enter(account: Account): Promise<void> {
    if (this.open?.uid === account.uid) return;
    await this.close();
    if ((await readLastAccount())?.uid !== account.uid) {
      await this.erase({ uid: account.uid });
      await rememberAccount(account).catch(reportError);
    }
    this.deletingHere = false;
    this.deletionStarted = false;
    this.open = await openUserSession(account, this.services, (finished) => {
      this.deletionStarted = true;
      // The device that asked stays until the server is done, so that it can ask again after a failure.
      if (finished || !this.deletingHere) this.leave(account.uid, true).catch(reportError);
    });
    this.current.setState({ status: 'signedIn', ...this.open }, true);
  }

  /** Also erases the queued edits that `expire` kept. No-op if a user other than `uid` has signed in since. */
  private leave(uid: string | undefined, accountDeleted: boolean): Promise<void> {
    return this.inTurn(async () => {
      if (this.open && this.open.uid !== uid) return;
      await this.close();
      try {
        await this.erase({});
      } finally {
        await signOut(this.services.firebase.auth);
        this.current.setState({ status: 'signedOut', accountDeleted }, true);
      }
    });
  }

  /** Firebase also ends a sign-in after an error of its own, so unsent edits wait for the same user to come back. */
  private async expire(): Promise<void> {
    await this.close();
    await this.erase({ unsentEdits: !this.deletionStarted }).catch(reportError);
    if (this.current.getState().status === 'signedOut') return;
    this.current.setState({ status: 'signedOut', accountDeleted: this.deletionStarted }, true);
  }

  private async erase(spared: Parameters<typeof eraseUserData>[2]): Promise<void> {
    await forgetAccount();
    await eraseUserData(AsyncStorage, this.services.pdfStore, spared);
    clearSharedFiles();
    deleteTemporaryDirectories();
  }

  private async close(): Promise<void> {
    await this.open?.close();
    this.open = null;
  }

  private async inTurn(work: () => Promise<void>): Promise<void> {
    await this.turn.acquire();
    try {
      await work();
    } finally {
      this.turn.release();
    }
  }
}
