import type { Language } from '../../types/common';
import { canStartAmount, readAmount, valueIn, type Amount, type Bound } from './amounts';
import { frequencyOf, unitOf, UNITS, type Unit } from './units';
import { readWords, type Word } from './words';
import { wordSet } from './wordSet';

export interface Figure {
  text: string;
  start: number;
  end: number;
  value: number;
  unit: Unit | null;
  /** The period of "400 a month", in seconds. */
  per: number | null;
  bound: Bound;
  /** "One" and "first" are seldom meant as figures. They can back one, but claim nothing. */
  isIncidental: boolean;
  /** The numerator and denominator of a ratio. */
  operands?: number[];
}

const BOUNDS: [RegExp, Bound][] = [
  [/\b(over|more than|above|at least|upwards of|excess of|mere end|flere end|mindst|minimum|godt)$/, 'over'],
  [
    /\b(under|less than|fewer than|below|nearly|almost|close to|up to|næsten|knap|op til|op mod|mindre end)$/,
    'under',
  ],
  [
    /\b(about|around|roughly|approximately|approx|some|circa|ca|cirka|omkring|omtrent|rundt regnet)$/,
    'about',
  ],
];
const PERIOD_REACH = 6;
const CURRENCY_CODES = wordSet('dkk kr eur gbp usd');
/** "Every other week" and "i anden klasse" hold a 2, and "other staff" does not. */
const OTHER = wordSet('other anden andet');
const MAKES_SECOND = wordSet('every hver hvert i på');
const ENDS_REACH = /^(\d|and$|og$)/;
const PERCENT_SIGN = /^\+? ?(%|per cent)/;
const BEFORE_UNIT = /^[ +½.-]{1,2}$/;
const RANGE = /^ ?(-|–|(down |up )?to|(ned |op )?til) ?$/;
const IN_YEAR = /(^| )in? (19|20)\d\d$/i;
const LONGEST_AMOUNT = 10;

/** The "a month" or "monthly" nearest to a figure, looking one way from it. */
function periodFrom(words: Word[], start: number, step: 1 | -1): number | null {
  for (let at = start; Math.abs(at - start) < PERIOD_REACH; at += step) {
    const word = words[at];
    if (!word || ENDS_REACH.test(word.lower) || words[step > 0 ? at : at + 1]?.opensSentence) break;
    const period = frequencyOf(word, words[at - 1]?.lower);
    if (period) return period;
  }
  return null;
}

function unitNamedBy(word: Word | undefined, language: Language): Unit | undefined {
  if (!word || !BEFORE_UNIT.test(word.gap) || word.opensSentence) return undefined;
  return unitOf(word.lower, language);
}

function figureAt(
  written: string,
  words: Word[],
  at: number,
  language: Language,
): (Figure & Pick<Amount, 'length' | 'scale'>) | null {
  const word = words[at];
  if (!word || !canStartAmount(word, language)) return null;
  const before = words.slice(Math.max(at - 3, 0), at).map(({ lower }) => lower);
  if (OTHER.has(word.lower) && !MAKES_SECOND.has(before[before.length - 1] ?? '')) return null;
  const currencyCode = CURRENCY_CODES.has(before[before.length - 1] ?? '') ? before.pop() : undefined;
  const currency = UNITS.get(/[€£$]/.exec(word.gap)?.[0] ?? currencyCode ?? '');
  const amount = readAmount(words.slice(at, at + LONGEST_AMOUNT), language, !!currency);
  if (!amount) return null;

  const after = at + amount.length;
  const amountEnd = words[after - 1]?.end ?? word.end;
  const tail = written.slice(amountEnd, amountEnd + '+ per cent'.length);
  const percentSign = PERCENT_SIGN.exec(tail)?.[0] ?? '';
  const named = amount.unit ? undefined : unitNamedBy(words[after], language);
  const end = (named && words[after]?.end) ?? amountEnd + percentSign.length;
  const marked = tail.startsWith('+') ? 'over' : word.gap.includes('~') ? 'about' : undefined;
  return {
    ...amount,
    text: written.slice(word.start, end),
    start: word.start,
    end,
    value: amount.value + (tail.startsWith('½') ? 0.5 : 0),
    unit: amount.unit ?? UNITS.get(percentSign && '%') ?? currency ?? named ?? null,
    per: periodFrom(words, named ? after + 1 : after, 1) ?? periodFrom(words, at - 1, -1),
    bound: marked ?? valueIn(BOUNDS, before.join(' ')) ?? amount.bound ?? 'exact',
    isIncidental: amount.isIncidental ?? false,
  };
}

/** Whether `figure` is the year of "in 2022". */
function isDate({ start, end }: Figure, text: string): boolean {
  return IN_YEAR.test(text.slice(Math.max(start - ' in '.length, 0), end));
}

/** Every figure of a text, in digits or in words, with its unit. */
export function readFigures(written: string, language: Language): Figure[] {
  const words = readWords(written);
  const figures: Figure[] = [];
  for (let at = 0; at < words.length;) {
    const figure = figureAt(written, words, at, language);
    at += figure?.length ?? 1;
    if (!figure) continue;
    const first = figures[figures.length - 1];
    // In "3-5 years" and "fra 2,4 til 1,1 mio. kr." the first figure has the scale and unit of the second.
    if (
      first &&
      !first.unit &&
      !isDate(first, written) &&
      RANGE.test(written.slice(first.end, figure.start))
    ) {
      const scale = first.value < 1e3 ? (figure.scale ?? 1) : 1;
      figures[figures.length - 1] = {
        ...first,
        value: first.value * scale,
        unit: figure.unit,
        per: first.per ?? figure.per,
      };
    }
    figures.push(figure);
  }
  return figures;
}
