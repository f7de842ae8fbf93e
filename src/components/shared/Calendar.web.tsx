import type { ReactElement } from 'react';
import { da, DatePickerModal, enGB, registerTranslation } from 'react-native-paper-dates';
import type { CalendarProps } from './Calendar';

registerTranslation('da', da);
registerTranslation('en', enGB);

export function Calendar({ title, date, language, onClose }: CalendarProps): ReactElement {
  return (
    <DatePickerModal
      visible
      mode="single"
      startWeekOnMonday
      startYear={1950}
      endYear={2060}
      locale={language}
      label={title}
      date={date}
      onConfirm={(picked) => onClose(picked.date)}
      onDismiss={() => onClose()}
    />
  );
}
