import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { documentsFor } from '../../domain/creditPacks';
import { formatCredits, GENERATION_COST } from '../../domain/credits';
import { useBalance } from '../../hooks/useBalance';
import { useLanguage } from '../../hooks/useLanguage';
import { CORNER, GUTTER, layout } from '../../styles/metrics';
import { useLapelTheme } from '../../styles/theme';

export function BalanceCard(): ReactElement {
  const { t } = useTranslation('credits');
  const { colors } = useLapelTheme();
  const language = useLanguage();
  const balance = useBalance();
  const documents = documentsFor(balance);
  const ink = { color: colors.onPrimaryContainer };
  return (
    <View style={[styles.card, layout.tightStack, { backgroundColor: colors.primaryContainer }]}>
      <Text variant="labelLarge" style={ink}>
        {t('balance.label')}
      </Text>
      <Text variant="headlineLarge" style={ink}>
        {t('amount', { credits: formatCredits(balance, language) })}
      </Text>
      {documents > 0 && (
        <Text variant="titleSmall" style={ink}>
          {documents === 1 ? t('balance.one') : t('balance.many', { documents })}
        </Text>
      )}
      <Text variant="bodyMedium" style={ink}>
        {t('balance.cost', { cost: formatCredits(GENERATION_COST, language) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: CORNER, padding: GUTTER } });
