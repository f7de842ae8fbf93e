import { opensClause, spoken } from './clauses';
import { headOf, type Term } from './terms';
import { anyOf } from './wordSet';

const INTRODUCES_ROLE = anyOf(
  `(as|am|i'm|was|been|became|(promoted|elected|appointed)( to)?|som|er|var|været|blev|(forfremmet|valgt) til)( (an?|the|en|et))?(?= $)`,
);
const OPENING_ARTICLE = /^(an?|en)$/;
const PAST_TENSE = /(?<!experienc|qualifi|certifi|register|licens|skill|charter|season)ed$|(ede|[^n]te)$/;
/** Danish "leder" and "svejser" are verbs too. */
const BEFORE_DANISH_VERB = /^(og|jeg)$/;
const LONGEST_TITLE = 4;

const PROFESSIONS = [
  'nurse',
  'doctor',
  'midwife',
  'dentist',
  'physiotherapist',
  'occupational therapist',
  'pharmacist',
  'vet',
  'psychologist',
  'teacher',
  'pedagogue',
  'social worker',
  'lawyer',
  'marine engineer',
];

/** Whether a title is one that in Denmark goes with a degree. */
export function isProfession(has: (id: string) => boolean): boolean {
  return PROFESSIONS.some(has);
}

export function isSingular(term: Term): boolean {
  return term.text.toLowerCase().endsWith(headOf(term).form.slice(-3));
}

/** Whether a job title is the writer's own: "as a nurse" is, and "called the nurse" is not. */
export function isOwnRole(terms: Term[], at: number): boolean {
  const title = terms[at];
  if (!title || !isSingular(title)) return false;
  if (
    title.lower.endsWith('er') &&
    (BEFORE_DANISH_VERB.test(terms[at - 1]?.lower ?? '') || terms[at + 1]?.lower === 'jeg')
  )
    return true;
  for (let from = at; from > at - LONGEST_TITLE; from--) {
    const [before, first] = [terms[from - 1], terms[from]];
    if (!before || (first && opensClause(first)) || (from === 1 && OPENING_ARTICLE.test(before.lower)))
      return true;
    if (INTRODUCES_ROLE.test(spoken(terms.slice(Math.max(from - 3, 0), from)))) return true;
    if (before.kind === 'function' || PAST_TENSE.test(before.lower)) return false;
  }
  return false;
}
