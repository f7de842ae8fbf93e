import { compact, partition } from 'es-toolkit';
import type { EducationFields, ExperienceFields } from '../../../types/profile';
import { readEntries, type Entry } from './entries';
import { EDUCATION_WORDS, JOB_WORDS } from './entryNames';
import type { Cell, Line } from './line';
import { placeLikelihood, splitOffPlace } from './places';
import { SCHOOL, TITLE } from './vocabulary';
import { wordsOf } from './words';

export interface Found<Value> {
  values: Value[];
  unplaced: string[];
}

/** Leftovers are shown with the name of the entry that they stood under. */
export function leftOver(owner: string, texts: readonly string[]): string[] {
  const text = compact(texts).join(' · ');
  return text ? [compact([owner, text]).join(': ')] : [];
}

/** Bullets are achievements. So are several plain paragraphs: many PDFs draw their bullets instead of writing them. */
export function splitDetails(
  details: readonly Pick<Cell, 'text' | 'bullet'>[],
): Pick<ExperienceFields, 'description' | 'achievements'> {
  const isPlainList = details.length > 1 && details.every(({ bullet }) => !bullet);
  const [listed, prose] = partition(details, ({ bullet }) => bullet || isPlainList);
  return {
    description: prose.map(({ text }) => text).join('\n'),
    achievements: listed.map(({ text }) => text),
  };
}

function periodText({ period }: Entry): string {
  return period ? compact([period.startDate, period.isRange && period.endDate]).join(' - ') : '';
}

function allText(entry: Entry): string[] {
  return [entry.title, periodText(entry), ...entry.extras, ...entry.details.map(({ text }) => text)];
}

export function readJobs(lines: readonly Line[]): Found<ExperienceFields> {
  const found: Found<ExperienceFields> = { values: [], unplaced: [] };
  const entries = readEntries(lines, JOB_WORDS);
  let sharedEmployer = '';
  for (const [index, entry] of entries.entries()) {
    const { title, organisation, period } = entry;
    const next = entries[index + 1];
    const onlyName = title && organisation ? '' : title || organisation;
    if (onlyName && !TITLE.test(title) && next?.title && !next.organisation) {
      // An employer that heads several roles.
      sharedEmployer = onlyName;
      found.unplaced.push(...leftOver(onlyName, allText(entry).slice(1)));
    } else if ((title && organisation) || (onlyName && (period || entry.details.length > 0))) {
      if (organisation) sharedEmployer = entry.leadsWithOrganisation ? organisation : '';
      const { name, place } = splitOffPlace(organisation || sharedEmployer);
      const dates = { startDate: period?.startDate ?? null, endDate: period?.endDate ?? null };
      found.values.push({ role: title, employer: name, ...dates, ...splitDetails(entry.details) });
      found.unplaced.push(...leftOver(name || title, [place, ...entry.extras]));
    } else found.unplaced.push(...leftOver(organisation, allText(entry)));
  }
  return found;
}

function splitSchool(text: string): { name: string; rest: string } {
  const pieces = text.split(', ');
  const end = pieces.findLastIndex((piece) => SCHOOL.test(piece)) + 1;
  if (end > 0) return { name: pieces.slice(0, end).join(', '), rest: pieces.slice(end).join(', ') };
  const { name, place } = splitOffPlace(text);
  return { name, rest: place };
}

export function readEducation(lines: readonly Line[]): Found<EducationFields> {
  const found: Found<EducationFields> = { values: [], unplaced: [] };
  for (const entry of readEntries(lines, EDUCATION_WORDS)) {
    const { title, organisation, period } = entry;
    const isNamed = EDUCATION_WORDS.title.test(title) || SCHOOL.test(organisation) || (title && organisation);
    if (!isNamed && !(period && (title || organisation))) {
      found.unplaced.push(...leftOver(organisation, allText(entry)));
      continue;
    }
    const { name, rest } = splitSchool(organisation);
    const extras = compact([rest, ...entry.extras]);
    // A bare "BSc" has its subject elsewhere in the heading.
    const isBare = wordsOf(title).length === 1 && /^(?:[bm]|ph)[\p{L}.]{1,7}$/iu.test(title);
    const subject = isBare
      ? extras.find((text) => placeLikelihood(text) === 'no' && !/\d/.test(text))
      : undefined;
    found.values.push({
      institution: name,
      degree: compact([title, subject]).join(', '),
      startDate: period?.isRange ? period.startDate : null,
      endDate: period?.endDate ?? null,
    });
    const notes = [...extras.filter((text) => text !== subject), ...entry.details.map(({ text }) => text)];
    found.unplaced.push(...leftOver(name || title, notes));
  }
  return found;
}
