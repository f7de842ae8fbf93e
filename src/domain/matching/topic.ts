import { range } from 'es-toolkit';
import { isConjunction, opensClause, splitAround, splitBefore } from '../text/clauses';
import { implies, isContent, isSpecific, mentions, type Term } from '../text/terms';
import { anyOf, wordSet } from '../text/wordSet';

/** Terms that belong together and must be found together: "preventive maintenance". */
export type Subject = Term[];

interface SubjectList {
  subjects: Subject[];
  needs: 'all' | 'any';
}

/** Any one list will do: "an ERP system, such as SAP or Xero" has two. */
export interface Topic {
  lists: SubjectList[];
  /** Asks for having done it, which a course or a degree only partly shows. */
  isPractice: boolean;
  /** Asks for an expert. */
  isDeep: boolean;
}

const EXAMPLES = anyOf(`fx, feks, eksempelvis, for eksempel, såsom, eg, such as, for (example|instance),
  like`);
const INCLUDING = wordSet('including incl herunder inkl bla');
const OR = wordSet('or eller');
const PREPOSITIONS = wordSet('of in on for to af i på til');
const MAKERS = wordSet(
  'microsoft ms adobe google apple autodesk apache atlassian ibm oracle siemens visma kmd',
);
const CLIENTS = wordSet('citizen patient resident');
const PRACTICE = /experience|erfaring|responsib|ansvar/;
const DEPTH = /^(expert|deep|extensive|in depth|ekspert|dyb|indgående|omfattende)/;
const SECTORS = ['retail', 'hospitality', 'construction', 'bank', 'insurance', 'logistics'];
const LEVEL = wordSet('level niveau trin');
const GRADES = ['expert', 'good'];
const HIGHEST_LEVEL = 8;
/** Adverbs and participles that the vocabulary lacks are prose, and name no trade. */
const PROSE = /(ly|ble|ous|ful|vis|igt|ed|ende|erede|eret|ste)$/;

export function isAlternative(term: Term): boolean {
  return OR.has(term.lower) || term.gap.includes('/');
}

export function isProperName(term: Term): boolean {
  return term.isName && (term.ids.length === 0 || term.kind === 'tool');
}

/** A name is asked for whole, with its grade or number: "ITIL Expert", "ISO 9001", "5-axis", "Level 3" or higher. */
function asAsked(term: Term, at: number, terms: Term[]): Term {
  const [before, next] = [term.gap === ' ' || term.gap === '-' ? terms[at - 1] : undefined, terms[at + 1]];
  if (term.kind === 'figure') {
    const isLevel = LEVEL.has(before?.lower ?? '');
    const higher = isLevel ? range(HIGHEST_LEVEL + 1).filter((level) => level > Number(term.text)) : [];
    const isPartOfName = isLevel || before?.isName || (next?.gap === '-' && isSpecific(next));
    return isPartOfName
      ? { ...term, kind: 'subject', isName: true, keys: [...term.keys, ...higher.map(String)] }
      : term;
  }
  const isGrade =
    term.kind === 'framing' &&
    term.isName &&
    before &&
    isProperName(before) &&
    GRADES.some((id) => mentions(term, id));
  if (isGrade) return { ...term, kind: 'subject', ids: [], keys: term.keys.slice(term.ids.length) };
  return isProperName(term) && term.kind === 'subject' ? { ...term, parts: [] } : term;
}

function linkIn(member: Term[]): number {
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

/** The maker in "Adobe Lightroom", and the people in "patients with dementia". */
function goesWithoutSaying(term: Term, next: Term | undefined): boolean {
  if (MAKERS.has(term.lower)) return next?.gap === ' ' && isProperName(next);
  return CLIENTS.has(term.ids[0] ?? '') && (next?.lower === 'with' || next?.lower === 'med');
}

/** "The retail industry" is retail, while "the food industry" is more than food. */
function namesSector(term: Term, before: Term | undefined): boolean {
  return term.form === 'industry' && !!before && SECTORS.some((id) => implies(before, id));
}

function subjectOf(member: Term[], isField: boolean): Subject {
  const terms = member.filter(
    (term, at) =>
      isContent(term) &&
      !goesWithoutSaying(term, member[at + 1]) &&
      !namesSector(term, member[at - 1]) &&
      term.kind !== 'trait' &&
      !(isField && term.kind === 'credential' && term.ids.length > 0),
  );
  const plain = terms.filter(
    (term) => term.isName || term.ids.length + term.parts.length > 0 || !PROSE.test(term.lower),
  );
  return plain.some(isSpecific) || isField ? plain : terms;
}

function readList(terms: Term[], isChoice: boolean, isField: boolean): SubjectList {
  const members = splitBefore(
    terms,
    (term) => opensClause(term) || isConjunction(term) || isAlternative(term) || INCLUDING.has(term.lower),
  ).filter((member) => subjectOf(member, isField).some(isSpecific));
  const isJoinedByAnd = members.slice(1).some(([first]) => first && isConjunction(first));
  const needs = isChoice || (terms.some(isAlternative) && !isJoinedByAnd) ? 'any' : 'all';
  return {
    needs,
    subjects: (needs === 'any' ? withSharedEnds(members) : members).map((member) =>
      subjectOf(member, isField),
    ),
  };
}

/** The terms outside and inside the first brackets, or before and after a colon. */
function splitAtAside(terms: Term[]): [Term[], Term[]] {
  const from = terms.findIndex((term) => /[(:]/.test(term.gap));
  if (from < 0) return [terms, []];
  const closing = terms.findIndex((term, at) => at > from && term.gap.includes(')'));
  const to = closing < 0 ? terms.length : closing;
  return [[...terms.slice(0, from), ...terms.slice(to)], terms.slice(from, to)];
}

/** What a demand is about. For a credential that is its field, without the words for the paper itself. */
export function readTopic(written: Term[], isField: boolean): Topic {
  const terms = written.map(asAsked);
  const examples = splitAround(terms, EXAMPLES);
  const [head, aside] = examples ? [examples.before, examples.after] : splitAtAside(terms);
  // A name in brackets says which one is meant: "PLCs (Siemens)".
  const isNarrowed = !examples && !isField && aside.some(isProperName) && !head.some(isProperName);
  const isRemark = !examples && !isField && !aside.some(isProperName) && head.some(isSpecific);
  const lists = [
    readList(isNarrowed ? [] : head, false, isField),
    readList(isRemark ? [] : aside, !!examples || !aside.some(isConjunction), isField),
  ];
  return {
    lists: lists.filter(({ subjects }) => subjects.length > 0),
    isPractice: terms.some(({ form }) => PRACTICE.test(form)),
    isDeep: terms.some((term) => mentions(term, 'expert') && DEPTH.test(term.form)),
  };
}
