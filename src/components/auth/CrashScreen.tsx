import { router, type ErrorBoundaryProps } from 'expo-router';
import { hide } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { reportError } from '../../services/crashReports';
import { Button } from '../shared/Button';
import { EmptyState } from '../shared/EmptyState';
import { AppLook } from './AppLook';
import { PlainPage } from './PlainPage';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const language = useLanguage();
  useEffect(() => {
    hide();
    reportError(error);
  }, [error]);

  async function startOver(): Promise<void> {
    router.replace('/');
    await retry();
  }

  return (
    <AppLook appLanguage={language}>
      <PlainPage>
        <EmptyState icon="alert-circle-outline" title={t('crash.title')} message={t('crash.message')}>
          <Button mode="filled" label={t('common:notFound.action')} onPress={startOver} />
        </EmptyState>
      </PlainPage>
    </AppLook>
  );
}
