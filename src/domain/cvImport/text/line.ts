import { removeSplitCpr, withoutCpr } from '../cpr';
import { hasContent } from './words';

/** Text that stands together: a paragraph, a table cell, or what lies between two wide gaps. */
export interface Cell {
  /** Without its bullet. */
  text: string;
  /** The text, cut where its typeface changes. */
  runs: string[];
  bullet: boolean;
  indented: boolean;
  /** Equal for cells that begin in the same typeface and size. */
  style: string;
  /** In points, or 0 where the source has no sizes. */
  size: number;
}

/** One line in reading order, with wrapped text joined. PDF, Word and pasted text all become these. */
export interface Line {
  cells: Cell[];
  /** The blank space above it, in lines. */
  gap: number;
  /** Begins a sidebar or another column, so it does not continue the section before it. */
  opensBlock?: boolean;
}

/** A gap this much wider than its neighbours, in lines, parts two entries. */
export const CLEAR_GAP = 0.2;

const SYMBOL_BULLET = /^[•·○◉□▫◇❖▸▹►▶➢➤➔→⇒»›✓✔☑★☆✦⁃‣∗]+\s*/u;
const TYPED_BULLET = /^(?:[-–—*+>]|o(?= \p{Lu}))\s+|^[-–*](?=\p{L})/u;
const NUMBERING = /^(?:\d{1,2}[.)]?|[IVX]{1,4}\.)$/;
const WORD_SYMBOL_BULLETS = /[\uF0A7\uF0B7\uF0D8\uF0FC\uF076]/g;
const INVISIBLE = /[\u00AD\u200B-\u200F\u2060\uFE0F\uFEFF]/g;
const ICONS = /[\p{Co}\p{Cc}\uFFFD\u{1F300}-\u{1F6FF}]|(?![©®™▪▫▶✔☑★♦])\p{Extended_Pictographic}/gu;
const LEADERS = /(?:\. ?){5,}|_{4,}/g;
const LIGATURES = /[\uFB00-\uFB06]/g;

/** Plain letters and single spaces. */
export function tidy(text: string): string {
  return text
    .replace(WORD_SYMBOL_BULLETS, '•')
    .replace(INVISIBLE, '')
    .replace(ICONS, ' ')
    .replace(LIGATURES, (ligature) => ligature.normalize('NFKC'))
    .replace(LEADERS, ' ')
    .replace(/[‐‑‒−]/g, '-')
    .replace(/[●▪■◆♦⋄◦∙⋅]/g, '•')
    .replace(/\s+/g, ' ')
    .normalize('NFC')
    .trim();
}

export function withoutBullet(text: string): string {
  return text.replace(SYMBOL_BULLET, '').replace(TYPED_BULLET, '');
}

export function cellOf(rawRuns: readonly string[], look: Partial<Omit<Cell, 'text' | 'runs'>> = {}): Cell {
  const tidied = rawRuns.map(tidy).filter(Boolean);
  const whole = withoutCpr(tidied.join(' '));
  const runs = whole === tidied.join(' ') ? tidied : [whole];
  const text = withoutBullet(whole);
  const [first = '', ...rest] = runs;
  return {
    text,
    runs: [first.slice(whole.length - text.length), ...rest].filter(Boolean),
    bullet: !!look.bullet || text !== whole,
    indented: !!look.indented,
    style: look.style ?? '',
    size: look.size ?? 0,
  };
}

/** The line that the cells make, if they say anything. A bullet in a cell of its own marks the next cell. */
export function lineOf(cells: readonly Cell[], gap: number): Line[] {
  const isMark = (cell?: Cell): boolean =>
    !!cell && (cell.text === '' ? cell.bullet : /^[-–*o]$/.test(cell.text));
  const kept = cells
    .map((cell, index) => (isMark(cells[index - 1]) ? { ...cell, bullet: true } : cell))
    .filter((cell) => hasContent(cell.text) && !isMark(cell));
  const [first, second] = kept;
  if (first && second && NUMBERING.test(first.text) && !NUMBERING.test(second.text)) kept.shift();
  return kept.length > 0 ? [{ cells: kept, gap }] : [];
}

/** `cellOf` removes a CPR number inside one cell. This removes those that are split across cells or lines. */
export function removeCprAcrossCells(lines: readonly Line[]): Line[] {
  const texts = removeSplitCpr(lines.flatMap(({ cells }) => cells.map(({ text }) => text)));
  let cellIndex = 0;
  return lines.flatMap((line) => {
    const cells = line.cells.flatMap((cell) => {
      const text = texts[cellIndex++] ?? '';
      if (text === cell.text) return cell;
      return hasContent(text) ? cellOf([text], cell) : [];
    });
    return cells.length > 0 ? { ...line, cells } : [];
  });
}

export function markBlockStart([first, ...rest]: readonly Line[]): Line[] {
  return first ? [{ ...first, opensBlock: true }, ...rest] : [];
}

export function textOf(line: Line): string {
  return line.cells.map((cell) => cell.text).join(' | ');
}

export function plainText(lines: readonly Line[]): string {
  const shown = (cell: Cell): string => (cell.bullet ? `• ${cell.text}` : cell.text);
  return lines
    .map((line) => (line.gap >= 0.5 ? '\n' : '') + line.cells.map(shown).join('\t'))
    .join('\n')
    .trim();
}
