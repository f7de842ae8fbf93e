import { useId, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type PressableProps,
  type ViewProps,
} from 'react-native';
import { isSecondTap } from '../../services/doubleTap';
import { useLapelTheme } from '../../styles/theme';

interface Props extends PressableProps {
  style?: ViewProps['style'];
  children: ReactNode;
}

let lastTapped: string | undefined;

/** Shows a press with a ripple on Android and a shade elsewhere. Paper's own works its colours out at every render. */
export function Touchable({ style, children, onPress, ...pressable }: Props): ReactElement {
  const { pressShade } = useLapelTheme();
  const id = useId();

  function press(event: GestureResponderEvent): void {
    // After a double tap's first half, another control may have come under the finger, such as the next row's bin.
    if (isSecondTap(event) && lastTapped !== id) return;
    lastTapped = id;
    onPress?.(event);
  }

  return (
    <Pressable
      onPress={press}
      android_ripple={{ color: pressShade, foreground: true }}
      style={[styles.clipped, style]}
      {...pressable}
    >
      {({ pressed, hovered }) => (
        <>
          {children}
          {Platform.OS !== 'android' && (pressed || hovered) && (
            <View
              style={[
                StyleSheet.absoluteFill,
                styles.shade,
                { backgroundColor: pressShade },
                !pressed && styles.hover,
              ]}
            />
          )}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  shade: { pointerEvents: 'none' },
  hover: { opacity: 0.3 },
});
