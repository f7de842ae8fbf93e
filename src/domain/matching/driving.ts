import { CAR, isAboutDriving, licenceCategories } from '../text/licences';
import type { Term } from '../text/terms';
import type { Background } from './background';
import { allOf, bestOf, MET, NOT_FOUND, type Verdict } from './verdict';

/** A licence is held or not: category C is no part of the way to C/E. */
export function judgeDriving(terms: Term[], { facts }: Background): Verdict {
  const licences = facts.filter((fact) => isAboutDriving(fact.terms));
  const named = licenceCategories(terms);
  const verdicts = (named.length > 0 ? named : [CAR]).map((category) => {
    const licence = licences.find(
      (fact) => category === CAR || licenceCategories(fact.terms).includes(category),
    );
    return licence ? { score: MET, evidence: [licence.evidence] } : NOT_FOUND;
  });
  if (terms.some(({ lower }) => lower === 'or' || lower === 'eller')) return bestOf(verdicts);
  return verdicts.includes(NOT_FOUND) ? NOT_FOUND : allOf(verdicts);
}
