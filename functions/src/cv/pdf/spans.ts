import { sortBy } from 'es-toolkit';
import { tidy, withoutBullet } from '../../../../src/domain/cvImport/text/line';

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
const CELL_GAP = 0.95;
const BULLET_GAP = 3;

const ACCENTS: Record<string, string> = {
  '´': '\u0301',
  '¨': '\u0308',
  '˚': '\u030A',
  '˜': '\u0303',
  ˆ: '\u0302',
  ˇ: '\u030C',
};

export function rowsOf<Item extends Box>(boxes: readonly Item[]): Item[][] {
  const rows: Item[][] = [];
  for (const box of sortBy(boxes, ['y'])) {
    const row = rows.at(-1);
    const first = row?.[0];
    if (first && box.y - first.y <= SAME_BASELINE * Math.min(box.size, first.size)) row.push(box);
    else rows.push([box]);
  }
  return rows.map((row) => sortBy(row, ['left']));
}

/** Mends what typesetting does to words: "K O N TA K T", and TeX's accents, which stand before their letter. */
function mended(text: string): string {
  const pieces = text.trim().split(/ +/);
  const isSpacedOut =
    pieces.length >= 3 &&
    pieces.every((piece) => piece.length <= 3) &&
    pieces.filter((piece) => piece.length === 1).length >= pieces.length * 0.6 &&
    !/[,|]/.test(text);
  const joined = isSpacedOut ? text.replace(/(?<=\S) (?=\S)/g, '') : text;
  return joined.replace(/([´¨˚˜ˆˇ]) ?([aeiouyncsz])/gi, (whole, accent: string, letter: string) =>
    accent === '´' && letter === 's' ? whole : letter + ACCENTS[accent],
  );
}

function isBulletMark(text: string): boolean {
  return withoutBullet(`${tidy(text)} A`) === 'A';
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

export function spansOf(boxes: readonly Box[]): Span[] {
  const spans: Span[] = [];
  for (const row of rowsOf(boxes.filter(({ text }) => tidy(text) || text === '\u00AD'))) {
    let span: Span | undefined;
    let previous: Box | undefined;
    for (const raw of row) {
      // Some files make bold type or a shadow by drawing the text twice.
      if (previous?.text === raw.text && raw.left - previous.left < raw.size * 0.1) continue;
      previous = raw;
      const box = { ...raw, text: mended(raw.text) };
      const gap = span ? (box.left - span.right) / Math.min(box.size, span.size) : Infinity;
      const isDrawnApart = !!span && gap > 0.6 && box.font !== span.lastFont && !span.bullet;
      const reach = span && isBulletMark(span.text) ? BULLET_GAP : CELL_GAP;
      if (span && gap <= reach && !isDrawnApart) append(span, box, gap);
      else spans.push((span = open(box)));
    }
  }
  return spans;
}
