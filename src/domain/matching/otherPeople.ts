import { isOwnRole } from '../text/roles';
import { headOf, mentions, type Term } from '../text/terms';

// Having worked with an auditor is not having been one. So the titles of other people get keys of
// their own, which only a requirement about other people looks for.
function keysOfOther(term: Term): string[] {
  return [...term.keys, ...headOf(term).keys].map((key) => `@${key}`);
}

function isOtherPerson(term: Term, at: number, terms: Term[]): boolean {
  return term.kind === 'occupation' && !mentions(term, 'pupil') && !isOwnRole(terms, at);
}

export function tellingOfOthers(terms: Term[]): Term[] {
  return terms.map((term, at) =>
    isOtherPerson(term, at, terms)
      ? { ...term, ids: [], keys: keysOfOther(term), parts: [], form: '' }
      : term,
  );
}

export function askingAboutOthers(terms: Term[]): Term[] {
  return terms.map((term, at) =>
    isOtherPerson(term, at, terms) ? { ...term, keys: [...term.keys, ...keysOfOther(term)] } : term,
  );
}
