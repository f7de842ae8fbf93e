import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, SECTION_GAP } from '../../styles/metrics';
import { useLapelTheme } from '../../styles/theme';
import { Header, type HeaderProps } from '../layout/Header';
import { AfterPaint } from './AfterPaint';

interface Props extends HeaderProps {
  children: ReactNode;
  /** False where the content is a list that scrolls itself; give that list `layout.column`. */
  scroll?: boolean;
  /** Buttons that stay in reach, above the keyboard. They stand in a row that wraps. */
  footer?: ReactNode;
  /** The content scrolls to its top when this changes. */
  scrollToTopOn?: unknown;
}

export function Screen({ children, scroll = true, footer, scrollToTopOn, ...header }: Props): ReactElement {
  const { colors } = useLapelTheme();
  const insets = useSafeAreaInsets();
  const scroller = useRef<ScrollView>(null);
  const scrolledFor = useRef(scrollToTopOn);
  useEffect(() => {
    if (scrolledFor.current !== scrollToTopOn) scroller.current?.scrollTo({ y: 0, animated: false });
    scrolledFor.current = scrollToTopOn;
  }, [scrollToTopOn]);
  // On a tab, the tab bar keeps clear of the home bar.
  const safeArea = {
    paddingBottom: header.tab ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  // The frame answers the tap that opened the screen, and its transition starts while the body renders.
  const body = <AfterPaint>{children}</AfterPaint>;
  return (
    <View style={[layout.fill, safeArea, { backgroundColor: colors.background }]}>
      {/* Android draws edge to edge, so it too needs padding to stay above the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <Header {...header} />
        <View role="main" style={layout.fill}>
          {scroll ? (
            <ScrollView
              ref={scroller}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[layout.column, styles.content]}
            >
              {body}
            </ScrollView>
          ) : (
            body
          )}
          {footer ? (
            <View style={[styles.footer, { borderColor: colors.outlineVariant }]}>
              <View style={[layout.column, layout.wrapRow, styles.actions]}>{footer}</View>
            </View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SECTION_GAP, paddingBottom: SECTION_GAP },
  footer: { borderTopWidth: 1 },
  actions: { paddingVertical: 10 },
});
