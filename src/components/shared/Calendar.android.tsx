import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import type { CalendarProps } from './Calendar';

/** Opened once, by hand: the component form opens its dialog anew at each render, which resets the day being picked. */
export function Calendar({ date, onClose }: CalendarProps): null {
  const [value] = useState(date);
  const close = useEffectEvent(onClose);
  useEffect(() => {
    DateTimePickerAndroid.open({
      value,
      onValueChange: (_event, picked) => close(picked),
      onDismiss: () => close(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [value]);
  return null;
}
