import { sumBy } from 'es-toolkit';
import { withDottedNames } from './dottedEntries';
import { groupRows, type RowGroup } from './entryGroups';
import { segmentsOf, withHeadingsSettled } from './entryHeadings';
import { nameEntry } from './entryNames';
import { rowsOf, type Row, type Segment } from './entryRows';
import type { Line } from './line';
import type { FoundPeriod } from './periods';
import { placeLikelihood } from './places';
import type { Lexicon } from './vocabulary';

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
  /** The title as it reads if the organisation is named further up, as in "Manager, Logistics". */
  titleAlone: string;
  /** The organisation fills a field of its own, as in Lapel's documents, so its commas are part of it. */
  isExact: boolean;
}

const FORCED_ORDER = 2.5;
const MAX_VOTERS = 12;

/** The order in which the section's headings read best, taken together. No one heading can outvote the rest. */
function usualOrder(groups: RowGroup[], lexicon: Lexicon): number {
  const total = (order: number): number =>
    sumBy(groups.slice(0, MAX_VOTERS), (group) => nameEntry(segmentsOf(group), lexicon, order).score);
  return total(-FORCED_ORDER) > total(FORCED_ORDER) + 0.2 ? -1 : 1;
}

/** A dash parts two fields more often than not, but what is left over after one belongs to the title. */
function withDashedEnding(title: string, heading: Row[], extras: string[]): string {
  const endings = extras.slice(0, 3).filter((text) => placeLikelihood(text) === 'no');
  const spellings = endings.flatMap((ending) => [`${title} - ${ending}`, `${title} – ${ending}`]);
  return (title && spellings.find((whole) => heading.some((row) => row.text.includes(whole)))) || title;
}

function entryOf(group: RowGroup, lexicon: Lexicon, order: number): Entry {
  const naming = nameEntry(segmentsOf(group), lexicon, order);
  const { organisation, used } = naming;
  const belongs = (segment: Segment): boolean =>
    used.includes(segment) || placeLikelihood(segment.text) !== 'no';
  const length = group.heading.findLastIndex((row) => row.period || row.segments.some(belongs)) + 1;
  const heading = group.heading.slice(0, length);
  const extras = heading
    .flatMap((row) => row.segments.filter((segment) => !used.includes(segment)))
    .map(({ text }) => text);
  const title = withDashedEnding(naming.title, heading, extras);
  return {
    title,
    organisation,
    period: heading.find((row) => row.period)?.period ?? null,
    extras: extras.filter((text) => !title.endsWith(text)),
    details: [...group.heading.slice(length), ...group.details].filter(({ text }) => text),
    leadsWithOrganisation:
      naming.order < 0 && !heading.find((row) => row.segments.length > 0)?.text.includes(title),
    titleAlone:
      used.length === 1 && title && !lexicon.organisation.test(organisation)
        ? (organisation && used[0]?.text) || title
        : '',
    isExact: false,
  };
}

export function readEntries(lines: readonly Line[], lexicon: Lexicon): Entry[] {
  const groups = withHeadingsSettled(groupRows(rowsOf(lines), lexicon), lexicon);
  const order = usualOrder(groups, lexicon);
  return withDottedNames(
    groups.map((group) => entryOf(group, lexicon, order)),
    groups,
  );
}
