import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from 'react-native-paper';
import { TOUCH_TARGET } from '../../styles/metrics';
import { useLapelTheme } from '../../styles/theme';
import { Touchable } from './Touchable';

interface Props {
  icon: string;
  /** Read aloud in place of the icon. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

export function IconAction({ icon, label, onPress, disabled }: Props): ReactElement {
  const { colors } = useLapelTheme();
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Icon source={icon} size={24} color={disabled ? colors.onSurfaceDisabled : colors.onSurfaceVariant} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
