import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CORNER, GUTTER } from '../../styles/metrics';
import { useLapelTheme } from '../../styles/theme';

interface Props {
  children: ReactNode;
  /** No padding, for rows that run from edge to edge. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The outlined card. */
export function Panel({ children, flush, style }: Props): ReactElement {
  const { colors } = useLapelTheme();
  const paint = { borderColor: colors.outlineVariant, backgroundColor: colors.surface };
  return <View style={[styles.panel, paint, !flush && styles.padded, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  panel: { borderWidth: 1, borderRadius: CORNER, overflow: 'hidden' },
  padded: { padding: GUTTER, gap: 12 },
});
