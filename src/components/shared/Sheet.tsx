import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, layout } from '../../styles/metrics';
import { useLapelTheme } from '../../styles/theme';
import { IconAction } from './IconAction';

interface Props {
  title: string;
  /** Called by the close button, the backdrop, Escape and Android's back button. */
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
}

/** A panel at the foot of the screen, shown for as long as it is mounted. It covers toasts and confirmations. */
export function Sheet({ title, onClose, children, footer }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useLapelTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={() => onClose()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop, paddingTop: insets.top + GUTTER }]}
      >
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={() => onClose()} />
        <View
          onAccessibilityEscape={() => onClose()}
          style={[styles.sheet, { backgroundColor: colors.elevation.level3, paddingBottom: insets.bottom }]}
        >
          <View style={[layout.row, styles.header]}>
            <Text role="heading" aria-level={2} variant="titleMedium" style={layout.fill}>
              {title}
            </Text>
            <IconAction icon="close" label={t('close')} onPress={onClose} />
          </View>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[layout.stack, styles.body]}
          >
            {children}
          </ScrollView>
          {footer ? <View style={[layout.wrapRow, styles.body]}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: { flexShrink: 1, width: '100%', maxWidth: 560, borderTopLeftRadius: 20, borderTopRightRadius: 20 },
  header: { paddingLeft: GUTTER, paddingRight: 6, paddingTop: 8 },
  body: { padding: GUTTER, paddingTop: 4 },
});
