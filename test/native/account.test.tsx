import AsyncStorage from '@react-native-async-storage/async-storage';
import { captureException } from '@sentry/react-native';
import { exchangeCodeAsync } from 'expo-auth-session';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { signInWithCredential, signInWithCustomToken } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { redirectSystemPath } from '../../src/services/auth/systemLinks';
import { JOB, openApp } from './openApp';

jest.mock('firebase/auth', () => ({
  onAuthStateChanged: jest.fn(),
  signOut: jest.fn(),
  signInWithCustomToken: jest.fn(async () => {}),
  signInWithCredential: jest.fn(async () => {}),
  GoogleAuthProvider: { credential: (idToken) => ({ idToken }) },
}));
jest.mock('expo-auth-session', () => ({ exchangeCodeAsync: jest.fn() }));
jest.mock('expo-auth-session/providers/google', () => ({
  useIdTokenAuthRequest: ({ clientId }) => [
    { clientId, codeVerifier: 'verifier' },
    null,
    async () => ({ type: 'success', params: { code: 'google-code' } }),
  ],
}));

test('the link from the mail signs in', async () => {
  const exchange = jest.fn(async () => ({ data: { customToken: 'custom' } }));
  jest.mocked(httpsCallable).mockReturnValue(exchange);
  await openApp('/sign-in?token=abc', { signedIn: false, online: true });
  await waitFor(() => expect(signInWithCustomToken).toHaveBeenCalledWith({}, 'custom'));
  expect(exchange.mock.calls).toEqual([[{ token: 'abc' }]]);
});

test("Google's code is exchanged for an ID token, and a failure is shown", async () => {
  const config = { google: { ios: 'ios-client', android: 'android-client' } };
  await openApp('/', { signedIn: false, online: true, services: { config } });
  jest
    .mocked(exchangeCodeAsync)
    .mockRejectedValueOnce(new Error('No answer'))
    .mockResolvedValue({ idToken: 'id' });
  fireEvent.press(await screen.findByText('Continue with Google'));
  await screen.findByText('Something went wrong. Try again.');
  fireEvent.press(screen.getByText('Continue with Google'));
  await waitFor(() => expect(signInWithCredential).toHaveBeenCalledWith({}, { idToken: 'id' }));
});

test("Google's redirect is kept from the router, and a sign-in link is not", () => {
  expect(redirectSystemPath({ path: 'com.example.my_app:/oauthredirect?code=1', initial: false })).toBeNull();
  expect(redirectSystemPath({ path: 'lapel://sign-in?token=1', initial: false })).toBe(
    'lapel://sign-in?token=1',
  );
});

test('signing out empties the storage, and Google is not offered without a client id', async () => {
  await openApp('/settings');
  fireEvent.press(await screen.findByText('Sign out'));
  await screen.findByText('Send sign-in link');
  expect(screen.queryByText('Continue with Google')).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a crash is reported, and its screen leads back to the Board', async () => {
  const fault = new Error('A fault in Help');
  const config = {
    get supportEmail() {
      throw fault;
    },
  };
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  await openApp('/settings/help', { services: { config } });
  fireEvent.press(await screen.findByText('Go to the Board'));
  await screen.findByText(JOB.title);
  expect(captureException).toHaveBeenCalledWith(fault);
  log.mockRestore();
});
