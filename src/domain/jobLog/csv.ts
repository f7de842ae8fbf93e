import Papa from 'papaparse';
import type { JobPosting } from '../../types/job';
import { MONTH_PATTERN } from '../dates/months';
import { LOG_FIELDS, logFields, type LogField } from './fields';

const DATE_FIELDS: LogField[] = ['appliedOn', 'deadline'];
const FORMULA = /^\s*[=+\-@＝＋－＠]/;
const NUMBER_DATE_OR_TRUTH = new RegExp(
  `^(?:[\\d\\s.,:/%()e+-]|kr|${MONTH_PATTERN})+$|^(?:sand|falsk|true|false)$`,
  'i',
);

/** Excel runs a formula and rewrites a number even inside quotes. A leading apostrophe keeps both as text. */
function asText(cell: string): string {
  return FORMULA.test(cell) || NUMBER_DATE_OR_TRUTH.test(cell) ? `'${cell}` : cell;
}

/** Danish Excel splits on semicolons, and reads UTF-8 only after a byte order mark. */
export function jobLogCsv(jobs: readonly JobPosting[], heading: (field: LogField) => string): string {
  const data = jobs
    .map(logFields)
    .map((row) => LOG_FIELDS.map((field) => (DATE_FIELDS.includes(field) ? row[field] : asText(row[field]))));
  return (
    Papa.BYTE_ORDER_MARK +
    Papa.unparse({ fields: LOG_FIELDS.map(heading), data }, { delimiter: ';', quotes: true })
  );
}
