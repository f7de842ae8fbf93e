import { chunk } from 'es-toolkit';
import { formatPeriod } from '../../../../src/domain/dates/format';
import { redactCpr } from '../../../../src/domain/privacy/redact';
import { detectLanguage } from '../../../../src/domain/text/language';
import { splitSentences } from '../../../../src/domain/text/sentences';
import type { Choices } from '../../../../src/types/choices';
import type { Period } from '../../../../src/types/common';
import { ITEM_SECTIONS, type ItemSection, type Source } from '../../../../src/types/content';
import type { FullProfile } from '../../../../src/types/profile';

export interface Fact extends Source {
  /** What its text is made of: role, employer and period; an item's label and detail; or one sentence. */
  parts: string[];
  /** It may be in another language than the document, and so cannot stand there as it is. */
  foreign: boolean;
}
type Unnumbered = Omit<Fact, 'id'>;

export const ITEM_SECTION_KEYS = Object.keys(ITEM_SECTIONS) as ItemSection[];

const MOST_WORDS_IN_FACT = 80;
/** A shorter text is taken to be in the language of the whole profile. */
const CHARACTERS_TO_TELL_LANGUAGE = 60;

export function tidy(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

function saysSomething(text: string): boolean {
  return /[\p{L}\d]/u.test(text);
}

/** Sentences, with a text that runs on without full stops cut into pieces. */
export function shortSentences(text: string): string[] {
  return splitSentences(text)
    .flatMap((sentence) => chunk(tidy(sentence).split(' '), MOST_WORDS_IN_FACT))
    .map((words) => words.join(' '))
    .filter(saysSomething);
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
  const profileLanguage = detectLanguage(profileText(full));

  function isForeign(text: string): boolean {
    const own = text.length >= CHARACTERS_TO_TELL_LANGUAGE ? detectLanguage(text) : null;
    return (own ?? profileLanguage) !== language;
  }

  function passage(
    where: Pick<Fact, 'section' | 'entryId' | 'label'>,
    heading: string[],
    sentences: string[],
  ): Unnumbered[] {
    const shared = { ...where, foreign: isForeign(sentences.join(' ')) };
    const parts = heading.map(tidy);
    const statements = sentences.map((sentence) => redactCpr(tidy(sentence))).filter(saysSomething);
    return [
      { ...shared, kind: 'heading', parts, text: parts.filter(Boolean).join(', ') },
      ...statements.map((text) => ({ ...shared, kind: 'statement' as const, parts: [text], text })),
    ];
  }

  function history(
    section: 'experience' | 'education',
    entry: Period & { id: string },
    names: string[],
    sentences: string[],
  ): Unnumbered[] {
    const label = names.map(tidy).filter(Boolean).join(', ');
    return passage(
      { section, entryId: entry.id, label },
      [...names, formatPeriod(entry, language)],
      sentences,
    );
  }

  function items(section: ItemSection): Unnumbered[] {
    return full.items
      .filter((item) => item.kind === ITEM_SECTIONS[section])
      .map(({ id, label, detail }) => {
        const parts = [label, detail ?? ''].map(tidy).filter(Boolean);
        const text = parts.join(': ');
        return { section, entryId: id, label, kind: 'statement', parts, text, foreign: isForeign(text) };
      });
  }

  const { headline, summary } = full.profile;
  const counts = { heading: 0, statement: 0 };
  return [
    ...passage(
      { section: 'summary', entryId: null, label: null },
      [headline],
      shortSentences(summary),
    ).filter((fact) => fact.text),
    ...full.experience.flatMap((job) =>
      history(
        'experience',
        job,
        [job.role, job.employer],
        [...shortSentences(job.description), ...job.achievements],
      ),
    ),
    ...full.education.flatMap((entry) => history('education', entry, [entry.degree, entry.institution], [])),
    ...ITEM_SECTION_KEYS.flatMap(items),
  ]
    .filter((fact) => sections.some((section) => section === fact.section))
    .map((fact) => ({ ...fact, id: `${fact.kind === 'heading' ? 'h' : 'f'}${++counts[fact.kind]}` }));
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
