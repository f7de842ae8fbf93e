import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { getNetworkStateAsync } from 'expo-network';
import { onAuthStateChanged } from 'firebase/auth';
import { doc, onSnapshot } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import { Sessions } from '../../src/services/auth/sessions';

// The mocked runTransaction never settles, so real request timeouts would keep the process alive.
jest.useFakeTimers();

let sessions: Sessions;
let stopSessions: () => void;
let deleteAccountCall: { resolve: (response: object) => void; reject: (error: Error) => void };

async function emitAuthState(uid: string | null) {
  const [, listener] = jest.mocked(onAuthStateChanged).mock.lastCall!;
  listener(uid ? { uid, email: `${uid}@example.com` } : null);
  await waitFor(() => expect(sessions.current.getState().uid ?? null).toBe(uid), { interval: 1 });
}

function emitDeletionMarker({ finished }: { finished: boolean }) {
  const { calls } = jest.mocked(onSnapshot).mock;
  const [, listener] = calls.findLast(([path]) => path === 'deletedAccounts/tom')!;
  listener({ exists: () => true, get: () => finished });
}

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });
  jest.mocked(doc).mockImplementation((_firestore, ...segments) => segments.join('/'));
  jest
    .mocked(httpsCallable)
    .mockReturnValue(() => new Promise((resolve, reject) => (deleteAccountCall = { resolve, reject })));
  sessions = new Sessions({ firebase: { auth: {}, firestore: {}, functions: {} }, pdfStore: null });
  stopSessions = sessions.start();
  await emitAuthState('tom');
  await sessions.current.getState().engine.data.update('profile', 'tom', { summary: 'Not sent yet' });
});
afterEach(() => stopSessions());

test('a queued edit is kept when the Firebase session expires', async () => {
  await emitAuthState(null);

  expect(await AsyncStorage.getAllKeys()).toEqual(['lapel/tom/v1/edit/profile/tom']);
});

test('a queued edit is erased when another user signs in', async () => {
  await emitAuthState(null);
  await emitAuthState('signe');

  expect(await AsyncStorage.getAllKeys()).toEqual(['lapel-account']);
});

test('deleteAccount erases queued edits when the session expires before the response', async () => {
  const deletion = sessions.deleteAccount();
  await emitAuthState(null);
  deleteAccountCall.resolve({ data: {} });
  await deletion;

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(sessions.current.getState()).toEqual({ status: 'signedOut', accountDeleted: true });
});

test('deleteAccount erases queued edits when the response is lost', async () => {
  const deletion = sessions.deleteAccount();
  emitDeletionMarker({ finished: false });
  deleteAccountCall.reject(new Error('Connection reset'));
  await expect(deletion).rejects.toThrow();
  await emitAuthState(null);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a late deleteAccount response does not sign out the next user', async () => {
  const deletion = sessions.deleteAccount();
  emitDeletionMarker({ finished: true });
  await emitAuthState('signe');
  deleteAccountCall.resolve({ data: {} });
  await deletion;

  expect(sessions.current.getState()).toMatchObject({ status: 'signedIn', uid: 'signe' });
});

test.each(['ImagePicker', 'DocumentPicker', 'Print'])(
  'signOut deletes the temporary files in %s',
  async (directoryName) => {
    const file = new File(Paths.cache, directoryName, 'file');
    file.create({ intermediates: true });
    expect(file.exists).toBe(true);

    await sessions.signOut();
    expect(file.exists).toBe(false);
  },
);
