import { useState, type ReactElement, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Text } from 'react-native-paper';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { FONT } from '../../styles/fonts';
import { CORNER, layout, TOUCH_TARGET } from '../../styles/metrics';
import { useLapelTheme } from '../../styles/theme';

export interface FieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  /** Makes it a text area at least this many lines tall. */
  lines?: number;
  /** An IconAction at the end of the box. */
  action?: ReactElement;
  ref?: Ref<TextInput>;
}

const LINE_HEIGHT = 22;
const PADDING = 12;

// A phone's text area grows by itself; a browser's needs this.
const GROWS_WITH_TEXT = Platform.select<object>({ web: { fieldSizing: 'content' } });

/** The label stands above the box, where a long one can wrap. Paper's own input animates on every keystroke. */
export function Field({
  label,
  error,
  hint,
  lines,
  action,
  style,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactElement {
  const { colors } = useLapelTheme();
  const [focused, setFocused] = useState(false);
  const edge = error ? colors.error : focused ? colors.primary : colors.outline;
  useAnnouncement(error);
  return (
    <View style={layout.tightStack}>
      <Text aria-hidden variant="labelLarge">
        {label}
      </Text>
      <View>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error || hint}
          multiline={!!lines}
          // An iOS text area that may scroll by itself lets its caret go under the keyboard.
          scrollEnabled={!lines}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.box,
            { color: colors.onSurface, borderColor: edge, outlineColor: edge, outlineWidth: focused ? 1 : 0 },
            !!lines && [styles.area, GROWS_WITH_TEXT, { minHeight: lines * LINE_HEIGHT + 2 * PADDING }],
            action && styles.besideAction,
            style,
          ]}
          {...input}
        />
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {error || hint ? (
        <Text
          role={error ? 'alert' : undefined}
          aria-live={error ? 'polite' : undefined}
          variant="bodySmall"
          style={{ color: error ? colors.error : colors.onSurfaceVariant }}
        >
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 50,
    padding: PADDING,
    borderWidth: 1,
    borderRadius: CORNER,
    outlineStyle: 'solid',
    fontFamily: FONT.regular,
    fontSize: 16,
  },
  area: { lineHeight: LINE_HEIGHT, textAlignVertical: 'top' },
  besideAction: { paddingRight: TOUCH_TARGET + 4 },
  action: { position: 'absolute', top: 3, right: 3 },
});
