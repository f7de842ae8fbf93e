import { cloneDeepWith, memoize } from 'es-toolkit';
import { relevanceTo } from '../../../src/domain/matching/relevance';
import { anonymiser } from '../../../src/domain/privacy/anonymise';
import type { Choices } from '../../../src/types/choices';
import type { Language } from '../../../src/types/common';
import type { JobPosting } from '../../../src/types/job';
import type { FullProfile } from '../../../src/types/profile';
import type { Model, Question } from '../model/client';
import { splitAd, type AdPart } from './material/ad';
import { splitProfile, type Fact } from './material/facts';
import type { Follow } from './progress';

export interface Assignment {
  profile: FullProfile;
  job: Pick<JobPosting, 'title' | 'company' | 'rawText' | 'requirements' | 'contactPerson'>;
  choices: Choices;
  today: string;
}

/** What every step of one generation works from. */
export interface Brief extends Assignment {
  facts: Fact[];
  ad: AdPart[];
  /** How much a fact is worth in this application. */
  relevance: (fact: Fact) => number;
  /** Whether a text holds something that the model may not see. */
  isPrivate: (text: string) => boolean;
  /** The only way to the model. It hides the applicant's identity in all that it sends. */
  ask: <Reply>(question: Question<Reply>) => Promise<Reply>;
  follow: Follow;
}

/** The start of every request's data. */
export interface Setting {
  language: Language;
  today: string;
  job: { title: string; company: string };
}

/** Leaves time for a second try and its checks inside the generation's deadline. */
const PATIENCE_MS = 25_000;

/** Recruiters look for results with figures, so these count as much as a word from the ad. */
const MEASURED_BONUS = 1;

function isMeasured({ section, kind, text }: Fact): boolean {
  return section === 'experience' && kind === 'statement' && /\d/.test(text);
}

export function prepareBrief(
  assignment: Assignment,
  model: Model,
  signal: AbortSignal,
  follow: Follow,
): Brief {
  const { profile, job, choices, today } = assignment;
  const anonymise = anonymiser(profile.profile, [
    job.title,
    job.company,
    ...profile.experience.flatMap((entry) => [entry.role, entry.employer]),
    ...profile.education.map((entry) => entry.institution),
    ...profile.items.filter((item) => item.kind === 'skill').map((item) => item.label),
  ]);
  const setting: Setting = {
    language: choices.language,
    today,
    job: { title: job.title, company: job.company },
  };
  const relevance = relevanceTo(job);

  function ask<Reply>(question: Question<Reply>): Promise<Reply> {
    const data = cloneDeepWith({ ...setting, ...question.data }, (value) =>
      typeof value === 'string' ? anonymise(value) : undefined,
    );
    return model.ask({ ...question, data, patienceMs: PATIENCE_MS }, signal);
  }

  return {
    ...assignment,
    facts: splitProfile(profile, choices),
    ad: splitAd(job),
    relevance: memoize((fact: Fact) => relevance(fact.text) + (isMeasured(fact) ? MEASURED_BONUS : 0)),
    isPrivate: (text) => anonymise(text) !== text,
    ask,
    follow,
  };
}
