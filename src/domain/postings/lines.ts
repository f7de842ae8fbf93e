import { tidyAdText } from './adText';

/** One heading, paragraph or list item, without its markup. */
export interface AdLine {
  text: string;
  bullet: boolean;
  /** Marked as a heading, or wholly in bold. */
  emphasised: boolean;
}

const BULLET =
  /^(?:[•·●○◦▪▫■□‣⁃∙►▶▸➢➤➔→✓✔✅☑❖◆♦★⭐🔹🔸👉\uf000-\uf8ff]\ufe0f? ?|[-–—*+>»o§](?: |$)|[-–](?=\p{L})|\*(?=\p{L}[^*]*$)|\d{1,2}\) |\d{1,2}\. (?=\p{Lu}\p{Ll}))/u;
const RULE = /^[-=_*~ ]{3,}$/;
const EMPHASISED = /^#{1,6} |^\*\*[^*]+\*\*:?$/;
const MARKUP = /^#{1,6} |\*+|(?<!\w)__|__(?!\w)|\\(?=[^\w\s])/g;
const LEADING_PICTURES = /^[\u2190-\u2bff\ufe0f\u200d\u{1f000}-\u{1faff} ]+/u;
/** Where copying lost the break before a bullet, a heading or a sentence. */
const LOST_BREAK =
  / ?(?=[•●▪])|(?=\* \p{Lu})(?<=[\p{L}:.])|(?=#{2,6} )(?<!#)|(?=[A-ZÆØÅ][a-zæøå]+ )(?<=[a-zæøå]{3}[?!.])/gu;
const ENDS_SENTENCE = /[.!?:]["”)]?$/;
const NARROWEST_WRAP = 38;
const WIDEST_WRAP = 135;

export function withoutBullet(row: string): string {
  return row.replace(BULLET, '');
}

function parseLine(row: string): AdLine {
  const text = withoutBullet(row).replace(MARKUP, '').replace(LEADING_PICTURES, '').trim();
  return { text, bullet: BULLET.test(row), emphasised: EMPHASISED.test(row) };
}

/** The column at which a mail or a PDF broke the text, if it did: many lines stop near it in mid-sentence. */
function wrapWidth(rows: string[]): number | null {
  const prose = rows.filter((row) => row.includes(' '));
  const width = prose.reduce((widest, row) => Math.max(widest, row.length), 0);
  if (width < NARROWEST_WRAP || width > WIDEST_WRAP) return null;
  const hasLowerCase = prose.some((row) => row !== row.toUpperCase());
  const broken = rows.filter((row, index) => {
    const next = rows[index + 1] ?? '';
    const runsOn = (hasLowerCase ? /^\p{Ll}/u : /^\p{L}/u).test(next);
    return row.length > width * 0.8 && !ENDS_SENTENCE.test(row) && runsOn;
  });
  return broken.length >= Math.max(2, prose.length / 8) ? width : null;
}

function continues(previous: string, row: string, width: number): boolean {
  if (!previous || !row || BULLET.test(row) || EMPHASISED.test(row)) return false;
  const firstWord = row.split(' ', 1).join('');
  const wasFull = previous.length + 1 + firstWord.length > width * (/^\p{Ll}/u.test(row) ? 0.85 : 0.95);
  return wasFull && !(ENDS_SENTENCE.test(previous) && /^\p{Lu}/u.test(row));
}

function unwrap(rows: string[]): string {
  const width = wrapWidth(rows);
  if (!width) return rows.join('\n');
  return rows.map((row, index) => (continues(rows[index - 1] ?? '', row, width) ? ' ' : '\n') + row).join('');
}

export function toLines(text: string): AdLine[] {
  const rows = unwrap(tidyAdText(text).split('\n')).replace(LOST_BREAK, '\n').split('\n');
  const lines: AdLine[] = [];
  let afterLoneBullet = false;
  for (const row of rows) {
    if (!row || RULE.test(row)) continue;
    const line = parseLine(row);
    if (line.text) lines.push({ ...line, bullet: line.bullet || afterLoneBullet });
    afterLoneBullet = line.bullet && !line.text;
  }
  return lines;
}
