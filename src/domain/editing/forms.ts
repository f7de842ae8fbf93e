import { pickBy } from 'es-toolkit';
import { z } from 'zod';
import type { Language } from '../../types/common';
import type { CvEntry, CvItem, DocumentContent, LetterContent } from '../../types/content';
import { formError } from '../../types/formRules';
import { LIMITS } from '../../types/limits';
import type { Contact } from '../../types/profile';
import { formatDay } from '../dates/format';
import { parseDay } from '../dates/parse';
import { itemForm, periodForm, periodValues, type ItemValues } from '../profile/forms';
import { overrideDetails } from './copiedDetails';
import type { Edit } from './lists';

// What the user types in the Editor is theirs. These rules refuse only what a document cannot hold,
// and at each keystroke as much of a form is saved as can be.

function within(limit: number): z.ZodString {
  return z.string().max(limit, formError('tooLong', limit));
}

export const senderForm = z.object({
  fullName: within(LIMITS.name),
  email: within(LIMITS.email),
  phone: within(LIMITS.phone),
  location: within(LIMITS.name),
});

export function withSender<Content extends DocumentContent>(values: Contact): Edit<Content> {
  const validValues = pickBy(values, (value, name) => senderForm.shape[name].safeParse(value).success);
  return overrideDetails(validValues);
}

type RecipientValues = Record<'company' | 'contactPerson' | 'date', string>;

export function recipientForm(today: string): z.ZodType<RecipientValues, RecipientValues> {
  const date = z.string().refine((text) => parseDay(text, today) !== null, formError('day'));
  return z.object({ company: z.string(), contactPerson: z.string(), date });
}

export function recipientValues({ target, date }: LetterContent, language: Language): RecipientValues {
  return {
    company: target.company,
    contactPerson: target.contactPerson ?? '',
    date: formatDay(date, language),
  };
}

export function withRecipient(
  { company, contactPerson, date }: RecipientValues,
  today: string,
): Edit<LetterContent> {
  return (letter) => ({
    ...overrideDetails<LetterContent>({ company, contactPerson })(letter),
    date: parseDay(date, today) ?? letter.date,
  });
}

export const entryForm = periodForm.safeExtend({ title: z.string(), organisation: z.string() });
export type EntryValues = z.input<typeof entryForm>;

export function entryValues(entry: CvEntry, language: Language): EntryValues {
  return { title: entry.title, organisation: entry.organisation, ...periodValues(entry, language) };
}

export function entryFields({ title, organisation, ...period }: EntryValues): Partial<CvEntry> {
  return { title, organisation, ...periodForm.safeParse(period).data };
}

/** A web address gets its scheme, so that it prints as a link. Anything else is kept as typed. */
export function itemFields({ label, detail, url }: ItemValues): Partial<CvItem> {
  const address = itemForm.shape.url.safeParse(url);
  return { label, detail: detail || null, url: address.success ? address.data : url };
}
