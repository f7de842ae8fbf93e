import { isConjunction, opensClause, splitAround, splitBefore } from '../text/clauses';
import { isContent, isSpecific, type Term } from '../text/terms';
import { anyOf, wordSet } from '../text/wordSet';

/** Terms that belong together and must be found together: "preventive maintenance". */
export type Subject = Term[];

export interface SubjectList {
  subjects: Subject[];
  needs: 'all' | 'any';
}

/** Any one list will do: "an ERP system, such as SAP or Xero" has two. */
export interface Topic {
  lists: SubjectList[];
}

const EXAMPLES = anyOf(
  'fx, feks, eksempelvis, for eksempel, såsom, eg, such as, for (example|instance), like',
);
const INCLUDING = wordSet('including incl herunder inkl bla');
const OR = wordSet('or eller');
const PREPOSITIONS = wordSet('of in on for to af i på til');

export function isAlternative(term: Term): boolean {
  return OR.has(term.lower) || term.gap.includes('/');
}

function linkIn(member: Term[] = []): number {
  return member.findIndex(
    (term, at) =>
      PREPOSITIONS.has(term.lower) &&
      member.slice(0, at).some(isContent) &&
      member.slice(at).some(isSpecific),
  );
}

/** In "service or repair of pumps" and "teaching in maths or physics", one end belongs to every member. */
function withSharedEnds(members: Term[][]): Term[][] {
  const [first = [], last = []] = [members[0], members[members.length - 1]];
  const opening = linkIn(first) < 0 ? [] : first.slice(0, linkIn(first));
  const ending = linkIn(last) < 0 ? [] : last.slice(linkIn(last));
  return members.map((member) => (linkIn(member) < 0 ? [...opening, ...member, ...ending] : member));
}

function readList(terms: Term[], isChoice: boolean, isField: boolean): SubjectList {
  const counts = (term: Term): boolean =>
    isContent(term) &&
    term.kind !== 'trait' &&
    !(isField && term.kind === 'credential' && term.ids.length > 0);
  const cut = splitBefore(
    terms,
    (term) => opensClause(term) || isConjunction(term) || isAlternative(term) || INCLUDING.has(term.lower),
  );
  const members = cut.filter((member) => member.filter(counts).some(isSpecific));
  const needs =
    isChoice ||
    (terms.some(isAlternative) && !members.slice(1).some(([first]) => first && isConjunction(first)))
      ? 'any'
      : 'all';
  return {
    needs,
    subjects: (needs === 'any' ? withSharedEnds(members) : members).map((member) => member.filter(counts)),
  };
}

/** What a demand is about. For a credential that is its field, without the words for the paper itself. */
export function readTopic(terms: Term[], isField: boolean): Topic {
  const bracket = terms.findIndex((term) => /[(:]/.test(term.gap));
  const examples = splitAround(terms, EXAMPLES);
  const head = examples?.before ?? (bracket < 0 ? terms : terms.slice(0, bracket));
  const tail = examples?.after ?? (bracket < 0 ? [] : terms.slice(bracket));
  // Names in brackets say which one is meant: "PLCs (Siemens)".
  const isNarrowed = !examples && !isField && tail.some((term) => term.isName);
  const lists = [
    readList(isNarrowed ? [] : head, false, isField),
    readList(tail, !!examples || !tail.some(isConjunction), isField),
  ];
  return { lists: lists.filter(({ subjects }) => subjects.length > 0) };
}
