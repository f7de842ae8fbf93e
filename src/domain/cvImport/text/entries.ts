import { sumBy } from 'es-toolkit';
import { groupRows, type RowGroup } from './entryGroups';
import { nameEntry, type Lexicon } from './entryNames';
import { rowsOf, type Row, type Segment } from './entryRows';
import type { Line } from './line';
import type { FoundPeriod } from './periods';
import { placeLikelihood } from './places';

/** A job or an education as the CV gives it. */
export interface Entry {
  title: string;
  organisation: string;
  period: FoundPeriod | null;
  /** What else its heading says, such as a town. */
  extras: string[];
  details: Row[];
  /** The organisation has the first row to itself, so later titles may stand under it too. */
  leadsWithOrganisation: boolean;
}

function segmentsOf({ heading }: RowGroup): Segment[] {
  return heading.flatMap((row) => row.segments);
}

/** Only headings that read the same whichever order is assumed have a say. */
function usualOrder(groups: RowGroup[], lexicon: Lexicon): number {
  const votes = sumBy(groups.slice(0, 12), (group) =>
    sumBy([1, -1], (assumed) => nameEntry(segmentsOf(group), lexicon, assumed).order),
  );
  return votes < 0 ? -1 : 1;
}

function entryOf(group: RowGroup, lexicon: Lexicon, order: number): Entry {
  const { title, organisation, used, order: found } = nameEntry(segmentsOf(group), lexicon, order);
  const belongs = (segment: Segment): boolean =>
    used.includes(segment) || placeLikelihood(segment.text) !== 'no';
  const length = group.heading.findLastIndex((row) => row.period || row.segments.some(belongs)) + 1;
  const heading = group.heading.slice(0, length);
  return {
    title,
    organisation,
    period: heading.find((row) => row.period)?.period ?? null,
    extras: heading
      .flatMap((row) => row.segments.filter((segment) => !used.includes(segment)))
      .map(({ text }) => text),
    details: [...group.heading.slice(length), ...group.details],
    leadsWithOrganisation: found < 0 && !heading[0]?.text.includes(title),
  };
}

export function readEntries(lines: readonly Line[], lexicon: Lexicon): Entry[] {
  const groups = groupRows(rowsOf(lines), lexicon);
  const order = usualOrder(groups, lexicon);
  return groups.map((group) => entryOf(group, lexicon, order));
}
