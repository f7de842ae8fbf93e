import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { useServices } from '../../context/ServicesContext';
import type { Reading } from '../../domain/cvImport/readOnDevice';
import { useConsent } from '../../hooks/useConsent';
import { useCvReading } from '../../hooks/useCvReading';
import { AI_READINGS_PER_DAY } from '../../types/callables/readCv';
import { Button } from '../shared/Button';
import { Hint } from '../shared/Hint';
import { Panel } from '../shared/Panel';
import { ReadFailure } from './ReadFailure';

export function AiOffer({
  text,
  onRead,
}: {
  text: string;
  onRead: (reading: Reading) => void;
}): ReactElement {
  const { t } = useTranslation('cvImport');
  const { modelProvider } = useServices().config;
  const { granted } = useConsent();
  const { withAi, busy, failure } = useCvReading(onRead);
  return (
    <Panel>
      <Text role="heading" aria-level={2} variant="titleMedium">
        {t('ai.title')}
      </Text>
      <Text variant="bodyMedium">{t('ai.offer', { limit: AI_READINGS_PER_DAY })}</Text>
      <Hint>{t('ai.sends', { provider: modelProvider })}</Hint>
      {failure && <ReadFailure failure={failure} />}
      {granted ? (
        <Button icon="auto-fix" label={t('ai.read')} busy={busy} onPress={() => withAi(text)} />
      ) : (
        <>
          <Hint>{t('ai.needsConsent')}</Hint>
          <Button label={t('ai.consent')} onPress={() => router.push('/consent')} />
        </>
      )}
    </Panel>
  );
}
