import { isConjunction, opensClause, splitBefore, splitPhrases, spoken } from '../text/clauses';
import { isSingular } from '../text/roles';
import { headOf, implies, isContent, isSpecific, mentions, type Term } from '../text/terms';
import { isPastTense } from '../text/verbs';
import { anyOf, wordSet } from '../text/wordSet';

const TRANSFER_VERBS = wordSet(`send sends sent refer refers referred forward forwarded report reported
  escalate escalated sender sendte henviser henviste videresender videresendte refererer refererede
  rapporterer rapporterede eskalerer eskalerede`);
const ORDERING_VERBS = wordSet('order orders ordered bestiller bestilte rekvirerer rekvirerede');
const DIRECTIONAL_PREPOSITIONS = wordSet('to til');
const TEMPORAL_PREPOSITIONS = wordSet('after before efter før');
const COUNTERPART_PREPOSITIONS = wordSet('with by');
const CLIENT_PREPOSITIONS = wordSet('to for from in at til fra hos i på');
const PASSIVE_OPENING = /^ ((i|jeg) )?(was|blev) $/;
const PARTICIPLE = /(ed|t)$/;
const PLURAL = /(s|er|erne)$/;
const HELPING_VERB = /^((help|assist)(s|ed|ing)?|hjælper|hjalp|hjulpet|assistere[rtd]e?)$/;
const ASSISTING = anyOf('assist(s|ed|ing)? (in|at|during), assistere[rtd]e? (ved|under)');
const WORKPLACES = ['hospitality', 'retail', 'hospital', 'care home', 'school', 'bank', 'dealer', 'pharmacy'];
const SERVICES = ['repair', 'transport', 'sample', 'imaging', 'interpret', 'translate', 'clean'];
const INSTRUCTION = ['course', 'teach', 'train'];

/** Returns the coordinated noun phrases that follow `clause[index]`. */
function getComplement(clause: Term[], index: number): Term[] {
  const rest = clause.slice(index + 1);
  const [complement = []] = splitBefore(rest, (term, restIndex) =>
    isConjunction(term)
      ? isPastTense(rest[restIndex + 1])
      : term.kind === 'function' && rest.slice(0, restIndex).some(isContent),
  );
  return complement;
}

function impliesAny(term: Term, ids: string[]): boolean {
  return ids.some((id) => implies(headOf(term), id));
}

/** Whether the applicant is the recipient of the verb: "was interviewed", "trained by Otis". */
function isPassiveVerb(term: Term, index: number, clause: Term[]): boolean {
  if (index > 2 || term.kind !== 'subject' || !PARTICIPLE.test(term.lower)) return false;
  return index === 0 ? clause[1]?.lower === 'by' : PASSIVE_OPENING.test(spoken(clause.slice(0, index)));
}

/** "Repaired lifts in hotels" and "delivered to a hotel" name clients. "Cooked in a hotel" names the employer. */
function findClientWorkplaces(preposition: string, complement: Term[]): Term[] {
  const isRecipient = DIRECTIONAL_PREPOSITIONS.has(preposition) && complement[0]?.lower !== 'the';
  return complement.filter(
    (term) =>
      impliesAny(term, WORKPLACES) &&
      (isSingular(term) ? isRecipient && term === complement.at(-1) : PLURAL.test(term.lower)),
  );
}

/** Returns the incidental terms that `term`, at `index` in `clause`, governs. */
function findGovernedTerms(term: Term, index: number, clause: Term[]): Term[] {
  const { lower } = term;
  if (isPassiveVerb(term, index, clause)) return [term];
  // "Ordered repairs" is not having repaired.
  if (ORDERING_VERBS.has(lower))
    return getComplement(clause, index).filter((object) => impliesAny(object, SERVICES));
  // "Attended a course on escalators" is neither teaching nor work on escalators.
  if (mentions(term, 'participate'))
    return getComplement(clause, index).some((object) => impliesAny(object, INSTRUCTION))
      ? clause.slice(index)
      : [];
  if (term.kind !== 'function') return [];

  const preceding = clause.slice(0, index);
  // "Rehabilitation after knee surgery" is not surgery.
  if (TEMPORAL_PREPOSITIONS.has(lower))
    return getComplement(clause, index).filter((object) => implies(object, 'surgery'));
  // "Sent timesheets to payroll". A named recipient may be a system that the applicant uses.
  if (DIRECTIONAL_PREPOSITIONS.has(lower) && preceding.some((verb) => TRANSFER_VERBS.has(verb.lower)))
    return getComplement(clause, index).filter(({ isName }) => !isName);
  if (
    CLIENT_PREPOSITIONS.has(lower) &&
    preceding.some((word) => isContent(word) && word.kind !== 'occupation')
  )
    return findClientWorkplaces(lower, getComplement(clause, index));
  // "Liaised with the insurance surveyor" is not insurance work.
  if (lower === 'the' && COUNTERPART_PREPOSITIONS.has(clause[index - 1]?.lower ?? '')) {
    const [title = []] = splitPhrases(getComplement(clause, index));
    return title.at(-1)?.kind === 'occupation' ? title.slice(0, -1) : [];
  }
  return [];
}

/** Returns the terms of a job description that give context to the applicant's work without being that work. */
export function findIncidentalTerms(terms: Term[]): Term[] {
  return splitBefore(terms, opensClause)
    .flatMap((clause) => clause.flatMap(findGovernedTerms))
    .filter(isSpecific);
}

/** Returns the terms that name a professional's work in which the applicant assisted. */
export function findAssistedWork(terms: Term[]): Term[] {
  return splitBefore(terms, opensClause).flatMap((clause) => {
    const verbIndex = clause.findIndex(({ lower }) => HELPING_VERB.test(lower));
    if (verbIndex < 0) return [];
    const [predicate = []] = splitBefore(clause.slice(verbIndex), isPastTense);
    const assistsProfessional = predicate.slice(1, 3).some(({ kind }) => kind === 'occupation');
    return assistsProfessional || ASSISTING.test(spoken(predicate)) ? predicate : [];
  });
}
