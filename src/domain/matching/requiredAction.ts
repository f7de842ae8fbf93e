import { opensClause, splitBefore, splitPhrases } from '../text/clauses';
import { implies, isContent, type Term } from '../text/terms';
import { support, wordingOf } from '../text/wording';

/** A general verb that narrows a requirement, with the concepts that show it in other words. */
interface Action {
  verb: RegExp;
  supportingIds: string[];
}

const ACTIONS: Action[] = [
  {
    verb: /^(develop|implement|draft|writ(e|ing)|udvikl|udarbejd)/,
    supportingIds:
      'make introduce write improve programming engineering drawing install plan handle perform migrate'.split(
        ' ',
      ),
  },
  { verb: /^køre$/, supportingIds: ['driving', 'handle', 'perform', 'make', 'load', 'move', 'transport'] },
];

/** Returns the verbs and modifiers before `object` in `clause`, or null if the clause lacks the object. */
function findGovernors(object: Term, clause: Term[]): Term[] | null {
  const mention = clause.find((term) => support(object, wordingOf([term])) > 0);
  if (!mention) return null;
  const isGovernor = (term: Term): boolean => term.start < mention.start && isContent(term) && !term.isName;
  // In "checks contracts and invoices", the second object takes its verb from the first phrase.
  const phrase = splitPhrases(clause).findLast((terms) => terms.some(isGovernor));
  return phrase ? [...phrase.filter(isGovernor), ...clause.slice(clause.indexOf(mention)).slice(0, 2)] : [];
}

/**
 * Whether `subject` requires an action on an object, and every mention of the object in `lines` has another
 * action: "replaced brakes" is not "development of brakes". A mention without a verb is compatible.
 */
export function hasConflictingAction(subject: Term[], title: Term[], lines: Term[][]): boolean {
  const [verb, ...objects] = subject;
  const action = verb?.kind === 'general' && ACTIONS.find((candidate) => candidate.verb.test(verb.lower));
  if (!action) return false;
  const showsAction = (terms: Term[]): boolean =>
    terms.some((term) => action.supportingIds.some((id) => implies(term, id)));
  if (showsAction(title)) return false;
  const governorLists = lines
    .flatMap((line) => splitBefore(line, opensClause))
    .flatMap((clause) => objects.map((object) => findGovernors(object, clause)))
    .filter((governors) => governors !== null);
  return governorLists.length > 0 && governorLists.every((terms) => terms.length > 0 && !showsAction(terms));
}
