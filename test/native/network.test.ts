import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState, Platform } from 'react-native';
import { watchNetwork } from '../../src/services/firebase/network';

const DISCONNECTED = { isConnected: false, isInternetReachable: false };

let stopWatching: () => void;

function emitNetworkState(state: object) {
  const [listener] = jest.mocked(addNetworkStateListener).mock.lastCall!;
  listener(state);
}

function emitAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  listener(state);
}

beforeEach(async () => {
  AppState.currentState = 'active';
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });
  stopWatching = watchNetwork({});
});
afterEach(() => stopWatching());

test('a network of type UNKNOWN that reaches the internet counts as online', () => {
  emitNetworkState(DISCONNECTED);
  expect(onlineManager.isOnline()).toBe(false);

  emitNetworkState({ type: 'UNKNOWN', isConnected: false, isInternetReachable: true });
  expect(onlineManager.isOnline()).toBe(true);
});

test('a disconnect event in the background is ignored on Android only', () => {
  emitAppState('background');
  emitNetworkState(DISCONNECTED);

  expect(onlineManager.isOnline()).toBe(Platform.OS === 'android');
});

test('the network state is refreshed when the app returns to the foreground', async () => {
  emitAppState('background');
  jest.mocked(getNetworkStateAsync).mockResolvedValue(DISCONNECTED);
  emitAppState('active');

  await waitFor(() => expect(onlineManager.isOnline()).toBe(false));
});
