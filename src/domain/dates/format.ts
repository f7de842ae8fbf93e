import { format } from 'date-fns/format';
import { da } from 'date-fns/locale/da';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';
import type { Language, PartialDate, Period } from '../../types/common';

const CONVENTIONS = {
  da: { locale: da, long: 'd. MMMM yyyy', short: 'd. MMM yyyy', ongoing: 'nu' },
  en: { locale: enGB, long: 'd MMMM yyyy', short: 'd MMM yyyy', ongoing: 'present' },
};

/** The calendar day in the device's time zone, as "2027-01-07". */
export function dayKey(instant: number | Date): string {
  return format(instant, 'yyyy-MM-dd');
}

/** "7. januar 2027" or "7 January 2027", from an instant or a day key. */
export function formatDay(
  day: number | string,
  language: Language,
  length: 'long' | 'short' = 'long',
): string {
  const conventions = CONVENTIONS[language];
  return format(typeof day === 'string' ? parseISO(day) : day, conventions[length], {
    locale: conventions.locale,
  });
}

/** "aug. 2019", or "2019" where the month is not known. */
export function formatPartialDate(date: PartialDate, language: Language): string {
  if (date.length === 4) return date;
  return format(parseISO(date.slice(0, 7)), 'MMM yyyy', { locale: CONVENTIONS[language].locale });
}

/** With a plain hyphen: recruiting systems lose the end date after an en dash. */
export function formatPeriod({ startDate, endDate }: Period, language: Language): string {
  const end = endDate ? formatPartialDate(endDate, language) : null;
  if (!startDate) return end ?? '';
  const start = formatPartialDate(startDate, language);
  return start === end ? start : `${start} - ${end ?? CONVENTIONS[language].ongoing}`;
}
