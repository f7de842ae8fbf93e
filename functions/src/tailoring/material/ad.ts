import { uniq } from 'es-toolkit';
import { relevanceTo } from '../../../../src/domain/matching/relevance';
import { redact } from '../../../../src/domain/privacy/redact';
import { shortSentences, tidy } from '../../../../src/domain/text/sentences';
import type { JobPosting } from '../../../../src/types/job';
import { namesCompany } from '../checks/company';
import { bestWithin } from './budget';
import type { Fact } from './facts';

export interface AdPart extends Fact {
  topic: 'requirement' | 'employer' | 'work' | 'practical';
  namesCompany: boolean;
}

/** How to apply and on what terms: nothing to write from. */
const PRACTICAL = [
  /https?:\/\//,
  /ansøgningsfrist|application deadline|closing date|samtaler\w* (forventes|afholdes|finder)/i,
  /\b(send|vedhæft\w*|upload\w*|submit|attach) (os |us )?(din|dit|your)\b|how to apply|apply (now|here|online)/i,
  /yderligere (information|oplysning)|velkommen til at kontakte|further information/i,
  /løn-? og ansættelse|gældende overenskomst|straffeattest|børneattest/i,
  /\b(tilbyder|offer)\b.{0,200}(pension|forsikring|insurance|holiday|days of|frokost)/i,
  /uanset (alder|køn)|equal opportunit|(regardless of|without regard to) (age|race|gender)/i,
  /privacy (policy|notice)|reasonable accommodation/i,
];
const ABOUT_US = /^(vores|our|hos os)\b|\b(vi|we)\b/i;
/** Headings such as "About us" give nothing to write from. */
const HEADING = /^\S+( \S+){0,8}:\**$|^\*.*\*$|^(om|about|the|what|who|hvad|hvem|dine?|your)( \S+){1,3}$/i;
const SHORTEST_REQUIREMENT_PIECE = 20;
/** Many ads leave "About us" to the end, so a sentence that names the company counts as so many places earlier. */
const NAMING_HEAD_START = 10;

/** The ad's sentences, numbered a1, a2, ..., followed by any requirements that the user has typed. */
export function splitAd(job: Pick<JobPosting, 'company' | 'rawText' | 'requirements'>): AdPart[] {
  const requirements = job.requirements.map(tidy).filter(Boolean);
  const sentences = shortSentences(job.rawText);
  const overlap = (sentence: string, requirement: string): boolean =>
    sentence.includes(requirement) ||
    (sentence.length >= SHORTEST_REQUIREMENT_PIECE && requirement.includes(sentence));
  const typed = requirements.filter((requirement) => !sentences.some((text) => overlap(text, requirement)));

  function topicOf(text: string): AdPart['topic'] {
    if (requirements.some((requirement) => overlap(text, requirement))) return 'requirement';
    if ([...PRACTICAL, HEADING].some((pattern) => pattern.test(text)) || redact(text) !== text)
      return 'practical';
    return ABOUT_US.test(text) || namesCompany(text, job.company) ? 'employer' : 'work';
  }

  return uniq([...sentences, ...typed]).map((text, index) => ({
    id: `a${index + 1}`,
    text,
    parts: [text],
    section: 'ad',
    entryId: null,
    label: null,
    kind: 'statement',
    foreign: true,
    topic: topicOf(text),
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
  const chosen = new Set([
    ...bestWithin(budget.requirement, on('requirement'), (part) => nearness(part.text)),
    ...bestWithin(budget.work, on('work'), (part) => nearness(part.text)),
    ...bestWithin(
      budget.employer,
      on('employer'),
      (part, index) => (part.namesCompany ? NAMING_HEAD_START : 0) - index,
    ),
  ]);
  return ad.filter((part) => chosen.has(part));
}
