import type { TextReading } from '../../../types/callables/readCv';
import { LIMITS } from '../../../types/limits';
import { Refusal } from '../../../types/refusal';
import { cellOf, lineOf, type Cell, type Line } from '../text/line';
import { readLines } from '../text/readLines';
import { trimMarks } from '../text/words';
import { isPageNumber, withSentencesJoined } from '../text/wrapping';

const LINE_END = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const CELL_GAP = /\t| {3,}/;
const MARKDOWN_TABLE_ROW = /^\|.*\|$/;
const HEADING_MARK = /^#{1,2}(?= )|^[=-]{2}(?=.*\p{L}.*[=-]{2}$)/u;
const MAX_HEADING_LENGTH = 80;

function withoutMarkdown(text: string): string {
  return text
    .replace(/^#{1,6} /, '')
    .replace(/\*\*|__/g, '')
    .replace(/(?<!\S)([*_])([^\s*_][^*_]{0,200})\1(?![\p{L}\d])/gu, '$2')
    .replace(
      /\[([^[\]]{1,200})\]\((?:mailto:|tel:)?([^\s()]{1,2000})\)/g,
      (_, label: string, target: string) => (target.includes(label) ? target : `${label} ${target}`),
    );
}

/** The marks of "## Title" or "== Title ==" stand in for the typeface that sets a heading apart. */
function splitIntoCells(line: string): Cell[] {
  const style = line.length <= MAX_HEADING_LENGTH ? HEADING_MARK.exec(line)?.[0] : undefined;
  return withoutMarkdown(line)
    .split(MARKDOWN_TABLE_ROW.test(line) ? '|' : CELL_GAP)
    .map((part) => cellOf([style ? trimMarks(part) : part], { style }));
}

export function readPastedText(text: string): TextReading {
  if (text.length > LIMITS.cvText) throw new Refusal('too_much_text');
  const lines: Line[] = [];
  let gap = 0;
  for (const raw of text.split(LINE_END).filter((candidate) => !isPageNumber(candidate.trim()))) {
    const found = lineOf(splitIntoCells(raw.trim()), gap);
    lines.push(...found);
    gap = found.length > 0 ? 0 : gap + 1;
  }
  // Text copied from a PDF keeps its line breaks. Without capitals anywhere, nothing tells them from real ones.
  return readLines(/\p{Lu}/u.test(text) ? withSentencesJoined(lines) : lines);
}
