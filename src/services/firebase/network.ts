import { onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import { AppState, Platform } from 'react-native';

function applyNetworkState({ isConnected, isInternetReachable }: NetworkState): void {
  // On Android, `isConnected` is false for network type UNKNOWN, such as USB tethering.
  const isOnline = isConnected !== false || isInternetReachable === true;
  // Android reports a disconnect to background apps, which would make a magic link fail with `offline`.
  const isAndroidBackground = Platform.OS === 'android' && AppState.currentState === 'background';
  if (!isOnline && isAndroidBackground) return;
  onlineManager.setOnline(isOnline);
}

function refreshNetworkState(): void {
  void getNetworkStateAsync().then(applyNetworkState);
}

/** Synchronises react-query's `onlineManager` with the device's network state. Returns the unsubscribe function. */
export function watchNetwork(firestore: Firestore): () => void {
  // In React Native, Firestore receives no connectivity events and backs off for up to 60 s.
  const unsubscribeOnline = onlineManager.subscribe(
    (isOnline) => void (isOnline ? enableNetwork(firestore) : disableNetwork(firestore)),
  );
  const networkSubscription = addNetworkStateListener(applyNetworkState);
  // A suspended app receives no network events.
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') refreshNetworkState();
  });
  refreshNetworkState();
  return () => {
    unsubscribeOnline();
    networkSubscription.remove();
    appStateSubscription.remove();
  };
}
