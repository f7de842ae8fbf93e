import { readEntries } from './entries';
import { headingKind } from './headings';
import { textOf, type Line } from './line';
import { findPeriod } from './periods';
import type { Section } from './sections';
import { DEGREE, JOB_WORDS, SCHOOL, TITLE } from './vocabulary';

const MAX_LINES_ABOVE_DATE = 2;

function kindByContent(lines: readonly Line[]): 'experience' | 'education' | null {
  const entries = readEntries(lines, JOB_WORDS);
  const dated = entries.filter(({ period, title, organisation }) => period?.isRange && title && organisation);
  const jobs = dated.filter(({ title }) => TITLE.test(title) && !DEGREE.test(title)).length;
  const studies = dated.filter(({ title, organisation }) => SCHOOL.test(`${title} ${organisation}`)).length;
  if (Math.max(jobs, studies) * 2 < Math.max(entries.length, 1)) return null;
  return jobs > 0 ? 'experience' : 'education';
}

/** Finds jobs and education by their content, under a heading that is not known or under none. */
export function withUnheadedHistory(sections: readonly Section[]): Section[] {
  const hasJobs = sections.some(({ kind }) => kind === 'experience');
  return sections.flatMap((section) => {
    const { kind, heading, lines } = section;
    if (kind === 'other' && !headingKind(heading)) return { ...section, kind: kindByContent(lines) ?? kind };
    if (hasJobs || !['top', 'contact', 'summary'].includes(kind)) return section;
    const dated = lines.findIndex((line) => findPeriod(textOf(line))?.isRange);
    if (dated < 0) return section;
    const setOff = lines.findLastIndex((line, index) => line.gap >= 0.5 && index <= dated);
    const start = dated - setOff <= MAX_LINES_ABOVE_DATE ? Math.max(setOff, 0) : dated;
    const found = kindByContent(lines.slice(start));
    return found
      ? [
          { ...section, lines: lines.slice(0, start) },
          { kind: found, heading: '', lines: lines.slice(start) },
        ]
      : section;
  });
}
