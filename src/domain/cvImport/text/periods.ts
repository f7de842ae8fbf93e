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
const POINT = `(?:${[
  `${YEAR}(?:[-/.]| / )(?:1[0-2]|0[1-9])(?:[-/.][0-3]\\d)?(?![\\d/]|\\.\\d)`,
  `${DAY}[-/.] ?${DAY}[-/. ] ?${YEAR}`,
  `${MONTH_NUMBER}(?: ?/ ?|\\. ?|-)${YEAR}`,
  `${NAMED} ${DAY}(?:st|nd|rd|th)?,? ${YEAR}`,
  `(?:${DAY}(?:\\.|st|nd|rd|th)? )?${NAMED}[,/-]? ?${YEAR}`,
  `${NAMED} ?['’‘]\\d\\d`,
  `${YEAR} ${MONTH_PATTERN}(?!\\p{L}|\\.? ?\\d)\\.?`,
  YEAR,
].join('|')})`;
const SHORT_POINT = `(?:${MONTH_NUMBER}[/.]|${MONTH_PATTERN}\\.? |['’‘])\\d\\d`;
const ONGOING =
  alternatives(`present(?:_day)? current(?:ly)? now today ongoing (?:till_|to_)?date nuværende nutid nu i_?dag d\\.?_?d\\.?
  dags_dato igangværende i_gang fortsat pågår løbende stadig aktuel(?:t)?`);
const EXPECTED = '(?:expected|anticipated|exp\\.|forventet|forventes)(?: (?:graduation|afsluttet|færdig))?:?';
const UNTIL = '(?: ?[-–—―→~]{1,3} ?| (?:to|til|until|till|indtil|through) )';
const [OPEN, CLOSE] = ['(?<![\\p{L}\\p{N}]|\\d[.,/])', '(?![\\p{L}\\p{N}%+@]|[.,]\\d)'];

const RANGE = new RegExp(
  `${OPEN}(?:(?:from|fra) )?(${POINT}|${SHORT_POINT}|${NAMED})${UNTIL}(?:${EXPECTED} )?` +
    `(?:(${POINT}|${SHORT_POINT}|\\d\\d)|${ONGOING})${CLOSE}(?: \\(${EXPECTED}\\))?`,
  'iu',
);
/** Some PDFs write their dash as a soft hyphen, which is lost on reading. */
const DASHLESS_RANGE = new RegExp(`^(${POINT}) (?:(${POINT})|${ONGOING})$`, 'iu');
const OPEN_RANGE = new RegExp(
  `${OPEN}(?:(?:since|siden|from|fra) (${POINT})${CLOSE}|(${POINT}) ?[-–—→](?: ?(?:\\.{3}|…)|(?= ?(?:$|[:|,)]))))`,
  'iu',
);
const LONE = new RegExp(
  `${OPEN}(?:(?:${EXPECTED}|grad(?:uat(?:ed|ion)(?: date)?:?|\\.)|class of|afsluttet|dimitteret) )?(${POINT})${CLOSE}(?: \\(${EXPECTED}\\))?`,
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

function monthOf(point: string, numbers: string[]): number | null {
  const name = /\p{L}{3,}/u.exec(point)?.[0];
  if (name || /^q/i.test(point)) return monthNumber(name ?? '');
  const [first, second, third] = numbers.map(Number);
  if (first === undefined || second === undefined) return null;
  // Day first, as in Denmark and Britain, unless that cannot be.
  const month = first > 31 || (third !== undefined && second <= 12) ? second : first;
  return month <= 12 ? month : null;
}

function dateOf(point: string, impliedYear: string = ''): PartialDate {
  const numbers: string[] = point.replace(/^q\d/i, '').match(/\d+/g) ?? [];
  const last = numbers.at(-1);
  const year = numbers.find((number) => number.length === 4) ?? (last ? fullYear(last) : impliedYear);
  const month = monthOf(point, numbers);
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

function closedRange(text: string): FoundPeriod | null {
  const match = RANGE.exec(text) ?? DASHLESS_RANGE.exec(text);
  const [, from = '', to] = match ?? [];
  const hasYear = /\d\d/.test(from);
  if (!match || (!hasYear && (to?.length ?? 0) <= 2)) return null;
  const endDate = to ? dateOf(to) : null;
  const endYear = Number(endDate?.slice(0, 4));
  let startDate = dateOf(from, String(endYear));
  if (endDate && !hasYear && endDate.length > 4 && startDate > endDate)
    startDate = dateOf(from, String(endYear - 1));
  // "2018-20" is two years, while "2018-03" and "2003-08-15" are one date.
  const isOneDate =
    startDate.length > 4 ||
    endYear <= Number(startDate.slice(0, 4)) ||
    /^-\d/.test(text.slice(match.index + match[0].length));
  if (to?.length === 2 && isOneDate) return null;
  return { startDate, endDate, isRange: true, ...around(text, match) };
}

/** The first period or date in a text, at the precision it was written with, and the words on either side. */
export function findPeriod(text: string): FoundPeriod | null {
  const blank = /xx|yy|åå|year|årstal/i.test(text) && BLANK_RANGE.exec(text);
  if (blank) return { startDate: null, endDate: null, isRange: true, ...around(text, blank) };
  if (!/\d\d/.test(text)) return null;
  const open = OPEN_RANGE.exec(text);
  const closed = open?.[2] ? null : closedRange(text);
  if (closed) return closed;
  if (open)
    return {
      startDate: dateOf(open[1] ?? open[2] ?? ''),
      endDate: null,
      isRange: true,
      ...around(text, open),
    };
  const lone = LONE.exec(text);
  if (!lone) return null;
  const date = dateOf(lone[1] ?? '');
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
