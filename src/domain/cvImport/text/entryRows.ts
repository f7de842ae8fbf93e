import { partition } from 'es-toolkit';
import { splitSentences } from '../../text/sentences';
import { cellOf, type Cell, type Line } from './line';
import { findPeriod, isDuration, isPeriod, type FoundPeriod } from './periods';
import { DEGREE, LEGAL_FORM, ORGANISATION, TITLE } from './vocabulary';
import { alternatives, hasContent, trimMarks, wordsOf } from './words';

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
  style: string;
  gap: number;
}

const label = (words: string): RegExp => new RegExp(`^(?:${alternatives(words)})(?: ?: ?|$)`, 'iu');
const LABELS = {
  title:
    label(`(?:job_)?title position role occupation(?:_or_position_held)? degree (?:title_of_)?qualification(?:_awarded)?
    stilling(?:sbetegnelse)? (?:job)?titel rolle uddannelse grad`),
  organisation:
    label(`company employer organi[sz]ation institution school name_and_(?:address|type)_of_[\\p{L}_]{1,60}
    virksomhed arbejds(?:giver|plads|sted) firma skole uddannelses(?:sted|institution)`),
  period: label('dates? period years? duration periode år(?:stal)? dato tidsrum'),
  detail:
    label(`(?:main_activities_and_|key_)?responsibilities (?:key_)?achievements(?:/tasks)? duties tasks description
    (?:primære_)?(?:arbejds)?opgaver ansvar(?:sområder)? resultater beskrivelse`),
};
type Label = keyof typeof LABELS;

const SEPARATOR = / ?[|•·∙⋅◦⋄—] ?| (?:[–-]{1,2}|\/\/) |; /;
const MAX_HEADING_LENGTH = 260;
const MAX_PHRASE_WORDS = 8;
const MAX_NAME_WORDS = 14;

function endsSentence(text: string): boolean {
  const last = text.slice(text.lastIndexOf(' ') + 1);
  return /[.!]$/.test(last) && !LEGAL_FORM.test(last) && !DEGREE.test(last);
}

function isProse(text: string): boolean {
  if (text.length > MAX_HEADING_LENGTH) return true;
  const phrases = text.split(SEPARATOR).flatMap((part) => part.split(/, | \(| (?:at|hos|ved) /));
  const longest = Math.max(...phrases.map((phrase) => wordsOf(phrase).length));
  const opening = wordsOf(text).slice(0, 4).join(' ');
  const names = TITLE.test(opening) || DEGREE.test(opening) || ORGANISATION.test(opening);
  if (endsSentence(text)) return longest > (names && phrases.length > 1 ? 5 : 3);
  return longest > (names ? MAX_NAME_WORDS : MAX_PHRASE_WORDS);
}

/** A year in the middle of a phrase, as in "Won the 2021 award", dates nothing. */
function datingPeriod(text: string): FoundPeriod | null {
  const period = findPeriod(text.slice(0, MAX_HEADING_LENGTH * 8));
  if (!period || text.length > MAX_HEADING_LENGTH * 8) return null;
  if (!period.before) return period;
  if (period.isRange) return isProse(period.before) ? null : period;
  const isSetOff = /^ ?[,|(•·–—-]/.test(text.slice(period.before.length));
  return isSetOff && !isProse(period.before) ? period : null;
}

function segmentsOf(text: string, runs: string[]): string[] {
  const cut = runs.slice(1).reduce((marked, run, index) => {
    const seam = `${runs[index]?.split(' ').at(-1)} ${run.split(' ')[0]}`;
    return marked.replace(seam, () => seam.replace(' ', ' | '));
  }, text);
  return cut.split(SEPARATOR).map(trimMarks).filter(hasContent);
}

function detailRow({ text, bullet, style }: Cell, gap: number): Row {
  return { text, segments: [], period: null, bullet, style, gap };
}

function labelOf(text: string): Label | undefined {
  return (Object.keys(LABELS) as Label[]).find((name) => LABELS[name].test(text));
}

function withoutLabel(line: Line): { cells: Cell[]; name?: Label } {
  const [first, ...rest] = line.cells;
  const name = labelOf(first?.text ?? '');
  if (!first || !name) return { cells: line.cells };
  const value = first.text.replace(LABELS[name], '');
  if (value) return { name, cells: [cellOf([value], first), ...rest] };
  const isTableHead = rest.every((cell) => labelOf(cell.text));
  if (isTableHead && (rest.length > 0 || name === 'detail' || first.text.endsWith(':'))) return { cells: [] };
  return rest.length === 1 && (name === 'period' || !isPeriod(rest[0]?.text ?? ''))
    ? { name, cells: rest }
    : { cells: line.cells };
}

/** Reads the cells as one heading row. Sentences that run on after the heading become a detail. */
function headingRows(cells: Cell[], gap: number, name?: Label): Row[] {
  const text = cells.map((cell) => cell.text).join(', ');
  const row: Row = { text, segments: [], period: null, bullet: false, style: cells[0]?.style ?? '', gap };
  const labelled = name === 'title' || name === 'organisation' ? name : undefined;
  const dated = cells.find((cell) => isPeriod(cell.text)) ?? cells.find((cell) => datingPeriod(cell.text));
  const details: Row[] = [];
  for (const cell of cells) {
    const period = cell === dated ? datingPeriod(cell.text) : null;
    row.period ??= period;
    for (const [side, words] of (period ? [period.before, period.after] : [cell.text]).entries()) {
      const [heading = '', ...sentences] =
        isProse(words) || endsSentence(words) ? splitSentences(words) : [words];
      const [prose, parts] = partition(segmentsOf(heading, cell.runs), (part) =>
        isProse(part.replace(/\.$/, '')),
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

/** Some CVs set each entry as a bullet. Then a bullet with a period is a heading, not an achievement. */
function listsEntriesAsBullets(lines: readonly Line[]): boolean {
  return lines[0]?.cells[0]?.bullet === true;
}

export function rowsOf(lines: readonly Line[]): Row[] {
  const bulletsMayHead = listsEntriesAsBullets(lines);
  const rows: Row[] = [];
  for (const line of lines) {
    const { cells: all, name } = withoutLabel(line);
    const cells = all.filter((cell) => !isDuration(cell.text));
    const isDated = cells.some((cell) => (bulletsMayHead || !cell.bullet) && datingPeriod(cell.text));
    const headsList =
      bulletsMayHead && (isDated || (!!cells[0]?.style && cells[0].style === lines[0]?.cells[0]?.style));
    const [details, heads] = partition(cells, (cell) => {
      if (name) return name === 'detail';
      if (cell.bullet && !headsList) return !isPeriod(cell.text);
      return !isDated && isProse(cell.text);
    });
    const headings = heads.length > 0 ? headingRows(heads, line.gap, name) : [];
    // A date or town in the margin beside a bullet belongs to the heading above.
    const isMarginal = details.length > 0 && (!isDated || details.some((cell) => cell.bullet));
    rows.splice(isMarginal ? rows.findLastIndex(isHeading) + 1 : rows.length, 0, ...headings);
    rows.push(...details.map((cell) => detailRow(cell, line.gap)));
  }
  return rows;
}
