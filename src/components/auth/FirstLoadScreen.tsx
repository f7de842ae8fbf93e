import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/useOnline';
import { useSignOut } from '../../hooks/useSignOut';
import { Button } from '../shared/Button';
import { EmptyState } from '../shared/EmptyState';
import { Loading } from '../shared/Loading';
import { PlainPage } from './PlainPage';

/** Shown once per device, until it knows the user's consent, settings and profile. */
export function FirstLoadScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const online = useOnline();
  const { signOut, busy } = useSignOut();
  return (
    <PlainPage>
      {online ? (
        <Loading message={t('firstLoad.loading')} />
      ) : (
        <EmptyState
          icon="cloud-off-outline"
          title={t('common:failures.offline')}
          message={t('firstLoad.offline')}
        />
      )}
      <Button mode="text" label={t('signOut.action')} busy={busy} onPress={signOut} />
    </PlainPage>
  );
}
