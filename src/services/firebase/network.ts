import { onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import { AppState } from 'react-native';

/** Keeps react-query's `onlineManager`, which the whole app asks, in step with the device. */
export function watchNetwork(firestore: Firestore): () => void {
  const report = (state: NetworkState): void => onlineManager.setOnline(state.isConnected !== false);
  const ask = (): void => void getNetworkStateAsync().then(report);
  // On a phone Firestore cannot see the network come back, and would wait out a back-off of up to a minute.
  const unsubscribe = onlineManager.subscribe(
    (online) => void (online ? enableNetwork(firestore) : disableNetwork(firestore)),
  );
  const changes = addNetworkStateListener(report);
  // A suspended app misses changes.
  const returns = AppState.addEventListener('change', (state) => state === 'active' && ask());
  ask();
  return () => {
    unsubscribe();
    changes.remove();
    returns.remove();
  };
}
