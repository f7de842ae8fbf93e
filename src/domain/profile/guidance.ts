import type { ExperienceEntry, FullProfile, ItemKind } from '../../types/profile';

type JobTopic = 'description' | 'achievements' | 'figures' | 'dates';
export type GeneralTopic =
  'contact' | 'experience' | 'summary' | 'skills' | 'education' | 'languages' | 'writingSample';
export type Advice = { topic: JobTopic; entry: ExperienceEntry } | { topic: GeneralTopic; entry?: undefined };

const MOST_ADVICE = 3;
/** A reader spends their time on the latest jobs. */
const JOBS_THAT_MATTER = 2;
const ENOUGH_SKILLS = 3;

/** What would improve the writing most, weightiest first. */
export function adviceFor({ profile, experience, education, items }: FullProfile): Advice[] {
  const count = (kind: ItemKind): number => items.filter((item) => item.kind === kind).length;
  const general = (topic: GeneralTopic, applies: boolean): Advice[] => (applies ? [{ topic }] : []);
  const perJob = (topic: JobTopic, applies: (entry: ExperienceEntry) => boolean): Advice[] =>
    experience
      // An entry without `employer` is typically leave, which needs no achievements.
      .filter((entry) => entry.employer !== '')
      .slice(0, JOBS_THAT_MATTER)
      .filter(applies)
      .map((entry) => ({ topic, entry }));
  return [
    ...general('contact', !profile.fullName || !(profile.email || profile.phone)),
    ...general('experience', experience.length === 0),
    ...perJob('description', (job) => !job.description && job.achievements.length === 0),
    ...perJob('achievements', (job) => !!job.description && job.achievements.length === 0),
    ...perJob('dates', (job) => !job.startDate),
    ...general('summary', !profile.summary),
    ...general('skills', count('skill') < ENOUGH_SKILLS),
    ...general('education', education.length === 0),
    ...perJob('figures', (job) => job.achievements.length > 0 && !/\d/.test(job.achievements.join())),
    ...general('languages', count('language') === 0),
    ...general('writingSample', !profile.writingSample),
  ].slice(0, MOST_ADVICE);
}
