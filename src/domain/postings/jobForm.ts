import { z } from 'zod';
import type { Language } from '../../types/common';
import { formError, optionalText, requiredText } from '../../types/formRules';
import type { JobPosting } from '../../types/job';
import { LIMITS } from '../../types/limits';
import { dayKey, formatDay } from '../dates/format';
import { parseDay } from '../dates/parse';
import { tidyAdText } from './adText';
import { withoutBullet } from './lines';
import { findLink } from './link';

/** An optional field whose text `read` must understand. */
function readable(read: (text: string) => string | null, error: string): z.ZodType<string | null, string> {
  return z
    .string()
    .trim()
    .refine((text) => text === '' || read(text) !== null, error)
    .transform(read);
}

const tidyText = z.string().transform(tidyAdText);

export const pastedJobForm = z.object({
  text: tidyText.pipe(requiredText(LIMITS.ad).min(LIMITS.adMin, formError('tooShort', LIMITS.adMin))),
  title: tidyText.pipe(requiredText(LIMITS.name)),
  company: tidyText.pipe(requiredText(LIMITS.name)),
  sourceUrl: readable(findLink, formError('url')),
});
export type PastedJobValues = z.input<typeof pastedJobForm>;
export type PastedJob = z.output<typeof pastedJobForm>;

export const editedJobForm = pastedJobForm.extend({
  contactPerson: optionalText(LIMITS.name),
  deadline: readable((text) => parseDay(text, dayKey(Date.now())), formError('day')),
  requirements: tidyText
    .transform((text) => [...new Set(text.split('\n').map(withoutBullet).filter(Boolean))])
    .refine((lines) => lines.length <= LIMITS.requirements, formError('tooMany', LIMITS.requirements))
    .refine(
      (lines) => lines.every((line) => line.length <= LIMITS.line),
      formError('lineTooLong', LIMITS.line),
    ),
});

export function editedJobValues(job: JobPosting, language: Language): z.input<typeof editedJobForm> {
  return {
    title: job.title,
    company: job.company,
    contactPerson: job.contactPerson ?? '',
    deadline: job.deadline ? formatDay(job.deadline, language) : '',
    sourceUrl: job.sourceUrl ?? '',
    // The bullets show where a requirement that wraps ends.
    requirements: job.requirements.map((requirement) => `• ${requirement}`).join('\n'),
    text: job.rawText,
  };
}
