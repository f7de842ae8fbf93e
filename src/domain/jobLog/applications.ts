import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';
import { z } from 'zod';
import { formError } from '../../types/formRules';
import type { JobPosting } from '../../types/job';
import { applicationOf } from '../board/status';
import { dayKey } from '../dates/format';
import { parseDay } from '../dates/parse';

export const LOG_PRESETS = ['thisWeek', 'thisMonth', 'lastMonth', 'lastYear'] as const;
export type LogPreset = (typeof LOG_PRESETS)[number];

/** Both days count. */
export interface DayRange {
  from: string;
  to: string;
}

export function presetRange(preset: LogPreset, today: string): DayRange {
  const day = parseISO(today);
  const monthAgo = subMonths(day, 1);
  const starts = {
    thisWeek: startOfISOWeek(day),
    thisMonth: startOfMonth(day),
    lastMonth: startOfMonth(monthAgo),
    lastYear: subMonths(day, 12),
  };
  return { from: dayKey(starts[preset]), to: preset === 'lastMonth' ? dayKey(endOfMonth(monthAgo)) : today };
}

function typedDay(today: string): z.ZodType<string, string> {
  return z
    .string()
    .transform((text) => parseDay(text, today))
    .pipe(z.string(formError('day')));
}

export function appliedDayForm(today: string): z.ZodType<{ day: string }, { day: string }> {
  return z.object({ day: typedDay(today).refine((day) => day <= today, formError('future')) });
}

export function rangeForm(today: string): z.ZodType<DayRange, DayRange> {
  return z
    .object({ from: typedDay(today), to: typedDay(today) })
    .refine(({ from, to }) => from <= to, { path: ['to'], error: formError('dateOrder') });
}

export interface Application {
  job: JobPosting;
  day: string;
}

/** Oldest first. */
export function applicationsIn(jobs: readonly JobPosting[], { from, to }: DayRange): Application[] {
  return jobs
    .flatMap((job) => {
      const sent = applicationOf(job);
      return sent ? { job, at: sent.at, day: dayKey(sent.at) } : [];
    })
    .filter(({ day }) => from <= day && day <= to)
    .sort((a, b) => a.at - b.at);
}
