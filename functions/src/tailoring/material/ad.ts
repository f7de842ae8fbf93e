import { sumBy, uniqBy } from 'es-toolkit';
import { namesCompany } from '../../../../src/domain/generation/company';
import { relevanceTo } from '../../../../src/domain/matching/relevance';
import { tidy } from '../../../../src/domain/text/sentences';
import type { JobPosting } from '../../../../src/types/job';
import { adSentences, type AdSentence } from './adSentences';
import { bestWithin } from './budget';
import type { Fact } from './facts';

export interface AdPart extends Fact {
  topic: 'requirement' | 'employer' | 'work' | 'practical';
  role: AdSentence['role'];
  namesCompany: boolean;
}

const TOPICS = { task: 'work', offer: 'employer', practical: 'practical' } as const;
/** "As our new chef, you ..." says what the employer wants the post for. */
const ABOUT_US = /^(vores|our|hos os|som|as (an?|our|the))\b|\b(vi|we)\b/i;
const SHORTEST_REQUIREMENT_PIECE = 20;
/** Many ads leave "About us" to the end, so a sentence that names the company counts as so many places earlier. */
const NAMING_HEAD_START = 10;
/** Or else a few long and general sentences would crowd out the ad's own list of tasks and tools. */
const LISTED_WEIGHT = 3;

function overlap(sentence: string, requirement: string): boolean {
  const [text, asked] = [sentence.toLowerCase(), requirement.toLowerCase()];
  const isWhole = sentence.includes(requirement) || text.startsWith(asked);
  return isWhole || (text.length >= SHORTEST_REQUIREMENT_PIECE && asked.includes(text));
}

/** The ad's sentences, numbered a1, a2, ..., followed by any requirements that the user has typed. */
export function splitAd(job: Pick<JobPosting, 'company' | 'rawText' | 'requirements'>): AdPart[] {
  const requirements = job.requirements.map(tidy).filter(Boolean);
  const sentences = adSentences(job.rawText);
  const typed = requirements
    .filter((requirement) => !sentences.some(({ text }) => overlap(text, requirement)))
    .map((text): AdSentence => ({ text, role: 'prose' }));

  function topicOf({ text, role }: AdSentence): AdPart['topic'] {
    if (requirements.some((requirement) => overlap(text, requirement))) return 'requirement';
    if (role !== 'prose') return TOPICS[role];
    return ABOUT_US.test(text) || namesCompany(text, job.company) ? 'employer' : 'work';
  }

  return uniqBy([...sentences, ...typed], ({ text }) => text).map(({ text, role }, index) => ({
    id: `a${index + 1}`,
    text,
    parts: [text],
    section: 'ad',
    entryId: null,
    label: null,
    kind: 'statement',
    foreign: true,
    topic: topicOf({ text, role }),
    role,
    namesCompany: namesCompany(text, job.company),
  }));
}

/** Characters of the ad that one call gets, by topic. */
export type AdBudget = Record<Exclude<AdPart['topic'], 'practical'>, number>;

/** The requirements and tasks nearest to these facts, and what the employer says first about itself. */
export function adExcerpt(ad: AdPart[], facts: Fact[], budget: AdBudget): AdPart[] {
  const rawText = facts.map((fact) => fact.text).join('\n');
  const nearness = relevanceTo({ title: '', rawText, requirements: [] });
  const on = (topic: AdPart['topic']): AdPart[] => ad.filter((part) => part.topic === topic);
  const employer = bestWithin(budget.employer, on('employer'), (part, index) =>
    part.role === 'offer' ? -ad.length : (part.namesCompany ? NAMING_HEAD_START : 0) - index,
  );
  const forWork = budget.work + budget.employer - sumBy(employer, (part) => part.text.length);
  const chosen = new Set([
    ...bestWithin(budget.requirement, on('requirement'), (part) => nearness(part.text)),
    ...bestWithin(
      forWork,
      on('work'),
      (part) => nearness(part.text) * (part.role === 'task' ? LISTED_WEIGHT : 1),
    ),
    ...employer,
  ]);
  return ad.filter((part) => chosen.has(part));
}
