import { z } from 'zod';
import type { Language, PartialDate, Period } from '../../types/common';
import { formError, isEmailAddress, optionalText, requiredText } from '../../types/formRules';
import { LIMITS } from '../../types/limits';
import type { EducationFields, ExperienceFields, ItemFields } from '../../types/profile';
import { ITEM_KINDS } from '../../types/profile';
import { formatDay, formatPartialDate } from '../dates/format';
import { parsePartialDate } from '../dates/parse';
import { isInOrder } from '../dates/period';

const WEB_ADDRESS = /^(https?:\/\/)?([^\s./:@]+\.)+[^\s./:@]{2,}([/:?#]\S*)?$/i;
const LEADING_BULLET = /^([•·▪●]\s*|[-–*]\s+)/;

const typedDate = z
  .string()
  .trim()
  .refine((text) => text === '' || parsePartialDate(text) !== null, formError('date'))
  .transform(parsePartialDate);

const ONGOING = /^(nu|i dag|d\.?d\.?|nuværende|now|present|today|current|ongoing)$/i;

const periodShape = {
  startDate: typedDate,
  endDate: z
    .string()
    .transform((text) => (ONGOING.test(text.trim()) ? '' : text))
    .pipe(typedDate),
};
const ORDER_ERROR = { path: ['endDate'], error: formError('dateOrder') };

function toLines(text: string): string[] {
  return text
    .split(/[\r\n]+/)
    .map((line) => line.trim().replace(LEADING_BULLET, ''))
    .filter(Boolean);
}

export const periodForm = z.object(periodShape).refine(isInOrder, ORDER_ERROR);

export const contactForm = z.object({
  fullName: requiredText(LIMITS.name),
  email: optionalText(LIMITS.email).refine((text) => text === '' || isEmailAddress(text), formError('email')),
  phone: optionalText(LIMITS.phone),
  location: optionalText(LIMITS.name),
});

export const summaryForm = z.object({
  headline: optionalText(LIMITS.name),
  summary: optionalText(LIMITS.paragraph),
  writingSample: optionalText(LIMITS.paragraph),
});

export const experienceForm = z
  .object({
    role: requiredText(LIMITS.name),
    employer: optionalText(LIMITS.name),
    ...periodShape,
    description: optionalText(LIMITS.paragraph),
    achievements: z
      .string()
      .transform(toLines)
      .refine((lines) => lines.length <= LIMITS.achievements, formError('tooMany', LIMITS.achievements))
      .refine(
        (lines) => lines.every((line) => line.length <= LIMITS.line),
        formError('lineTooLong', LIMITS.line),
      ),
  })
  .refine(isInOrder, ORDER_ERROR);

export const educationForm = z
  .object({ degree: requiredText(LIMITS.name), institution: requiredText(LIMITS.name), ...periodShape })
  .refine(isInOrder, ORDER_ERROR);

export const itemForm = z
  .object({
    kind: z.enum(ITEM_KINDS),
    label: requiredText(LIMITS.name),
    detail: optionalText(LIMITS.line).transform((text) => text || null),
    url: optionalText(LIMITS.url - 'https://'.length)
      .refine((text) => text === '' || WEB_ADDRESS.test(text), formError('url'))
      .transform((text) => (text === '' ? null : /^https?:/i.test(text) ? text : `https://${text}`)),
  })
  .refine(({ kind, url }) => kind !== 'link' || url !== null, {
    path: ['url'],
    error: formError('required'),
  });

/** A date that has a day shows it, so that saving the form unchanged keeps it. */
function dateText(date: PartialDate | null | undefined, language: Language): string {
  if (!date) return '';
  return date.length > 7 ? formatDay(date, language, 'short') : formatPartialDate(date, language);
}

export function periodValues(period: Period | undefined, language: Language): Record<keyof Period, string> {
  return { startDate: dateText(period?.startDate, language), endDate: dateText(period?.endDate, language) };
}

export type ExperienceValues = z.input<typeof experienceForm>;

export function experienceValues(entry: ExperienceFields | undefined, language: Language): ExperienceValues {
  const { role = '', employer = '', description = '', achievements = [] } = entry ?? {};
  return {
    role,
    employer,
    description,
    achievements: achievements.join('\n'),
    ...periodValues(entry, language),
  };
}

export type EducationValues = z.input<typeof educationForm>;

export function educationValues(entry: EducationFields | undefined, language: Language): EducationValues {
  return {
    degree: entry?.degree ?? '',
    institution: entry?.institution ?? '',
    ...periodValues(entry, language),
  };
}

export type ItemValues = z.input<typeof itemForm>;

export function itemValues({ kind, label, detail, url }: ItemFields): ItemValues {
  return { kind, label, detail: detail ?? '', url: url ?? '' };
}
