import { minBy } from 'es-toolkit';
import { MONTH_PATTERN, monthNumber } from '../dates/months';
import { WORD_END } from './phrases';

interface DayMention {
  day: string;
  hasYear: boolean;
  start: number;
  end: number;
}

const ORDINAL = '(?:st|nd|rd|th)?';
/** Two bare numbers may as well be a time, a fraction or "24/7". */
const BEFORE_A_DATE = String.raw`(?=\d)(?<=(?:[:\n]|\bd\.?|den|dag|frist|deadline|senest|inden|før|\b(?:er|is|by|on|than|before|until)) ?)`;
/** Numbers are read day first, unless one of the text's dates makes sense only month first. */
const MONTH_FIRST = /\b(?:0?\d|1[0-2])\/(?:1[3-9]|[23]\d)\/(?:20)?\d\d\b/;
const SPELLINGS = [
  // 2027-03-15
  { order: 'ymd', pattern: String.raw`(20\d\d)[-/.](\d\d?)[-/.](\d\d?)(?:T[\d:]+Z?)?` },
  // 15. marts 2027, 15th of March, 15-Mar-27
  {
    order: 'dmy',
    pattern: String.raw`(\d\d?)${ORDINAL}[.,]?[ /-]?(?:of )?(${MONTH_PATTERN})(?:\.?,?[ /-]?(20\d\d|(?<=[a-z][/-])\d\d))?`,
  },
  // March 15th, 2027
  {
    order: 'mdy',
    pattern: String.raw`(${MONTH_PATTERN})[.,]? (?:the )?(\d\d?)${ORDINAL}(?:(?: [\d:]{8} [a-z]{3,4})?[.,]? ?(20\d\d))?`,
  },
  // 15.03.2027, 15/3-27, 15/3 2027, 15/3
  {
    order: 'dmy',
    pattern: String.raw`(\d\d?)(?:\. ?|[/-])(\d\d?)(?:[./-]| ?- ?|\.? (?=20\d\d))((?:20)?\d\d)`,
  },
  { order: 'dmy', pattern: String.raw`${BEFORE_A_DATE}(\d\d?)[./](\d\d?)(?! ?(?:[ap]\.?m|%|timer|hours))` },
].map(({ order, pattern }) => ({
  order,
  pattern: new RegExp(String.raw`\b(?<!\d[./:])${pattern}${WORD_END}`, 'gi'),
}));

const DAY_MS = 86_400_000;
/** A date with no year is taken to be the one nearest to this far ahead: deadlines mostly lie in the future. */
const LIKELY_DAYS_AHEAD = 45;

function dayKeyOf(year: number, month: number, day: number): string | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day
    ? date.toISOString().slice(0, 10)
    : null;
}

function resolve(match: RegExpExecArray, order: string, today: string): string | null {
  const part = (letter: string): string => match[order.indexOf(letter) + 1] ?? '';
  const [day, month] = [Number(part('d')), monthNumber(part('m')) ?? Number(part('m'))];
  const year = part('y');
  if (year) return dayKeyOf(2000 + (Number(year) % 100), month, day);
  const likely = Date.parse(today) + LIKELY_DAYS_AHEAD * DAY_MS;
  const candidates = [-1, 0, 1].flatMap(
    (offset) => dayKeyOf(Number(today.slice(0, 4)) + offset, month, day) ?? [],
  );
  return minBy(candidates, (candidate) => Math.abs(Date.parse(candidate) - likely)) ?? null;
}

/** Every calendar day that a Danish or English text names, in reading order. */
export function findDayMentions(text: string, today: string): DayMention[] {
  const matches = SPELLINGS.flatMap(({ order, pattern }) =>
    [...text.matchAll(pattern)].map((match) => ({ match, order })),
  );
  const isAmerican = MONTH_FIRST.test(text);
  const mentions: DayMention[] = [];
  let end = 0;
  for (const { match, order } of matches.sort((a, b) => a.match.index - b.match.index)) {
    if (match.index < end) continue;
    end = match.index + match[0].length;
    const day = resolve(match, isAmerican && /^\d\d?\/\d/.test(match[0]) ? 'mdy' : order, today);
    if (day) mentions.push({ day, hasYear: !!match[order.indexOf('y') + 1], start: match.index, end });
  }
  return mentions;
}
