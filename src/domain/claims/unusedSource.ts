import { sumBy } from 'es-toolkit';
import { opensClause, splitBefore, splitPhrases } from '../text/clauses';
import type { Passage } from '../text/passage';
import { isContent, type Term } from '../text/terms';
import { isPastTense } from '../text/verbs';
import { MOSTLY, support, wordingOf } from '../text/wording';
import { wordSet } from '../text/wordSet';
import { hasCognate } from './echo';
import type { Reading } from './reading';

/** The source content that a line does not repeat, and that its new words may therefore paraphrase. */
export interface UnusedSource {
  /** The number of new duty terms that it can account for. */
  budget: number;
  /** `budget` without omitted modifiers, which cannot account for a whole new predicate. */
  predicateBudget: number;
  /** The number of unused terms of any weight, omitted modifiers excluded. */
  termCount: number;
}

/** Three general words carry as much information as one domain term. */
const GENERAL_TERM_WEIGHT = 0.34;
const MIN_PARAPHRASE_RATIO = 0.5;
const MAX_MODIFIER_TERMS = 2;
const PREPOSITIONS = wordSet('in on at for from after i på til fra hos efter');

export function isDuty(term: Term): boolean {
  return term.kind === 'subject' && !term.isName;
}

/** Returns the terms that describe work. A leading "Chef at ..." or "Acme Ltd:" only identifies the job. */
function getWorkTerms({ terms }: Passage): Term[] {
  const [first = [], ...rest] = splitPhrases(terms);
  const isEmployer = first.length > 1 && first.slice(1).every(({ isName }) => isName);
  const isHeading =
    first.slice(0, 3).some(({ kind }) => kind === 'occupation') ||
    (isEmployer && !!rest[0]?.[0]?.gap.includes(':'));
  return (isHeading && rest.length > 0 ? rest.flat() : terms).filter(
    (term) => isDuty(term) || term.kind === 'general' || term.ids[0] === 'hold',
  );
}

/** Returns the short prepositional tail of a clause whose core the line repeats: "fitted locks [in offices]". */
function findModifier(clause: Term[], unused: Term[]): Term[] {
  const index = clause.findIndex(({ lower }) => PREPOSITIONS.has(lower));
  if (index < 2) return [];
  const tail = clause.slice(index);
  const isCoreRepeated = !clause.slice(0, index).some((term) => unused.includes(term));
  const isShort = tail.filter(isContent).length <= MAX_MODIFIER_TERMS && !tail.some(isPastTense);
  return isCoreRepeated && isShort ? tail : [];
}

function sumWeights(terms: Term[]): number {
  return Math.floor(sumBy(terms, (term) => (isDuty(term) ? 1 : GENERAL_TERM_WEIGHT)));
}

export function measureUnusedSource({ sources, terms, isTranslated }: Reading): UnusedSource {
  const lineWording = wordingOf(terms);
  const work = sources.flatMap(getWorkTerms);
  const unused = work.filter(
    (term) => support(term, lineWording) < MOSTLY && (term.parts.length > 0 || !hasCognate(term, terms)),
  );
  const clauses = isTranslated ? [] : sources.flatMap((source) => splitBefore(source.terms, opensClause));
  const modifiers = clauses.flatMap((clause) => findModifier(clause, unused));
  const unusedCore = unused.filter((term) => !modifiers.includes(term));
  const minBudget = unused.length > work.length * MIN_PARAPHRASE_RATIO ? 1 : 0;
  return {
    budget: Math.max(sumWeights(unused), minBudget),
    predicateBudget: Math.max(sumWeights(unusedCore), minBudget),
    termCount: unusedCore.length,
  };
}
