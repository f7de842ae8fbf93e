import { findOverstatedVerbs } from '../text/involvement';
import type { Finding } from './finding';
import { findingAt, type Reading } from './reading';

/** Rejects "built" for "used", "taught" for "attended" and "won" for "nominated". */
export function checkInvolvement(reading: Reading): Finding[] {
  const sourceTerms = reading.sources.flatMap(({ terms }) => terms);
  const verbs = findOverstatedVerbs(reading.claimed, sourceTerms);
  return verbs.length > 0 ? [findingAt('rank', verbs, reading)] : [];
}
