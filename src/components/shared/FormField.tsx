import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useFormError } from '../../hooks/useFormError';
import { Field, type FieldProps } from './Field';

export interface FormFieldProps<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A Field bound to react-hook-form. Its schema's messages are the codes in `types/formRules`. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const error = useFormError(fieldState.error?.message);
  return <Field {...props} ref={ref} value={value} onChangeText={onChange} onBlur={onBlur} error={error} />;
}
