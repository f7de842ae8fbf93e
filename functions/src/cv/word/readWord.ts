import { range } from 'es-toolkit';
import { findPhone } from '../../../../src/domain/cvImport/text/addresses';
import { headingKind } from '../../../../src/domain/cvImport/text/headings';
import {
  cellOf,
  lineOf,
  markBlockStart,
  textOf,
  type Cell,
  type Line,
} from '../../../../src/domain/cvImport/text/line';
import { isBrokenPeriod, isPeriod } from '../../../../src/domain/cvImport/text/periods';
import { hasContent, trimMarks } from '../../../../src/domain/cvImport/text/words';
import { Refusal } from '../../../../src/types/refusal';
import { openWordFile, type WordNode } from './document';
import { BLOCK_MARKERS } from './mergeParts';

/** The body, a sidebar, or a page header or footer. */
interface Block {
  isMargin: boolean;
  nodes: WordNode[];
}

interface Piece {
  text: string;
  run: WordNode;
}

/** mammoth gives no sizes from styles, so Word's own defaults stand in. */
const STYLE_SIZES: Record<string, number> = { title: 28, 'heading 1': 16, 'heading 2': 13, 'heading 3': 12 };
const BODY_SIZE = 11;
/** Word's own limit. Reading across takes time in proportion to columns times lines. */
const MAX_TABLE_COLUMNS = 63;
const MARKS: Record<string, string> = { tab: '\t', break: '\n' };
const PAGE_LABEL = /^(?:page|side)?[\d\s/|]{0,12}(?:of|af)?[\d\s]{0,4}$/i;
const PAGE_NUMBER = /\b(?:page|side)(?: \d{1,2})?(?: ?(?:of|af|\/) ?\d{0,2})?$/i;

function piecesOf(node: WordNode, run: WordNode): Piece[] {
  const text = node.type === 'text' ? node.value : MARKS[node.type];
  if (text)
    return text
      .replace(/ {3,}/g, '\t')
      .split(/([\t\n])/)
      .map((part) => ({ text: part, run }));
  return (node.children ?? []).flatMap((child) => piecesOf(child, node.type === 'run' ? node : run));
}

function splitAt(pieces: Piece[], mark: string): Piece[][] {
  const groups: Piece[][] = [[]];
  for (const piece of pieces) {
    if (piece.text === mark) groups.push([]);
    else groups.at(-1)?.push(piece);
  }
  return groups;
}

function cellFrom(pieces: Piece[], paragraph: WordNode, bullet: boolean): Cell {
  const styleName = paragraph.styleName?.toLowerCase() ?? 'normal';
  const sizeOf = (run?: WordNode): number => run?.fontSize ?? STYLE_SIZES[styleName] ?? BODY_SIZE;
  const styleOf = (run?: WordNode): string =>
    [styleName, !!run?.isBold, !!run?.isItalic, sizeOf(run)].join(' ');
  const first = pieces.find(({ text }) => hasContent(text))?.run;
  const runs = [''];
  let style = styleOf(first);
  for (const { text, run } of pieces) {
    const opensRun =
      hasContent(text) && styleOf(run) !== style && /\s/.test(`${runs.at(-1)?.slice(-1)}${text[0]}`);
    runs.push(opensRun ? text : `${runs.pop()}${text}`);
    if (hasContent(text)) style = styleOf(run);
  }
  return cellOf(runs, { bullet, style: styleOf(first), size: sizeOf(first) });
}

function paragraphLines(paragraph: WordNode): (Line | null)[] {
  const styleName = paragraph.styleName ?? '';
  const isListed = (!!paragraph.numbering || /bullet/i.test(styleName)) && !/^heading/i.test(styleName);
  return splitAt(piecesOf(paragraph, paragraph), '\n').map((pieces, row) => {
    const cells = splitAt(pieces, '\t').map((cell, column) =>
      cellFrom(cell, paragraph, isListed && row + column === 0),
    );
    return lineOf(cells, 0)[0] ?? null;
  });
}

/** A period that is typed on two lines of a narrow cell. */
function withWholePeriod(column: (Line | null)[]): (Line | null)[] {
  const [first, second, ...rest] = column;
  if (!first || !second || !isBrokenPeriod(textOf(first), textOf(second))) return column;
  return [...lineOf([cellOf([`${textOf(first)} ${textOf(second)}`], first.cells[0])], 0), null, ...rest];
}

/** A row that lays out whole columns is read cell by cell. Any other row is read across, as the eye would. */
function tableRowLines(row: WordNode): (Line | null)[] {
  const columns = (row.children ?? [])
    .map((cell) => flatten(cell.children ?? []))
    .filter((column) => column.some(Boolean))
    .map((column) => withWholePeriod(column.slice(column.findIndex(Boolean))));
  const texts = columns.map((column) => column.flatMap((line) => (line ? [textOf(line)] : [])));
  const isMargin = (column: string[]): boolean =>
    column.length === 1 || column.filter(isPeriod).length * 2 >= column.length;
  if (texts.some((column) => column.some(headingKind)) && !texts.some(isMargin)) {
    const isPage = columns.length > 1 && texts.some((column) => column.filter(headingKind).length > 1);
    return columns.flatMap(([first, ...rest]) => [
      first ? { ...first, opensBlock: isPage } : null,
      ...rest,
      null,
    ]);
  }
  if (!texts.some(isMargin) || columns.length > MAX_TABLE_COLUMNS)
    return columns.flatMap((column) => [...column, null]);
  const height = Math.max(0, ...columns.map((column) => column.length));
  const lines = range(height).map(
    (index) =>
      lineOf(
        columns.flatMap((column) => column[index]?.cells ?? []),
        0,
      )[0] ?? null,
  );
  return height > 1 ? [null, ...lines, null] : lines;
}

/** Null stands for a blank line. */
function flatten(nodes: WordNode[]): (Line | null)[] {
  return nodes.flatMap((node) => {
    if (node.type === 'paragraph') return paragraphLines(node);
    return node.type === 'tableRow' ? tableRowLines(node) : flatten(node.children ?? []);
  });
}

function linesOf(nodes: WordNode[]): Line[] {
  return flatten(nodes).flatMap((line, index, all) =>
    line ? [{ ...line, gap: all[index - 1] === null ? 1 : 0 }] : [],
  );
}

function splitIntoBlocks(nodes: readonly WordNode[]): Block[] {
  const blocks: Block[] = [{ isMargin: false, nodes: [] }];
  for (const node of nodes) {
    const isMargin = node.name === BLOCK_MARKERS.margin;
    if (isMargin || node.name === BLOCK_MARKERS.content) blocks.push({ isMargin, nodes: [] });
    else blocks.at(-1)?.nodes.push(node);
  }
  return blocks;
}

function removePageNumber(line: Line): Line[] {
  if (PAGE_LABEL.test(textOf(line)) && !findPhone(textOf(line))) return [];
  const cells = line.cells.map((cell) =>
    PAGE_NUMBER.test(cell.text) ? cellOf([trimMarks(cell.text.replace(PAGE_NUMBER, ''))], cell) : cell,
  );
  return lineOf(cells, line.gap);
}

export async function linesOfWord(bytes: Uint8Array): Promise<Line[]> {
  // The first page and the other pages each have a header, often with the same text.
  const marginTexts = new Set<string>();
  const lines = splitIntoBlocks(await openWordFile(bytes)).flatMap(({ isMargin, nodes }) => {
    if (!isMargin) return markBlockStart(linesOf(nodes));
    const newLines = linesOf(nodes)
      .flatMap(removePageNumber)
      .filter((line) => !marginTexts.has(textOf(line)));
    for (const line of newLines) marginTexts.add(textOf(line));
    return markBlockStart(newLines);
  });
  if (lines.length === 0) throw new Refusal('no_text');
  return lines;
}
