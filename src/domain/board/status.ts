import type { JobPosting, JobStatus, StatusChange } from '../../types/job';
import { LIMITS } from '../../types/limits';

type Tracked = Pick<JobPosting, 'status' | 'timeline'>;

/** The patch that moves a job to `status` and notes when. */
export function withStatus(job: Tracked, status: JobStatus, now: number): Tracked {
  const timeline = job.timeline ?? [];
  if (job.status === status) return { status, timeline };
  return { status, timeline: [...timeline, { status, at: now }].slice(-LIMITS.timeline) };
}

/** The change that sent the application. Closing a job keeps it; moving the job back takes it back. */
export function applicationOf({ timeline }: Tracked): StatusChange | undefined {
  let sent: StatusChange | undefined;
  for (const change of timeline ?? []) {
    if (change.status === 'applied') sent ??= change;
    else if (change.status !== 'closed') sent = undefined;
  }
  return sent;
}

/** The patch that corrects the day of an application that was marked late. */
export function withAppliedAt(job: Tracked, at: number): Pick<Tracked, 'timeline'> {
  const sent = applicationOf(job);
  return { timeline: (job.timeline ?? []).map((change) => (change === sent ? { ...change, at } : change)) };
}
