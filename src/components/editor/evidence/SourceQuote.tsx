import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useLapelTheme } from '../../../styles/theme';
import type { Source } from '../../../types/content';

export const SourceQuote = memo(function SourceQuote({ source }: { source: Source }): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const { colors, tones } = useLapelTheme();
  const { section, label, kind, text } = source;
  const job = section === 'experience' && kind === 'statement' ? label : null;
  return (
    <View style={[styles.quote, { borderColor: tones[section === 'ad' ? 'info' : 'success'].ink }]}>
      <Text variant="labelMedium" style={{ color: colors.onSurfaceVariant }}>
        {section === 'ad'
          ? t('source.ad')
          : t('source.profile', { where: job || t(`common:sections.${section}`) })}
      </Text>
      <Text selectable variant="bodyMedium">
        {text}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({ quote: { borderLeftWidth: 3, paddingLeft: 10, gap: 2 } });
