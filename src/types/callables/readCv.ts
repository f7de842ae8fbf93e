import { z } from 'zod';
import type { Callable } from '../callable';
import { LIMITS } from '../limits';
import { profileDraftSchema } from '../profile';
import { GENERAL_FAILURES, MODEL_FAILURES } from '../refusal';

const cvReadingSchema = z.object({
  draft: profileDraftSchema,
  /** What the CV says that has no place in the draft, in the CV's own words. */
  unplaced: z.array(z.string()),
});
export type CvReading = z.infer<typeof cvReadingSchema>;

const BASE64_FILE_LENGTH = Math.ceil(LIMITS.cvFileBytes / 3) * 4;

/** Reads a PDF or Word file by rule. The file's text comes back too, so that a model can be asked without the file. */
export const READ_CV = {
  name: 'readCv',
  request: z.object({ base64: z.string().max(BASE64_FILE_LENGTH) }),
  response: cvReadingSchema.extend({ text: z.string() }),
  timeoutMs: 60_000,
} satisfies Callable;
export type TextReading = z.infer<typeof READ_CV.response>;

export const READ_CV_WITH_AI = {
  name: 'readCvWithAi',
  request: z.object({ text: z.string().min(1).max(LIMITS.cvText) }),
  response: cvReadingSchema,
  timeoutMs: 110_000,
} satisfies Callable;

export const AI_READINGS_PER_DAY = 5;

export const READ_CV_FAILURES = [
  ...GENERAL_FAILURES,
  ...MODEL_FAILURES,
  'empty',
  'no_text',
  'picture',
  'password',
  'old_word',
  'damaged',
  'unsupported',
  'not_utf8',
  'not_json_resume',
  'too_large',
  'too_many_pages',
  'too_much_text',
  'unpacks_too_large',
  'no_consent',
  'ai_limit',
  'ai_busy',
] as const;
export type ReadCvFailure = (typeof READ_CV_FAILURES)[number];
