import { sumBy } from 'es-toolkit';
import { opensClause, splitPhrases } from '../text/clauses';
import { readFigures, type Figure } from '../text/figures';
import type { Passage } from '../text/passage';
import { isContent, isSpecific, type Term } from '../text/terms';
import { frequencyOf, YEAR } from '../text/units';
import { support, wordingOf } from '../text/wording';
import { durationsIn } from './durations';
import type { Finding } from './finding';
import type { Reading } from './reading';

/** A figure with the words for what it counts. */
interface Count extends Figure {
  counted: Term[];
  isStartingPoint: boolean;
}

/** How far the true value may lie from the stated one, as a share of it. */
const LEEWAY: Record<Figure['bound'], [number, number]> = {
  exact: [0.999, 1.001],
  about: [0.88, 1.15],
  over: [0.999, 1.6],
  under: [0.8, 1.001],
  magnitude: [1, 20],
};
/** Four weeks are a month, and a share that is worked out is rounded. */
const CONVERSION_SLACK = 0.085;
const ROUNDING_SLACK = 0.03;
const ROUNDED_YEAR = 0.3;
const LONGEST_COUNTED_LIST = 6;

function countsIn({ text, language, terms }: Omit<Passage, 'wording'>): Count[] {
  let next = 0;
  return readFigures(text, language).map((figure) => {
    while ((terms[next]?.start ?? Infinity) < figure.end) next++;
    const ahead = terms.slice(next, next + 3);
    const end = ahead.findIndex(
      (term) => term.kind === 'function' || term.kind === 'figure' || opensClause(term),
    );
    const counted = figure.unit ? [] : (end < 0 ? ahead : ahead.slice(0, end)).filter(isContent);
    return {
      ...figure,
      counted,
      isStartingPoint: /(from|fra) \W?$/.test(text.slice(Math.max(figure.start - 6, 0), figure.start)),
    };
  });
}

function sizeOf({ value, unit }: Figure): number {
  return value * (unit?.size ?? 1);
}

function isCalendarYear({ text, unit }: Figure): boolean {
  return !unit && /^(19|20)\d\d$/.test(text);
}

function admits(stated: Figure, size: number, slack: number = 0): boolean {
  const [low, high] = LEEWAY[isCalendarYear(stated) ? 'exact' : stated.bound];
  return size >= sizeOf(stated) * (low - slack) && size <= sizeOf(stated) * (high + slack);
}

function countsTheSame(stated: Count, given: Count): boolean {
  const wording = wordingOf(given.counted);
  return stated.counted.some((term) => support(term, wording) > 0);
}

function restates(stated: Count, given: Count, all: Count[]): boolean {
  if (stated.per && given.per && stated.per !== given.per) return false;
  const isReversed =
    stated.isStartingPoint && !given.isStartingPoint && all[all.indexOf(given) - 1]?.isStartingPoint;
  if (isReversed && !isCalendarYear(stated)) return false;
  if (isCalendarYear(stated) && given.text.length === 2) return stated.text.endsWith(given.text);
  if (stated.unit && given.unit) {
    const slack =
      stated.unit.dimension === 'time' && stated.unit.size !== given.unit.size ? CONVERSION_SLACK : 0;
    return stated.unit.dimension === given.unit.dimension && admits(stated, sizeOf(given), slack);
  }
  if (stated.unit?.dimension === 'percent' && given.isIncidental)
    return given.value > 1 && admits(stated, 100 / given.value, ROUNDING_SLACK);
  // "15 dealers" is not "15%", but "children aged 3" are "3 years old".
  if (stated.unit || given.unit) {
    return (
      stated.counted.length + given.counted.length === 0 && admits({ ...stated, unit: null }, given.value)
    );
  }
  const isSwapped =
    !countsTheSame(stated, given) &&
    given.counted.length > 0 &&
    all.some((other) => !other.isIncidental && countsTheSame(stated, other));
  return admits(stated, given.value) && !isSwapped;
}

/** "From 900 to 450" gives a change of 450 and of 50%. */
function followsFromChange(stated: Count, given: Count[]): boolean {
  return given.some((from, index) => {
    const to = given.slice(index + 1).find((figure) => !figure.isIncidental);
    if (!to || !from.isStartingPoint || isCalendarYear(from)) return false;
    const change = Math.abs(sizeOf(to) - sizeOf(from));
    if (stated.unit?.dimension === from.unit?.dimension && admits(stated, change)) return true;
    return (
      stated.unit?.dimension === 'percent' && admits(stated, (100 * change) / sizeOf(from), ROUNDING_SLACK)
    );
  });
}

function followsFromSum(stated: Count, given: Count[]): boolean {
  const alike = given.filter(
    (figure) =>
      figure.unit?.dimension === stated.unit?.dimension &&
      !isCalendarYear(figure) &&
      (figure.unit || !figure.isIncidental),
  );
  return alike.length > 1 && stated.unit?.dimension !== 'percent' && admits(stated, sumBy(alike, sizeOf));
}

function followsFromDates(stated: Count, { sources, today }: Reading): boolean {
  if (stated.unit?.dimension !== 'time' || stated.per || stated.unit.size < YEAR / 12) return false;
  const [years, step] = [sizeOf(stated) / YEAR, Math.min(stated.unit.size / YEAR, 1)];
  const [low, high] = LEEWAY[stated.bound];
  // People count whole years: four years and ten months are "four years", or at a pinch "five".
  const [least, most] = [
    years * low - (stated.bound === 'over' ? 0 : step * ROUNDED_YEAR),
    Math.max(years * high, years + step * 0.95),
  ];
  return durationsIn(
    sources.map((source) => source.text),
    today,
  ).some((duration) => duration.most >= least && duration.least <= most);
}

/** "Three languages" follows from a list of three, if the sources put no other figure on it. */
function followsFromList(stated: Count, given: Count[], { sources }: Reading): boolean {
  if (stated.unit || stated.value > LONGEST_COUNTED_LIST || /\d/.test(stated.text)) return false;
  if (given.some((figure) => !figure.isIncidental && countsTheSame(stated, figure))) return false;
  const terms = sources.flatMap((source) => source.terms);
  const named = splitPhrases(terms).filter((phrase) =>
    phrase.some((term) => term.isName || term.kind === 'language'),
  );
  return named.length >= stated.value || sources.length === stated.value;
}

function frequenciesIn(terms: Term[]): { term: Term; period: number }[] {
  return terms.flatMap((term, index) => {
    const period = frequencyOf(
      { lower: term.lower.split(' ')[0] ?? '', gap: term.gap },
      terms[index - 1]?.lower,
    );
    return period ? [{ term, period }] : [];
  });
}

/** "Weekly reports" where the sources say "monthly reports". */
function changedFrequencies({ claimed, sources }: Reading): Finding[] {
  const given = sources
    .flatMap(({ terms }) => splitPhrases(terms))
    .filter((phrase) => frequenciesIn(phrase).length > 0);
  const periods = given.flatMap(frequenciesIn).map(({ period }) => period);
  return splitPhrases(claimed).flatMap((phrase) => {
    const changed = frequenciesIn(phrase).filter(
      ({ term, period }) => !isSpecific(term) && !periods.includes(period),
    );
    const isSameWork =
      changed.length > 0 &&
      given
        .map(wordingOf)
        .some((wording) => phrase.some((term) => isSpecific(term) && support(term, wording) === 1));
    return isSameWork ? changed.map(({ term }): Finding => ({ kind: 'figure', text: term.text })) : [];
  });
}

/** Every figure must be in the sources with its unit, or follow from them. */
export function checkFigures(reading: Reading): Finding[] {
  const { line, language, terms, claimed } = reading;
  const given = reading.sources.flatMap(countsIn);
  const isAmong = (stated: Count, counts: Count[]): boolean =>
    counts.some((count) => restates(stated, count, counts));
  const findings = countsIn({ text: line, language, terms }).flatMap((stated, at, all): Finding[] => {
    if (stated.isIncidental || stated.value === 0 || isAmong(stated, given)) return [];
    if (followsFromChange(stated, given) || followsFromSum(stated, given)) return [];
    // In "eleven years, the last five as a manager" the unit is understood.
    const unit =
      stated.unit ??
      (stated.counted.length === 0 ? (all.slice(0, at).findLast((count) => count.unit)?.unit ?? null) : null);
    if (followsFromDates({ ...stated, unit }, reading) || followsFromList(stated, given, reading)) return [];
    const term = terms.find(({ end }) => end > stated.start);
    if (term?.kind === 'tool') return [];
    if (
      term &&
      !claimed.includes(term) &&
      reading.vacancy.flatMap(countsIn).some((count) => restates(stated, count, []))
    )
      return [];
    return [
      { kind: isAmong(stated, reading.others.flatMap(countsIn)) ? 'moved' : 'figure', text: stated.text },
    ];
  });
  return findings.length > 0 ? findings : changedFrequencies(reading);
}
