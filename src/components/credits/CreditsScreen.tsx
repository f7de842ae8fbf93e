import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCheckout } from '../../hooks/useCheckout';
import { useOnline } from '../../hooks/useOnline';
import { usePurchaseRecovery } from '../../hooks/usePurchaseRecovery';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { layout } from '../../styles/metrics';
import { Button } from '../shared/Button';
import { Loading } from '../shared/Loading';
import { Screen } from '../shared/Screen';
import { Section } from '../shared/Section';
import { BalanceCard } from './BalanceCard';
import { History } from './History';
import { OutcomeNotice } from './OutcomeNotice';
import { PackList } from './PackList';

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation('credits');
  const online = useOnline();
  const loaded = useSyncStatus((status) => status.loaded);
  const { buy, restore, busy, buyingId, outcome } = useCheckout();
  // A reload or a link opens this screen without the tabs, which otherwise do this.
  usePurchaseRecovery();
  return (
    <Screen
      title={t('title')}
      footer={
        outcome && (
          <View style={layout.fill}>
            <OutcomeNotice outcome={outcome} onRetry={restore} />
          </View>
        )
      }
    >
      {loaded ? <BalanceCard /> : <Loading />}
      <Section title={t('packs.title')}>
        <PackList buyingId={buyingId} disabled={busy} onBuy={buy} />
        <Button
          mode="text"
          icon="restore"
          label={t('packs.restore')}
          busy={busy && !buyingId}
          disabled={!online || !!buyingId}
          onPress={restore}
        />
      </Section>
      {loaded && <History />}
    </Screen>
  );
}
