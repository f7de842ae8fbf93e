import type { ReactElement } from 'react';
import { useTypedText } from '../../hooks/useTypedText';
import { Field, type FieldProps } from '../shared/Field';

interface Props extends FieldProps {
  stored: string;
  onSave: (text: string) => void;
}

export function TypedField({ stored, onSave, ...field }: Props): ReactElement {
  return <Field {...field} {...useTypedText(stored, onSave)} />;
}
