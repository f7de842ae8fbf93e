import { opensClause } from '../text/clauses';
import { readFigures, type Figure } from '../text/figures';
import type { Passage } from '../text/passage';
import { isContent, type Term } from '../text/terms';
import { support, wordingOf } from '../text/wording';

/** A figure with the words for what it counts. */
export interface Count extends Figure {
  counted: Term[];
  isStartingPoint: boolean;
}

/** How far the true value may lie from the stated one, as a share of it. */
export const LEEWAY: Record<Figure['bound'], [number, number]> = {
  exact: [0.999, 1.001],
  about: [0.88, 1.15],
  over: [0.999, 1.6],
  under: [0.8, 1.001],
  magnitude: [1, 20],
};
/** Four weeks are a month, and a share that is worked out is rounded. */
const CONVERSION_SLACK = 0.085;
export const ROUNDING_SLACK = 0.03;
const FROM = /(from|fra) (\W|[A-Z]{3} |e[nt] )?$/;

export function countsIn({ text, language, terms }: Omit<Passage, 'wording'>): Count[] {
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
      isStartingPoint:
        !figure.isIncidental &&
        FROM.test(text.slice(Math.max(figure.start - 'from DKK '.length, 0), figure.start)),
    };
  });
}

export function sizeOf({ value, unit }: Figure): number {
  return value * (unit?.size ?? 1);
}

export function isCalendarYear({ text, unit }: Figure): boolean {
  return !unit && /^(19|20)\d\d$/.test(text);
}

export function admits(stated: Figure, size: number, slack: number = 0): boolean {
  const [low, high] = LEEWAY[isCalendarYear(stated) ? 'exact' : stated.bound];
  return size >= sizeOf(stated) * (low - slack) && size <= sizeOf(stated) * (high + slack);
}

export function countsTheSame(stated: Count, given: Count): boolean {
  const wording = wordingOf(given.counted);
  return stated.counted.some((term) => support(term, wording) > 0);
}

export function restates(stated: Count, given: Count, all: Count[]): boolean {
  if (stated.per && given.per && stated.per !== given.per) return false;
  if (stated.bound === 'over' && given.bound === 'under' && sizeOf(stated) >= sizeOf(given)) return false;
  if (!stated.unit && given.operands?.includes(stated.value)) return true;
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
  if (!admits(stated, given.value)) return false;
  const isSwapped =
    !countsTheSame(stated, given) &&
    given.counted.length > 0 &&
    all.some((other) => !other.isIncidental && countsTheSame(stated, other));
  return !isSwapped;
}
