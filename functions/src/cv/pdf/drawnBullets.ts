import { groupBy, maxBy, sumBy } from 'es-toolkit';
import type { getResolvedPDFJS } from 'unpdf';
import { headingKind } from '../../../../src/domain/cvImport/text/headings';
import { isPeriod } from '../../../../src/domain/cvImport/text/periods';
import { mendLetters } from './glyphs';
import type { Box } from './spans';

type PdfJs = Awaited<ReturnType<typeof getResolvedPDFJS>>;

export interface OperatorList {
  fnArray: number[];
  argsArray: unknown[][];
}

/** A small round or square path, by its centre. In points, with y growing down the page. */
interface Dot {
  x: number;
  y: number;
  width: number;
}

const DOT_WIDTH_POINTS = { min: 1.5, max: 6 };
/** A page with more dots than this has a pattern or a chart on it. */
const MAX_DOTS_PER_PAGE = 300;
/** A ligature or kerning splits a word into several boxes. */
const MAX_BOXES_IN_HEADING = 6;
// Distances, as shares of the font size.
const MAX_BULLET_WIDTH = 0.45;
const MAX_BULLET_DISTANCE = 1.8;
const MAX_BULLET_RISE = 0.6;

function convertToDot(bounds: ArrayLike<number>, matrix: readonly number[]): Dot | null {
  const [left = 0, bottom = 0, right = 0, top = 0] = Array.from(bounds);
  const [scaleX = 1, , , scaleY = 1, offsetX = 0, offsetY = 0] = matrix;
  const width = Math.abs((right - left) * scaleX);
  const height = Math.abs((top - bottom) * scaleY);
  const isDot =
    width >= DOT_WIDTH_POINTS.min && width <= DOT_WIDTH_POINTS.max && Math.abs(width - height) < 1;
  return isDot
    ? { x: ((left + right) / 2) * scaleX + offsetX, y: ((bottom + top) / 2) * scaleY + offsetY, width }
    : null;
}

/** `pageMatrix` maps the PDF's coordinates to those of the text boxes. */
export function findDots(
  { fnArray, argsArray }: OperatorList,
  pageMatrix: number[],
  { OPS, Util }: PdfJs,
): Dot[] {
  const dots: Dot[] = [];
  const savedMatrices: number[][] = [];
  let matrix = pageMatrix;
  for (const [index, operator] of fnArray.entries()) {
    const operands = argsArray[index] ?? [];
    if (operator === OPS.save) savedMatrices.push(matrix);
    else if (operator === OPS.transform) matrix = Util.transform(matrix, operands);
    else if (operator === OPS.paintFormXObjectBegin) {
      savedMatrices.push(matrix);
      if (operands[0]) matrix = Util.transform(matrix, operands[0]);
    } else if (operator === OPS.restore || operator === OPS.paintFormXObjectEnd) {
      matrix = savedMatrices.pop() ?? pageMatrix;
    } else if (operator === OPS.constructPath) {
      const [paintOperator, , bounds] = operands as [number, unknown, ArrayLike<number> | null];
      const dot = bounds && paintOperator !== OPS.endPath ? convertToDot(bounds, matrix) : null;
      if (dot) dots.push(dot);
    }
  }
  return dots.length <= MAX_DOTS_PER_PAGE ? dots : [];
}

function isBulletFor(dot: Dot, { left, y, size }: Box): boolean {
  const isOnLine = dot.y < y && y - dot.y < size * MAX_BULLET_RISE;
  return (
    isOnLine &&
    dot.x < left &&
    left - dot.x < size * MAX_BULLET_DISTANCE &&
    dot.width < size * MAX_BULLET_WIDTH
  );
}

function findBodyFont(boxes: readonly Box[]): string | undefined {
  const groups = Object.values(groupBy(boxes, ({ font }) => font));
  return maxBy(groups, (group) => sumBy(group, ({ text }) => text.length))?.[0]?.font;
}

function startsHeadingOrPeriod(box: Box, boxes: readonly Box[]): boolean {
  const index = boxes.indexOf(box);
  const lineText = boxes
    .slice(index, index + MAX_BOXES_IN_HEADING)
    .flatMap(({ text, y }) => (y === box.y ? text : []))
    .join('');
  return [box.text, mendLetters(lineText)].some((text) => headingKind(text) || isPeriod(text));
}

/** Browsers draw a list's bullets as paths. Adding them as text tells a new list item from a wrapped line. */
export function addDrawnBullets(boxes: readonly Box[], dots: readonly Dot[]): Box[] {
  const bodyFont = findBodyFont(boxes);
  const pairs = dots.flatMap((dot): [Box, Dot][] => {
    const box = boxes.find((candidate) => isBulletFor(dot, candidate));
    return box ? [[box, dot]] : [];
  });
  // A column of dots that marks only headings or dates is decoration, such as a timeline.
  const lists = Object.values(groupBy(pairs, ([, dot]) => Math.round(dot.x))).filter((column) =>
    column.some(([box]) => box.font === bodyFont && !startsHeadingOrPeriod(box, boxes)),
  );
  const dotByBox = new Map(lists.flat());
  return boxes.flatMap((box) => {
    const dot = dotByBox.get(box);
    if (!dot) return box;
    return [{ ...box, text: '•', left: dot.x - dot.width / 2, right: dot.x + dot.width / 2 }, box];
  });
}
