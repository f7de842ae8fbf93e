import type { JobPosting } from '../../types/job';
import { applicationOf } from '../board/status';
import { dayKey } from '../dates/format';

export const LOG_FIELDS = [
  'appliedOn',
  'title',
  'company',
  'contactPerson',
  'deadline',
  'link',
  'notes',
] as const;
export type LogField = (typeof LOG_FIELDS)[number];

/** 07-01-2027, as Danish forms and Danish Excel write a date. */
function danishDate(day: string | null | undefined): string {
  return day ? day.split('-').reverse().join('-') : '';
}

/** What a job log asks for. A field that the job lacks is empty. */
export function logFields(job: JobPosting): Record<LogField, string> {
  const sent = applicationOf(job);
  return {
    appliedOn: danishDate(sent && dayKey(sent.at)),
    title: job.title,
    company: job.company,
    contactPerson: job.contactPerson ?? '',
    deadline: danishDate(job.deadline),
    link: job.sourceUrl ?? '',
    notes: job.notes ?? '',
  };
}
