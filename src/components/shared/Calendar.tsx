import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLapelTheme } from '../../styles/theme';
import type { Language } from '../../types/common';
import { Button } from './Button';
import { Sheet } from './Sheet';

export interface CalendarProps {
  title: string;
  date: Date;
  language: Language;
  /** With no date, the user cancelled. */
  onClose: (date?: Date) => void;
}

export function Calendar({ title, date, language, onClose }: CalendarProps): ReactElement {
  const { t } = useTranslation();
  const { dark } = useLapelTheme();
  const [picked, setPicked] = useState(date);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button grow mode="filled" label={t('done')} onPress={() => onClose(picked)} />}
    >
      <DateTimePicker
        value={picked}
        display="spinner"
        locale={language}
        themeVariant={dark ? 'dark' : 'light'}
        onValueChange={(_event, value) => setPicked(value)}
      />
    </Sheet>
  );
}
