import { tidyAdText } from './adText';
import { restoreBreaks, unwrap } from './lineBreaks';

/** One heading, paragraph or list item, without its markup. */
export interface AdLine {
  text: string;
  bullet: boolean;
  /** Marked as a heading, or wholly in bold. */
  emphasised: boolean;
}

const BULLET =
  /^(?:[•·●○◦▪▫■□‣⁃∙►▶▸➢➤➔→✓✔✅☑❖◆♦★⭐🔹🔸👉\uf000-\uf8ff]\ufe0f? ?|[-–—*+>»o§?](?: |$)|[-–](?=\p{L})|\*(?=\p{L}[^*]*$)|\d{1,2}\) |\d{1,2}\. (?=\p{Lu}\p{Ll}))/u;
const RULE = /^[-=_*~ ]{3,}$/;
const EMPHASISED = /^#{1,6} |^\*\*[^*]+\*\*:?$/;
const MARKUP = /^#{1,6} |\*+|(?<!\w)__|__(?!\w)|\\(?=[^\w\s])/g;
const LEADING_PICTURES = /^[\u2190-\u2bff\ufe0f\u200d\u{1f000}-\u{1faff} ]+/u;
const MARKDOWN_LINK = /!?\[([^[\]]{0,200})\]\([^()\s]{0,500}\)/g;

export function withoutBullet(row: string): string {
  return row.replace(BULLET, '');
}

function parseLine(row: string): AdLine {
  const text = withoutBullet(row)
    .replace(MARKDOWN_LINK, '$1')
    .replace(MARKUP, '')
    .replace(LEADING_PICTURES, '')
    .trim();
  return { text, bullet: BULLET.test(row), emphasised: EMPHASISED.test(row) };
}

export function toLines(text: string): AdLine[] {
  const rows = restoreBreaks(
    unwrap(tidyAdText(text), (row) => BULLET.test(row) || EMPHASISED.test(row)),
  ).split('\n');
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
