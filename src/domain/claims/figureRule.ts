import { once } from 'es-toolkit';
import { splitPhrases } from '../text/clauses';
import { isSpecific, type Term } from '../text/terms';
import { frequencyOf } from '../text/units';
import { support, wordingOf } from '../text/wording';
import { wordSet } from '../text/wordSet';
import { countsIn, restates, type Count } from './counts';
import { isDerived } from './derivedFigures';
import type { Finding } from './finding';
import type { Reading } from './reading';

/** "Two things in your ad stood out" counts what the letter is about to say. */
const OWN_POINTS = wordSet('things reasons ting grunde årsager');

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

function isAmong(stated: Count, counts: Count[]): boolean {
  return counts.some((count) => restates(stated, count, counts));
}

/** In "eleven years, the last five as a manager" the unit is understood. */
function withUnderstoodUnit(stated: Count, earlier: Count[]): Count {
  if (stated.unit || stated.counted.length > 0) return stated;
  return { ...stated, unit: earlier.findLast(({ unit }) => unit)?.unit ?? null };
}

/** Every figure must be in the sources with its unit, or follow from them. */
export function checkFigures(reading: Reading): Finding[] {
  const { line, language, terms, claimed } = reading;
  const given = reading.sources.flatMap(countsIn);
  const inAd = once(() => reading.vacancy.flatMap(countsIn));
  const elsewhere = once(() => reading.others.flatMap(countsIn));
  const unbacked = countsIn({ text: line, language, terms }).filter((stated, at, all) => {
    const term = terms.find(({ end }) => end > stated.start);
    // The 365 of "Office 365" is part of a name.
    if (!term || term.kind === 'tool' || stated.isIncidental || stated.value === 0) return false;
    if (isAmong(stated, given) || isDerived(withUnderstoodUnit(stated, all.slice(0, at)), given, reading))
      return false;
    if (claimed.includes(term)) return true;
    return (
      !OWN_POINTS.has(terms[terms.indexOf(term) + 1]?.lower ?? '') &&
      !inAd().some((count) => restates(stated, count, []))
    );
  });
  if (unbacked.length === 0) return changedFrequencies(reading);
  return unbacked.map((stated) => ({
    kind: isAmong(stated, elsewhere()) ? 'moved' : 'figure',
    text: stated.text,
  }));
}
