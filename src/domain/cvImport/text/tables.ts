import { compact, partition } from 'es-toolkit';
import { findBareLabel, type Label, type LabelledLine } from './labels';
import { cellOf, type Cell, type Line } from './line';
import { findPeriod, isBrokenPeriod, isPeriod } from './periods';
import { trimMarks } from './words';

/** Too common as words to count as labels outside a table's header row. */
const DATE_CAPTION =
  /^(?:fra|til|from|to|(?:start|slut|end)(?: ?dat[eo]|år)?|afsluttet|completed|graduated)$/i;

/** Joins a start date and an end date that stand in neighbouring cells into one period. */
function joinDateCells(line: Line): Line {
  const index = line.cells.findIndex(({ text }) => isPeriod(text));
  const [start, end] = [line.cells[index], line.cells[index + 1]];
  if (!start || !end || findPeriod(end.text)?.isRange) return line;
  const opening = `${trimMarks(start.text)} -`;
  if (!isBrokenPeriod(opening, end.text)) return line;
  const cells = [...line.cells];
  cells.splice(index, 2, cellOf([`${opening} ${end.text}`], start));
  return { ...line, cells };
}

/** The labels of a header row's columns, without those for dates. Null for any other line. */
function readHeaderRow({ cells }: Line): Label[] | null {
  const captions = cells.map(({ text }) => text.split(/ ?[/–-] ?/)[0] ?? '');
  const labels = compact(captions.map((text) => (DATE_CAPTION.test(text) ? 'period' : findBareLabel(text))));
  if (labels.length < 2 || labels.length < cells.length) return null;
  // "Sted" is the employer or school unless that has a column of its own.
  const placeLabel = labels.includes('organisation') ? 'place' : 'organisation';
  return labels
    .filter((label) => label !== 'period')
    .map((label) => (label === 'place' ? placeLabel : label));
}

/** Empty cells are not kept, so `columns` apply only where none but the details can be missing. */
function splitTableRow(line: Line, columns: readonly Label[]): LabelledLine[] {
  const [dates, values] = partition(line.cells, ({ text }: Cell) => isPeriod(text));
  const labels = values.length === columns.length ? columns : columns.filter((label) => label !== 'detail');
  if (dates.length === 0 && values.length === 1 && columns.includes('detail'))
    return [{ ...line, label: 'detail' }];
  if (dates.length !== 1 || values.length !== labels.length) return [line];
  const fields = values.map((cell, index) => ({ cells: [cell], gap: 0, label: labels[index] }));
  const [details, names] = partition(fields, ({ label }) => label === 'detail');
  return [{ cells: dates, gap: 1, label: 'period' }, ...names, ...details];
}

/** Turns each row under a header such as "Periode | Stilling | Firma" into one labelled line per field. */
export function readTables(lines: readonly Line[]): LabelledLine[] {
  let columns: Label[] = [];
  return lines.map(joinDateCells).flatMap((line) => {
    const header = readHeaderRow(line);
    if (header) {
      columns = header;
      return [];
    }
    return columns.includes('title') && columns.includes('organisation')
      ? splitTableRow(line, columns)
      : line;
  });
}
