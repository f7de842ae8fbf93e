import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { dayKey } from '../domain/dates/format';

function onReturnToApp(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Today's day key. An app left open overnight moves on when the user comes back to it. */
export function useToday(): string {
  return useSyncExternalStore(onReturnToApp, () => dayKey(Date.now()));
}
