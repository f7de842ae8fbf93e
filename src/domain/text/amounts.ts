import type { Language } from '../../types/common';
import { numberWordValue, ordinalValue } from './numberWords';
import { UNITS, type Unit } from './units';
import type { Word } from './words';
import { wordSet } from './wordSet';

/** `magnitude` is "hundreds of". */
export type Bound = 'exact' | 'about' | 'over' | 'under' | 'magnitude';

export interface Amount {
  value: number;
  /** Words read. */
  length: number;
  unit?: Unit;
  /** The million of "1,1 mio.". */
  scale?: number;
  bound?: Bound;
  isIncidental?: boolean;
}

const PERCENT = UNITS.get('%');
const DIGITS = /^(\d+(?:[.,:]\d+)*)(.*)$/;
const GROUPED = /^[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*(?:[.,]\d{1,2})?$/;
const SCALES = new Map(Object.entries({ k: 1e3, m: 1e6, mn: 1e6, mio: 1e6, bn: 1e9, mia: 1e9 }));
const ARTICLE = /^(an?|en|et|one)$/;
const HALF = /^(half|halv|halvt|halve)$/;
const AND_A_HALF = /^(and a|og e[nt]) hal[fv]/;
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
/** "A third of the cost" is a share, and "a third clinic" is not. */
const AFTER_SHARE = wordSet(
  'of in over by on and to with within through across compared less more fewer faster lower higher',
);
const TIMES = new Map(Object.entries({ once: 1, twice: 2, both: 2, begge: 2 }));
const LARGEST_RATIO = 10;
const OUT_OF = /^(out of|ud af) /;

export function valueIn<Value>(table: [RegExp, Value][], text: string = ''): Value | undefined {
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
  if (scale >= 100) return { value: value * scale, scale, length: suffix ? 1 : 2 };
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
  const ordinal = ordinalValue(first, language) ?? TIMES.get(first);
  if (ordinal) return { value: ordinal, length: 1, isIncidental: true };

  const amount = cardinal(words, language);
  if (!amount) return null;
  const after = lowers.slice(amount.length);
  if (AND_A_HALF.test(after.join(' '))) return { value: amount.value + 0.5, length: amount.length + 3 };
  if (AND_A_HALF.test(after.slice(1).join(' ')) && UNITS.has(after[0] ?? ''))
    return { value: amount.value + 0.5, length: amount.length + 4, unit: UNITS.get(after[0] ?? '') };
  const denominator = valueIn(FRACTIONS, after[0]);
  const isShare =
    language === 'da' || words[amount.length + 1]?.gap !== ' ' || AFTER_SHARE.has(after[1] ?? '');
  if (denominator && isShare)
    return {
      value: (100 * amount.value) / denominator,
      length: amount.length + 1,
      unit: PERCENT,
      bound: 'about',
    };
  return { ...amount, isIncidental: amount.value === 1 && !(first === 'one' && UNITS.has(after[0] ?? '')) };
}

/** The amount that the words start with. "Nine out of ten" is read as 90%. */
export function readAmount(words: Word[], language: Language, hasCurrency: boolean): Amount | null {
  const read = (from: number): Amount | null =>
    amountInDigits(words.slice(from), language, hasCurrency) ?? amountInWords(words.slice(from), language);
  const part = read(0);
  if (!part) return null;
  const isRatio = OUT_OF.test(
    words
      .slice(part.length)
      .map(({ lower }) => lower)
      .join(' '),
  );
  const whole = isRatio ? read(part.length + 2) : null;
  if (!whole || whole.value <= part.value || whole.value > LARGEST_RATIO) return part;
  return {
    value: (100 * part.value) / whole.value,
    length: part.length + 2 + whole.length,
    unit: PERCENT,
    bound: 'about',
  };
}
