import { opensClause, splitBefore, spoken } from '../text/clauses';
import { hedgesIn } from '../text/hedges';
import { isSpecific, type Term } from '../text/terms';
import { holdsWhole, MOSTLY, support, wordingOf } from '../text/wording';
import { anyOf } from '../text/wordSet';
import type { Finding } from './finding';
import { findingAt, type Reading } from './reading';

/** Further ways in which a rewording keeps a reservation. */
const RESERVED = anyOf(`without, zero, free, un\\S+ed, avoid\\S*, prevent\\S*, currently, ongoing, upcoming,
  towards?, pursuing, preparing, completing, taking, learning, students?, studie[sd], coursework, began,
  started, previously, formerly, held, until, interest, aspiring, due, scheduled, planned, uden, nul,
  \\S+fri[et]?, undg\\S+, forebyg\\S+, kommende, \\S*studerende, læser, læste, læst, studeret, tager,
  forbereder, påbegyndt, afslutter, færdiggør, tidligere, indtil, interesse, på vej, planlagt`);

const DELEGATION = anyOf(`(coordinat|manag|supervis|overs|arrang|liais|outsourc|refer)\\S+, led, external,
  (sub)?contractors?, (koordiner|samarbejd|udliciter|ekstern|bestil|henvis)\\S*, ledede, styrede, tilsyn,
  watched, observed, shadowed, overværede, observerede`);

/** Returns the hedged source terms, except delegated work that the line also presents as delegated. */
function findHedgedTerms({ sources, terms }: Reading): Set<Term> {
  const hedges = sources.flatMap((source) => [...hedgesIn(source.terms)]);
  return new Set(
    hedges
      .filter(([, hedge]) => hedge !== 'delegated' || !DELEGATION.test(spoken(terms)))
      .map(([term]) => term),
  );
}

/** What the sources deny, hope for or have only begun may not be stated as a fact. */
export function checkNegations(reading: Reading): Finding[] {
  const hedged = findHedgedTerms(reading);
  if (hedged.size === 0) return [];
  const doubtful = wordingOf([...hedged]);
  const certain = wordingOf(
    reading.sources.flatMap(({ terms }) => terms).filter((term) => !hedged.has(term)),
  );
  const isDoubtful = (term: Term): boolean =>
    holdsWhole(term, doubtful)
      ? !holdsWhole(term, certain)
      : support(term, doubtful) >= MOSTLY && support(term, certain) < MOSTLY;
  const kept = hedgesIn(reading.terms);
  return splitBefore(reading.terms, opensClause).flatMap((clause) => {
    if (RESERVED.test(spoken(clause))) return [];
    const asserted = clause.filter(
      (term) => isSpecific(term) && !kept.has(term) && reading.claimed.includes(term) && isDoubtful(term),
    );
    return asserted.length > 0 ? [findingAt('negation', asserted, reading)] : [];
  });
}
