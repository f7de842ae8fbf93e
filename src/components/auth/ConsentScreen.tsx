import { Redirect, router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useConsent } from '../../hooks/useConsent';
import { goBack } from '../../services/navigation';
import { layout } from '../../styles/metrics';
import { Button } from '../shared/Button';
import { Panel } from '../shared/Panel';
import { PlainPage } from './PlainPage';
import { Point } from './Point';
import { Welcome } from './Welcome';

const POINTS = [
  { key: 'sent', icon: 'send-outline', tone: 'info' },
  { key: 'kept', icon: 'shield-check-outline', tone: 'success' },
  { key: 'choice', icon: 'hand-back-right-outline', tone: 'neutral' },
] as const;

export function ConsentScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { modelProvider } = useServices().config;
  const { answered, grant, withdraw } = useConsent();
  const [firstRun] = useState(!answered);
  // On the first run the Board's route opens only once the answer is in.
  if (firstRun && answered) return <Redirect href="/" />;

  function answer(agrees: boolean): void {
    void (agrees ? grant() : withdraw());
    if (!firstRun) goBack();
  }

  return (
    <PlainPage
      footer={
        <>
          <Button grow label={t('consent.decline')} onPress={() => answer(false)} />
          <Button grow mode="filled" label={t('consent.agree')} onPress={() => answer(true)} />
        </>
      }
    >
      <Welcome title={t('consent.title')} text={t('consent.text', { provider: modelProvider })} />
      <View style={layout.tightStack}>
        <Panel>
          {POINTS.map(({ key, ...look }) => (
            <Point key={key} {...look} title={t(`consent.${key}.title`)} text={t(`consent.${key}.text`)} />
          ))}
        </Panel>
        <Button mode="text" label={t('privacyLink')} onPress={() => router.push('/settings/privacy')} />
      </View>
    </PlainPage>
  );
}
