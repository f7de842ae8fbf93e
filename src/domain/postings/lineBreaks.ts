import { LIMITS } from '../../types/limits';
import { isolateMarkdownHeadings, restoreFlatText } from './flatText';

const ENDS_SENTENCE = /[.!?:]["”)*]{0,2}$/;
const NARROWEST_WRAP = 38;
const WIDEST_WRAP = 135;
/** A wrapped line stops short of the margin by at most about one word. */
const LONGEST_WORD = 18;

/** Where copying lost the break before a bullet, a heading or a sentence. */
const LOST_BREAK =
  /[•●▪](?<=..)|\*(?<=[a-zæøå:.].)(?= [A-ZÆØÅ])|#(?<=[^#\n].)(?=#{1,5} )|[A-ZÆØÅ](?<=[a-zæøå]{3}[?!.].)(?=[a-zæøå]+ )/g;

const FLAT_TEXT_THRESHOLDS = [
  { length: 1_200, share: 0.25 },
  { length: LIMITS.adMin, share: 0.8 },
];

/** The column at which a mail or a PDF broke the text, if it did: lines stop near it in mid-sentence. */
function wrapWidth(rows: string[], startsAnew: (row: string) => boolean): number | null {
  const runsOn = rows.some((row) => row !== row.toUpperCase()) ? /^\p{Ll}/u : /^\p{L}/u;
  const lengths = rows
    .filter((row, index) => {
      const next = rows[index + 1] ?? '';
      return (
        row.length > NARROWEST_WRAP - LONGEST_WORD &&
        !ENDS_SENTENCE.test(row) &&
        runsOn.test(next) &&
        !startsAnew(next)
      );
    })
    .map((row) => row.length)
    .sort((a, b) => b - a);
  const width = lengths[Math.floor(lengths.length / 10)] ?? 0;
  const nearMargin = lengths.filter((length) => length > width - LONGEST_WORD).length;
  const overMargin = rows.filter((row) => row.length > width + LONGEST_WORD && !startsAnew(row)).length;
  const isWrapped = nearMargin >= Math.max(2, lengths.length * 0.7, overMargin * 4);
  return isWrapped && width >= NARROWEST_WRAP && width <= WIDEST_WRAP ? width : null;
}

/** Joins lines that were broken only because they were full. */
export function unwrap(text: string, startsAnew: (row: string) => boolean): string {
  const rows = text.split('\n');
  const width = wrapWidth(rows, startsAnew);
  if (!width) return text;
  const continues = (previous: string, row: string): boolean => {
    if (!previous || !row || startsAnew(row) || previous.endsWith(':')) return false;
    const needed = previous.length + 1 + row.split(' ', 1).join('').length;
    if (/^\p{Lu}/u.test(row)) return needed > width * 0.95 && !ENDS_SENTENCE.test(previous);
    return needed > width * 0.85;
  };
  return rows.map((row, index) => (continues(rows[index - 1] ?? '', row) ? ' ' : '\n') + row).join('');
}

/** Whether `row` is an ad that lost its line breaks, as some recruiting systems publish it, and not a paragraph. */
function isFlatText(row: string, textLength: number): boolean {
  return FLAT_TEXT_THRESHOLDS.some(({ length, share }) => row.length >= Math.max(length, textLength * share));
}

function insertLostBreaks(text: string): string {
  return text.replace(LOST_BREAK, '\n$&');
}

export function restoreBreaks(text: string): string {
  return text
    .split('\n')
    .map((row) =>
      isFlatText(row, text.length)
        ? restoreFlatText(insertLostBreaks(isolateMarkdownHeadings(row)))
        : insertLostBreaks(row),
    )
    .join('\n');
}
