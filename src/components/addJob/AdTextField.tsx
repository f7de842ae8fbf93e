import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { tidyAdText } from '../../domain/postings/adText';
import { useFormError } from '../../hooks/useFormError';
import { useLanguage } from '../../hooks/useLanguage';
import { LIMITS } from '../../types/limits';
import { Field } from '../shared/Field';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Takes the changes in place of the form. */
  onChange?: (text: string) => void;
}

export function AdTextField<Values extends FieldValues, Output>({
  control,
  name,
  onChange,
}: Props<Values, Output>): ReactElement {
  const { t } = useTranslation('addJob');
  const language = useLanguage();
  const {
    field: { ref, value, onChange: setValue, onBlur },
    fieldState,
  } = useController({ control, name });
  const [length, min, max] = [tidyAdText(value).length, LIMITS.adMin, LIMITS.ad].map((count) =>
    count.toLocaleString(language),
  );
  return (
    <Field
      ref={ref}
      label={t('fields.text')}
      placeholder={t('fields.textPlaceholder')}
      hint={t('fields.textLength', { length, min, max })}
      error={useFormError(fieldState.error?.message)}
      lines={7}
      scrollEnabled
      style={styles.area}
      value={value}
      onChangeText={onChange ?? setValue}
      onBlur={onBlur}
    />
  );
}

// A box that grew with a whole ad would push the other fields far out of sight.
const styles = StyleSheet.create({
  area: { height: 180 },
});
