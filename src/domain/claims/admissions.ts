import { isConjunction, opensClause, splitAround, splitBefore, splitPhrases, spoken } from '../text/clauses';
import { NEGATION } from '../text/hedges';
import { isSpecific, type Term } from '../text/terms';
import { anyOf } from '../text/wordSet';

/** Denials that affirm: "I am no stranger to SAP". */
const UNDERSTATED =
  anyOf(`(no|not|not a) (stranger|new|unfamiliar|beginner|novice|trouble|problems?|difficulty),
  (ikke|ingen|ikke helt) (fremmed|nyt?|ukendt|uvant|uerfaren|nybegynder|problemer|svært)`);
/** The "I have" is understood: "a licence, but not the certificate", "in Xero rather than SAP". */
const LEFT_UNSAID = anyOf(`(but|though|although|and) not(?! only| just| least),
  (men|dog|og) (endnu )?ikke(?! kun| blot| bare| mindst), rather than, frem for, fremfor`);
const NEW_TO_ME = anyOf(`(is|are|be)( \\S+){0,2} new( \\S+)? (to|for) me,
  (er|bliver|være)( \\S+){0,2} ny[et]?( \\S+)? for mig`);
const LONGEST_UNSAID = 4;

function admittedIn(clause: Term[], isSelf: (term: Term) => boolean): Term[] {
  if (UNDERSTATED.test(spoken(clause))) return [];
  const denial = splitAround(clause, NEGATION);
  if (denial?.before.slice(-3).some(isSelf)) return denial.after.some(isSpecific) ? denial.after : clause;
  const novelty = splitAround(clause, NEW_TO_ME)?.before;
  if (novelty) return novelty.some(isSelf) ? novelty.slice(novelty.findLastIndex(isConjunction)) : novelty;
  const [unsaid = []] = splitPhrases(splitAround(clause, LEFT_UNSAID)?.after ?? []);
  return unsaid.length <= LONGEST_UNSAID ? unsaid : [];
}

/** The terms with which a line owns up to a gap. */
export function admittedGaps(terms: Term[], isSelf: (term: Term) => boolean): Term[] {
  return splitBefore(terms, opensClause).flatMap((clause) => admittedIn(clause, isSelf));
}
