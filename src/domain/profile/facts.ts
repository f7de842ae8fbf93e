import type { Language } from '../../types/common';
import { ITEM_SECTIONS, type ItemSection, type Source } from '../../types/content';
import type { EducationEntry, ExperienceEntry, FullProfile, ProfileItem } from '../../types/profile';
import { formatPeriod } from '../dates/format';
import { redactCpr } from '../privacy/redact';
import { saysSomething, shortSentences, tidy } from '../text/sentences';

/** A piece of the profile that a line can cite. The writer, the Editor and the match all cut the profile here. */
export interface ProfileFact extends Omit<Source, 'id'> {
  /** What its text is made of: role, employer and period; an item's label and detail; or one sentence. */
  parts: string[];
}
type Where = Pick<Source, 'section' | 'entryId' | 'label'>;
type Item = Pick<ProfileItem, 'id' | 'label' | 'detail'>;

export const ITEM_SECTION_KEYS = Object.keys(ITEM_SECTIONS) as ItemSection[];

const IN_SUMMARY: Where = { section: 'summary', entryId: null, label: null };

export function headingText(parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}

function heading(where: Where, written: string[]): ProfileFact {
  const parts = written.map(tidy);
  return { ...where, kind: 'heading', parts, text: headingText(parts) };
}

function statements(where: Where, sentences: string[]): ProfileFact[] {
  return sentences
    .map((sentence) => redactCpr(tidy(sentence)))
    .filter(saysSomething)
    .map((text) => ({ ...where, kind: 'statement', parts: [text], text }));
}

export function namesOf(entry: ExperienceEntry | EducationEntry): [title: string, organisation: string] {
  return 'role' in entry ? [entry.role, entry.employer] : [entry.degree, entry.institution];
}

function placeOf(entry: ExperienceEntry | EducationEntry): Where {
  const section = 'role' in entry ? 'experience' : 'education';
  return { section, entryId: entry.id, label: headingText(namesOf(entry).map(tidy)) };
}

export function entryHeading(entry: ExperienceEntry | EducationEntry, language: Language): ProfileFact {
  return heading(placeOf(entry), [...namesOf(entry), formatPeriod(entry, language)]);
}

export function jobStatements(job: ExperienceEntry): ProfileFact[] {
  return statements(placeOf(job), [...shortSentences(job.description), ...job.achievements]);
}

export function summaryStatements({ profile }: FullProfile): ProfileFact[] {
  return statements(IN_SUMMARY, shortSentences(profile.summary));
}

export function itemsIn(section: ItemSection, { items }: FullProfile): ProfileItem[] {
  return items.filter(({ kind }) => kind === ITEM_SECTIONS[section]);
}

export function itemFact(section: ItemSection, { id, label, detail }: Item): ProfileFact {
  const parts = [label, detail ?? ''].map(tidy).filter(Boolean);
  return { section, entryId: id, label, kind: 'statement', parts, text: parts.join(': ') };
}

/** `language` words the periods in the headings. */
export function profileFacts(full: FullProfile, language: Language): ProfileFact[] {
  return [
    ...[heading(IN_SUMMARY, [full.profile.headline])].filter(({ text }) => text),
    ...summaryStatements(full),
    ...full.experience.flatMap((job) => [entryHeading(job, language), ...jobStatements(job)]),
    ...full.education.map((entry) => entryHeading(entry, language)),
    ...ITEM_SECTION_KEYS.flatMap((section) => itemsIn(section, full).map((item) => itemFact(section, item))),
  ];
}
