import type { ReactElement, ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { goBack } from '../../services/navigation';
import { Button } from './Button';
import { Screen } from './Screen';

interface Props<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  onSave: (values: Output) => unknown;
  /** Adds a Delete button. Resolves to whether the record was deleted. */
  onDelete?: () => Promise<boolean>;
  children: ReactNode;
}

/** A form with Save, which goes back when done and asks before it drops typed text. */
export function FormScreen<Values extends FieldValues, Output>({
  title,
  form,
  onSave,
  onDelete,
  children,
}: Props<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control: form.control });
  const allowLeaving = useLeaveGuard(isDirty);

  function leave(): void {
    allowLeaving();
    goBack();
  }

  const save = form.handleSubmit(async (values) => {
    await onSave(values);
    leave();
  });

  const footer = (
    <>
      {onDelete && (
        <Button
          destructive
          icon="trash-can-outline"
          label={t('delete')}
          onPress={async () => (await onDelete()) && leave()}
        />
      )}
      <Button grow mode="filled" label={t('save')} busy={isSubmitting || isSubmitSuccessful} onPress={save} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <View style={styles.fields}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { gap: 16 } });
