import { maxBy, range } from 'es-toolkit';
import { isHeading, type Row } from './entryRows';
import type { Lexicon } from './entryNames';
import { CLEAR_GAP } from './line';
import { placeLikelihood } from './places';

export interface RowGroup {
  heading: Row[];
  details: Row[];
}

const MAX_ROWS_ABOVE_DATE = 3;
const MAX_ROWS_BELOW_DATE = 3;
const RECENT_ROWS = 8;

function mentions(row: Row | undefined, words: RegExp): boolean {
  return row?.segments.some((segment) => words.test(segment.text)) ?? false;
}

function namesEntry(row: Row | undefined, lexicon: Lexicon): boolean {
  return mentions(row, lexicon.title) || mentions(row, lexicon.organisation);
}

/** The rows that date an entry. "Dean's list, 2015-2017" under a degree does not. */
function anchorsOf(rows: readonly Row[], lexicon: Lexicon): number[] {
  const first = rows.find((row) => row.period);
  return range(rows.length).filter((index) => {
    const row = rows[index];
    if (!row?.period) return false;
    if (row === first || !row.period.before) return true;
    if (row.period.before.includes(':'))
      return row.style === first?.style && mentions(row, lexicon.organisation);
    const looksAlike = !!first?.period?.before && row.style === first.style;
    const above = first === rows[0] ? undefined : rows[index - rows.findIndex((other) => other.period)];
    const isHeadedAlike = !!above && isHeading(above) && !above.period && above.style === rows[0]?.style;
    return (
      namesEntry(row, lexicon) ||
      (looksAlike && (row.period.isRange || !first.period?.isRange || isHeadedAlike))
    );
  });
}

/** Entries in one section are built alike, so the first one shows how far above its date an entry begins. */
function startOf(
  rows: readonly Row[],
  anchor: number,
  floor: number,
  model: { lead: number; style: string },
): number {
  let top = anchor;
  const isHeadingAt = (index: number): boolean => rows[index] !== undefined && isHeading(rows[index]);
  while (top > floor && anchor - top < MAX_ROWS_ABOVE_DATE && isHeadingAt(top - 1)) top--;
  const candidates = range(top, anchor + 1);
  const gapAt = (index: number): number => rows[index]?.gap ?? 0;
  const score = (index: number): number => {
    const isWidest = candidates.every((other) => other === index || gapAt(index) > gapAt(other) + CLEAR_GAP);
    const looksAlike = rows[index]?.style === model.style;
    return (looksAlike ? 2.5 : 0) + (isWidest ? 2.2 : 0) - Math.abs(anchor - index - model.lead);
  };
  return maxBy(candidates, score) ?? anchor;
}

function hasBothNames(...rows: Row[]): boolean {
  return rows.flatMap((row) => row.segments).filter(({ text }) => placeLikelihood(text) === 'no').length >= 2;
}

function isWholeEntry(row: Row | undefined): boolean {
  return !!row?.period && row.text.startsWith(row.period.written) && hasBothNames(row);
}

function datedStarts(rows: readonly Row[], anchors: number[]): number[] {
  const [first] = anchors;
  if (first === undefined) return [];
  const opensSection = first <= MAX_ROWS_ABOVE_DATE && rows.slice(0, first).every(isHeading);
  // A row above an entry that is whole without it, in a style that the other entries lack, is a subheading.
  const isSubheaded =
    isWholeEntry(rows[first]) && rows.filter(({ style }) => style === rows[0]?.style).length < anchors.length;
  const start = isSubheaded
    ? first
    : opensSection
      ? 0
      : startOf(rows, first, 0, { lead: 1, style: rows[0]?.style ?? '' });
  const model = { lead: first - start, style: rows[start]?.style ?? '' };
  return [
    start,
    ...anchors.slice(1).map((anchor, index) => startOf(rows, anchor, (anchors[index] ?? 0) + 1, model)),
  ];
}

/** An entry with no date begins where a row looks like the section's first and follows a finished entry. */
function opensUndated(
  row: Row,
  next: Row | undefined,
  group: RowGroup,
  rows: readonly Row[],
  lexicon: Lexicon,
): boolean {
  const [first] = rows;
  if (!first || !isHeading(row) || row.indented || row.style !== first.style || row.text.includes(':'))
    return false;
  const others = [...group.heading.slice(1), ...group.details.slice(-RECENT_ROWS)];
  const standsOut = others.length > 0 && others.every((other) => other.style !== row.style);
  const isUndated = group.heading.every((other) => !other.period);
  if (row.style && row.text.includes(' · ') && hasBothNames(row) && hasBothNames(...group.heading))
    return namesEntry(row, lexicon);
  if (standsOut && (group.details.length > 0 || hasBothNames(...group.heading)))
    return namesEntry(row, lexicon) || (!next?.period && namesEntry(next, lexicon));
  const isSetOff = row.gap > Math.max(0, ...others.map((other) => other.gap)) + CLEAR_GAP;
  const repeats = [lexicon.title, lexicon.organisation].filter(
    (words) => mentions(row, words) && group.heading.some((other) => mentions(other, words)),
  );
  if (isUndated && group.heading.flatMap((other) => other.text.split(', ')).length >= 2) {
    if (repeats.some((words) => mentions(group.heading[0], words))) return true;
  }
  return (
    repeats.length > 1 || (isSetOff && ((standsOut && isUndated) || (repeats.length > 0 && !first.period)))
  );
}

export function groupRows(rows: readonly Row[], lexicon: Lexicon): RowGroup[] {
  const anchors = anchorsOf(rows, lexicon);
  const anchorByStart = new Map(
    datedStarts(rows, anchors).map((start, index) => [start, anchors[index] ?? start]),
  );
  const groups: RowGroup[] = [];
  let anchor = -1;
  for (const [index, row] of rows.entries()) {
    const group = groups.at(-1);
    if (
      !group ||
      anchorByStart.has(index) ||
      (index > anchor && opensUndated(row, rows[index + 1], group, rows, lexicon))
    ) {
      anchor = anchorByStart.get(index) ?? index;
      groups.push(isHeading(row) ? { heading: [row], details: [] } : { heading: [], details: [row] });
      continue;
    }
    const followsHeading = group.details.length === 0 && index - anchor <= MAX_ROWS_BELOW_DATE;
    const isPart = index <= anchor || (followsHeading && isHeading(row) && !row.period);
    (isPart ? group.heading : group.details).push(row);
  }
  return groups;
}
