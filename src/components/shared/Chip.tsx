import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { layout, TOUCH_TARGET } from '../../styles/metrics';
import { useLapelTheme } from '../../styles/theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
}

/** One of a few choices, such as a filter. Taller than Paper's chip, which is too small for a thumb. */
export function Chip({ label, selected, onPress }: Props): ReactElement {
  const { colors } = useLapelTheme();
  const ink = selected ? colors.onPrimaryContainer : colors.onSurfaceVariant;
  const paint = selected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer }
    : { borderColor: colors.outlineVariant };
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      onPress={() => onPress()}
      style={[styles.chip, paint]}
    >
      <View style={styles.content}>
        {selected && <Icon source="check" size={16} color={ink} />}
        <Text variant="labelLarge" style={[layout.shrink, { color: ink }]}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: TOUCH_TARGET / 2,
    paddingHorizontal: 14,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
