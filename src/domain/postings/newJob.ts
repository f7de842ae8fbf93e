import type { JobPosting } from '../../types/job';
import { LIMITS } from '../../types/limits';
import { adTextHash, shorten, tidyAdText } from './adText';

/** What is known of an ad, from a page or from the form. */
export interface JobAd extends Pick<
  JobPosting,
  'title' | 'company' | 'requirements' | 'deadline' | 'contactPerson' | 'sourceUrl'
> {
  text: string;
}

type AdFields = Omit<JobAd, 'text'> & Pick<JobPosting, 'rawText' | 'textHash'>;

function tidyName(name: string): string {
  return shorten(tidyAdText(name), LIMITS.name);
}

/** The ad as a job stores it. */
export function adFields(ad: JobAd): AdFields {
  const rawText = tidyAdText(ad.text);
  return {
    title: tidyName(ad.title),
    company: tidyName(ad.company),
    sourceUrl: ad.sourceUrl ?? null,
    rawText,
    textHash: adTextHash(rawText),
    requirements: ad.requirements,
    deadline: ad.deadline ?? null,
    contactPerson: tidyName(ad.contactPerson ?? '') || null,
  };
}

export function newJob(
  ad: JobAd,
  { id, userId, now }: { id: string; userId: string; now: number },
): JobPosting {
  return { ...adFields(ad), id, userId, status: 'saved', createdAt: now, updatedAt: now };
}
