import { z } from 'zod';
import { LIMITS } from './limits';

/** A form schema's messages are these codes, which `useFormError` words in the user's language. */
export type FormErrorCode =
  | 'required'
  | 'tooLong'
  | 'lineTooLong'
  | 'tooShort'
  | 'tooMany'
  | 'email'
  | 'url'
  | 'date'
  | 'day'
  | 'future'
  | 'dateOrder';

export function formError(code: FormErrorCode, limit?: number): string {
  return limit === undefined ? code : `${code}:${limit}`;
}

export function optionalText(limit: number): z.ZodString {
  return z.string().trim().max(limit, formError('tooLong', limit));
}

export function requiredText(limit: number): z.ZodString {
  return optionalText(limit).min(1, formError('required'));
}

/** Looser than zod's default, which refuses addresses such as søren@blåbær.dk. */
export function isEmailAddress(text: string): boolean {
  return /^[^\s@"<>(),;:\\[\]]+@([^\s@"<>(),;:\\[\]./?#]+\.)+[^\s@"<>(),;:\\[\]./?#]{2,}$/.test(text);
}

export const emailRule = requiredText(LIMITS.email).refine(isEmailAddress, formError('email'));
