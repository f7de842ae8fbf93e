import type { ReactElement } from 'react';
import { useTypedText } from '../../hooks/useTypedText';
import { Field, type FieldProps } from '../shared/Field';

interface Props extends FieldProps {
  stored: string;
  onSave: (text: string) => void;
}

export function TypedField({ stored, onSave, ...field }: Props): ReactElement {
  const [text, type] = useTypedText(stored, onSave);
  return <Field {...field} value={text} onChangeText={type} />;
}
