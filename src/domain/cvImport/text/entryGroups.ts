import { isHeading, type Row } from './entryRows';
import { datedEntries, hasBothNames, mentions, namesEntry } from './entryStarts';
import { CLEAR_GAP } from './line';
import type { Lexicon } from './vocabulary';

export interface RowGroup {
  heading: Row[];
  details: Row[];
}

const MAX_ROWS_BELOW_DATE = 3;
const RECENT_ROWS = 8;

/** Those of a title and an organisation that both the row and the entry above it name. */
function repeatedNames(row: Row, group: RowGroup, { title, organisation }: Lexicon): RegExp[] {
  return [title, organisation].filter(
    (words) => mentions(row, words) && group.heading.some((other) => mentions(other, words)),
  );
}

/** Whether a row in the style of the section's first begins an entry that has no date. */
function opensUndated(row: Row, next: Row | undefined, group: RowGroup, lexicon: Lexicon): boolean {
  const isFinished = group.details.length > 0 || hasBothNames(group.heading);
  const others = [...group.heading.slice(1), ...group.details.slice(-RECENT_ROWS)];
  const standsOut = others.length > 0 && others.every((other) => other.style !== row.style);
  const isDotted = !!row.style && row.text.includes(' · ') && hasBothNames([row]);
  if (isFinished && (standsOut || isDotted))
    return namesEntry(row, lexicon) || (!next?.period && namesEntry(next, lexicon));

  const repeated = repeatedNames(row, group, lexicon);
  const isSetOff = row.gap > Math.max(0, ...others.map((other) => other.gap)) + CLEAR_GAP;
  if (isSetOff && repeated.length > 0) return !group.heading[0]?.period;
  const isUndated = group.heading.every((other) => !other.period);
  const hasTwoParts = group.heading.flatMap(({ text }) => text.split(', ')).length >= 2;
  return isUndated && hasTwoParts && repeated.some((words) => mentions(group.heading[0], words));
}

export function groupRows(rows: readonly Row[], lexicon: Lexicon): RowGroup[] {
  const anchorByStart = datedEntries(rows, lexicon);
  const groups: RowGroup[] = [];
  let anchor = -1;

  function opensEntry(row: Row, index: number, group: RowGroup): boolean {
    if (anchorByStart.has(index)) return true;
    if (!isHeading(row) || row.indented || row.style !== rows[0]?.style || row.text.includes(':'))
      return false;
    if (repeatedNames(row, group, lexicon).length === 2) return true;
    return index > anchor && opensUndated(row, rows[index + 1], group, lexicon);
  }

  for (const [index, row] of rows.entries()) {
    const group = groups.at(-1);
    if (!group || opensEntry(row, index, group)) {
      anchor = anchorByStart.get(index) ?? Math.max(anchor, index);
      groups.push(isHeading(row) ? { heading: [row], details: [] } : { heading: [], details: [row] });
      continue;
    }
    const followsHeading = group.details.length === 0 && index - anchor <= MAX_ROWS_BELOW_DATE;
    const isPart = index <= anchor || (followsHeading && isHeading(row) && !row.period);
    (isPart ? group.heading : group.details).push(row);
  }
  return groups;
}
