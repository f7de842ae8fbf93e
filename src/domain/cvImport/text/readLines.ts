import { partition, sumBy } from 'es-toolkit';
import type { TextReading } from '../../../types/callables/readCv';
import { LIMITS } from '../../../types/limits';
import type { ProfileDraft } from '../../../types/profile';
import { Refusal } from '../../../types/refusal';
import { finishReading } from '../finish';
import { readContact } from './contact';
import { leftOver, type Found } from './found';
import { readEducation, readJobs } from './history';
import { readItems } from './items';
import { plainText, removeCprAcrossCells, textOf, type Line } from './line';
import { splitSections } from './sections';
import { withUnheadedHistory } from './unheaded';
import { DEGREE, SCHOOL, TITLE } from './vocabulary';

function proseOf(lines: readonly Line[]): string {
  return lines
    .map((line) => (line.gap >= 0.5 || line.cells[0]?.bullet ? '\n' : ' ') + textOf(line))
    .join('')
    .trim();
}

/** A degree at a school is education, also under a heading such as "Experience and education". */
function withStudiesMoved(draft: ProfileDraft): ProfileDraft {
  const [studies, experience] = partition(
    draft.experience,
    ({ role, employer, description, achievements }) =>
      DEGREE.test(role) &&
      !TITLE.test(role) &&
      SCHOOL.test(employer) &&
      !description &&
      achievements.length === 0,
  );
  const education = studies.map(({ role, employer, startDate, endDate }) => ({
    degree: role,
    institution: employer,
    startDate,
    endDate,
  }));
  return { ...draft, experience, education: [...draft.education, ...education] };
}

/** Reads a CV by rule, from lines in reading order. */
export function readLines(sourceLines: readonly Line[]): TextReading {
  const lines = removeCprAcrossCells(sourceLines);
  const text = plainText(lines);
  if (text.length > LIMITS.cvText) throw new Refusal('too_much_text');
  if (sumBy(lines, ({ cells }) => cells.length) === 0) throw new Refusal('empty');
  const [top, body] = partition(
    withUnheadedHistory(splitSections(lines)),
    ({ kind }) => kind === 'top' || kind === 'contact',
  );
  const { profile, items, unplaced } = readContact(
    top.flatMap((section) => section.lines),
    body.flatMap((section) => (section.kind === 'references' ? [] : section.lines)),
  );
  const draft: ProfileDraft = { profile, experience: [], education: [], items };
  for (const { kind, heading, lines: content } of body) {
    const take = <Value>(found: Found<Value>, list: Value[]): string[] => {
      list.push(...found.values);
      return found.unplaced;
    };
    if (kind === 'summary') profile.summary = `${profile.summary}\n${proseOf(content)}`.trim();
    else if (kind === 'experience') unplaced.push(...take(readJobs(content), draft.experience));
    else if (kind === 'education') unplaced.push(...take(readEducation(content), draft.education));
    else if (kind === 'other' || kind === 'references')
      unplaced.push(...(content.length > 0 ? leftOver(heading, content.map(textOf)) : [heading]));
    else if (kind !== 'top' && kind !== 'contact')
      unplaced.push(...leftOver(heading, take(readItems(kind, content, heading), items)));
  }
  return { ...finishReading({ draft: withStudiesMoved(draft), unplaced }), text };
}
