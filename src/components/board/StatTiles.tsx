import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { boardStats } from '../../domain/board/board';
import { CORNER } from '../../styles/metrics';
import { useLapelTheme } from '../../styles/theme';
import type { JobPosting } from '../../types/job';

export const StatTiles = memo(function StatTiles({
  jobs,
  today,
}: {
  jobs: readonly JobPosting[];
  today: string;
}): ReactElement {
  const { t } = useTranslation('jobs');
  const { colors } = useLapelTheme();
  const stats = boardStats(jobs, today);
  return (
    <View style={styles.tiles}>
      {(['open', 'week', 'month'] as const).map((name) => (
        <View key={name} accessible style={[styles.tile, { backgroundColor: colors.elevation.level2 }]}>
          <Text variant="headlineSmall" style={{ color: colors.primary }}>
            {stats[name]}
          </Text>
          <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
            {t(`board.stats.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 8 },
  tile: { flex: 1, borderRadius: CORNER, paddingVertical: 10, paddingHorizontal: 12 },
});
