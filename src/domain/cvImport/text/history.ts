import { compact, partition } from 'es-toolkit';
import type { EducationFields, ExperienceFields } from '../../../types/profile';
import { findWebAddress } from './addresses';
import { readEntries, type Entry } from './entries';
import { leftOver, type Found } from './found';
import type { Cell, Line } from './line';
import { isTitle } from './phrases';
import { placeLikelihood, splitOffPlace } from './places';
import { DEGREE, DEPARTMENT, EDUCATION_WORDS, JOB_WORDS, SCHOOL, TITLE } from './vocabulary';
import { wordsOf } from './words';

/** Bullets are achievements. Where there are none, indented paragraphs are, or else several plain ones. */
export function splitDetails(
  details: readonly Pick<Cell, 'text' | 'bullet' | 'indented'>[],
): Pick<ExperienceFields, 'description' | 'achievements'> {
  const mark = (['bullet', 'indented'] as const).find((name) => details.some((detail) => detail[name]));
  const [listed, prose] = partition(details, (detail) => (mark ? detail[mark] : details.length > 1));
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

function covers({ period }: Entry, inner: Entry): boolean {
  const start = inner.period?.startDate ?? '';
  return (
    !period ||
    ((period.startDate ?? '') <= start &&
      (!period.endDate || start < period.endDate || (period.isRange && !inner.organisation)))
  );
}

/** Splits "Sygeplejerske, Medicinsk Afdeling" into the role and the department or town. */
function splitOffWorkplace(title: string): { role: string; workplace: string } {
  const [role = '', ...rest] = title.split(', ');
  const workplace = rest.join(', ');
  const isWorkplace =
    (DEPARTMENT.test(workplace) || placeLikelihood(workplace) === 'yes') && !TITLE.test(workplace);
  return isWorkplace ? { role, workplace } : { role: title, workplace: '' };
}

export function readJobs(lines: readonly Line[]): Found<ExperienceFields> {
  const found: Found<ExperienceFields> = { values: [], unplaced: [] };
  const entries = readEntries(lines, JOB_WORDS);
  let sharedEmployer: string = '';
  for (const [index, entry] of entries.entries()) {
    const { period } = entry;
    const [title, organisation]: [string, string] =
      sharedEmployer && entry.titleAlone ? [entry.titleAlone, ''] : [entry.title, entry.organisation];
    const next = entries[index + 1];
    const onlyName = title && organisation ? '' : title || organisation;
    if (onlyName && !TITLE.test(title) && next?.titleAlone && covers(entry, next)) {
      // An employer that heads several roles.
      sharedEmployer = onlyName;
      found.unplaced.push(...leftOver(onlyName, allText(entry).slice(1)));
    } else if ((title && organisation) || (onlyName && (period || entry.details.length > 0))) {
      if (organisation) sharedEmployer = entry.leadsWithOrganisation ? organisation : '';
      const employer = organisation || sharedEmployer;
      const { name, rest } = entry.isExact ? { name: employer, rest: '' } : splitOffPlace(employer);
      const [links, details] = partition(entry.details, ({ text }) => findWebAddress(text) === text);
      const dates = { startDate: period?.startDate ?? null, endDate: period?.endDate ?? null };
      const { role, workplace } = entry.isExact ? { role: title, workplace: '' } : splitOffWorkplace(title);
      found.values.push({ role, employer: name, ...dates, ...splitDetails(details) });
      found.unplaced.push(
        ...leftOver(name || title, [workplace, rest, ...entry.extras, ...links.map(({ text }) => text)]),
      );
    } else found.unplaced.push(...leftOver('', [organisation, ...allText(entry)]));
  }
  return found;
}

function splitSchool(text: string): { name: string; rest: string } {
  const pieces = text.split(', ');
  const name = pieces.find((piece) => /universit/i.test(piece)) ?? pieces.find((piece) => SCHOOL.test(piece));
  return name ? { name, rest: pieces.filter((piece) => piece !== name).join(', ') } : splitOffPlace(text);
}

/** A degree that is set as a detail under its school. A vocational one goes by the name of its trade. */
function findListedDegree({ details }: Entry): string {
  const isDegree = (text: string): boolean => DEGREE.test(wordsOf(text)[0] ?? '') || isTitle(text);
  return details.slice(0, 2).find(({ text }) => isDegree(text))?.text ?? '';
}

export function readEducation(lines: readonly Line[]): Found<EducationFields> {
  const found: Found<EducationFields> = { values: [], unplaced: [] };
  const entries = readEntries(lines, EDUCATION_WORDS);
  let sharedSchool = '';
  for (const entry of entries) {
    const { organisation, period } = entry;
    const title = entry.title || findListedDegree(entry);
    const isNamed = DEGREE.test(title) || SCHOOL.test(organisation) || (title && organisation);
    if (!isNamed && !(period && (title || organisation))) {
      found.unplaced.push(...leftOver('', [organisation, ...allText(entry)]));
      continue;
    }
    if (organisation) sharedSchool = entry.leadsWithOrganisation ? organisation : '';
    const school = organisation || sharedSchool;
    const { name, rest } = entry.isExact ? { name: school, rest: '' } : splitSchool(school);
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
    found.unplaced.push(
      ...leftOver(
        name || title,
        notes.filter((text) => text !== title),
      ),
    );
  }
  return found;
}
