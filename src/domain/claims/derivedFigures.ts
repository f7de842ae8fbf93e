import { sumBy } from 'es-toolkit';
import { splitPhrases } from '../text/clauses';
import type { Term } from '../text/terms';
import { YEAR } from '../text/units';
import { support, wordingOf } from '../text/wording';
import { admits, countsTheSame, isCalendarYear, LEEWAY, ROUNDING_SLACK, sizeOf, type Count } from './counts';
import { durationsIn } from './durations';
import type { Reading } from './reading';

/** People count whole years: four years and ten months are "four years", or at a pinch "five". */
const ROUNDED_UP = 0.3;
const ROUNDED_DOWN = 0.95;
/** What a list can be summed up as, and how to tell its members. */
const CATEGORIES: [RegExp, (term: Term) => boolean][] = [
  [/^(languages|sprog)$/, ({ kind }) => kind === 'language'],
  [
    /^(countries|cities|markets|employers|companies|systems|tools|lande|byer|markeder|virksomheder|arbejdspladser|systemer|værktøjer)$/,
    ({ isName }) => isName,
  ],
  [/^(jobs?|roles|positions|stillinger|roller)$/, ({ kind }) => kind === 'occupation'],
];

/** "From 900 to 450" gives a change of 450 and of 50%. */
function followsFromChange(stated: Count, given: Count[]): boolean {
  return given.some((from, index) => {
    const to = given
      .slice(index + 1)
      .find((figure) => !figure.isIncidental && !(from.unit && isCalendarYear(figure)));
    if (!to || !from.isStartingPoint || isCalendarYear(from)) return false;
    // In "from 4 hours to 2" the second figure inherits the unit.
    const unit = to.unit ?? (to.counted.length === 0 ? from.unit : null);
    const change = Math.abs(sizeOf({ ...to, unit }) - sizeOf(from));
    if (stated.unit?.dimension === from.unit?.dimension && admits(stated, change)) return true;
    return (
      stated.unit?.dimension === 'percent' && admits(stated, (100 * change) / sizeOf(from), ROUNDING_SLACK)
    );
  });
}

/** "9 out of 10" follows from "9/10". */
function followsFromOperands({ operands }: Count, given: Count[]): boolean {
  return (
    !!operands &&
    given.some((_, index) => operands.every((value, offset) => given[index + offset]?.value === value))
  );
}

/** "In two years" follows from a change "from 2 million in 2022 to 2.5 million in 2024". */
function followsFromChangePeriod(stated: Count, given: Count[]): boolean {
  if (stated.unit?.size !== YEAR) return false;
  return given.some((from, index) => {
    const [startYear, , endYear] = given.slice(index + 1);
    if (!from.isStartingPoint || !startYear || !endYear) return false;
    return [startYear, endYear].every(isCalendarYear) && endYear.value - startYear.value === stated.value;
  });
}

function followsFromSum(stated: Count, given: Count[]): boolean {
  const alike = given.filter((figure) =>
    stated.unit ? figure.unit?.dimension === stated.unit.dimension : countsTheSame(stated, figure),
  );
  return alike.length > 1 && stated.unit?.dimension !== 'percent' && admits(stated, sumBy(alike, sizeOf));
}

function followsFromDates(stated: Count, { sources, today }: Reading): boolean {
  if (stated.unit?.dimension !== 'time' || stated.unit.size < YEAR / 12) return false;
  const years = sizeOf(stated) / YEAR;
  const step = Math.min(stated.unit.size / YEAR, 1);
  const [low, high] = LEEWAY[stated.bound];
  const least = years * low - (stated.bound === 'over' ? 0 : step * ROUNDED_UP);
  const most = Math.max(years * high, years + step * ROUNDED_DOWN);
  const texts = sources.map(({ text }) => text);
  return durationsIn(texts, today).some((duration) => duration.most >= least && duration.least <= most);
}

/** "Two pharmacies" follows from two that are named, and "three languages" from a list of three. */
function followsFromList(stated: Count, given: Count[], { sources }: Reading): boolean {
  const noun = stated.counted[stated.counted.length - 1];
  if (!noun || given.some((figure) => !figure.isIncidental && countsTheSame(stated, figure))) return false;
  const isMember = CATEGORIES.find(([category]) => category.test(noun.lower))?.[1];
  const members = splitPhrases(sources.flatMap(({ terms }) => terms)).filter((phrase) =>
    isMember
      ? phrase.some(isMember)
      : support(noun, wordingOf(phrase)) === 1 &&
        phrase.some(({ isName, kind }) => isName || kind === 'credential'),
  );
  return members.length >= stated.value;
}

/** Whether a figure that the sources do not state can be worked out from them. */
export function isDerived(stated: Count, given: Count[], reading: Reading): boolean {
  return (
    followsFromChange(stated, given) ||
    followsFromChangePeriod(stated, given) ||
    followsFromOperands(stated, given) ||
    followsFromSum(stated, given) ||
    followsFromDates(stated, reading) ||
    followsFromList(stated, given, reading)
  );
}
