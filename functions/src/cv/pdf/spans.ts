import { countBy, sortBy } from 'es-toolkit';
import { tidy, withoutBullet } from '../../../../src/domain/cvImport/text/line';
import { mendLetters, wordBoxes } from './glyphs';

/** A stretch of text on one baseline. Points, with y growing down the page. */
export interface Box {
  text: string;
  left: number;
  right: number;
  y: number;
  size: number;
  font: string;
  /** Its place in the order that the file draws in. */
  order: number;
}

/** Boxes that follow each other with no wide gap. Its font is that of its first word. */
export interface Span extends Box {
  runs: string[];
  lastFont: string;
  bullet: boolean;
  /** Where the words begin, after any bullet. */
  textLeft: number;
}

// Distances, as shares of the font size.
const SAME_BASELINE = 0.4;
const WORD_GAP = 0.13;
const TAB_STOP_GAP = 0.45;
const FIELD_GAP = 0.6;
const CELL_GAP = 0.95;
const SEPARATOR_GAP = 1.3;
const BULLET_GAP = 3;
/** Neighbours that are drawn further apart than this belong to different columns, however close they stand. */
const MAX_ORDER_STEP = 8;
/** This many boxes with the same left edge make a table column. */
const MIN_BOXES_AT_TAB_STOP = 5;

const SEPARATOR = /^[·•|–—-]/;

export function styleOf({ font, size }: Box): string {
  return `${font} ${size}`;
}

export function rowsOf<Item extends Box>(boxes: readonly Item[]): Item[][] {
  const rows: Item[][] = [];
  for (const box of sortBy(boxes, ['y'])) {
    const row = rows.at(-1);
    const first = row?.[0];
    // A superscript is set by the size of its line, but a name in large type gathers no small lines beside it.
    const [small = 0, large = 0] = [box.size, first?.size ?? 0].sort((a, b) => a - b);
    if (first && box.y - first.y <= SAME_BASELINE * Math.min(large, small * 1.45)) row.push(box);
    else rows.push([box]);
  }
  return rows.map((row) => sortBy(row, ['left']));
}

function isBulletMark(text: string): boolean {
  return text.length <= 3 && withoutBullet(`${tidy(text)} A`) === 'A';
}

function open(box: Box): Span {
  const text = tidy(box.text);
  const bullet = isBulletMark(text) || withoutBullet(text) !== text;
  return {
    ...box,
    runs: [box.text],
    lastFont: box.font,
    bullet,
    textLeft: box.left + (bullet ? box.size * 0.7 : 0),
  };
}

function append(span: Span, box: Box, gap: number): void {
  const space = gap > WORD_GAP ? ' ' : '';
  if (isBulletMark(span.text)) {
    Object.assign(span, box, {
      left: span.left,
      textLeft: box.left,
      text: `${span.text} ${box.text}`,
      runs: [`${span.text} ${box.text}`],
    });
  } else {
    if (space && box.font !== span.lastFont) span.runs.push(box.text);
    else span.runs.push(`${span.runs.pop()}${space}${box.text}`);
    span.text += space + box.text;
    span.right = Math.max(span.right, box.right);
  }
  if (/\p{L}/u.test(box.text) || span.runs.length === 1) span.lastFont = box.font;
}

function runsOn(span: Span, previous: Box, box: Box, gap: number, isAtTabStop: boolean): boolean {
  if (isBulletMark(span.text)) return gap <= BULLET_GAP;
  if (gap <= WORD_GAP) return true;
  const isNewFont = box.font !== span.lastFont;
  if (isNewFont && Math.abs(box.order - previous.order) > MAX_ORDER_STEP) return false;
  if (SEPARATOR.test(box.text)) return gap <= SEPARATOR_GAP;
  if (isAtTabStop && !span.bullet) return gap <= TAB_STOP_GAP;
  return gap <= (isNewFont && !span.bullet && !SEPARATOR.test(previous.text) ? FIELD_GAP : CELL_GAP);
}

export function spansOf(boxes: readonly Box[]): Span[] {
  const getLeftEdge = ({ left }: Box): string => left.toFixed(1);
  const countByLeftEdge = countBy(boxes, getLeftEdge);
  const spans: Span[] = [];
  for (const row of rowsOf(wordBoxes(boxes).filter(({ text }) => tidy(text) || text === '\0'))) {
    for (const [index, box] of row.entries()) {
      const [span, previous] = [spans.at(-1), row[index - 1]];
      // Some files make bold type or a shadow by drawing the text twice.
      if (previous?.text === box.text && box.left - previous.left < box.size * 0.1) continue;
      const gap = span ? (box.left - span.right) / Math.min(box.size, span.size) : 0;
      const isAtTabStop = (countByLeftEdge[getLeftEdge(box)] ?? 0) >= MIN_BOXES_AT_TAB_STOP;
      if (span && previous && runsOn(span, previous, box, gap, isAtTabStop)) append(span, box, gap);
      else spans.push(open(box));
    }
  }
  return spans
    .map((span) => ({ ...span, text: tidy(mendLetters(span.text)), runs: span.runs.map(mendLetters) }))
    .filter(({ text }) => text);
}
