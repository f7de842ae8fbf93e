import { useMutation } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useAccountActions, useUserSession } from '../context/SessionContext';
import { reportError } from '../services/crashReports';
import { withDeadline } from '../services/firebase/deadline';
import { confirm } from '../store/feedback';

const LAST_SEND_MS = 5_000;

/** Tries to send what is waiting, and asks before anything unsent is given up. */
export function useSignOut(): { signOut: () => void; busy: boolean } {
  const { t } = useTranslation('account');
  const { data, status } = useUserSession().engine;
  const account = useAccountActions();
  const { mutate, isPending } = useMutation({
    networkMode: 'always',
    onError: reportError,
    async mutationFn() {
      await withDeadline(data.drain(), LAST_SEND_MS).catch(noop);
      const { waiting, refused } = status.getState();
      const mayLeave =
        waiting + refused.length === 0 ||
        (await confirm({
          title: t('signOut.title'),
          message: t('signOut.message'),
          confirmLabel: t('signOut.confirm'),
          cancelLabel: t('signOut.cancel'),
          destructive: true,
        }));
      if (mayLeave) await account.signOut();
    },
  });
  return { signOut: mutate, busy: isPending };
}
