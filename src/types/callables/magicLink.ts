import { z } from 'zod';
import type { Callable } from '../callable';
import { languageSchema } from '../common';
import { emailRule } from '../formRules';
import { GENERAL_FAILURES } from '../refusal';

export const MAGIC_LINK_MINUTES = 15;
export const SIGN_IN_CODE_LENGTH = 8;

/** Expired, used and made-up links get one answer, and so do codes: the answer tells a guesser nothing. */
export const MAGIC_LINK_FAILURES = [
  ...GENERAL_FAILURES,
  'link_invalid',
  'code_wrong',
  'too_many_tries',
] as const;
export type MagicLinkFailure = (typeof MAGIC_LINK_FAILURES)[number];

export const SEND_MAGIC_LINK = {
  name: 'sendMagicLink',
  request: z.strictObject({ email: emailRule, language: languageSchema }),
  response: z.object({}),
  timeoutMs: 30_000,
} satisfies Callable;

export const EXCHANGE_MAGIC_LINK = {
  name: 'exchangeMagicLink',
  request: z.union([
    z.strictObject({ token: z.string().min(1).max(200) }),
    z.strictObject({ email: emailRule, code: z.string().min(1).max(40) }),
  ]),
  response: z.object({ customToken: z.string() }),
  timeoutMs: 30_000,
} satisfies Callable;
