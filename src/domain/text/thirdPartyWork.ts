import { isConjunction, splitAround } from './clauses';
import { isSingular } from './roles';
import { mentions, type Term } from './terms';
import { anyOf, wordSet } from './wordSet';

/** Passive verbs whose subject is work that someone else performs. */
const PASSIVE_DELEGATION = anyOf(`(is|are|was|were) (outsourced|contracted out|passed on|left to),
  (is|are|was|were) (done|handled|performed|prepared|carried out|managed|run) by(?! me | us | my ),
  (klares|udføres|varetages|håndteres|laves) af(?! mig | os | mi[nt]e? ),
  (blev|bliver) (klaret|udført|varetaget|håndteret|lavet) af(?! mig | os | mi[nt]e? ),
  (er|var|blev) (udliciteret|outsourcet|sendt videre)`);
const PERFORMING_VERB = anyOf(`do, does, did, handles?, handled, (står|stod|stå) for, klarer, klarede,
  varetager, varetog, (tager|tog) sig af`);
const PASSIVE_AUXILIARIES = wordSet('is are was were er var blev bliver');
const OBSERVING_VERBS = wordSet('watched observed overværede observerede');
const DEFINITE_DETERMINERS = wordSet('the our my vores min mine');

function isCoworker(term: Term | undefined): boolean {
  return !!term && (term.kind === 'occupation' || mentions(term, 'staff'));
}

/** An auxiliary after its subject, or a Danish s-passive before "af". */
function isPassiveMarker({ lower }: Term, index: number, clause: Term[]): boolean {
  return (
    index > 0 &&
    (PASSIVE_AUXILIARIES.has(lower) || (lower.endsWith('es') && clause[index + 1]?.lower === 'af'))
  );
}

/** "Quotes are prepared by the office". */
function findDelegatedWork(clause: Term[]): Term[] {
  if (!clause.some(isPassiveMarker)) return [];
  const subject = splitAround(clause, PASSIVE_DELEGATION)?.before ?? [];
  return subject.slice(subject.findLastIndex(isConjunction) + 1);
}

/** "Ejeren står for regnskab". A bare singular title at the start of a clause is the applicant's own. */
function findCoworkerWork(clause: Term[]): Term[] {
  const hasDeterminer = DEFINITE_DETERMINERS.has(clause[0]?.lower ?? '');
  const subjectIndex = hasDeterminer ? 1 : 0;
  const subject = clause[subjectIndex];
  if (!subject || !isCoworker(subject) || (!hasDeterminer && isSingular(subject))) return [];
  const predicate = splitAround(clause.slice(subjectIndex + 1), PERFORMING_VERB);
  return predicate?.before.length === 0 ? [...predicate.found, ...predicate.after] : [];
}

/** "Watched the electricians test circuits". */
function findObservedWork(clause: Term[]): Term[] {
  const verbIndex = clause.findIndex(({ lower }) => OBSERVING_VERBS.has(lower));
  if (verbIndex < 0) return [];
  const object = clause.slice(verbIndex + 1);
  const coworkerIndex = object.slice(0, 2).findIndex(isCoworker);
  if (coworkerIndex < 0) return [];
  const endIndex = object.findIndex(isConjunction);
  return object.slice(coworkerIndex + 1, endIndex < 0 ? undefined : endIndex);
}

/** Returns the terms of `clause` that name work performed by someone other than the applicant. */
export function findThirdPartyWork(clause: Term[]): Term[] {
  const work = findDelegatedWork(clause).concat(findCoworkerWork(clause), findObservedWork(clause));
  // In "the owner does the books and I do the buying", the applicant is the subject from "I" on.
  const selfIndex = work.findIndex(({ text, lower }) => text === 'I' || lower === 'jeg');
  return selfIndex < 0 ? work : work.slice(0, selfIndex);
}
