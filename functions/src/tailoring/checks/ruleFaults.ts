import { checkLine } from '../../../../src/domain/claims/checkLine';
import type { Finding } from '../../../../src/domain/claims/finding';
import { namesCompany, spokenName } from '../../../../src/domain/generation/company';
import { countWords } from '../../../../src/domain/text/sentences';
import type { Brief } from '../brief';
import { addressesEmployer, isVerbatim, sourcesOf, type Draft, type Place } from '../draft';
import { bestWithin } from '../material/budget';
import { splitParts } from '../material/evidence';
import { employerOf, isFromAd, ownParts, withHeadings, type Fact } from '../material/facts';
import { placeholdersIn, stockPhrasesIn } from './wording';

const FINDINGS: Record<Finding['kind'], string> = {
  figure: 'is a figure that the cited facts do not give',
  name: 'is not named in the cited facts',
  credential: 'is a qualification that the cited facts do not give',
  rank: 'claims more responsibility or skill than the cited facts',
  negation: 'is denied or limited in the cited facts',
  moved: 'belongs to another part of the profile',
  from_ad: 'comes from the ad and not from the cited facts',
  addition: 'is not in the cited facts',
};

export const UNNAMED_COMPANY = 'It must name the company as "job" gives it.';

const MOST_WORDS: Record<Place['form'], number> = { headline: 30, sentence: 70, bullet: 60, label: 250 };
/** More than any one call shows the model, and so all that it can have borrowed from. */
const CONTEXT_CHARACTERS = 8_000;

function citationFaults(draft: Draft): string[] {
  const known = sourcesOf(draft).map((fact) => fact.id);
  const unknown = draft.citedIds.filter((id) => !known.includes(id));
  if (unknown.length > 0) return [`It may not cite ${unknown.join(', ')}.`];
  return known.length === 0 && !addressesEmployer(draft.place) ? ['It cites no fact.'] : [];
}

function openingFaults(draft: Draft, { job, isPrivate }: Brief): string[] {
  const canBeNamed = spokenName(job.company) !== '' && !isPrivate(job.company);
  return [
    ...(canBeNamed && !namesCompany(draft.text, job.company) ? [UNNAMED_COMPANY] : []),
    ...(draft.place.citable.some(isFromAd) && !sourcesOf(draft).some(isFromAd)
      ? ['It must build on something specific in the ad, and cite it.']
      : []),
  ];
}

function wordingFaults(draft: Draft, { job }: Brief): string[] {
  const { text, place } = draft;
  const known = [job.title, job.company, ...sourcesOf(draft).map((fact) => fact.text)].join('\n');
  const words = countWords(text);
  return [
    ...(words === 0 ? ['It is empty.'] : []),
    ...(words > MOST_WORDS[place.form] && !isVerbatim(draft) ? ['It is far too long.'] : []),
    ...placeholdersIn(text, known).map((found) => `"${found}" is a placeholder.`),
    ...(addressesEmployer(place) ? stockPhrasesIn(text) : []).map((found) => `"${found}" is a stock phrase.`),
  ];
}

/** Without its detail, "German | basic" would claim more than the user did. */
function labelFaults(draft: Draft): string[] {
  const expected = sourcesOf(draft).flatMap(ownParts).length;
  const parts = splitParts(draft.text);
  return parts.length === expected && parts.every(Boolean)
    ? []
    : ['It must have the same parts as the original.'];
}

/** Citing both jobs gets "At A, I did what I did at B" past the check of each claim, so it is looked for here. */
function misplacedFaults(draft: Draft, { facts, job }: Brief): string[] {
  const cited = sourcesOf(draft).filter((fact) => fact.section === 'experience' && fact.kind === 'statement');
  const named = (jobs: Fact[]): string[] =>
    jobs.map(employerOf).filter((employer) => namesCompany(draft.text, employer));
  if (cited.length === 0 || named(withHeadings(cited, facts)).length > 0) return [];
  const explained = [job.company, ...cited.map((fact) => fact.text)].join('\n');
  return named(facts)
    .filter((employer) => !namesCompany(explained, employer))
    .map((employer) => `The cited work was not done at "${employer}".`);
}

function claimFaults(draft: Draft, { facts, job, choices, today, relevance }: Brief): string[] {
  // Prose says where and when a thing was done. A bullet stands under its heading, and may not borrow its rank.
  const cited = sourcesOf(draft);
  const sources = draft.place.form === 'bullet' ? cited : withHeadings(cited, facts);
  const others = bestWithin(CONTEXT_CHARACTERS, facts, relevance).filter((fact) => !sources.includes(fact));
  return checkLine({
    line: draft.text,
    language: choices.language,
    sources: sources.map((fact) => fact.text),
    otherProfile: others.map((fact) => fact.text),
    company: job.company,
    ad: [job.rawText, ...job.requirements].join('\n'),
    jobTitle: job.title,
    today,
  }).map(({ kind, text }) => `"${text}" ${FINDINGS[kind]}.`);
}

/** All that code can find wrong with a line, worded for the model that is to rewrite it. */
export function ruleFaults(draft: Draft, brief: Brief): string[] {
  return [
    ...citationFaults(draft),
    ...wordingFaults(draft, brief),
    ...(draft.place.form === 'label' ? labelFaults(draft) : []),
    ...(draft.opens ? openingFaults(draft, brief) : []),
    ...(isVerbatim(draft) ? [] : [...misplacedFaults(draft, brief), ...claimFaults(draft, brief)]),
  ];
}
