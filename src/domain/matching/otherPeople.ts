import { splitPhrases, spoken } from '../text/clauses';
import { conceptKey, type Meaning } from '../text/meaning';
import { isOwnRole } from '../text/roles';
import { headOf, implies, mentions, type Term } from '../text/terms';
import { anyOf, wordSet } from '../text/wordSet';

const TEAMS = wordSet('team department');
const UNDERTAKINGS = ['project', 'move', 'migrate', 'introduce', 'change', 'campaign', 'meeting', 'task'];
const RESPONSIBLE = { ids: ['responsible'], keys: [conceptKey('responsible')] };
const LONGEST_OBJECT = 6;
const DEALING_WITH = anyOf('((to|with|by) (the|our)|(til|med|af)( vores)?)(?= $)');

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

function isUndertaking(word: Meaning): boolean {
  return UNDERTAKINGS.some((id) => mentions(headOf(word), id));
}

/** "Led the migration" and "mødeledelse" are being responsible for the work, and not leading people. */
export function withoutLedWork(terms: Term[]): Term[] {
  return terms.map((term, at) => {
    const [first, head] = term.parts;
    if (first && head?.ids[0] === 'lead' && isUndertaking(first))
      return { ...term, parts: [first, { ...head, ...RESPONSIBLE }] };
    if (term.ids[0] !== 'lead') return term;
    const [object = []] = splitPhrases(terms.slice(at, at + LONGEST_OBJECT));
    const isOfWork =
      object.some(isUndertaking) &&
      !object.some((word) => word.kind === 'occupation' || implies(word, 'staff') || mentions(word, 'group'));
    return isOfWork ? { ...term, ...RESPONSIBLE } : term;
  });
}
