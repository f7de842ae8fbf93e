import { maxBy, range } from 'es-toolkit';
import { isHeading, type Row } from './entryRows';
import { CLEAR_GAP } from './line';
import { placeLikelihood } from './places';
import type { Lexicon } from './vocabulary';

/** What the section's first entry shows of the others: its first row's style, and how many rows stand above its date. */
interface Pattern {
  style: string;
  lead: number;
}

const MAX_LEAD = 3;
const FIELD_SEPARATOR = /[,(|·–]| (?:-|at|hos|ved|på|fra) /i;

export function mentions(row: Row | undefined, words: RegExp): boolean {
  return row?.segments.some((segment) => words.test(segment.text)) ?? false;
}

export function namesEntry(row: Row | undefined, lexicon: Lexicon): boolean {
  return mentions(row, lexicon.title) || mentions(row, lexicon.organisation);
}

export function hasBothNames(rows: readonly Row[]): boolean {
  return rows.flatMap((row) => row.segments).filter(({ text }) => placeLikelihood(text) === 'no').length >= 2;
}

/** A detail that ends in a date, such as "Årets sælger 2022", is set unlike the section's first dated row. */
function isDatedDetail(row: Row, first: Row): boolean {
  if (row.period?.isRange) return false;
  if (row.indented && !first.indented) return true;
  const isSetAlike = !!first.period?.before && row.style === first.style;
  return !isSetAlike && row.segments.length === 1 && !FIELD_SEPARATOR.test(row.text);
}

/** The rows that date an entry. "Dean's list, 2015-2017" under a degree does not. */
function anchorsOf(rows: readonly Row[], lexicon: Lexicon): number[] {
  const lead = rows.findIndex((row) => row.period);
  const first = rows[lead];
  return range(rows.length).filter((index) => {
    const [row, top] = [rows[index], rows[index - lead]];
    if (!row?.period || !first?.period) return false;
    if (row === first || !row.period.before) return true;
    if (isDatedDetail(row, first)) return false;
    if (row.period.before.includes(':') && !first.period.before.includes(':'))
      return row.style === first.style && mentions(row, lexicon.organisation);
    if (namesEntry(row, lexicon)) return true;
    if (!first.period.before || row.style !== first.style) return false;
    const isHeadedAlike = !!top && isHeading(top) && !top.period && top.style === rows[0]?.style;
    return (
      row.period.isRange || !first.period.isRange || isHeadedAlike || (!!row.style && hasBothNames([row]))
    );
  });
}

function startOf(rows: readonly Row[], anchor: number, floor: number, pattern: Pattern): number {
  const from = Math.max(floor, anchor - MAX_LEAD);
  const candidates = range(
    from + rows.slice(from, anchor).findLastIndex((row) => !isHeading(row)) + 1,
    anchor + 1,
  );
  const gapAt = (index: number): number => rows[index]?.gap ?? 0;
  const score = (index: number): number => {
    const isWidest = candidates.every((other) => other === index || gapAt(index) > gapAt(other) + CLEAR_GAP);
    const looksAlike = rows[index]?.style === pattern.style;
    return (looksAlike ? 2.5 : 0) + (isWidest ? 2.2 : 0) - Math.abs(anchor - index - pattern.lead);
  };
  return maxBy(candidates, score) ?? anchor;
}

/** A first row in a style that most entries lack, above an entry that is whole without it. */
function opensWithSubheading(rows: readonly Row[], anchor: number, entries: number): boolean {
  const rest = rows.slice(1, anchor + 1);
  const dated = rows[anchor];
  const isWhole =
    hasBothNames(rest) &&
    (rest.filter((row) => row.segments.length > 0).length > 1 ||
      !!dated?.text.startsWith(dated.period?.written ?? ''));
  return isWhole && rows.filter(({ style }) => style === rows[0]?.style).length < entries;
}

/** For each dated entry, the index of its first row and that of the row with its date. */
export function datedEntries(rows: readonly Row[], lexicon: Lexicon): Map<number, number> {
  const anchors = anchorsOf(rows, lexicon);
  const [first] = anchors;
  if (first === undefined) return new Map();
  const opensSection = first <= MAX_LEAD && rows.slice(0, first).every(isHeading);
  const top = opensWithSubheading(rows, first, anchors.length) ? 1 : 0;
  const start = opensSection ? top : startOf(rows, first, 0, { lead: 1, style: rows[0]?.style ?? '' });
  const pattern = { lead: first - start, style: rows[start]?.style ?? '' };
  return new Map(
    anchors.map((anchor, index) => [
      index === 0 ? start : startOf(rows, anchor, (anchors[index - 1] ?? 0) + 1, pattern),
      anchor,
    ]),
  );
}
