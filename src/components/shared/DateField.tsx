import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { dayKey, formatDay, formatPartialDate } from '../../domain/dates/format';
import { parseDay, parsePartialDate } from '../../domain/dates/parse';
import { useLanguage } from '../../hooks/useLanguage';
import { useToday } from '../../hooks/useToday';
import { Calendar } from './Calendar';
import { FormField, type FormFieldProps } from './FormField';
import { IconAction } from './IconAction';

interface Props<Values extends FieldValues, Output> extends FormFieldProps<Values, Output> {
  precision: 'day' | 'month';
}

/** The form holds the text as typed; its schema reads it with `parseDay` or `parsePartialDate`. */
export function DateField<Values extends FieldValues, Output>({
  precision,
  ...props
}: Props<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const [picking, setPicking] = useState(false);
  const { value, onChange } = useController({ control: props.control, name: props.name }).field;

  function open(): void {
    Keyboard.dismiss();
    setPicking(true);
  }

  function close(date?: Date): void {
    setPicking(false);
    if (date) onChange((precision === 'day' ? formatDay : formatPartialDate)(dayKey(date), language));
  }

  const typed = precision === 'day' ? parseDay(value, today) : parsePartialDate(value);
  return (
    <>
      <FormField
        {...props}
        autoCapitalize="none"
        autoCorrect={false}
        action={
          <IconAction
            icon="calendar-blank-outline"
            label={t('pickDate', { field: props.label })}
            onPress={open}
          />
        }
      />
      {picking && (
        <Calendar title={props.label} date={parseISO(typed ?? today)} language={language} onClose={close} />
      )}
    </>
  );
}
