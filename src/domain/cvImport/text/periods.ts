import type { PartialDate } from '../../../types/common';
import { MONTH_PATTERN, monthNumber } from '../../dates/months';
import { isInOrder } from '../../dates/period';
import { alternatives, trimMarks } from './words';

export interface FoundPeriod {
  /** Null where a template's "20XX" was never filled in. */
  startDate: PartialDate | null;
  /** Null while ongoing. A lone date is both start and end. */
  endDate: PartialDate | null;
  isRange: boolean;
  written: string;
  before: string;
  after: string;
}

const YEAR = '(?:19[5-9]\\d|20[0-4]\\d)';
const MONTH_NUMBER = '(?:1[0-2]|0?[1-9])';
const DAY = '(?:3[01]|[12]\\d|0?[1-9])';
const SEASON = `(?:${alternatives('spring summer fall autumn winter forår(?:et)? sommer(?:en)? efterår(?:et)? vinter(?:en)? primo medio ultimo q[1-4]')})`;
const NAMED = `(?:${MONTH_PATTERN}\\.?|${SEASON})`;
const POINT = `(?:(?:den|d\\.) )?(?:${[
  `${YEAR}(?:[-/.]| / )(?:1[0-2]|0[1-9])(?:[-/.][0-3]\\d)?(?![\\d/]|\\.\\d)`,
  `${DAY}[-/.] ?${DAY}[-/. ] ?${YEAR}`,
  `${MONTH_NUMBER}(?: ?/ ?|\\. ?|-)${YEAR}`,
  `${NAMED} ${DAY}(?:st|nd|rd|th)?,? ${YEAR}`,
  `(?:${DAY}(?:\\.|st|nd|rd|th)? )?${NAMED}[,/-]? ?${YEAR}`,
  `${NAMED} ?['’‘]\\d\\d`,
  `${YEAR} ${MONTH_PATTERN}(?!\\p{L}|\\.? ?\\d)\\.?`,
  YEAR,
].join('|')})`;
const SHORT_POINT = `(?:${DAY}[/.]${DAY}[-/.]|${DAY}-${DAY}-|${MONTH_NUMBER}[/.]|${MONTH_PATTERN}\\.?[ -]?|['’‘])\\d\\d`;
const CLOCK_TIME = '\\d\\d?\\.\\d\\d(?!\\.\\d)';
const ONGOING =
  alternatives(`present(?:_day)? current(?:ly)? now today ongoing (?:till_|to_)?date nuværende(?:_(?:job|stilling))? nutid nu i_?dag d\\.?_?d\\.?
  dags_dato igangværende i_gang (?:fortsat|stadig)(?:_ansat)? pågår løbende aktuel(?:t)?`);
const EXPECTED = '(?:expected|anticipated|exp\\.|forventet|forventes)(?: (?:graduation|afsluttet|færdig))?:?';
const UNTIL =
  '(?: ?[-–—―→~]{1,3}>? ?| (?:to|(?:frem |ind)?til(?: og med)?|t\\.o\\.m\\.|until|till|through) )';
const [OPEN, CLOSE] = ['(?<![\\p{L}\\p{N}]|\\d[.,/])', '(?![\\p{L}\\p{N}%+@]|[.,]\\d)'];

const RANGE = new RegExp(
  `${OPEN}(?:(?:from|fra) )?(${POINT}|${SHORT_POINT}|${NAMED})${UNTIL}(?:${EXPECTED} )?` +
    `(?:(${POINT}|${SHORT_POINT}|\\d\\d)|${ONGOING}|\\((?:${ONGOING})\\))${CLOSE}(?: \\(${EXPECTED}\\))?`,
  'iu',
);
/** Some PDFs write their dash as a soft hyphen, which is lost on reading. */
const DASHLESS_RANGE = new RegExp(`^(${POINT}) (?:(${POINT})|${ONGOING})$`, 'iu');
const OPEN_RANGE = new RegExp(
  `${OPEN}(?:(?:since|siden|from|fra) (${POINT})${CLOSE}|(${POINT}|(?!${CLOCK_TIME})${SHORT_POINT}) ?[-–—→]>?(?: ?(?:\\.{3}|…|\\?)|(?= ?(?:$|[:|,)]))))`,
  'iu',
);
/** In "2020- Nurse" the dash belongs to the date. In "2020 - Nurse" it is a separator. */
const LEADING_OPEN_RANGE = new RegExp(`^(${POINT})[-–—](?= \\p{L})`, 'iu');
const SCHOOL_YEAR = new RegExp(`${OPEN}(${YEAR})/(${YEAR}|1[3-9]|[2-9]\\d)${CLOSE}`, 'u');
const LONE = new RegExp(
  `${OPEN}(?:(?:${EXPECTED}|grad(?:uat(?:ed|ion)(?: date)?:?|\\.)|class of|completed|issued|afsluttet|dimitteret|bestået|udstedt) )?(${POINT})${CLOSE}(?: \\(${EXPECTED}\\))?`,
  'iu',
);
const BLANK = `(?:(?:${NAMED}|month|måned|mmm?)[ /,]{1,2})?(?:(?:19|20)xx|xxxx|yyyy|åååå|year|årstal)`;
const BLANK_RANGE = new RegExp(`${OPEN}${BLANK} ?[-–—]{1,2} ?(?:${BLANK}|${ONGOING})${CLOSE}`, 'iu');
const SPAN = '\\d{1,2}\\+? ?(?:years?|yrs?|months?|mos?|år|måned(?:er)?|mdr?)\\.?';
const DURATION = new RegExp(
  `^[ ·•,(]{0,4}(?:${SPAN}(?:,? (?:and |og )?${SPAN})?|less than a year|under et år)(?:\\)|$|(?= ?[·•|]))`,
  'iu',
);

function fullYear(twoDigits: string): string {
  return `${Number(twoDigits) < 50 ? '20' : '19'}${twoDigits}`;
}

function monthOf(point: string, numbers: string[], isMonthFirst: boolean): number | null {
  const name = /\p{L}{3,}/u.exec(point)?.[0];
  if (name || /^q/i.test(point)) return monthNumber(name ?? '');
  const [first, second, third] = numbers.map(Number);
  if (first === undefined || second === undefined) return null;
  // Day first, as in Denmark and Britain, unless that cannot be.
  const month = first > 31 || (third !== undefined && second <= 12 && !isMonthFirst) ? second : first;
  return month <= 12 ? month : null;
}

function dateOf(point: string, isMonthFirst: boolean, impliedYear: string = ''): PartialDate {
  const numbers: string[] = point.replace(/^q\d/i, '').match(/\d+/g) ?? [];
  const last = numbers.at(-1);
  const year = numbers.find((number) => number.length === 4) ?? (last ? fullYear(last) : impliedYear);
  const month = monthOf(point.replace(/^den /i, ''), numbers, isMonthFirst);
  return month ? `${year}-${String(month).padStart(2, '0')}` : year;
}

function around(text: string, match: RegExpExecArray): Pick<FoundPeriod, 'written' | 'before' | 'after'> {
  const before = text.slice(0, match.index);
  const after = text.slice(match.index + match[0].length).replace(DURATION, '');
  const bracketed = /[([] ?$/.test(before) || /^ ?[)\]]/.test(after);
  return {
    written: match[0],
    before: trimMarks(bracketed ? before.replace(/[([](?=[^()[\]]*$)/, '| ') : before),
    after: trimMarks((bracketed ? after.replace(/[)\]]/, ' |') : after).replace(/^[ |]*\./, '')),
  };
}

/** "2018/19" is a period only because its years are consecutive. */
function matchSchoolYear(text: string): RegExpExecArray | null {
  const match = SCHOOL_YEAR.exec(text);
  const [, startYear = '', endYear = ''] = match ?? [];
  return String(Number(startYear) + 1).endsWith(endYear) ? match : null;
}

function closedRange(text: string, isMonthFirst: boolean): FoundPeriod | null {
  const match = RANGE.exec(text) ?? DASHLESS_RANGE.exec(text) ?? matchSchoolYear(text);
  const [, from = '', to] = match ?? [];
  const hasYear = /\d\d/.test(from);
  if (!match || (!hasYear && (to?.length ?? 0) <= 2)) return null;
  const endDate = to ? dateOf(to, isMonthFirst) : null;
  const endYear = Number(endDate?.slice(0, 4));
  let startDate = dateOf(from, isMonthFirst, String(endYear));
  if (endDate && !hasYear && endDate.length > 4 && startDate > endDate)
    startDate = dateOf(from, isMonthFirst, String(endYear - 1));
  // "2018-20" is two years, while "2018-03" and "2003-08-15" are one date.
  const isOneDate =
    startDate.length > 4 ||
    endYear <= Number(startDate.slice(0, 4)) ||
    /^-\d/.test(text.slice(match.index + match[0].length));
  if (to?.length === 2 && isOneDate) return null;
  return { startDate, endDate, isRange: true, ...around(text, match) };
}

/** Whether `text` has a date such as 07/31/2019, which shows that the dates beside it are month first too. */
export function hasMonthFirstDate(text: string): boolean {
  return /(?<![\d/])(?:0?[1-9]|1[0-2])\/(?:1[3-9]|2\d|3[01])\/\d\d/.test(text);
}

/** The first period or date in a text, at the precision it was written with, and the words on either side. */
export function findPeriod(
  text: string,
  isMonthFirst: boolean = hasMonthFirstDate(text),
): FoundPeriod | null {
  const blank = /xx|yy|åå|year|årstal/i.test(text) && BLANK_RANGE.exec(text);
  if (blank) return { startDate: null, endDate: null, isRange: true, ...around(text, blank) };
  if (!/\d\d/.test(text)) return null;
  const open = OPEN_RANGE.exec(text) ?? LEADING_OPEN_RANGE.exec(text);
  const closed = open?.[2] ? null : closedRange(text, isMonthFirst);
  if (closed) return closed;
  if (open)
    return {
      startDate: dateOf(open[1] ?? open[2] ?? '', isMonthFirst),
      endDate: null,
      isRange: true,
      ...around(text, open),
    };
  const lone = LONE.exec(text);
  if (!lone) return null;
  const date = dateOf(lone[1] ?? '', isMonthFirst);
  return { startDate: date, endDate: date, isRange: false, ...around(text, lone) };
}

export function isPeriod(text: string): boolean {
  const period = findPeriod(text);
  return period !== null && !period.before && !period.after;
}

/** Such as "2 years 10 months", which says nothing that the dates do not. */
export function isDuration(text: string): boolean {
  return text !== '' && text.replace(DURATION, '') === '';
}

/** Whether a line break cut one period in two, as in "Sep 2013 –" and "Jun 2016". */
export function isBrokenPeriod(first: string, second: string): boolean {
  const whole = findPeriod(`${first} ${second}`);
  if (!whole?.isRange || whole.after || !isInOrder(whole) || DASHLESS_RANGE.test(whole.written)) return false;
  return whole.before.length < trimMarks(first).length;
}
