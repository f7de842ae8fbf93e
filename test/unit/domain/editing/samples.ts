import { createProfileFromDraft } from '../../../../dev/logins/createProfileFromDraft';
import { SAMPLE_PROFILES } from '../../../../dev/logins/profiles';
import type { Material } from '../../../../src/domain/editing/profileParts';
import { tracedCv, tracedLetter } from '../../../support/tracedContent';

let ids = 0;
export const PROFILE = createProfileFromDraft(SAMPLE_PROFILES.en, 'tom', () => `record-${++ids}`, 1);
export const CV = tracedCv(PROFILE);
export const LETTER = tracedLetter(PROFILE);
export const MATERIAL: Material = {
  profile: PROFILE,
  language: 'en',
  sources: CV.sources,
  omissions: CV.omissions,
};
export const LATEST_JOB = { section: 'experience', entryId: CV.experience[0].id } as const;
export const SEEDED = { seed: 20270107, numRuns: 300 };
