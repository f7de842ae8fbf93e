import { partition } from 'es-toolkit';
import type { CvContent, CvEntry, Line, Source, Traced } from '../../types/content';
import { CV_SECTION_ORDER, type CvSection } from '../pages/sections';
import { headingText, itemFact } from '../profile/facts';
import { citedIds, citedSources, standingOf } from './evidence';

/** A section, or one entry of it, as the profile had it and as the CV has it. */
export interface Comparison {
  id: string;
  title: string | null;
  rewordings: { before: Source[]; after: Line }[];
  /** In the profile's own words. */
  kept: Line[];
  unused: Source[];
}

function asLine({ id, sourceIds, origin }: Traced, text: string): Line {
  return { id, sourceIds, origin, text };
}

function entryLine(entry: CvEntry): Line {
  return asLine(entry, headingText([entry.title, entry.organisation]));
}

function linesOf(cv: CvContent, section: Exclude<CvSection, 'experience'>): Line[] {
  if (section === 'summary') return [...(cv.headline ? [cv.headline] : []), ...cv.summary];
  if (section === 'motivation') return cv.motivation;
  if (section === 'education') return cv.education.flatMap((entry) => [entryLine(entry), ...entry.lines]);
  return cv[section].map((item) => asLine(item, itemFact(section, item).text));
}

export function compareSection(cv: CvContent, section: CvSection): Comparison[] {
  function compare(id: string, title: string | null, available: Source[], lines: Line[]): Comparison {
    const [kept, reworded] = partition(lines, (line) => standingOf(line) === 'copied');
    const used = citedIds(lines);
    return {
      id,
      title,
      rewordings: reworded.map((after) => ({ before: citedSources(after, cv.sources), after })),
      kept,
      unused: available.filter((source) => !used.has(source.id)),
    };
  }

  const own = cv.sources.filter((source) => source.section === section);
  if (section !== 'experience') return [compare(section, null, own, linesOf(cv, section))];
  return cv.experience.map((entry) => {
    const heading = entryLine(entry);
    const statements = own.filter(({ entryId, kind }) => entryId === entry.id && kind === 'statement');
    const lines = entry.origin === 'copied' ? entry.lines : [heading, ...entry.lines];
    return compare(entry.id, heading.text, statements, lines);
  });
}

/** The sections in which something was reworded or not used. */
export function changedSections(cv: CvContent): CvSection[] {
  return CV_SECTION_ORDER.filter((section) =>
    compareSection(cv, section).some(({ rewordings, unused }) => rewordings.length + unused.length > 0),
  );
}
