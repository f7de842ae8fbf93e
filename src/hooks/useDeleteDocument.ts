import { union } from 'es-toolkit';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { dismissToast, toast, useFeedbackStore } from '../store/feedback';
import { addPendingDeletion, removePendingDeletions } from '../store/pendingDeletions';
import type { TailoredDocument } from '../types/document';
import { useUserData } from './useUserData';

/** The deletions that the visible Undo toast covers. */
let activeBatch: { ids: string[]; unsubscribe: () => void } | null = null;

/** Returns the IDs of the batch that was active. */
function closeActiveBatch(): string[] {
  const ids = activeBatch?.ids ?? [];
  activeBatch?.unsubscribe();
  activeBatch = null;
  return ids;
}

/** Calls `listener` when the current toast is dismissed or replaced. Returns the unsubscribe function. */
function subscribeToToastEnd(listener: () => void): () => void {
  // The OS can terminate a background app without an event, so the toast must not outlive the foreground.
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') dismissToast();
  });
  const unsubscribeFromStore = useFeedbackStore.subscribe((state, previousState) => {
    if (state.toast !== previousState.toast) listener();
  });
  return () => {
    appStateSubscription.remove();
    unsubscribeFromStore();
  };
}

/** A synced deletion is irreversible, so it is committed only when its Undo toast ends. */
export function useDeleteDocument(): (document: Pick<TailoredDocument, 'id' | 'type'>) => void {
  const { t } = useTranslation(['documents', 'common']);
  const data = useUserData();
  return useCallback(
    (document) => {
      async function commitBatch(): Promise<void> {
        const ids = closeActiveBatch();
        await Promise.all(ids.map((id) => data.remove('documents', id)));
        removePendingDeletions(ids);
      }

      const ids = union(closeActiveBatch(), [document.id]);
      addPendingDeletion(document.id);
      toast(ids.length === 1 ? t(`deleted.${document.type}`) : t('deleted.several', { count: ids.length }), {
        label: t('common:undo'),
        onPress: () => removePendingDeletions(closeActiveBatch()),
      });
      activeBatch = { ids, unsubscribe: subscribeToToastEnd(commitBatch) };
    },
    [data, t],
  );
}
