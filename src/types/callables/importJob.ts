import { z } from 'zod';
import type { Callable } from '../callable';
import { jobSchema } from '../job';
import { LIMITS } from '../limits';
import { GENERAL_FAILURES } from '../refusal';

export const DAILY_IMPORT_LIMIT = 10;

export const IMPORT_JOB = {
  name: 'importJob',
  /** The device names its time zone, in minutes east of UTC, and the server works out the day there. */
  request: z.object({
    url: z.string().max(LIMITS.url),
    utcOffset: z
      .int()
      .min(-12 * 60)
      .max(14 * 60),
  }),
  /** The server saves the job. With `duplicate`, it is the one that the user already had. */
  response: z.object({ job: jobSchema, duplicate: z.boolean() }),
  timeoutMs: 60_000,
} satisfies Callable;
export type AddedJob = z.infer<typeof IMPORT_JOB.response>;

/** Why a link gave no ad. */
export const PAGE_FAILURES = [
  'invalid_link',
  'not_public',
  'site_unreachable',
  'site_refused',
  'page_not_found',
  'page_too_large',
  'not_a_page',
  'login_required',
  'empty_page',
  'job_list',
  'expired',
  'not_an_ad',
] as const;
export type PageFailure = (typeof PAGE_FAILURES)[number];

export const IMPORT_FAILURES = [...GENERAL_FAILURES, ...PAGE_FAILURES, 'limit_reached'] as const;
export type ImportFailure = (typeof IMPORT_FAILURES)[number];
