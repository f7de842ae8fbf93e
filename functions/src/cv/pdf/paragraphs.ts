import { EMAIL } from '../../../../src/domain/cvImport/text/addresses';
import { headingKind } from '../../../../src/domain/cvImport/text/headings';
import { cellOf, lineOf, tidy, type Line } from '../../../../src/domain/cvImport/text/line';
import { findPeriod, isBrokenPeriod, isPeriod } from '../../../../src/domain/cvImport/text/periods';
import { joinWrapped } from '../../../../src/domain/cvImport/text/wrapping';
import { rowsOf, type Span } from './spans';

/** A span with the lines that it wraps onto. */
interface Paragraph {
  first: Span;
  last: Span;
  runs: string[];
  /** How far right its last line could have run. */
  edge: number;
}

// Distances between baselines, as shares of the font size.
const PLAIN_LEADING = 1.2;
const MAX_LEADING = 1.85;
const UNFINISHED =
  /(?:[,&/\u00AD]|\p{L}[-‐]| (?:and|or|of|the|for|in|to|with|at|og|eller|af|i|til|med|på|hos))$/u;
const ADDRESS = /@|:\/\/|www\.|\.com\//;

function isFull({ last, edge }: Paragraph, next: Span): boolean {
  const firstWord = next.text.split(/[ -]/)[0] ?? '';
  const wordWidth = ((next.right - next.left) * (firstWord.length + 1)) / next.text.length;
  return last.right + wordWidth * 1.2 + next.size * 0.5 > edge;
}

/** An e-mail or web address that a narrow column broke in two. */
function continuesAddress(above: Paragraph, next: Span): boolean {
  const { text } = above.last;
  if (
    !ADDRESS.test(text.split(' ').at(-1) ?? '') ||
    ADDRESS.test(next.text) ||
    !/^[\p{Ll}\d.]\S*(?: \(|$)/u.test(next.text)
  )
    return false;
  if (!text.includes('@')) return /[-/]$/.test(text) && isFull(above, next);
  return !EMAIL.test(text) || /^\.?[a-z]{1,2}$/.test(next.text);
}

function continuesText(above: Paragraph, next: Span, leading: number): boolean {
  const { first, last } = above;
  if (next.bullet || Math.abs(next.size - last.size) > 0.6 || headingKind(last.text)) return false;
  const startsSmall = /^[\p{Ll}(&]/u.test(next.text);
  const period = findPeriod(next.text);
  if (
    isPeriod(last.text) ||
    (period?.isRange && !period.before) ||
    EMAIL.test(last.text) ||
    EMAIL.test(next.text)
  )
    return false;
  const hangs = Math.abs(next.left - first.textLeft) < next.size * 0.6;
  const isUnfinished = UNFINISHED.test(last.text);
  const sameFont = next.font === last.lastFont;
  if (first.bullet && hangs && next.left > first.left + 1)
    return sameFont ? startsSmall || isFull(above, next) : startsSmall || isUnfinished;
  if (!sameFont && !startsSmall) return false;
  if (isUnfinished) return hangs || isFull(above, next);
  if (!isFull(above, next) || ADDRESS.test(next.text.split(' ')[0] ?? '')) return false;
  if (startsSmall) return last.text.includes(' ');
  const isTight = (next.y - last.y) / next.size < leading + 0.06;
  const isLong = last.text.split(' ').length >= 5;
  return (
    hangs &&
    isTight &&
    isLong &&
    !/[.!?:]$/.test(last.text) &&
    !/^[^:]{1,30}: /.test(next.text) &&
    !period?.isRange &&
    !findPeriod(last.text)?.isRange
  );
}

/** The right margin for a span: where the longest line that starts about there ends, short of anything beside it. */
function edgeOf(span: Span, beside: Span | undefined, spans: readonly Span[]): number {
  const edge = spans.reduce((far, other) => (other.left < span.right ? Math.max(far, other.right) : far), 0);
  return beside ? Math.min(edge, beside.left - span.size) : edge;
}

/** The tightest spacing between two lines of running text, which is that of a paragraph's own lines. */
function leadingOf(rows: Span[][]): number {
  const spacings = rows.slice(1).flatMap(([span], index) => {
    const above = rows[index]?.find((other) => span && other.size === span.size && other.right > span.left);
    return span && above ? [(span.y - above.y) / span.size] : [];
  });
  return Math.min(MAX_LEADING, ...spacings.filter((spacing) => spacing >= 1));
}

function wrapOnto(open: Paragraph[], span: Span, leading: number): boolean {
  const near = open.filter(({ last }) => span.y > last.y + 1 && span.y - last.y <= MAX_LEADING * span.size);
  const dated = near.find(({ runs }) => isBrokenPeriod(tidy(runs.join(' ')), tidy(span.text)));
  const above =
    dated ??
    near.findLast(
      ({ last }) => last.left < span.right && last.right > span.left && span.left > last.left - span.size * 3,
    );
  if (!above) return false;
  const isAddress = continuesAddress(above, span);
  if (!dated && !isAddress && !continuesText(above, span, leading)) return false;
  const [head = '', ...rest] = span.runs;
  const tail = above.runs.pop() ?? '';
  above.runs.push(isAddress ? tail + head : joinWrapped(tail, head), ...rest);
  above.last = span;
  return true;
}

/** Turns one column into lines, with each wrapped paragraph joined onto the line where it begins. */
export function linesOf(spans: readonly Span[]): Line[] {
  const rows = rowsOf(spans);
  const leading = leadingOf(rows);
  const laidOut: { paragraphs: Paragraph[]; gap: number }[] = [];
  let open: Paragraph[] = [];
  let previousY: number | undefined;
  for (const row of rows) {
    const { y = 0, size = 1 } = row[0] ?? {};
    open = open.filter(({ last }) => y - last.y <= 2 * MAX_LEADING * last.size);
    const paragraphs = row.flatMap((span, index) =>
      wrapOnto(open, span, leading)
        ? []
        : [{ first: span, last: span, runs: [...span.runs], edge: edgeOf(span, row[index + 1], spans) }],
    );
    laidOut.push({
      paragraphs,
      gap: previousY === undefined ? 0.5 : Math.max((y - previousY) / size / PLAIN_LEADING - 1, 0),
    });
    open.push(...paragraphs);
    previousY = y;
  }
  return laidOut.flatMap(({ paragraphs, gap }) =>
    lineOf(
      paragraphs.map(({ first, runs }) =>
        cellOf(runs, { style: `${first.font} ${first.size}`, size: first.size }),
      ),
      gap,
    ),
  );
}
