import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Icon, Text } from 'react-native-paper';
import { CORNER, layout, TOUCH_TARGET } from '../../styles/metrics';
import { useLapelTheme } from '../../styles/theme';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  mode?: 'filled' | 'outlined' | 'text';
  icon?: string;
  destructive?: boolean;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** Shares a row's spare width with its neighbours. */
  grow?: boolean;
}

/** Paper's own button cuts its label at one line, which Danish in large text does not fit. This one wraps. */
export function Button({
  label,
  onPress,
  mode = 'outlined',
  icon,
  destructive,
  disabled,
  busy,
  grow,
}: ButtonProps): ReactElement {
  const { colors } = useLapelTheme();
  const [tint, onTint] = destructive ? [colors.error, colors.onError] : [colors.primary, colors.onPrimary];
  const ink = disabled ? colors.onSurfaceDisabled : mode === 'filled' ? onTint : tint;
  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        grow && styles.grow,
        mode === 'text' && styles.text,
        mode === 'filled' && { backgroundColor: disabled ? colors.surfaceDisabled : tint },
        mode === 'outlined' && {
          borderWidth: 1,
          borderColor: disabled ? colors.outlineVariant : colors.outline,
        },
      ]}
    >
      <View style={[layout.row, styles.content]}>
        {busy ? (
          <ActivityIndicator aria-hidden size={18} color={ink} />
        ) : (
          icon && <Icon source={icon} size={20} color={ink} />
        )}
        <Text variant="labelLarge" style={[styles.label, { color: ink }]}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET + 4,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: CORNER,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  text: { minHeight: TOUCH_TARGET, paddingHorizontal: 10 },
  grow: { flexGrow: 1 },
  content: { justifyContent: 'center' },
  label: { flexShrink: 1, textAlign: 'center', fontSize: 15 },
});
