import type { Language } from '../../types/common';
import { numberWordValue, ordinalValue } from './numberWords';
import { frequencyOf, UNITS, type Unit } from './units';
import { readWords, type Word } from './words';

export interface Figure {
  text: string;
  start: number;
  end: number;
  value: number;
  unit: Unit | null;
  /** The period of "400 a month", in seconds. */
  per: number | null;
  /** `magnitude` is "hundreds of". */
  bound: 'exact' | 'about' | 'over' | 'under' | 'magnitude';
  /** "One" and "first" are seldom meant as figures. They can back one, but claim nothing. */
  isIncidental: boolean;
}

interface Amount {
  value: number;
  /** Words read. */
  length: number;
  unit?: Unit;
  bound?: Figure['bound'];
  isIncidental?: boolean;
}

const PERCENT = UNITS.get('%');
const DIGITS = /^(\d+(?:[.,:]\d+)*)(.*)$/;
const GROUPED = /^[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*(?:[.,]\d{1,2})?$/;
const SCALES = new Map(Object.entries({ k: 1e3, m: 1e6, mn: 1e6, mio: 1e6, bn: 1e9, mia: 1e9 }));
const ARTICLE = /^(an?|en|et|one)$/;
const HALF = /^(half|halv|halvt|halve)$/;
const SHARES: [RegExp, number][] = [
  [/^(halv(ed|ing|ere|erede|eret|ering|delen)|half)$/, 50],
  [/^(doubl(ed|ing)|(for)?dobl(e|ede|et|ing))$/, 100],
  [/^(tripl(ed|ing)|trebled|tredobl(e|ede|et|ing))$/, 200],
];
const FRACTIONS: [RegExp, number][] = [
  [/^(thirds?|tredjedele?)$/, 3],
  [/^(quarters?|fjerdedele?)$/, 4],
  [/^(fifths?|femtedele?)$/, 5],
  [/^(tenths?|tiendedele?)$/, 10],
];
const MAGNITUDES: [RegExp, number][] = [
  [/^(dozens|snesevis|dusinvis)$/, 20],
  [/^(hundreds|hundredvis|hundredevis)$/, 100],
  [/^(thousands|tusindvis)$/, 1e3],
  [/^(millions|millionvis)$/, 1e6],
];
const BOUNDS: [RegExp, Figure['bound']][] = [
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

function valueIn<Value>(table: [RegExp, Value][], text: string = ''): Value | undefined {
  return table.find(([pattern]) => pattern.test(text))?.[1];
}

/** Three digits after a separator are thousands in both languages, since people mix the conventions. */
function parseDigits(digits: string): number {
  const separator = GROUPED.exec(digits)?.[1];
  return parseFloat((separator ? digits.split(separator).join('') : digits).replace(/[,:]/, '.'));
}

function amountInDigits(words: Word[], language: Language, hasCurrency: boolean): Amount | null {
  const [, digits, suffix = ''] = DIGITS.exec(words[0]?.lower ?? '') ?? [];
  if (!digits) return null;
  const next = words[1]?.gap === ' ' ? words[1].lower : '';
  if (/^\d{1,3}$/.test(words[0]?.lower ?? '') && /^\d00$/.test(next))
    return { value: Number(digits + next), length: 2 };
  const value = parseDigits(digits);
  const isMetres = (suffix || next) === 'm' && !hasCurrency && !words[0]?.text.endsWith('M');
  const scale = isMetres
    ? 0
    : (SCALES.get(suffix || next) ?? (suffix ? 0 : (numberWordValue(next, language) ?? 0)));
  if (scale >= 100) return { value: value * scale, length: suffix ? 1 : 2 };
  return { value, length: 1, unit: UNITS.get(suffix) };
}

/** "Two hundred and fifty", "tre tusind", "a dozen". */
function cardinal(words: Word[], language: Language): Amount | null {
  let [total, group, length] = [0, 0, 0];
  for (const [at, word] of words.entries()) {
    if (at > 0 && word.gap !== ' ' && word.gap !== '-') break;
    if (/^(and|og)$/.test(word.lower) && at === length && total + group >= 100) continue;
    const value = at === 0 && ARTICLE.test(word.lower) ? 1 : numberWordValue(word.lower, language);
    if (value === null) break;
    if (value >= 1e3) [total, group] = [total + (group || 1) * value, 0];
    else if (value === 100 || /^(dozen|dusin|snes)$/.test(word.lower)) group = (group || 1) * value;
    else if (
      at === 0 ||
      (group % 100 === 0 && value > 1) ||
      (group % 100 >= 20 && group % 10 === 0 && value < 10)
    )
      group += value;
    else break;
    length = at + 1;
  }
  return length > 0 ? { value: total + group, length } : null;
}

function amountInWords(words: Word[], language: Language): Amount | null {
  const lowers = words.map((word) => word.lower);
  const first = lowers[0] ?? '';
  if (HALF.test(first)) {
    const length = ARTICLE.test(lowers[1] ?? '') ? 2 : 1;
    const scale = numberWordValue(lowers[length] ?? '', language);
    if (scale) return { value: scale / 2, length: length + 1 };
    if (UNITS.has(lowers[length] ?? '')) return { value: 0.5, length };
  }
  const share = valueIn(SHARES, first);
  if (share)
    return { value: share, length: 1, unit: PERCENT, bound: 'about', isIncidental: words[1]?.gap === '-' };
  const magnitude = valueIn(MAGNITUDES, first);
  if (magnitude) return { value: magnitude, length: 1, bound: 'magnitude' };
  const years = numberWordValue(/^(.+)årig[et]?$/.exec(first)?.[1] ?? '', language);
  if (years) return { value: years, length: 1, unit: UNITS.get('år') };
  const ordinal = ordinalValue(first, language);
  if (ordinal) return { value: ordinal, length: 1, isIncidental: true };

  const amount = cardinal(words, language);
  if (!amount) return null;
  const after = lowers.slice(amount.length);
  if (/^(and a|og e[nt]) hal[fv]/.test(after.join(' ')))
    return { value: amount.value + 0.5, length: amount.length + 3 };
  const denominator = valueIn(FRACTIONS, after[0]);
  if (denominator)
    return {
      value: (100 * amount.value) / denominator,
      length: amount.length + 1,
      unit: PERCENT,
      bound: 'about',
    };
  return { ...amount, isIncidental: amount.value === 1 && !(first === 'one' && UNITS.has(after[0] ?? '')) };
}

function periodNear(words: Word[], from: number, to: number): number | null {
  const isBreak = (word?: Word): boolean =>
    !word || /^(\d|and$|og$)/.test(word.lower) || (/[;]|\. +$/.test(word.gap) && /^[A-ZÆØÅ]/.test(word.text));
  for (const [start, step] of [
    [to, 1],
    [from - 1, -1],
  ] as const) {
    for (let at = start; Math.abs(at - start) < PERIOD_REACH && !isBreak(words[at]); at += step) {
      const word = words[at];
      const period = word && frequencyOf(word, words[at - 1]?.lower);
      if (period) return period;
    }
  }
  return null;
}

/** Every figure of a text, in digits or in words, with its unit. */
export function readFigures(written: string, language: Language): Figure[] {
  const words = readWords(written);
  const figures: Figure[] = [];
  for (let at = 0, word = words[0]; word; word = words[at]) {
    const ahead = words.slice(at, at + 8);
    const before = words.slice(Math.max(at - 3, 0), at).map((previous) => previous.lower);
    const currencyWord = /^(dkk|kr|eur|gbp|usd)$/.test(before.at(-1) ?? '') ? before.pop() : undefined;
    const currency = UNITS.get(/[€£$]/.exec(word.gap)?.[0] ?? currencyWord ?? '');
    const amount = amountInDigits(ahead, language, !!currency) ?? amountInWords(ahead, language);
    const from = at;
    at += amount?.length ?? 1;
    if (!amount) continue;

    let end = words[at - 1]?.end ?? word.end;
    const tail = written.slice(end, end + 10);
    const percentSign = /^\+? ?(%|per cent)/.exec(tail)?.[0];
    const next = words[at];
    const nextName = next?.lower === 'time' && language === 'da' ? 'hour' : (next?.lower ?? '');
    const named = !amount.unit && /^[ +½.-]{1,2}$/.test(next?.gap ?? '') ? UNITS.get(nextName) : undefined;
    end = named && next ? next.end : end + (percentSign?.length ?? 0);
    const marked = tail.startsWith('+') ? 'over' : word.gap.includes('~') ? 'about' : undefined;
    figures.push({
      text: written.slice(word.start, end),
      start: word.start,
      end,
      value: amount.value + (tail.startsWith('½') ? 0.5 : 0),
      unit: amount.unit ?? (percentSign ? PERCENT : undefined) ?? currency ?? named ?? null,
      per: periodNear(words, from, named ? at + 1 : at),
      bound: marked ?? valueIn(BOUNDS, before.join(' ')) ?? amount.bound ?? 'exact',
      isIncidental: amount.isIncidental ?? false,
    });
  }
  return shareUnits(figures, written);
}

/** In "3-5 years" and "fra 85 til 50 min." the first figure has the unit of the second. */
function shareUnits(figures: Figure[], written: string): Figure[] {
  return figures.map((figure, index) => {
    const next = figures[index + 1];
    const isRange = next && /^ ?(-|–|to|til|down to|ned til) ?$/.test(written.slice(figure.end, next.start));
    return isRange ? { ...figure, unit: figure.unit ?? next.unit, per: figure.per ?? next.per } : figure;
  });
}
