import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { useAccountActions, useUserSession } from '../../context/SessionContext';
import { useOnline } from '../../hooks/useOnline';
import { confirm } from '../../store/feedback';
import { Point } from '../auth/Point';
import { Button } from '../shared/Button';
import { Notice } from '../shared/Notice';
import { Panel } from '../shared/Panel';
import { Screen } from '../shared/Screen';
import { DownloadDataRow } from './DownloadDataRow';

const LOSSES = [
  { key: 'work', icon: 'file-document-multiple-outline' },
  { key: 'profile', icon: 'account-outline' },
  { key: 'credits', icon: 'wallet-outline' },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { email } = useUserSession();
  const account = useAccountActions();
  const online = useOnline();
  const deletion = useMutation({ networkMode: 'always', mutationFn: () => account.deleteAccount() });

  async function ask(): Promise<void> {
    const confirmed = await confirm({
      title: t('deleteAccount.question'),
      message: t('deleteAccount.warning'),
      confirmLabel: t('deleteAccount.confirm'),
      destructive: true,
    });
    if (confirmed) deletion.mutate();
  }

  return (
    <Screen
      title={t('deleteAccount.title')}
      footer={
        <Button
          grow
          destructive
          mode="filled"
          label={t(deletion.isError ? 'common:retry' : 'deleteAccount.action')}
          disabled={!online}
          busy={deletion.isPending}
          onPress={deletion.isError ? deletion.mutate : ask}
        />
      }
    >
      {deletion.isError && <Notice tone="error" message={t('deleteAccount.failed')} />}
      <Text variant="bodyLarge">{t('deleteAccount.intro', { email })}</Text>
      <Panel>
        {LOSSES.map(({ key, icon }) => (
          <Point
            key={key}
            tone="error"
            icon={icon}
            title={t(`deleteAccount.${key}.title`)}
            text={t(`deleteAccount.${key}.text`)}
          />
        ))}
      </Panel>
      <Panel flush>
        <DownloadDataRow />
      </Panel>
    </Screen>
  );
}
