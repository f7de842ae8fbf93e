import { LIMITS } from '../../../types/limits';
import { headingKind } from './headings';
import { cellOf, type Cell, type Line } from './line';
import { findPeriod, isBrokenPeriod } from './periods';

/** A shorter line than this ended by choice. */
const MIN_WRAPPED_LENGTH = 55;
/** A list item's next line would have a bullet of its own, so a shorter one can be taken as wrapped. */
const MIN_WRAPPED_BULLET_LENGTH = 30;
const SMALL_WORD = /^\p{Ll}[^\s@/\p{Lu}]*(?: |$)/u;
const KEEPS_HYPHEN = /^(?:cross|self|non|multi|full|part|real|high|low|long|open|well|user|data)[-‐]$/i;
const PAGE_NUMBER = /^(?:(?:page|side) \d{1,2}(?: ?(?:of|af|\/) ?\d{1,2})?|\d (?:of|af) \d)$/i;
/** After these the hyphen belongs to the text, as in "social- og sundhedsassistent". */
const CONJUNCTION = /^(?:og|eller|and|or) /;

export function isPageNumber(text: string): boolean {
  return PAGE_NUMBER.test(text);
}

/** Joins two lines of one paragraph, mending a word that was divided between them. */
export function joinWrapped(first: string, second: string): string {
  if (!/[\p{L}\d][-‐]$/u.test(first.slice(-2)) || CONJUNCTION.test(second)) return `${first} ${second}`;
  const word = first.slice(first.lastIndexOf(' ') + 1);
  const isDivided = /^\p{L}\p{Ll}+[-‐]$/u.test(word) && /^\p{Ll}/u.test(second) && !KEEPS_HYPHEN.test(word);
  return (isDivided ? first.slice(0, -1) : first) + second;
}

function continues(last: Cell, next: Cell): boolean {
  if (next.bullet || next.style !== last.style) return false;
  if (isBrokenPeriod(last.text.slice(-MIN_WRAPPED_LENGTH), next.text)) return true;
  const minLength = last.bullet ? MIN_WRAPPED_BULLET_LENGTH : MIN_WRAPPED_LENGTH;
  if (last.text.length < minLength || last.text.length > LIMITS.line || /[.!?]$/.test(last.text))
    return false;
  const isDated = findPeriod(next.text)?.before === '' || findPeriod(last.text)?.after === '';
  return SMALL_WORD.test(next.text) && !headingKind(next.text) && !isDated;
}

/** Joins a line onto the one above where only a line or page break parts a sentence or a period. */
export function withSentencesJoined(lines: readonly Line[]): Line[] {
  const joined: Line[] = [];
  for (const line of lines) {
    const above = joined.at(-1)?.cells ?? [];
    const [last, next] = [above.at(-1), line.cells[0]];
    if (last && next && line.gap < 1 && line.cells.length === 1 && continues(last, next)) {
      above.splice(-1, 1, cellOf([joinWrapped(last.text, next.text)], last));
    } else joined.push({ ...line, cells: [...line.cells] });
  }
  return joined;
}
