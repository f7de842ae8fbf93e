import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLapelTheme, type Tone } from '../../styles/theme';

interface Props {
  /** From 0 to 1. */
  value: number;
  label: string;
  tone?: Tone;
}

export function Meter({ value, label, tone = 'info' }: Props): ReactElement {
  const { colors, tones } = useLapelTheme();
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: tones[tone].ink }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: 4 } });
