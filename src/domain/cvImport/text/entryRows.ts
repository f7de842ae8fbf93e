import { dropRightWhile, partition, takeRightWhile } from 'es-toolkit';
import { readLabels, type Label } from './labels';
import { cellOf, CLEAR_GAP, textOf, type Cell, type Line } from './line';
import { readNarrative } from './narrative';
import { isBrokenPeriod, isDuration, isPeriod, type FoundPeriod } from './periods';
import { datingPeriod, endsSentence, fieldsOf, isProse, isTitle, splitRunOn } from './phrases';
import { couldBeTown, placeLikelihood } from './places';
import { readTables } from './tables';
import { trimMarks } from './words';

/** A piece of an entry's heading that may be its title, its organisation, a place or something else. */
export interface Segment {
  text: string;
  /** Set where a label in the CV says what it is. */
  labelled?: 'title' | 'organisation';
  /** Follows something else on its line, as a town usually does. */
  trailing: boolean;
}

/** A line of a job or an education: part of its heading, if it has segments or a period, or else a detail. */
export interface Row {
  text: string;
  segments: Segment[];
  period: FoundPeriod | null;
  bullet: boolean;
  indented: boolean;
  style: string;
  gap: number;
}

const RECENT_ROWS = 5;

function detailRow({ text, bullet, indented, style }: Cell, gap: number): Row {
  return { text, segments: [], period: null, bullet, indented, style, gap };
}

/** Reads the cells as one heading row. Sentences that run on after the heading become a detail. */
function headingRows(cells: Cell[], dated: Cell | undefined, gap: number, name?: Label): Row[] {
  const text = cells.map((cell) => cell.text).join(', ');
  const row = detailRow(cellOf([text], { ...cells[0], bullet: false }), gap);
  const labelled = name === 'title' || name === 'organisation' ? name : undefined;
  const details: Row[] = [];
  for (const cell of cells) {
    const period = cell === dated ? datingPeriod(cell.text) : null;
    row.period ??= period;
    const usesSlashes =
      cell.text.includes(` / ${period?.written}`) || cell.text.includes(`${period?.written} / `);
    for (const [side, words] of (period ? [period.before, period.after] : [cell.text]).entries()) {
      const [heading = '', ...sentences] = splitRunOn(words);
      const [prose, parts] = partition(
        fieldsOf(usesSlashes ? heading.replaceAll(' / ', ' | ') : heading, cell.runs),
        (part) => isProse(part.replace(/\.$/, '')),
      );
      for (const part of parts) {
        const trailing = row.segments.length > 0 || side > 0;
        row.segments.push({ text: endsSentence(part) ? part.slice(0, -1) : part, labelled, trailing });
      }
      const detail = [...prose, ...sentences].join(' ');
      if (detail) details.push(detailRow(cellOf([detail]), 0));
    }
  }
  return isHeading(row) ? [row, ...details] : details;
}

export function isHeading(row: Row): boolean {
  return row.segments.length > 0 || row.period !== null;
}

/** A margin may have the start on one line and the end, alone, a line or two below. */
function withStackedDatesJoined(lines: readonly Line[]): Line[] {
  const joined = lines.map((line) => ({ ...line, cells: [...line.cells] }));
  for (const [index, { cells }] of joined.entries()) {
    const [start] = cells;
    if (!start || cells.length < 2 || !isPeriod(start.text)) continue;
    const rangeTo = (line: Line): string => `${trimMarks(start.text)} - ${textOf(line)}`;
    const end = joined
      .slice(index + 1, index + 3)
      .find((line) => line.cells.length === 1 && isBrokenPeriod(`${trimMarks(start.text)} -`, textOf(line)));
    if (!end) continue;
    cells[0] = cellOf([rangeTo(end)], start);
    end.cells.pop();
  }
  return joined;
}

/** The cell that dates a line. A lone date in a title gives way to a period on the line under it. */
function datedCell(cells: Cell[], below: Cell | undefined, bulletsMayHead: boolean): Cell | undefined {
  const dates = (cell: Cell, index: number): boolean => {
    const period = cell.bullet && index === 0 && !bulletsMayHead ? null : datingPeriod(cell.text);
    if (!period || period.isRange || !period.before) return period !== null;
    const next = below && !below.bullet && below.style !== cell.style ? datingPeriod(below.text) : null;
    return !next?.isRange || next.before.includes(':');
  };
  return cells.find((cell) => isPeriod(cell.text)) ?? cells.find(dates);
}

/** A date under the details of an entry that has none yet, or a town under a date in the margin. */
function continuesMargin(text: string, above: Row[], hasMargin: boolean): boolean {
  if (!isPeriod(text)) return hasMargin && (couldBeTown(text) || placeLikelihood(text) !== 'no');
  const recent = above.slice(-RECENT_ROWS);
  const heading = takeRightWhile(
    dropRightWhile(recent, (row) => !isHeading(row)),
    isHeading,
  );
  return (
    !above[0]?.period &&
    heading.length > 0 &&
    heading.at(-1) !== recent.at(-1) &&
    heading.every((row) => !row.period)
  );
}

export function rowsOf(lines: readonly Line[]): Row[] {
  const opening = lines[0]?.cells[0];
  // Some CVs set each entry as a bullet. Then a bullet with a period is a heading, not an achievement.
  const bulletsMayHead = !!opening?.bullet;
  const rows: Row[] = [];
  let hasMargin: boolean = false;
  const labelledLines = readLabels(readNarrative(lines) ?? readTables(withStackedDatesJoined(lines)));
  for (const [index, line] of labelledLines.entries()) {
    const { cells: all, label: name } = line;
    const cells = all.filter((cell) => !isDuration(cell.text));
    const dated =
      name === 'detail' ? undefined : datedCell(cells, labelledLines[index + 1]?.cells[0], bulletsMayHead);
    const headsList = bulletsMayHead && (!!dated || (!!opening.style && cells[0]?.style === opening.style));
    const [details, heads] = partition(cells, (cell) => {
      if (name || cell === dated) return name === 'detail';
      if (cell.bullet && !headsList) return !(dated && isTitle(cell.text));
      return !dated && isProse(cell.text);
    });
    const headings = heads.length > 0 ? headingRows(heads, dated, line.gap, name) : [];
    // A date or town in the margin beside the details belongs to the heading above them.
    const isBesideDetail = dated ? details[0] === cells[0] : details.length > 0;
    const isUnderMargin: boolean =
      line.gap < CLEAR_GAP && cells.length === 1 && continuesMargin(textOf(line), rows, hasMargin);
    const isMarginal = heads.length > 0 && (isBesideDetail || isUnderMargin);
    rows.splice(isMarginal ? rows.findLastIndex(isHeading) + 1 : rows.length, 0, ...headings);
    hasMargin =
      isUnderMargin ||
      (cells.length > 1 && heads[0] === cells[0] && cells.some((cell) => cell.bullet || isProse(cell.text)));
    rows.push(...details.map((cell) => detailRow(cell, line.gap)));
  }
  return rows;
}
