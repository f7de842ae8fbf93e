import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { Comparison } from '../../../domain/editing/comparison';
import { GUTTER, layout } from '../../../styles/metrics';
import { useAppTheme } from '../../../styles/theme';
import { Hint } from '../../shared/Hint';
import { Panel } from '../../shared/Panel';
import { Tag } from '../../shared/Tag';
import { AdWording } from './AdWording';
import { StandingTag } from './StandingTag';

export function ComparisonCard({
  comparison,
  adText,
}: {
  comparison: Comparison;
  adText: string;
}): ReactElement {
  const { t } = useTranslation('editor');
  const { colors } = useAppTheme();
  const { title, before, after } = comparison;
  return (
    <Panel flush>
      {title ? (
        <Text role="heading" aria-level={2} variant="titleSmall" style={styles.title}>
          {title}
        </Text>
      ) : null}
      <View style={styles.sides}>
        <View style={[styles.side, { backgroundColor: colors.elevation.level2 }]}>
          <Text variant="labelLarge" style={{ color: colors.onSurfaceVariant }}>
            {t('comparison.before')}
          </Text>
          {before.length === 0 && <Hint>{t('comparison.nothing')}</Hint>}
          {before.map(({ source, used }) => (
            <View key={source.id} style={layout.tightStack}>
              <Hint>{source.text}</Hint>
              {source.section === 'ad' && <Tag tone="info" label={t('source.ad')} />}
              {!used && <Tag icon="minus-circle-outline" label={t('comparison.unused')} />}
            </View>
          ))}
        </View>
        <View style={styles.side}>
          <Text variant="labelLarge" style={{ color: colors.primary }}>
            {t('comparison.after')}
          </Text>
          {after.length === 0 && <Hint>{t('comparison.nothing')}</Hint>}
          {after.map(({ id, text, origin }) => (
            <View key={id} style={layout.tightStack}>
              <AdWording text={text} adText={adText} />
              {origin !== 'written' && origin !== 'copied' && <StandingTag standing={origin} />}
            </View>
          ))}
        </View>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: GUTTER, paddingVertical: 12 },
  // Side by side where there is room.
  sides: { flexDirection: 'row', flexWrap: 'wrap' },
  side: { flexGrow: 1, flexShrink: 1, flexBasis: 280, gap: 10, padding: GUTTER },
});
