import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { GUTTER, layout } from '../../styles/metrics';
import { useLapelTheme } from '../../styles/theme';
import { Hint } from './Hint';
import { Touchable } from './Touchable';

const MARKS = {
  button: ['chevron-right', 'chevron-right'],
  radio: ['radiobox-blank', 'radiobox-marked'],
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
  switch: ['toggle-switch-off-outline', 'toggle-switch'],
} as const;

interface Props {
  title: string;
  description?: string | null;
  icon?: string;
  onPress: () => void;
  /** A `button` leads somewhere; the others show `checked`. */
  role?: keyof typeof MARKS;
  checked?: boolean;
  disabled?: boolean;
  destructive?: boolean;
  /** Shown under the description. */
  children?: ReactNode;
}

/** One tappable row of a flush Panel. */
export function Row({
  title,
  description,
  icon,
  onPress,
  role = 'button',
  checked,
  disabled,
  destructive,
  children,
}: Props): ReactElement {
  const { colors } = useLapelTheme();
  const ink = disabled ? colors.onSurfaceDisabled : destructive ? colors.error : undefined;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : !!checked}
      disabled={disabled}
      onPress={() => onPress()}
    >
      <View style={styles.row}>
        {icon && <Icon source={icon} size={24} color={ink ?? colors.primary} />}
        <View style={[layout.fill, styles.text]}>
          <Text
            variant="bodyLarge"
            android_hyphenationFrequency="normal"
            style={{ color: ink ?? colors.onSurface }}
          >
            {title}
          </Text>
          {description ? <Hint>{description}</Hint> : null}
          {children}
        </View>
        <Icon
          source={MARKS[role][checked ? 1 : 0]}
          size={role === 'switch' ? 40 : 24}
          color={checked ? colors.primary : colors.outline}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 52, paddingHorizontal: GUTTER },
  text: { paddingVertical: 10, gap: 2 },
});
