import { countBy, maxBy, partition, sortBy, windowed } from 'es-toolkit';
import { EMAIL } from '../../../../src/domain/cvImport/text/addresses';
import { headingKind } from '../../../../src/domain/cvImport/text/headings';
import { findPeriod, isDuration } from '../../../../src/domain/cvImport/text/periods';
import { rowsOf, type Span } from './spans';

/** Spans that are read from top to bottom. */
export interface Block {
  spans: Span[];
  place: 'whole' | 'main' | 'side';
}

interface Marked extends Span {
  heading: boolean;
  date: boolean;
}

interface Split {
  left: Marked[];
  right: Marked[];
  hasHeadings: boolean;
}

const MIN_COLUMN_ROWS = 3;
const MAX_GUTTERS = 60;
/** A sidebar's headings may be smaller than the main ones, down to this share. */
const MIN_HEADING_SIZE = 0.78;
/** A side with a greater share of dates is a margin. One that has its own headings may list education. */
const MAX_DATES = { headed: 0.45, unheaded: 0.3 };
/** A column that is narrower than this share of its neighbour is a sidebar. */
const SIDEBAR_WIDTH = 0.8;

function mark(spans: readonly Span[]): Marked[] {
  const named = spans.filter((span) => !span.bullet && !span.text.endsWith(':') && headingKind(span.text));
  const history = named.filter((span) => ['experience', 'education'].includes(headingKind(span.text) ?? ''));
  const model = maxBy(history, ({ size }) => size);
  const headings = new Set(named.filter((span) => !model || span.size > model.size * MIN_HEADING_SIZE));
  return spans.map((span) => {
    const period = span.text.length < 60 ? findPeriod(span.text) : null;
    const date = isDuration(span.text) || (!!period && (period.before + period.after).length < 8);
    return { ...span, heading: headings.has(span), date };
  });
}

function share<Item>(items: readonly Item[], test: (item: Item) => boolean): number {
  return items.filter(test).length / Math.max(items.length, 1);
}

/** The steps at which the file's drawing order changes side. A table changes on every row, true columns once or twice. */
function crossings({ left, right }: Split): Marked[][] {
  const onLeft = new Set<Marked | undefined>(left);
  return windowed(sortBy([...left, ...right], ['order']), 2).filter(
    ([from, to]) => onLeft.has(from) !== onLeft.has(to),
  );
}

/** Whether dates are drawn together with the text beside them on the other side. */
function isTiedByDates(split: Split): boolean {
  return (
    crossings(split).filter((step) => step.some(({ date }) => date) && rowsOf(step).length === 1).length >= 2
  );
}

/** Two texts side by side, and not one text with its dates, labels or headings in a margin. */
function areColumns(split: Split): boolean {
  const [few = [], many = []] = sortBy([split.left, split.right], ['length']);
  const bodies = [few, many].map((side) => side.filter((span) => !span.heading));
  const [rows = 0, otherRows = 0] = bodies.map((body) => rowsOf(body).length);
  if (Math.min(rows, otherRows) < (split.hasHeadings ? 1 : MIN_COLUMN_ROWS) || isTiedByDates(split))
    return false;
  const dates = Math.max(...bodies.map((body) => share(body, (span) => span.date)));
  const isBeside = (span: Marked): boolean =>
    many.some((other) => Math.abs(other.y - span.y) < span.size * 0.25);
  const isDrawnByRow = crossings(split).length > Math.max(3, rows / 2);
  if (split.hasHeadings)
    return dates <= MAX_DATES.headed && !(isDrawnByRow && share(bodies[0] ?? [], isBeside) > 0.75);
  const holdsContact = few.some((span) => EMAIL.test(span.text)) && many.some((span) => span.heading);
  const isDrawnApart = few.some((span) => span.heading) ? !isDrawnByRow : crossings(split).length <= 1;
  return dates <= MAX_DATES.unheaded && (isDrawnApart || (holdsContact && !few.some((span) => span.date)));
}

/** Leaves out the rows at either end that belong to full-width text, with no more than a date or a town on the right. */
function trimmed(band: Marked[][], x: number, hasTextBelow: boolean): Marked[][] {
  const hasHeading = (row: Marked[], onLeft: boolean): boolean =>
    row.some((span) => span.heading && onLeft === span.left < x);
  const isOneColumn = (rows: Marked[][]): boolean => {
    const [dates, others] = partition(
      rows.flat().filter((span) => span.left >= x),
      (span) => span.date,
    );
    return others.length <= dates.length;
  };
  const start = band.findIndex((row) => hasHeading(row, true) && hasHeading(row, false));
  const rows = start > 0 && isOneColumn(band.slice(0, start)) ? band.slice(start) : band;
  const end = rows.findIndex(
    (row, index) => index > 0 && hasHeading(row, true) && isOneColumn(rows.slice(index)),
  );
  return hasTextBelow && end > 0 ? rows.slice(0, end) : rows;
}

/** Just left of where most lines begin. */
function guttersOf(spans: Marked[]): number[] {
  const counts = countBy(spans, (span) => Math.floor(span.left) - 0.5);
  return sortBy(Object.entries(counts), [([, count]) => -count])
    .slice(0, MAX_GUTTERS)
    .map(([x]) => Number(x));
}

/** The runs of rows that no span crosses at `x`, each cut in two there. */
function splitsAt(rows: Marked[][], x: number): Split[] {
  const bands: Marked[][][] = [[]];
  for (const row of rows) {
    if (row.some((span) => span.left < x && span.right > x)) bands.push([]);
    else bands.at(-1)?.push(row);
  }
  return bands.flatMap((band, index) => {
    if (band.length < 2) return [];
    const [left, right] = partition(
      trimmed(band, x, index < bands.length - 1).flat(),
      (span) => span.left < x,
    );
    return [{ left, right, hasHeadings: [left, right].every((side) => side.some((span) => span.heading)) }];
  });
}

function widthOf(spans: readonly Span[]): number {
  return Math.max(...spans.map(({ right }) => right)) - Math.min(...spans.map(({ left }) => left));
}

function cut(spans: Marked[], place: Block['place'], depth: number): Block[] {
  if (spans.length === 0) return [];
  const rows = rowsOf(spans);
  const gutters = depth > 0 ? guttersOf(spans) : [];
  const splits = gutters.flatMap((x) => splitsAt(rows, x)).filter(areColumns);
  const best = maxBy(
    splits,
    (split) =>
      (split.left.length + split.right.length) * (split.hasHeadings ? 2 : 1) - crossings(split).length,
  );
  if (!best) return [{ spans, place }];
  const inside = new Set([...best.left, ...best.right]);
  const top = Math.min(...[...inside].map(({ y }) => y));
  const [above, below] = partition(
    spans.filter((span) => !inside.has(span)),
    ({ y }) => y < top,
  );
  const placeOf = (column: Marked[], other: Marked[]): Block['place'] => {
    if (place !== 'whole' || inside.size < spans.length / 2) return place;
    return widthOf(column) < widthOf(other) * SIDEBAR_WIDTH ? 'side' : 'main';
  };
  return [
    ...cut(above, place, depth - 1),
    ...cut(best.left, placeOf(best.left, best.right), depth - 1),
    ...cut(best.right, placeOf(best.right, best.left), depth - 1),
    ...cut(below, place, depth - 1),
  ];
}

/** Cuts a page into its columns, in reading order. */
export function blocksOf(spans: readonly Span[]): Block[] {
  return cut(mark(spans), 'whole', 3);
}
