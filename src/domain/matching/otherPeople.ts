import { spoken } from '../text/clauses';
import { isOwnRole } from '../text/roles';
import { headOf, mentions, type Term } from '../text/terms';
import { anyOf, wordSet } from '../text/wordSet';

const TEAMS = wordSet('team department');
const DEALING_WITH = anyOf('((to|with) (the|our)|til|med)(?= $)');

// Having worked with an auditor is not having been one. So the titles of other people get keys of
// their own, which only a requirement about other people looks for.
function keysOfOther(term: Term): string[] {
  return [...term.keys, ...headOf(term).keys].map((key) => `@${key}`);
}

/** "Sent it to the payroll team", "talte med lønafdelingen". */
function isOtherTeam(term: Term, at: number, terms: Term[]): boolean {
  const next = terms[at + 1];
  const isTeam = [headOf(term), ...(next?.gap === ' ' ? [next] : [])].some(
    (word) => word !== term && TEAMS.has(word.ids[0] ?? ''),
  );
  return isTeam && DEALING_WITH.test(spoken(terms.slice(Math.max(at - 2, 0), at)));
}

function isOtherPerson(term: Term, at: number, terms: Term[]): boolean {
  if (term.kind === 'subject') return isOtherTeam(term, at, terms);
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
