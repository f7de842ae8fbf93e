import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { Comparison } from '../../../domain/editing/comparison';
import { GUTTER, layout } from '../../../styles/metrics';
import { useLapelTheme } from '../../../styles/theme';
import type { Line, Source } from '../../../types/content';
import { Hint } from '../../shared/Hint';
import { Panel } from '../../shared/Panel';
import { AdWording } from './AdWording';
import { StandingTag } from './StandingTag';

function Before({ label, sources }: { label: string; sources: Source[] }): ReactElement {
  const { t } = useTranslation('editor');
  const { colors } = useLapelTheme();
  return (
    <View style={[styles.side, { backgroundColor: colors.elevation.level2 }]}>
      <Text variant="labelMedium" style={{ color: colors.onSurfaceVariant }}>
        {label}
      </Text>
      {sources.map(({ id, section, text }) => (
        <Hint key={id}>{section === 'ad' ? `${t('source.ad')}: ${text}` : text}</Hint>
      ))}
    </View>
  );
}

function After({ label, lines, adText }: { label: string; lines: Line[]; adText: string }): ReactElement {
  const { colors } = useLapelTheme();
  return (
    <View style={styles.side}>
      <Text variant="labelMedium" style={{ color: colors.primary }}>
        {label}
      </Text>
      {lines.map(({ id, text, origin }) => (
        <View key={id} style={layout.tightStack}>
          <AdWording text={text} adText={adText} />
          {origin !== 'written' && origin !== 'copied' && <StandingTag standing={origin} />}
        </View>
      ))}
    </View>
  );
}

export function ComparisonCards({
  comparison,
  adText,
}: {
  comparison: Comparison;
  adText: string;
}): ReactElement {
  const { t } = useTranslation('editor');
  const { title, rewordings, kept, unused } = comparison;
  return (
    <View style={styles.cards}>
      {title ? (
        <Text role="heading" aria-level={2} variant="titleMedium" style={styles.title}>
          {title}
        </Text>
      ) : null}
      {rewordings.map(({ before, after }) => (
        <Panel key={after.id} flush style={styles.sides}>
          {before.length > 0 && <Before label={t('comparison.before')} sources={before} />}
          <After label={t('comparison.after')} lines={[after]} adText={adText} />
        </Panel>
      ))}
      {kept.length > 0 && (
        <Panel flush style={styles.sides}>
          <After label={t('comparison.kept')} lines={kept} adText={adText} />
        </Panel>
      )}
      {unused.length > 0 && (
        <Panel flush style={styles.sides}>
          <Before label={t('comparison.unused')} sources={unused} />
        </Panel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 8 },
  title: { marginTop: 8 },
  // Side by side where there is room.
  sides: { flexDirection: 'row', flexWrap: 'wrap' },
  side: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 280,
    gap: 6,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
});
