import type { CvContent, CvEntry, CvItem, Line, Source, Traced } from '../../types/content';
import { CV_SECTION_ORDER, type CvSection } from '../pages/sections';
import { citedIds, citedSources } from './evidence';

/** A section, or one entry of it, as the profile had it and as the CV has it. */
export interface Comparison {
  id: string;
  title: string | null;
  before: { source: Source; used: boolean }[];
  after: Line[];
}

function compare(id: string, title: string | null, sources: Source[], after: Line[]): Comparison {
  const used = citedIds(after);
  return { id, title, after, before: sources.map((source) => ({ source, used: used.has(source.id) })) };
}

function asLine({ id, sourceIds, origin }: Traced, texts: (string | null)[], separator: string): Line {
  return { id, sourceIds, origin, text: texts.filter(Boolean).join(separator) };
}

function entryLine(entry: CvEntry): Line {
  return asLine(entry, [entry.title, entry.organisation], ', ');
}

function itemLine(item: CvItem): Line {
  return asLine(item, [item.label, item.detail], ': ');
}

export function compareSection(cv: CvContent, section: CvSection): Comparison[] {
  const own = cv.sources.filter((source) => source.section === section);
  switch (section) {
    case 'summary':
      return [compare(section, null, own, [...(cv.headline ? [cv.headline] : []), ...cv.summary])];
    case 'motivation': {
      // The profile has no motivation, so what it was made from stands before it.
      const madeFrom = citedSources({ sourceIds: [...citedIds(cv.motivation)] }, cv.sources);
      return [compare(section, null, madeFrom, cv.motivation)];
    }
    case 'experience':
      return cv.experience
        .map((entry) => {
          const statements = own.filter(({ entryId, kind }) => entryId === entry.id && kind === 'statement');
          return compare(entry.id, entryLine(entry).text, statements, entry.lines);
        })
        .filter(({ before, after }) => before.length + after.length > 0);
    case 'education':
      return [
        compare(
          section,
          null,
          own,
          cv.education.flatMap((entry) => [entryLine(entry), ...entry.lines]),
        ),
      ];
    default:
      return [compare(section, null, own, cv[section].map(itemLine))];
  }
}

function isPlainCopy({ before, after }: Comparison): boolean {
  return (
    before.length === after.length &&
    after.every(
      ({ origin, sourceIds }, index) => origin === 'copied' && sourceIds[0] === before[index]?.source.id,
    )
  );
}

/** The sections that were reworded, reordered or shortened. */
export function changedSections(cv: CvContent): CvSection[] {
  return CV_SECTION_ORDER.filter((section) => !compareSection(cv, section).every(isPlainCopy));
}
