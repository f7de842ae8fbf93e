import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Text } from 'react-native-paper';
import { documentsFor } from '../../domain/creditPacks';
import type { PricedPack } from '../../hooks/usePacks';
import { CORNER, GUTTER, layout, TOUCH_TARGET } from '../../styles/metrics';
import { useLapelTheme } from '../../styles/theme';
import { Hint } from '../shared/Hint';
import { Panel } from '../shared/Panel';
import { Touchable } from '../shared/Touchable';

interface Props {
  pack: PricedPack;
  /** This pack is being bought. */
  busy: boolean;
  disabled: boolean;
  onBuy: () => void;
}

export function PackCard({ pack: { credits, price }, busy, disabled, onBuy }: Props): ReactElement {
  const { t } = useTranslation('credits');
  const { colors } = useLapelTheme();
  const [ground, ink] =
    disabled && !busy
      ? [colors.surfaceDisabled, colors.onSurfaceDisabled]
      : [colors.primary, colors.onPrimary];
  return (
    <Panel flush>
      <Touchable
        role="button"
        aria-label={t('packs.buy', { credits, price })}
        aria-busy={busy}
        disabled={disabled}
        onPress={() => onBuy()}
      >
        <View style={[layout.wrapRow, styles.card]}>
          <View style={styles.text}>
            <Text variant="titleLarge">{t('amount', { credits })}</Text>
            <Hint>{t('packs.worth', { documents: documentsFor(credits) })}</Hint>
          </View>
          <View style={[styles.price, { backgroundColor: ground }]}>
            {busy ? (
              <ActivityIndicator aria-hidden size={20} color={ink} />
            ) : (
              <Text variant="labelLarge" style={{ color: ink }}>
                {price}
              </Text>
            )}
          </View>
        </View>
      </Touchable>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: GUTTER },
  text: { flexGrow: 1, flexShrink: 1 },
  price: {
    minHeight: TOUCH_TARGET,
    minWidth: 100,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER,
    paddingHorizontal: 12,
  },
});
