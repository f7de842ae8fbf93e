import { SECTION_KEYS, type SectionKey } from '../../types/choices';
import type { JobPosting } from '../../types/job';
import type { FullProfile } from '../../types/profile';
import { GENERATION_COST } from '../credits';
import { hasMaterial } from '../profile/material';

export type Blocker =
  'empty_profile' | 'no_name' | 'incomplete_job' | 'no_sections' | 'no_consent' | 'no_credits' | 'offline';

interface Circumstances {
  profile: FullProfile;
  job: Pick<JobPosting, 'title' | 'company'>;
  sections: readonly SectionKey[];
  consented: boolean;
  balance: number;
  online: boolean;
}

function profileBlocker({ profile, sections }: Circumstances): Blocker | null {
  if (!hasMaterial(profile, SECTION_KEYS)) return 'empty_profile';
  if (!hasMaterial(profile, sections)) return 'no_sections';
  return profile.profile.fullName.trim() === '' ? 'no_name' : null;
}

/** Everything that stands between the user and a new document, so that they can see it all at once. */
export function generationBlockers(circumstances: Circumstances): Blocker[] {
  const blockers: (Blocker | null)[] = [
    circumstances.online ? null : 'offline',
    profileBlocker(circumstances),
    circumstances.job.title && circumstances.job.company ? null : 'incomplete_job',
    circumstances.consented ? null : 'no_consent',
    circumstances.balance >= GENERATION_COST ? null : 'no_credits',
  ];
  return blockers.filter((blocker) => blocker !== null);
}
