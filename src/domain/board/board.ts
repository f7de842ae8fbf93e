import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { JOB_STATUSES, type JobPosting, type JobStatus } from '../../types/job';
import { applicationOf } from './status';

const NEAR_DAYS = 7;

export interface Deadline {
  day: string;
  daysLeft: number;
  near: boolean;
}

function isOpen({ status }: JobPosting): boolean {
  return status === 'saved' || status === 'applying';
}

/** A deadline matters only until the application is sent. */
export function deadlineOf(job: JobPosting, today: string): Deadline | null {
  if (!job.deadline || !isOpen(job)) return null;
  const daysLeft = differenceInCalendarDays(parseISO(job.deadline), parseISO(today));
  return { day: job.deadline, daysLeft, near: daysLeft >= 0 && daysLeft <= NEAR_DAYS };
}

export interface JobGroup {
  status: JobStatus;
  jobs: JobPosting[];
}

/** Within a group, the soonest deadline that can still be met comes first, then the newest job. */
export function groupByStatus(jobs: readonly JobPosting[], today: string): JobGroup[] {
  const due = (job: JobPosting): string =>
    isOpen(job) && job.deadline && job.deadline >= today ? job.deadline : 'never';
  const sorted = [...jobs].sort((a, b) =>
    due(a) === due(b) ? b.createdAt - a.createdAt : due(a) < due(b) ? -1 : 1,
  );
  return JOB_STATUSES.map((status) => ({
    status,
    jobs: sorted.filter((job) => job.status === status),
  })).filter((group) => group.jobs.length > 0);
}

export interface BoardStats {
  open: number;
  week: number;
  month: number;
}

export function boardStats(jobs: readonly JobPosting[], today: string): BoardStats {
  const sent = jobs.flatMap((job) => applicationOf(job)?.at ?? []);
  const since = (start: Date): number => sent.filter((at) => at >= start.getTime()).length;
  const day = parseISO(today);
  return {
    open: jobs.filter(isOpen).length,
    week: since(startOfISOWeek(day)),
    month: since(startOfMonth(day)),
  };
}
