import { groupBy, maxBy, sumBy } from 'es-toolkit';
import { headingKind } from '../../../../src/domain/cvImport/text/headings';
import { cellOf, lineOf, tidy, type Cell, type Line } from '../../../../src/domain/cvImport/text/line';
import { findPeriod, isBrokenPeriod, isPeriod } from '../../../../src/domain/cvImport/text/periods';
import { joinWrapped } from '../../../../src/domain/cvImport/text/wrapping';
import { rowsOf, styleOf, type Span } from './spans';
import {
  continuesAddress,
  continuesAtMonth,
  continuesHeading,
  continuesLabel,
  continuesText,
  type Paragraph,
} from './wraps';

// Distances, as shares of the font size.
const PLAIN_LEADING = 1.2;
const MAX_LEADING = 1.85;
const MAX_INDENT = 4;
const USUAL_GUTTER = 2;

const LONGEST_PERIOD = 60;
const MIN_TABLE_CELLS = 3;

/** The right margin for a span: where the longest line that starts about there ends, short of anything beside it. */
function edgeOf(span: Span, beside: Span | undefined, spans: readonly Span[]): number {
  const edge = spans.reduce((far, other) => (other.left < span.right ? Math.max(far, other.right) : far), 0);
  return beside ? Math.min(edge, beside.left - span.size * USUAL_GUTTER) : edge;
}

/** For each style, the tightest spacing between two lines, which is that of a paragraph's own lines. */
function leadingsOf(rows: Span[][]): Map<string, number> {
  const leadings = new Map<string, number>();
  for (const [index, row] of rows.entries()) {
    for (const span of row) {
      const above = rows[index - 1]?.find(
        (other) => other.size === span.size && other.right > span.left && other.left < span.right,
      );
      const spacing = above ? (span.y - above.y) / span.size : 0;
      if (spacing >= 1)
        leadings.set(styleOf(span), Math.min(spacing, leadings.get(styleOf(span)) ?? MAX_LEADING));
    }
  }
  return leadings;
}

function wrapOnto(open: Paragraph[], span: Span): boolean {
  const near = open.filter(({ last }) => span.y > last.y + 1 && span.y - last.y <= MAX_LEADING * span.size);
  const whole = near.find(
    (paragraph) =>
      isBrokenPeriod(tidy(paragraph.runs.join(' ').slice(-LONGEST_PERIOD)), span.text) ||
      continuesHeading(paragraph, span) ||
      continuesAtMonth(paragraph, span) ||
      continuesLabel(paragraph, span),
  );
  const above =
    whole ??
    near.findLast(
      ({ last }) => last.left < span.right && last.right > span.left && span.left > last.left - span.size * 3,
    );
  if (!above) return false;
  const isAddress = continuesAddress(above, span);
  if (!whole && !isAddress && !continuesText(above, span)) return false;
  const [head = '', ...rest] = span.runs;
  const tail = above.runs.pop() ?? '';
  above.runs.push(isAddress ? tail + head : joinWrapped(tail, head), ...rest);
  above.last = span;
  return true;
}

/** The paragraphs that stay open at `datedRow`. A new period ends the cells that stood beside the previous one. */
function closePreviousEntry(open: Paragraph[], datedRow: readonly Span[]): Paragraph[] {
  const continuesPeriod = open.some((paragraph) =>
    datedRow.some(
      (span) => isBrokenPeriod(paragraph.last.text, span.text) || continuesAtMonth(paragraph, span),
    ),
  );
  if (continuesPeriod) return open;
  const hasRange = datedRow.some(({ text }) => findPeriod(text)?.isRange);
  return open.filter(({ inTable, isBesidePeriod }) => !inTable && !(hasRange && isBesidePeriod));
}

/** Where a list's bullets are images or missing, only the indent tells of them. */
function indentedSpans(rows: Span[][]): Set<Span> {
  const indented = new Set<Span>();
  let flushRow: Span[] = [];
  for (const row of rows) {
    const [span] = row;
    if (!span) continue;
    const flush = flushRow.findLast(({ left, text }) => left <= span.left + 1 && !headingKind(text));
    const indent = flush ? (span.left - flush.left) / span.size : 0;
    if (indent > 0.5 && indent < MAX_INDENT) indented.add(span);
    else flushRow = row;
  }
  return indented;
}

/** Turns one column into lines, with each wrapped paragraph joined onto the line where it begins. */
export function linesOf(spans: readonly Span[]): Line[] {
  const rows = rowsOf(spans);
  const leadings = leadingsOf(rows);
  const [bodyStyle] =
    maxBy(Object.entries(groupBy(spans, styleOf)), ([, set]) => sumBy(set, ({ text }) => text.length)) ?? [];
  const laidOut: { paragraphs: Paragraph[]; gap: number }[] = [];
  let open: Paragraph[] = [];
  let previousY: number | undefined;
  for (const row of rows) {
    const { y = 0, size = 1 } = row[0] ?? {};
    open = open.filter(({ last }) => y - last.y <= 2 * MAX_LEADING * last.size);
    const isDated = row.some(({ text }) => isPeriod(text));
    if (isDated) open = closePreviousEntry(open, row);
    const paragraphs = row.flatMap((span, index): Paragraph[] => {
      if (wrapOnto(open, span)) return [];
      const inTable = isDated && row.length >= MIN_TABLE_CELLS;
      const column =
        inTable && index === row.length - 1
          ? spans.filter(({ left }) => Math.abs(left - span.left) < 1)
          : spans;
      const look = {
        leading: leadings.get(styleOf(span)) ?? PLAIN_LEADING,
        standsOut: styleOf(span) !== bodyStyle,
      };
      return [
        {
          first: span,
          last: span,
          runs: [...span.runs],
          edge: edgeOf(span, row[index + 1], column),
          inTable,
          isBesidePeriod: isDated,
          ...look,
        },
      ];
    });
    laidOut.push({
      paragraphs,
      gap: previousY === undefined ? 0.5 : Math.max((y - previousY) / size / PLAIN_LEADING - 1, 0),
    });
    open.push(...paragraphs);
    previousY = y;
  }
  const indented = indentedSpans(laidOut.map(({ paragraphs }) => paragraphs.map(({ first }) => first)));
  const toCell = ({ first, runs }: Paragraph): Cell =>
    cellOf(runs, { style: styleOf(first), size: first.size, indented: indented.has(first) });
  return laidOut.flatMap(({ paragraphs, gap }) => lineOf(paragraphs.map(toCell), gap));
}
