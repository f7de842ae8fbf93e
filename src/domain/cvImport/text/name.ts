import { deburr, maxBy } from 'es-toolkit';
import { headingKind } from './headings';
import type { Cell, Line } from './line';
import { placeLikelihood } from './places';
import { DEGREE, ORGANISATION, TITLE } from './vocabulary';
import { isCapitals, trimMarks, wordsOf } from './words';

interface FoundName {
  name: string;
  /** The cells that held it, with what else they say. */
  remains: Map<Cell, string>;
}

export const DOCUMENT_TITLE =
  /(?<!\p{L})(?:curriculum vitae|c\.?v\.?|r[eé]sum[eé]|europass)(?: (?:for|of|af))?(?!\p{L})/giu;
export const NAME_LABEL =
  /^(?:(?:full |fulde )?(?:name|navn)|(?:(?:first ?name|surname|fornavn|efternavn)(?:\([se]\))?(?: ?\/ ?)?){2})(?::| |$)/i;
const NAME_WORD = /^["“(]?\p{L}[\p{L}.'’-]*["”)]?$/u;
const SEPARATOR = /[|•·,—:]| [–-] | (?=(?:[BM]\.?Sc|Ph\.?D|MBA)\b)/;
const MAX_NAME_WORDS = 6;
const MAX_CELLS = 160;
const MAX_PIECES_PER_CELL = 12;
const NAME_PART_LABELS = [
  /^(?:fornavne?|(?:first|given) ?names?)(?:\([se]\))?(?:: ?|$)/i,
  /^(?:mellemnavne?|middle ?names?)(?:\([se]\))?(?:: ?|$)/i,
  /^(?:efternavne?|(?:sur|last ?|family )names?)(?:\([se]\))?(?:: ?|$)/i,
];

/** As it would be spelled in an e-mail address, in both the short way and the long. */
function spellings(word: string): string[] {
  const lower = word.toLowerCase();
  return [lower, lower.replaceAll('ø', 'oe').replaceAll('å', 'aa')].map((spelling) => deburr(spelling));
}

function inOrdinaryCase(name: string): string {
  if (!isCapitals(name) && /\p{Lu}/u.test(name)) return name;
  return name.toLowerCase().replace(/(?<![\p{L}\p{M}])\p{L}/gu, (initial) => initial.toUpperCase());
}

function likeness(name: string, email: string): number {
  const words = wordsOf(name);
  if (words.length > MAX_NAME_WORDS || !words.every((word) => NAME_WORD.test(word))) return -Infinity;
  if (name.length < 3 || headingKind(name) || placeLikelihood(name) === 'yes') return -Infinity;
  const mailbox = deburr(email.toLowerCase().split('@')[0] ?? '');
  const inEmail = words.some(
    (word) => word.length > 2 && spellings(word).some((spelt) => mailbox.includes(spelt)),
  );
  const isOther = [TITLE, ORGANISATION, DEGREE].some((kind) => kind.test(name));
  return (inEmail ? 4 : 0) - (isOther ? 4 : 0) - (words.length === 1 ? 3.5 : 0);
}

/** A form gives the first name and the surname a field each. */
function findNameInFields(cells: readonly Cell[]): FoundName | null {
  const remains = new Map<Cell, string>();
  const parts = NAME_PART_LABELS.flatMap((label) => {
    const index = cells.findIndex(({ text }) => label.test(text));
    const labelCell = cells[index];
    const valueCell = labelCell?.text.replace(label, '') ? labelCell : cells[index + 1];
    if (!labelCell || !valueCell) return [];
    remains.set(labelCell, '').set(valueCell, '');
    return valueCell.text.replace(label, '');
  });
  const isHeaderRow = parts.some((part) => NAME_PART_LABELS.some((label) => label.test(part)));
  return parts.length > 1 && !isHeaderRow ? { name: inOrdinaryCase(parts.join(' ')), remains } : null;
}

/** The name is what is labelled so, or else what is large, early and echoed in the e-mail address. */
export function findName(lines: readonly Line[], email: string): FoundName {
  const cells = lines.flatMap((line) => line.cells).slice(0, MAX_CELLS);
  const nameInFields = findNameInFields(cells);
  if (nameInFields) return nameInFields;
  const largest = Math.max(
    ...cells.map((cell) => (cell.text.replace(DOCUMENT_TITLE, '').length > 3 ? cell.size : 0)),
  );
  const standsOut = cells.some((cell) => cell.size < largest);
  const candidates = cells.flatMap((cell, index) => {
    const isLarge = standsOut && cell.size >= largest * 0.9;
    const previous = cells[index - 1];
    const isLabelled = NAME_LABEL.test(cell.text) || previous?.text.replace(NAME_LABEL, '') === '';
    const standing = (isLabelled ? 10 : 0) + (isLarge ? 4 : 0) + Math.max(3 - index * 0.75, -1);
    const text = trimMarks(cell.text.replace(NAME_LABEL, '').replace(DOCUMENT_TITLE, ''));
    const pieces = [
      ...text.split(SEPARATOR, MAX_PIECES_PER_CELL),
      ...cell.runs.filter((run) => text.startsWith(`${run} `)),
    ].map(trimMarks);
    const found = pieces.map((name) => ({
      name,
      remains: new Map([[cell, trimMarks(text.replace(name, ''))]]),
    }));
    // A large name is often set on several lines.
    const parts = cells.slice(index, index + 5).filter(({ size }) => size >= largest * 0.8);
    const whole = parts.map((part) => part.text).join(' ');
    const mostWords = parts.every(({ style }) => style === cell.style) ? 4 : 3;
    if (
      isLarge &&
      text === cell.text &&
      wordsOf(whole).length <= mostWords &&
      whole.search(DOCUMENT_TITLE) < 0 &&
      !parts.some((part) => headingKind(part.text))
    ) {
      found.unshift({ name: whole, remains: new Map(parts.map((part) => [part, ''])) });
    }
    return found.map((candidate) => ({ ...candidate, score: standing + likeness(candidate.name, email) }));
  });
  const best = maxBy(candidates, ({ score }) => score);
  return best && best.score > 0
    ? { name: inOrdinaryCase(best.name), remains: best.remains }
    : { name: '', remains: new Map() };
}
