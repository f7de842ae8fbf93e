import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../../domain/dates/format';
import { useConsent } from '../../hooks/useConsent';
import { useLanguage } from '../../hooks/useLanguage';
import { toast } from '../../store/feedback';
import { Row } from '../shared/Row';

/** Withdrawing takes one tap. Agreeing goes by the screen that says what it means. */
export function ConsentRow(): ReactElement {
  const { t } = useTranslation('settings');
  const language = useLanguage();
  const { granted, grantedAt, withdraw } = useConsent();

  function toggle(): void {
    if (!granted) return router.push('/consent');
    void withdraw();
    toast(t('consent.withdrawn'));
  }

  return (
    <Row
      role="switch"
      icon="creation-outline"
      title={t('consent.title')}
      description={
        granted && grantedAt ? t('consent.on', { day: formatDay(grantedAt, language) }) : t('consent.off')
      }
      checked={granted}
      onPress={toggle}
    />
  );
}
