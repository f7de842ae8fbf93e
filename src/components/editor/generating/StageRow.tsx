import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Icon, Text } from 'react-native-paper';
import { layout } from '../../../styles/metrics';
import { useLapelTheme } from '../../../styles/theme';
import { Hint } from '../../shared/Hint';

export function StageRow({
  title,
  stage,
  done,
}: {
  title: string;
  stage?: string;
  done: boolean;
}): ReactElement {
  const { tones } = useLapelTheme();
  return (
    <View accessible role="status" style={styles.row}>
      <View aria-hidden style={styles.mark}>
        {done ? (
          <Icon source="check-circle" size={24} color={tones.success.ink} />
        ) : (
          <ActivityIndicator size={20} />
        )}
      </View>
      <Text variant="bodyLarge" style={layout.fill}>
        {title}
      </Text>
      {stage && <Hint>{stage}</Hint>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 32 },
  mark: { width: 24, alignItems: 'center' },
});
