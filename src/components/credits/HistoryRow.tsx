import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { formatCredits } from '../../domain/credits';
import { formatDay } from '../../domain/dates/format';
import { useLanguage } from '../../hooks/useLanguage';
import { useRecord } from '../../hooks/useRecords';
import { GUTTER, layout } from '../../styles/metrics';
import { useLapelTheme } from '../../styles/theme';
import type { LedgerEntry } from '../../types/account';
import { Hint } from '../shared/Hint';

const ICONS = { purchase: 'plus-circle-outline', generate: 'file-document-outline', refund: 'cash-refund' };

export function HistoryRow({ entry }: { entry: LedgerEntry }): ReactElement {
  const { t } = useTranslation(['credits', 'common']);
  const language = useLanguage();
  const { ink } = useLapelTheme().tones[entry.delta > 0 ? 'success' : 'neutral'];
  const document = useRecord('documents', entry.documentId ?? '');
  const job = useRecord('jobs', document?.jobId ?? '');
  const sign = entry.delta === 0 ? '' : entry.delta > 0 ? '+' : '−';
  return (
    <View style={styles.row}>
      <Icon source={ICONS[entry.reason]} size={24} color={ink} />
      <View style={layout.fill}>
        <Text variant="bodyLarge" numberOfLines={2}>
          {document && job
            ? `${t(`common:documentTypes.${document.type}`)} – ${job.company}`
            : t(`history.${entry.reason}`)}
        </Text>
        <Hint>{formatDay(entry.createdAt, language)}</Hint>
      </View>
      <Text variant="titleMedium" style={{ color: ink }}>
        {sign + formatCredits(Math.abs(entry.delta), language)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
});
