import { isExists } from 'date-fns/isExists';
import type { PartialDate } from '../../types/common';
import { monthNumber } from './months';

interface DateParts {
  year?: number;
  month?: number;
  day?: number;
}

const FILLER_WORDS = new Set(['d', 'den', 'the', 'of', 'st', 'nd', 'rd', 'th']);
const YEAR = /^(19|20)\d\d$/;

/** Numbers are read day first, as in Denmark and Britain, unless the year leads. */
function readParts(text: string, dayWanted: boolean): DateParts | null {
  const tokens = (text.toLowerCase().match(/\d+|\p{L}+/gu) ?? []).filter((token) => !FILLER_WORDS.has(token));
  const years = tokens.filter((token) => YEAR.test(token)).map(Number);
  const months = tokens.flatMap((token) => monthNumber(token) ?? []);
  const numbers = tokens.filter((token) => /^\d\d?$/.test(token)).map(Number);
  if (years.length + months.length + numbers.length < tokens.length) return null;

  if (YEAR.test(tokens[0] ?? '')) numbers.reverse();
  const hasShortYear = dayWanted && years.length === 0 && tokens.length === 3;
  const year = hasShortYear ? 2000 + Number(numbers.pop()) : years.pop();
  const parts = { year, month: months.pop() ?? numbers.pop(), day: numbers.pop() };
  return years.length + months.length + numbers.length === 0 ? parts : null;
}

function toIso({ year, month, day }: DateParts): string | null {
  if (year === undefined || !isExists(year, (month ?? 1) - 1, day ?? 1)) return null;
  return [year, month, day]
    .flatMap((part) => (part === undefined ? [] : String(part).padStart(2, '0')))
    .join('-');
}

/** A typed "aug. 2019", "03/2021", "2019-08-15" or "2019", at the precision that it has. */
export function parsePartialDate(text: string): PartialDate | null {
  const parts = readParts(text, false);
  return parts && toIso(parts);
}

/** A typed day such as "15. marts 2027" or "15/3-27". With no year, it is the one nearest to `today`. */
export function parseDay(text: string, today: string): string | null {
  const parts = readParts(text, true);
  if (parts?.day === undefined) return null;
  if (parts.year !== undefined) return toIso(parts);
  const distance = (day: string): number => Math.abs(Date.parse(day) - Date.parse(today));
  const candidates = [0, 1, -1].flatMap(
    (step) => toIso({ ...parts, year: Number(today.slice(0, 4)) + step }) ?? [],
  );
  return candidates.sort((a, b) => distance(a) - distance(b))[0] ?? null;
}
