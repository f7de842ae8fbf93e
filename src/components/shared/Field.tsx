import type { ReactElement, Ref } from 'react';
import { Platform, StyleSheet, View, type TextInput as NativeTextInput } from 'react-native';
import { Text, TextInput, type TextInputProps } from 'react-native-paper';
import { CORNER, layout } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';

export interface FieldProps extends Omit<TextInputProps, 'label' | 'error' | 'mode' | 'ref'> {
  label: string;
  error?: string;
  hint?: string;
  /** Makes it a text area at least this many lines tall. */
  lines?: number;
  /** An IconAction at the end of the box. */
  action?: ReactElement;
  ref?: Ref<NativeTextInput>;
}

// A phone's text area grows by itself; a browser's needs this.
const GROWS_WITH_TEXT = Platform.select<object>({ web: { fieldSizing: 'content' } });

/** The label stands above the box, where a long one can wrap. */
export function Field({ label, error, hint, lines, action, style, ...input }: FieldProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={layout.tightStack}>
      <Text aria-hidden variant="labelLarge">
        {label}
      </Text>
      <View>
        <TextInput
          mode="outlined"
          aria-label={label}
          aria-invalid={!!error}
          error={!!error}
          multiline={!!lines}
          outlineStyle={styles.outline}
          contentStyle={lines ? [styles.area, GROWS_WITH_TEXT, { minHeight: lines * 22 + 24 }] : undefined}
          style={[!lines && styles.single, style]}
          {...input}
        />
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {error || hint ? (
        <Text
          role={error ? 'alert' : undefined}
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
  outline: { borderRadius: CORNER },
  action: { position: 'absolute', top: 3, right: 3 },
  single: { height: 50 },
  area: { lineHeight: 22, paddingTop: 12, paddingBottom: 12 },
});
