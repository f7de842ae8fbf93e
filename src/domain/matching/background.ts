import { once } from 'es-toolkit';
import type { SectionKey } from '../../types/choices';
import type { Language, Period } from '../../types/common';
import type { ItemSection } from '../../types/content';
import type { FullProfile } from '../../types/profile';
import { headingText, itemFact, itemsIn, jobStatements, summaryStatements } from '../profile/facts';
import { opensClause, splitBefore } from '../text/clauses';
import { hedgesIn } from '../text/hedges';
import { likelyLanguage, readPassage, type Passage } from '../text/passage';
import { implies, type Term } from '../text/terms';
import { unionOf, wordingOf, type Wording } from '../text/wording';
import { tellingOfOthers, withoutLedWork } from './otherPeople';
import type { Evidence } from './verdict';

/** A job, an education, an item or a paragraph, before it is read. */
export interface EntryText {
  section: SectionKey;
  id: string | null;
  title?: string;
  organisation?: string;
  period?: Period;
  lines: string[];
  /** Picks the terms that are about the applicant, where not all are. */
  ownTerms?: (passage: Passage) => Term[];
}

export interface Fact extends Passage {
  evidence: Evidence;
  /** With what is under way. `terms` and `wording` hold only what is so today. */
  prospects: Wording;
  clauses: () => Wording[];
}

export interface Entry {
  section: SectionKey;
  period?: Period;
  isUnderWay?: boolean;
  facts: Fact[];
  wording: ReadonlySet<string>;
}

/** A profile or a document, read once for any number of requirements. */
export interface Background {
  language: Language;
  entries: Entry[];
  facts: Fact[];
  wording: Wording;
}

/** All that an employer's name tells: "Crane Hotel" shows hotel work, and nothing about cranes. */
const WORKPLACES = `health, care, public, school, university, childcare, hospitality, retail, bank, insurance,
  pharmacy, logistics, library, audit, construction, job centre, kitchen, farming, laboratory, dental,
  law, charity, shipyard, bake, garage, production`.split(/,\s+/);
const PROSE_SECTIONS: SectionKey[] = ['experience', 'summary', 'motivation'];
const LANGUAGE_SAMPLE = 1_000;

function tellsOfWork(term: Term): boolean {
  return term.ids.length + term.parts.length === 0 || WORKPLACES.some((id) => implies(term, id));
}

function readFact(text: string, entry: EntryText, language: Language, heading: string): Fact {
  const passage = readPassage(text, language);
  const isHeading = text === heading;
  const isProse = !isHeading && PROSE_SECTIONS.includes(entry.section);
  const nameFrom = isHeading ? (entry.title?.length ?? 0) : Infinity;
  const own = (entry.ownTerms?.(passage) ?? passage.terms).filter(
    (term) => term.start < nameFrom || (entry.section === 'experience' && tellsOfWork(term)),
  );
  const hedges = hedgesIn(passage.terms);
  const affirmed = own.filter((term) => !hedges.has(term));
  const terms = isProse ? tellingOfOthers(withoutLedWork(affirmed)) : affirmed;
  const wording = passage.terms.every((term, at) => term === terms[at]) ? passage.wording : wordingOf(terms);
  return {
    ...passage,
    terms,
    wording,
    prospects:
      hedges.size === 0
        ? wording
        : wordingOf(own.filter((term) => !hedges.has(term) || hedges.get(term) === 'pending')),
    clauses: once(() =>
      isProse && /[,;]/.test(text)
        ? splitBefore(terms, (term) => opensClause(term) && !/[(:]/.test(term.gap)).map(wordingOf)
        : [wording],
    ),
    evidence: {
      text,
      label: heading && !isHeading ? heading : null,
      section: entry.section,
      entryId: entry.id,
    },
  };
}

/** An education with a start and no end, or an end to come, is not held yet. */
function isUnderWay({ section, period }: EntryText, today: string): boolean {
  if (section !== 'education') return false;
  return period?.endDate ? period.endDate > today : !!period?.startDate;
}

export function readBackground(texts: EntryText[], today: string): Background {
  const sample = texts
    .flatMap((entry) => [entry.title ?? '', ...entry.lines])
    .join('\n')
    .slice(0, LANGUAGE_SAMPLE);
  const language = likelyLanguage(sample, 'en');
  const entries = texts.map((entry): Entry => {
    const heading = headingText([entry.title, entry.organisation]);
    const facts = [heading, ...entry.lines]
      .filter(Boolean)
      .map((text) => readFact(text, entry, language, heading))
      .map((fact): Fact =>
        isUnderWay(entry, today) ? { ...fact, terms: [], wording: new Set(), clauses: () => [] } : fact,
      );
    return {
      section: entry.section,
      period: entry.period,
      isUnderWay: isUnderWay(entry, today),
      facts,
      wording: unionOf(facts),
    };
  });
  return { language, entries, facts: entries.flatMap(({ facts }) => facts), wording: unionOf(entries) };
}

export const EVIDENCE_SECTIONS: ItemSection[] = [
  'skills',
  'certificates',
  'languages',
  'projects',
  'interests',
];

export function itemText(
  section: ItemSection,
  item: { id: string; label: string; detail?: string | null },
): EntryText {
  return { section, id: item.id, lines: [itemFact(section, item).text] };
}

/** In the order in which equally good evidence is preferred. */
export function profileTexts(full: FullProfile): EntryText[] {
  const { profile, experience, education } = full;
  return [
    ...experience.map((job): EntryText => ({
      section: 'experience',
      id: job.id,
      title: job.role,
      organisation: job.employer,
      period: job,
      lines: jobStatements(job).map(({ text }) => text),
    })),
    ...EVIDENCE_SECTIONS.flatMap((section) => itemsIn(section, full).map((item) => itemText(section, item))),
    ...education.map(({ id, degree, institution, ...period }): EntryText => ({
      section: 'education',
      id,
      title: degree,
      organisation: institution,
      period,
      lines: [],
    })),
    ...[profile.headline, ...summaryStatements(full).map(({ text }) => text)].map((line): EntryText => ({
      section: 'summary',
      id: null,
      lines: [line],
    })),
  ];
}
