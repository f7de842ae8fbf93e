import { CPR_DATE, redactCpr } from '../privacy/redact';

const MARK = '\uFFFC';
const LABEL = String.raw`\b(?:cpr|personn)[\p{L}.: -]{0,14}`;
const LABELLED_MARK = new RegExp(`(?:${LABEL})?${MARK}`, 'giu');

// In these patterns a newline is the boundary between two cells.
const SPLIT_SHAPES = [
  String.raw`${CPR_DATE}\s?[-–—]\s?\d{4}(?!\d)`,
  // Without a dash, the last four digits must end their cell or clause: "8600 Silkeborg" is a postcode.
  String.raw`${CPR_DATE}\n\d{4}(?=$|[,.;)](?!\d))`,
  String.raw`[0-3]\d\n[01]\d\n\d\d\n\d{4}$`,
  String.raw`[0-3]\n\d\n[01](?:\n\d){7}$`,
];
const SPLIT_NUMBER = new RegExp(
  String.raw`(?:${LABEL}\n?)?(?<!\d)(?:${SPLIT_SHAPES.join('|')})|${LABEL}\n?\d(?:[\s./–-]{0,3}\d){9}$`,
  'gimu',
);
/** A number that wraps inside a table cell has the row's other cells between its halves. */
const INTERLEAVED_NUMBER = new RegExp(
  String.raw`(?:${LABEL}\n?)?(?<!\d)${CPR_DATE} ?[-–—]((?:\n.*){1,4}?\n)\d{4}$`,
  'gimu',
);
/** "CPR" alone is not matched: it is also a first-aid skill. */
const LABEL_CELL = /^(?:cpr[ .-]{0,2}(?:nr|nummer|number|no|:)|personn(?:r|ummer))[.:]{0,2}$/gim;

/** Without any CPR number, and without the label that announced it. */
export function withoutCpr(text: string): string {
  return redactCpr(text, MARK).replace(LABELLED_MARK, '');
}

/** Removes CPR numbers that span several of `cellTexts`, which are single lines. The result has the same length. */
export function removeSplitCpr(cellTexts: readonly string[]): string[] {
  return cellTexts
    .join('\n')
    .replace(SPLIT_NUMBER, (match) => match.replace(/[^\n]/g, ''))
    .replace(INTERLEAVED_NUMBER, '$1')
    .replace(LABEL_CELL, '')
    .split('\n');
}
