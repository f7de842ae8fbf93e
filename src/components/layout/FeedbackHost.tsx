import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal, Snackbar, Text } from 'react-native-paper';
import { dismissToast, useFeedbackStore } from '../../store/feedback';
import { layout, TOUCH_TARGET } from '../../styles/metrics';
import { Button } from '../shared/Button';

/** Shows what `confirm` asks and what `toast` says. */
export function FeedbackHost(): ReactElement {
  const { t } = useTranslation();
  const { question, toast } = useFeedbackStore();
  useEffect(() => {
    // The dialog is centred in the window, where an open keyboard would cover its buttons.
    if (question) Keyboard.dismiss();
  }, [question]);
  return (
    <Portal>
      {question && (
        <Dialog visible onDismiss={() => question.answer(false)} style={styles.dialog}>
          <ScrollView role="alertdialog" aria-label={question.title} contentContainerStyle={styles.question}>
            <Text role="heading" aria-level={2} variant="titleLarge">
              {question.title}
            </Text>
            <Text variant="bodyLarge">{question.message}</Text>
            <View style={[layout.wrapRow, styles.answers]}>
              <Button
                mode="text"
                label={question.cancelLabel ?? t('cancel')}
                onPress={() => question.answer(false)}
              />
              <Button
                mode="filled"
                destructive={question.destructive}
                label={question.confirmLabel}
                onPress={() => question.answer(true)}
              />
            </View>
          </ScrollView>
        </Dialog>
      )}
      {toast && (
        <Snackbar
          key={toast.id}
          visible
          duration={toast.action ? 7000 : 3000}
          action={toast.action && { ...toast.action, contentStyle: styles.action }}
          onDismiss={dismissToast}
          wrapperStyle={styles.toast}
        >
          {toast.message}
        </Snackbar>
      )}
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', width: '90%', maxWidth: 420, maxHeight: '90%', borderRadius: 20 },
  question: { gap: 16, paddingHorizontal: 24, paddingBottom: 20 },
  answers: { justifyContent: 'flex-end' },
  action: { minHeight: TOUCH_TARGET },
  // Clear of a footer's buttons and the tab bar under them.
  toast: { bottom: 128, maxWidth: 560, alignSelf: 'center' },
});
