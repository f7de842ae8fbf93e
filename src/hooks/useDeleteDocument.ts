import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { dismissToast, toast, useFeedbackStore } from '../store/feedback';
import { holdDeletion, releaseDeletion } from '../store/heldDeletions';
import type { TailoredDocument } from '../types/document';
import { useUserData } from './useUserData';

/** A delete that has synced is final, so it waits for as long as its Undo is on screen. */
export function useDeleteDocument(): (document: Pick<TailoredDocument, 'id' | 'type'>) => void {
  const { t } = useTranslation(['documents', 'common']);
  const data = useUserData();
  return useCallback(
    ({ id, type }) => {
      holdDeletion(id);
      toast(t(`deleted.${type}`), { label: t('common:undo'), onPress: undo });

      // An app in the background may be closed without notice.
      const leaving = AppState.addEventListener('change', (state) => state !== 'active' && dismissToast());
      const unsubscribe = useFeedbackStore.subscribe((now, before) => {
        if (now.toast === before.toast) return;
        stopWaiting();
        void data.remove('documents', id).then(() => releaseDeletion(id));
      });

      function stopWaiting(): void {
        leaving.remove();
        unsubscribe();
      }

      function undo(): void {
        stopWaiting();
        releaseDeletion(id);
      }
    },
    [data, t],
  );
}
