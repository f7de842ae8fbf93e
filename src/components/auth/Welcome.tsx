import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { layout } from '../../styles/metrics';
import { useLapelTheme } from '../../styles/theme';
import { Logo } from '../layout/Logo';

export function Welcome({ title, text }: { title: string; text: string }): ReactElement {
  const { colors } = useLapelTheme();
  return (
    <View style={layout.stack}>
      <View style={[layout.row, styles.brand]}>
        <Logo size={48} />
        <Text variant="headlineSmall" style={{ color: colors.primary }}>
          Lapel
        </Text>
      </View>
      <Text role="heading" aria-level={1} variant="headlineMedium">
        {title}
      </Text>
      <Text variant="bodyLarge" style={{ color: colors.onSurfaceVariant }}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ brand: { gap: 12, marginBottom: 12 } });
