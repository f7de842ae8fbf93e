import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/useOnline';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { Button } from '../shared/Button';
import { EmptyState } from '../shared/EmptyState';
import { Loading } from '../shared/Loading';

/** On a new device, an empty list says nothing until the server has been read. */
export function NoDocuments(): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const loaded = useSyncStatus((status) => status.loaded);
  const online = useOnline();
  if (!loaded && online) return <Loading message={t('loading')} />;
  if (!loaded)
    return (
      <EmptyState icon="cloud-off-outline" title={t('common:failures.offline')} message={t('notFetched')} />
    );
  return (
    <EmptyState icon="file-document-multiple-outline" title={t('empty.title')} message={t('empty.message')}>
      <Button mode="filled" label={t('empty.action')} onPress={() => router.navigate('/')} />
    </EmptyState>
  );
}
