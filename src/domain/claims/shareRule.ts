import { opensClause, splitAround, splitBefore, splitPhrases, spoken } from '../text/clauses';
import { implies, isContent, isSpecific, mentions, type Term } from '../text/terms';
import { support, wordingOf } from '../text/wording';
import { anyOf, wordSet } from '../text/wordSet';
import type { Finding } from './finding';
import { findingAt, type Reading } from './reading';

/** A share in someone else's work. "Helped customers" is work of one's own. */
export const TOOK_PART = anyOf(`(help|assist)(s|ed|ing)?( out)? (with|in|on|to|at), (took|take|taken) part,
  participated, contributed to, gave (input|feedback|comments), gav (input|feedback),
  kom med (input|forslag), involved in, (part|member) of, (?<=^ |was |as )one of, shadowed, sat (in )?on,
  (var|været|er|være) med, (deltog|deltaget|deltager) i, medvirke[rtd]e?, (bidrog|bidraget|bidrager) til,
  (hjalp|hjulpet|hjælper)( til)? (med|ved), assistere[rtd]e? (ved|med|i), (del|medlem) af,
  (?<=^ |var |som )en af, sad med`);
const SHARES_CREDIT = anyOf(`help\\S*, assist\\S*, support\\S*, contribut\\S*, input, feedback, comment\\S*,
  suggest\\S*, advis\\S*, review\\S*, forslag, participat\\S*, involved, part, member, one of, team, group,
  together, alongside, colleagues?, co, join\\S*, shadow\\S*, worked, experience\\S*, served, sat, attended,
  we, hj[æau]lp\\S*, bist[oå]\\S*, \\S*støtte\\S*, bidr[ao]g\\S*, delt[ao]g\\S*, medvirk\\S*,
  (var|været|er|være|jeg) med, del af, en af, medlem, sammen, (sam)?arbejde[rtd]?e?, \\S*erfaring,
  indg[iå]\\S*, sad, siddet, vi, involveret, medansvar\\S*`);
const BEFORE_THE_WORK = anyOf('with, in, on, to, med, ved, i');
const OWN_SIDE = anyOf(
  `(the|our|my) (team|company|firm|department|unit|kitchen|shop|store|school|ward|site|office)`,
);
const VERBS_AFTER_HELP = wordSet('plan organise design train test migrate install coordinate lead recruit');

/** "Helped build ..." or "helped the manager with ...". */
function helpedWith(clause: Term[]): Term[] {
  const at = clause.findIndex((term) => term.ids.includes('help'));
  const rest = at < 0 ? [] : clause.slice(at + 1);
  const [next] = rest;
  const isVerb =
    next?.lower === next?.form &&
    (VERBS_AFTER_HELP.has(next?.lower ?? '') || (next?.kind === 'general' && !mentions(next, 'group')));
  const helpedOwnSide = OWN_SIDE.test(spoken(rest.slice(0, 2)));
  if (clause[at]?.form === 'help' && (isVerb || helpedOwnSide)) return rest.slice(helpedOwnSide ? 2 : 0);
  const split = splitAround(rest, BEFORE_THE_WORK);
  return split?.before.some(
    (term) =>
      implies(term, 'manager') ||
      mentions(term, 'senior') ||
      (term.kind === 'occupation' && term.ids.length === 1),
  )
    ? split.after
    : [];
}

/** "Helped introduce a checklist" must not become "Introduced a checklist". */
export function checkShare(reading: Reading): Finding[] {
  const clauses = reading.sources.flatMap(({ terms }) => splitBefore(terms, opensClause));
  const shared = clauses.flatMap(
    (clause) => splitPhrases(splitAround(clause, TOOK_PART)?.after ?? helpedWith(clause))[0] ?? [],
  );
  if (shared.length === 0) return [];
  const sharedWording = wordingOf(shared);
  const ownWording = wordingOf(clauses.flat().filter((term) => !shared.includes(term)));
  const isShared = (term: Term): boolean =>
    isSpecific(term) && support(term, sharedWording) === 1 && support(term, ownWording) < 1;
  const takesCharge = (term: Term): boolean =>
    term.kind !== 'occupation' && implies(term, 'responsible') && support(term, sharedWording) < 1;
  return splitPhrases(reading.claimed).flatMap((phrase) => {
    const at = phrase.findIndex(isShared);
    if (at < 0 || phrase.some((term) => mentions(term, 'help') || mentions(term, 'participate'))) return [];
    if (!phrase.slice(0, at).some(takesCharge) && SHARES_CREDIT.test(spoken(reading.terms))) return [];
    return [findingAt('rank', phrase.slice(0, at + 1).filter(isContent), reading)];
  });
}
