import type { Language } from '../../types/common';

export interface Unit {
  /** Only figures of one dimension can be compared. */
  dimension: string;
  /** In the dimension's smallest unit. */
  size: number;
}

const DAY = 86_400;
export const YEAR = 365 * DAY;

const UNIT_NAMES: [dimension: string, size: number, names: string][] = [
  ['percent', 1, '% pct procent percent procentpoint percentage'],
  ['time', 0.001, 'ms millisecond milliseconds millisekunder'],
  ['time', 1, 's sec secs second seconds sek sekund sekunder'],
  ['time', 60, 'min mins minute minutes minut minutter minutters minuttet'],
  ['time', 3_600, 'h t hr hrs hour hours timer timers timen'],
  ['time', DAY, 'day days dag dage dages dags dagen døgn døgnet arbejdsdage hverdage'],
  ['time', 7 * DAY, 'wk wks week weeks uge uger ugers uges ugen'],
  ['time', 14 * DAY, 'fortnight'],
  ['time', YEAR / 12, 'mo mth mths month months md mdr måned måneder måneders måneds måneden'],
  ['time', YEAR / 4, 'quarter quarters kvartal kvartaler kvartalet'],
  ['time', YEAR, 'yr yrs year years annum år års året skoleår kalenderår regnskabsår årig årige årigt'],
  ['time', 10 * YEAR, 'decade decades årti årtier årtis årtiers'],
  ['kroner', 1, 'kr dkk krone kroner kroners'],
  ['kroner', 1e3, 'tkr tdkk'],
  ['kroner', 1e6, 'mkr mdkk'],
  ['euro', 1, '€ eur euro euros'],
  ['pound', 1, '£ gbp pound pounds pund'],
  ['dollar', 1, '$ usd dollar dollars'],
  ['weight', 1, 'kg kilo kilos kilogram kilograms'],
  ['weight', 1e3, 'ton tons tonne tonnes'],
  ['length', 0.001, 'mm millimeter millimetres'],
  ['length', 0.01, 'cm centimeter centimetres'],
  ['length', 1, 'm meter meters metre metres'],
  ['length', 1e3, 'km kilometer kilometers kilometre kilometres'],
  ['length', 1_609, 'mile miles'],
  ['area', 1, 'm2 m² kvm sqm sq square kvadratmeter'],
  ['area', 1e4, 'ha hektar hectare hectares'],
  ['volume', 1, 'l liter liters litre litres'],
];

export const UNITS = new Map(
  UNIT_NAMES.flatMap(([dimension, size, names]) =>
    names.split(' ').map((name): [string, Unit] => [name, { dimension, size }]),
  ),
);

/** Danish "time" is an hour, and English "time" is no unit. */
export function unitOf(word: string, language: Language): Unit | undefined {
  return UNITS.get(word === 'time' && language === 'da' ? 'hour' : word);
}

const FREQUENCIES: [RegExp, number][] = [
  [/^hourly$/, 3_600],
  [/^(daily|nightly|daglig[et]?)$/, DAY],
  [/^(weekly|ugentlig[et]?)$/, 7 * DAY],
  [/^(monthly|månedlig[et]?|måneds.{4,})$/, YEAR / 12],
  [/^(quarterly|kvartals.{3,})$/, YEAR / 4],
  [/^(yearly|annual(ly)?|årlig[et]?|års(?!ag).{4,})$/, YEAR],
];
const EACH = /^(a|an|per|each|every|om|pr|hver|hvert)$/;

/** The period, in seconds, that "weekly", "a week", "om ugen" or "/uge" names at this word. */
export function frequencyOf(word: { lower: string; gap: string }, before: string = ''): number | null {
  const unit = UNITS.get(word.lower);
  const isEach = EACH.test(before) || word.gap.includes('/') || (before === 'i' && /e[nt]$/.test(word.lower));
  if (unit?.dimension === 'time' && isEach) return unit.size;
  return FREQUENCIES.find(([pattern]) => pattern.test(word.lower))?.[1] ?? null;
}
