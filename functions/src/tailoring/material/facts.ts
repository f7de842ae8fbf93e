import { groupBy, mapValues } from 'es-toolkit';
import { profileFacts, type ProfileFact } from '../../../../src/domain/profile/facts';
import { detectLanguage } from '../../../../src/domain/text/language';
import type { Choices } from '../../../../src/types/choices';
import type { Language } from '../../../../src/types/common';
import type { FullProfile } from '../../../../src/types/profile';

export interface Fact extends ProfileFact {
  id: string;
  /** It may be in another language than the document, and so cannot stand there as it is. */
  foreign: boolean;
}

/** A shorter text is taken to be in the language of the whole profile. */
const CHARACTERS_TO_TELL_LANGUAGE = 60;

function ownLanguage(entry: ProfileFact[]): Language | null {
  const text = entry.flatMap((fact) => (fact.kind === 'statement' ? fact.text : [])).join(' ');
  return text.length >= CHARACTERS_TO_TELL_LANGUAGE ? detectLanguage(text) : null;
}

function profileText({ profile, experience, education, items }: FullProfile): string {
  return [
    profile.headline,
    profile.summary,
    ...experience.flatMap((job) => [job.role, job.description, ...job.achievements]),
    ...education.map((entry) => entry.degree),
    ...items.flatMap((item) => [item.label, item.detail]),
  ].join('\n');
}

/** The enabled sections as short facts. Headings are numbered h1, h2, ... and statements f1, f2, ... */
export function splitProfile(full: FullProfile, { sections, language }: Choices): Fact[] {
  const facts = profileFacts(full, language).filter((fact) => sections.some((on) => on === fact.section));
  const entryOf = ({ section, entryId }: ProfileFact): string => `${section} ${entryId}`;
  const languages = mapValues(groupBy(facts, entryOf), ownLanguage);
  const profileLanguage = detectLanguage(profileText(full));
  const counts = { heading: 0, statement: 0 };
  return facts.map((fact) => ({
    ...fact,
    id: `${fact.kind === 'heading' ? 'h' : 'f'}${++counts[fact.kind]}`,
    foreign: (languages[entryOf(fact)] ?? profileLanguage) !== language,
  }));
}

/** The given facts and the headings of their jobs, in the order of `all`. */
export function withHeadings(facts: Fact[], all: Fact[]): Fact[] {
  const chosen = new Set(facts);
  const entries = new Set(facts.flatMap((fact) => fact.entryId ?? []));
  return all.filter(
    (fact) => chosen.has(fact) || (fact.kind === 'heading' && entries.has(fact.entryId ?? '')),
  );
}

/** The parts that a model may reword. Of a job or an education that is the title: code copies the rest. */
export function ownParts({ kind, parts }: Fact): string[] {
  return kind === 'heading' ? parts.slice(0, 1) : parts;
}

/** Empty for all but a job's heading. */
export function employerOf({ section, kind, parts }: Fact): string {
  return (section === 'experience' && kind === 'heading' && parts[1]) || '';
}

export function isFromAd({ section }: Fact): boolean {
  return section === 'ad';
}
