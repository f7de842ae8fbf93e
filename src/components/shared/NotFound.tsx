import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export function NotFound(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title="Lapel">
      <EmptyState
        icon="map-marker-question-outline"
        title={t('notFound.title')}
        message={t('notFound.message')}
      >
        <Button mode="filled" label={t('notFound.action')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
