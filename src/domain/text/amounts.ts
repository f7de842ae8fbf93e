import type { Language } from '../../types/common';
import { numberWordValue, ordinalValue } from './numberWords';
import { unitOf, UNITS, type Unit } from './units';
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
  /** The numerator and denominator of a ratio. */
  operands?: number[];
}

const PERCENT = UNITS.get('%');
const DIGITS = /^(\d+(?:[.,:]\d+)*)(.*)$/;
const GROUPED = /^[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*(?:[.,]\d{1,2})?$/;
const SCALES = new Map(Object.entries({ k: 1e3, m: 1e6, mn: 1e6, mio: 1e6, bn: 1e9, mia: 1e9 }));
const ARTICLE = /^(an?|en|et|one)$/;
const HALF = /^(half|halv|halvt|halve)$/;
const AND_A_HALF = /^(and a|(og )?e[nt]) hal[fv]/;
const AND = wordSet('and og');
const DOZENS = wordSet('dozen dusin snes');
const YEARS_LONG = /^(.+)årig[et]?$/;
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
const OUT_OF = ['out of', 'ud af'];
const AMOUNT_START = new RegExp(
  [/^\d/, ARTICLE, HALF, YEARS_LONG, ...[...SHARES, ...MAGNITUDES].map(([pattern]) => pattern)]
    .map(({ source }) => source)
    .join('|'),
);

export function valueIn<Value>(table: [RegExp, Value][], text: string = ''): Value | undefined {
  return table.find(([pattern]) => pattern.test(text))?.[1];
}

/** Whether an amount can start at `word`. It lets callers skip most words without parsing them. */
export function canStartAmount({ lower }: Word, language: Language): boolean {
  return (
    AMOUNT_START.test(lower) ||
    TIMES.has(lower) ||
    (numberWordValue(lower, language) ?? ordinalValue(lower, language)) !== null
  );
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
  let [thousands, group, length] = [0, 0, 0];
  for (const [at, { lower, gap }] of words.entries()) {
    if (at > 0 && gap !== ' ' && gap !== '-') break;
    if (AND.has(lower) && at === length && thousands + group >= 100) continue;
    const value = at === 0 && ARTICLE.test(lower) ? 1 : numberWordValue(lower, language);
    if (value === null) break;
    // Danish "en" and "et" are articles too, as in "hundrede en dag".
    const isArticle =
      value === 1 && at === length && numberWordValue(words[at + 1]?.lower ?? '', language) !== 100;
    const fillsTens = group % 100 >= 20 && group % 10 === 0 && value < 10;
    if (value >= 1e3) [thousands, group] = [thousands + (group || 1) * value, 0];
    else if (value === 100 || DOZENS.has(lower)) group = (group || 1) * value;
    else if (at === 0 || fillsTens || (group % 100 === 0 && !isArticle)) group += value;
    else break;
    length = at + 1;
  }
  return length > 0 ? { value: thousands + group, length } : null;
}

/** One word that holds an amount without being a number: "halved", "hundreds", "treårig", "third". */
function impliedAmount([word, next]: Word[], language: Language): Amount | null {
  const lower = word?.lower ?? '';
  const share = valueIn(SHARES, lower);
  if (share)
    return { value: share, length: 1, unit: PERCENT, bound: 'about', isIncidental: next?.gap === '-' };
  const magnitude = valueIn(MAGNITUDES, lower);
  if (magnitude) return { value: magnitude, length: 1, bound: 'magnitude' };
  const years = numberWordValue(YEARS_LONG.exec(lower)?.[1] ?? '', language);
  if (years) return { value: years, length: 1, unit: UNITS.get('år') };
  const ordinal = ordinalValue(lower, language) ?? TIMES.get(lower);
  return ordinal ? { value: ordinal, length: 1, isIncidental: true } : null;
}

/** "Half a year", "en halv million". */
function halfAmount(words: Word[], language: Language): Amount | null {
  if (!HALF.test(words[0]?.lower ?? '')) return null;
  const length = ARTICLE.test(words[1]?.lower ?? '') ? 2 : 1;
  const whole = words[length]?.lower ?? '';
  const scale = numberWordValue(whole, language);
  if (scale) return { value: scale / 2, length: length + 1 };
  return unitOf(whole, language) ? { value: 0.5, length } : null;
}

/** A number with what may follow it: "two and a half", "a year and a half", "two thirds". */
function countedAmount(words: Word[], language: Language): Amount | null {
  const { value, length = 0 } = cardinal(words, language) ?? {};
  if (value === undefined) return null;
  const after = words.slice(length).map(({ lower }) => lower);
  const unit = unitOf(after[0] ?? '', language);
  const half = AND_A_HALF.exec(after.slice(unit ? 1 : 0).join(' '))?.[0].split(' ');
  if (half) return { value: value + 0.5, length: length + half.length + (unit ? 1 : 0), unit };
  const denominator = valueIn(FRACTIONS, after[0]);
  const isShare = language === 'da' || words[length + 1]?.gap !== ' ' || AFTER_SHARE.has(after[1] ?? '');
  if (denominator && isShare)
    return { value: (100 * value) / denominator, length: length + 1, unit: PERCENT, bound: 'about' };
  return { value, length, isIncidental: value === 1 && !(words[0]?.lower === 'one' && unit) };
}

function amountInWords(words: Word[], language: Language): Amount | null {
  return halfAmount(words, language) ?? impliedAmount(words, language) ?? countedAmount(words, language);
}

/** Returns the number of words in the ratio connector at `index` ("out of", "in"), or 0 if there is none. */
function countConnectorWords(words: Word[], index: number): number {
  const [first, second, third] = words.slice(index, index + 3).map(({ lower }) => lower);
  if (OUT_OF.includes(`${first} ${second}`)) return 2;
  // "One in five" is a ratio, and "two in six months" is not.
  return first === 'in' && !UNITS.has(third ?? '') ? 1 : 0;
}

/** The amount that the words start with. "Nine out of ten" is read as 90%. */
export function readAmount(words: Word[], language: Language, hasCurrency: boolean): Amount | null {
  const read = (from: number): Amount | null =>
    amountInDigits(words.slice(from), language, hasCurrency) ?? amountInWords(words.slice(from), language);
  const part = read(0);
  if (!part) return null;
  const connectorLength = countConnectorWords(words, part.length);
  const whole =
    connectorLength > 0 && words[part.length]?.gap === ' ' ? read(part.length + connectorLength) : null;
  if (!whole || whole.isIncidental || whole.value <= part.value || whole.value > LARGEST_RATIO) return part;
  return {
    value: (100 * part.value) / whole.value,
    length: part.length + connectorLength + whole.length,
    unit: PERCENT,
    bound: 'about',
    operands: [part.value, whole.value],
  };
}
