import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { goBack } from '../../services/navigation';
import { pathOf } from '../../services/sync/model';
import { Button } from '../shared/Button';
import { EmptyState } from '../shared/EmptyState';
import { Hint } from '../shared/Hint';
import { Loading } from '../shared/Loading';
import { Screen } from '../shared/Screen';
import { RefusedEdit } from './RefusedEdit';

export function UnsentScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { refused, waiting } = useSyncStatus();
  return (
    <Screen title={t('unsent.title')}>
      {refused.length > 0 ? (
        <Hint>{t('unsent.intro')}</Hint>
      ) : waiting > 0 ? (
        <Loading message={t('unsent.sending')} />
      ) : (
        <EmptyState
          icon="cloud-check-outline"
          title={t('unsent.noneTitle')}
          message={t('unsent.noneMessage')}
        >
          <Button mode="filled" label={t('common:done')} onPress={goBack} />
        </EmptyState>
      )}
      {refused.map((edit) => (
        <RefusedEdit key={pathOf(edit)} edit={edit} />
      ))}
    </Screen>
  );
}
