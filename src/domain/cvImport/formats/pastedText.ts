import type { TextReading } from '../../../types/callables/readCv';
import { LIMITS } from '../../../types/limits';
import { Refusal } from '../../../types/refusal';
import { headingKind } from '../text/headings';
import { cellOf, lineOf, type Line } from '../text/line';
import { findPeriod, isBrokenPeriod } from '../text/periods';
import { readLines } from '../text/readLines';
import { isPageNumber, joinWrapped } from '../text/wrapping';

const LINE_END = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const CELL_GAP = /\t| {3,}/;
/** Text copied from a PDF keeps its line breaks. A shorter line than this ended by choice. */
const MIN_WRAPPED_LENGTH = 55;

function withoutMarkdown(text: string): string {
  return text
    .replace(/^#{1,6} /, '')
    .replace(/\*\*|__/g, '')
    .replace(/^[*_](\S[^*_]*)[*_]$/, '$1')
    .replace(
      /\[([^[\]]{1,200})\]\((?:mailto:|tel:)?([^\s()]{1,2000})\)/g,
      (_, label: string, target: string) => (target.includes(label) ? target : `${label} ${target}`),
    );
}

function continues(above: Line, line: Line, hasCapitals: boolean): boolean {
  const [last, next] = [above.cells.at(-1), line.cells[0]];
  if (!last || !next || line.gap > 0 || line.cells.length > 1 || next.bullet) return false;
  if (isBrokenPeriod(last.text, next.text)) return true;
  if (last.text.length < MIN_WRAPPED_LENGTH || /[.!?]$/.test(last.text)) return false;
  return (
    hasCapitals &&
    /^\p{Ll}[^\s@/\p{Lu}]*(?: |$)/u.test(next.text) &&
    !headingKind(next.text) &&
    !findPeriod(next.text)?.isRange
  );
}

export function readPastedText(text: string): TextReading {
  if (text.length > LIMITS.cvText) throw new Refusal('too_much_text');
  const hasCapitals = /\p{Lu}/u.test(text);
  const lines: Line[] = [];
  let gap = 0;
  for (const raw of text.split(LINE_END).filter((candidate) => !isPageNumber(candidate.trim()))) {
    const [line] = lineOf(
      withoutMarkdown(raw.trim())
        .split(CELL_GAP)
        .map((part) => cellOf([part])),
      gap,
    );
    gap = line ? 0 : gap + 1;
    if (!line) continue;
    const above = lines.at(-1);
    const last = above && continues(above, line, hasCapitals) ? above.cells.pop() : undefined;
    if (last) above?.cells.push(cellOf([joinWrapped(last.text, line.cells[0]?.text ?? '')], last));
    else lines.push(line);
  }
  return readLines(lines);
}
