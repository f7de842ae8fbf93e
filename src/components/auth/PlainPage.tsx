import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { layout, SECTION_GAP } from '../../styles/metrics';
import { useLapelTheme } from '../../styles/theme';

const PAGE_WIDTH = 440;

interface Props {
  children: ReactNode;
  /** Buttons that stay in reach while the page scrolls. */
  footer?: ReactNode;
}

/** A narrow, centred page with no header, for what is shown outside the app proper. */
export function PlainPage({ children, footer }: Props): ReactElement {
  const { colors } = useLapelTheme();
  return (
    <KeyboardAvoidingView behavior="padding" style={[layout.fill, { backgroundColor: colors.background }]}>
      <SafeAreaView role="main" style={layout.fill}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[layout.column, styles.content]}
        >
          {children}
        </ScrollView>
        {footer ? (
          <View style={[styles.footer, { borderColor: colors.outlineVariant }]}>
            <View style={[layout.column, layout.wrapRow, styles.actions]}>{footer}</View>
          </View>
        ) : null}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', maxWidth: PAGE_WIDTH, gap: SECTION_GAP },
  footer: { borderTopWidth: 1 },
  actions: { maxWidth: PAGE_WIDTH, paddingVertical: 10 },
});
