import { opensClause, splitAround, splitBefore, splitPhrases, spoken } from './clauses';
import { implies, isContent, isSpecific, mentions, type Term } from './terms';
import { MOSTLY, support, wordingOf } from './wording';
import { anyOf, type WordPattern } from './wordSet';

/** Two degrees of involvement with one object. The `weak` verbs do not imply the `strong` ones. */
interface VerbScale {
  weak: WordPattern;
  strong: WordPattern;
  /** Vocabulary concepts that support the `strong` verbs in other words. */
  supportingIds: string[];
}

const PROFICIENCY = ['skill', 'experience', 'knowledge', 'expert'];
const SCALES: VerbScale[] = [
  {
    weak: anyOf(`use[ds]?, follow(s|ed)?, reads?, view(s|ed)?, operate[ds]?, user of,
      brug(er|te|t), anvend(er|te|t), følger, fulgte?, læs(er|te), betjen(er|te)`),
    strong:
      anyOf(`built, (?<=^ |experience )building, (creat|develop|design|implement|introduc|establish|configur)(ed|ing),
      wrote, writing, authored, set(ting)? up, (development|design|implementation|configuration) of,
      (udvikl|implementer|konfigurer)(er?|ede|et|ing), (design|opbygg|udarbejd)(er?|ede|et|else),
      indfør(er?|te?|else), opsætning, opsatte`),
    supportingIds: ['make', 'introduce', 'write'],
  },
  {
    weak: anyOf(`(was|were|been|got) (trained|taught|instructed|coached|mentored), attended,
      (trained|taught|coached|mentored) by, (blev|er|blevet) (oplært|undervist|instrueret), deltog i`),
    strong:
      anyOf(`(?<=^ | i | have | and )(trained|taught|instructed|coached|mentored)(?! in | as | on | by | to | at ),
      underviste, underviser, oplærte, oplærer, har (undervist|oplært)`),
    supportingIds: ['teacher', 'instructor', 'presentation'],
  },
  {
    weak: anyOf(`proposed, suggested, (bid|applied|tendered|pitched) for, nominated, shortlisted, finalist,
      foreslog, (an)?søgte, bød på, nomineret, indstillet til`),
    strong: anyOf(`won, secured, landed, awarded, launched, (implement|introduc|adopt)ed, vandt, vundet,
      bevilget, tildelt, hjemtog, lancerede, indførte, implementerede`),
    supportingIds: ['hold', 'approve', 'use', 'introduce', 'make', 'reduce', 'increase', 'improve'],
  },
];

/** Returns the noun phrase at the start of `terms`, without its prepositional modifiers. */
function getObject(terms: Term[]): Term[] {
  // In "trained staff in first aid", the topic is the object to compare.
  const [phrase = []] = splitPhrases(terms.filter((term) => !implies(term, 'staff')));
  const [head = []] = splitBefore(
    phrase,
    (term, index) => term.kind === 'function' && phrase.slice(0, index).some(isContent),
  );
  // "Developed Excel skills" claims no more than using Excel.
  return head.some((term) => PROFICIENCY.some((id) => mentions(term, id))) ? [] : head.filter(isContent);
}

function supportsStrongVerb(clause: Term[], { strong, supportingIds }: VerbScale): boolean {
  return (
    strong.test(spoken(clause)) || clause.some(({ ids }) => ids.some((id) => supportingIds.includes(id)))
  );
}

function isWeakObject(object: Term[], clause: Term[], { weak }: VerbScale): boolean {
  const weakObject = wordingOf(getObject(splitAround(clause, weak)?.after ?? []));
  return object.some(isSpecific) && object.every((term) => support(term, weakObject) >= MOSTLY);
}

/**
 * Returns the verbs in `statement` that claim more involvement with their object than `evidence` shows:
 * "built the CRM" against "used the CRM".
 */
export function findOverstatedVerbs(statement: Term[], evidence: Term[]): Term[] {
  const clauses = splitBefore(evidence, opensClause);
  return SCALES.flatMap((scale) => {
    const weakClauses = clauses.filter((clause) => scale.weak.test(spoken(clause)));
    if (weakClauses.length === 0 || clauses.some((clause) => supportsStrongVerb(clause, scale))) return [];
    const { found = [], after = [] } = splitAround(statement, scale.strong) ?? {};
    const object = getObject(after);
    return weakClauses.some((clause) => isWeakObject(object, clause, scale)) ? found : [];
  });
}
