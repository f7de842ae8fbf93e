import type { Term } from './terms';
import { wordSet } from './wordSet';

const REGULAR_PAST_TENSE = /..(ed|ede|[^aeiouyæøå]te)$/;
const IRREGULAR_PAST_TENSE =
  wordSet(`bought brought built chose cut dealt did drew drove fed found gave got grew
  held kept laid led made met oversaw paid put ran rang sent set sold spoke taught took undertook won wrote
  afholdt bandt bar beskar bistod deltog drev fandt fik foretog gav gennemgik gjorde hjalp holdt indgik lagde
  modtog planlagde rådgav skar skrev sleb slog stod tog udskar vandt varetog vedligeholdt`);

/** Whether `term` starts with a word in the past tense, in either language. */
export function isPastTense(term: Term | undefined): boolean {
  if (!term || term.isName) return false;
  const word = term.text.toLowerCase().split(' ')[0] ?? '';
  return IRREGULAR_PAST_TENSE.has(word) || REGULAR_PAST_TENSE.test(word);
}
