import { range } from 'es-toolkit';
import { LIMITS } from '../../../../src/types/limits';
import type { Case } from './cases';
import { WINDOW_MAKER } from './danishAds';
import { BOOKKEEPER } from './danishProfiles';

/** The bookkeeper with so many full jobs, a year each, and an ad of the greatest length allowed. */
export function longCareer(jobs: number): Case {
  const experience = range(jobs).flatMap((index) =>
    BOOKKEEPER.experience.slice(index % 2, (index % 2) + 1).map((job) => ({
      ...job,
      employer: `${job.employer}, afdeling ${index + 1}`,
      startDate: `${2026 - index}-01`,
      endDate: `${2026 - index}-12`,
    })),
  );
  const more = range(400).map(
    (index) =>
      `Vi har leveret vinduer til ${index + 2} huse i distrikt ${index + 1}, og regnskabet afstemmes lokalt.`,
  );
  const text = [WINDOW_MAKER.text, ...more].join('\n').slice(0, LIMITS.ad);
  return {
    profile: { ...BOOKKEEPER, experience },
    ad: { ...WINDOW_MAKER, text },
    language: 'da',
    positioning: 'same_level',
  };
}
