import { opensClause, splitAround, splitBefore, spoken } from '../text/clauses';
import { isOwnRole, isProfession, isSingular } from '../text/roles';
import { headOf, implies, mentions, type Term } from '../text/terms';
import { hasConcept, support, wordingOf, type Wording } from '../text/wording';
import { anyOf, wordSet } from '../text/wordSet';
import type { Finding } from './finding';
import { findingAt, isIn, type Reading } from './reading';
import { TOOK_PART } from './shareRule';

/** The sources without the bosses that they only mention. */
interface Standing {
  terms: Term[];
  words: string;
  wording: Wording;
  /** The sources speak of a boss, or of a share in someone else's work. */
  isSubordinate: boolean;
}

/** Ways of saying that one led people, without a word for leading. */
const AUTHORITY = anyOf(`(for|to|from|under) me, (til|fra|under|for) mig,
  my (own )?(team|crew|staff|people|project|department|shift|lads), (was|were) (my|mine),
  told (them|\\S+ what), had \\S+ (staff|people|employees), hired, delegated,
  (assigned|allocated|shared out), appraisals?, decided, bestemte, final say,
  (mit|min|mine) (\\S+ )?(team|hold|folk|sjak|projekt|afdeling|medarbejdere|ansatte|svende),
  havde \\S+ (mand|folk|ansatte|medarbejdere), fordel(te|er), uddelegerede, mus, sidste ord, selvstændig,
  \\S+mester, over(tjener|læge|sygeplejerske), (afdelings|ledende )\\S*sygeplejerske, \\S*sergeant,
  \\S*sergent`);
const ALONE = anyOf(`single handedly, sole, solely, (overall|full|ultimate) responsib\\S+, eneansvar\\S*,
  hovedansvar\\S*, egenhændigt, alene for, ene mand, (overordnede|overordnet|fulde|fuldt|øverste) ansvar\\S*`);
const ON_OWN = anyOf(`alone, own, only, myself, sole\\S*, single, independently, alene, selv\\S*, ene\\S*,
  egen, eget, egne`);
const OWN_BUSINESS = anyOf(`own, founded, started, freelance, egen, eget, selvstændig, stiftede, grundlagde,
  startede`);
const SENIOR_TITLE = anyOf('(over|chef|special)\\S{4}\\S*, ledende');
const SECOND_RANK = /^(assistant|deputy|acting|vice|sous|trainee|assisterende|stedfortræde|konstitueret)/;
const BEFORE_SOMEONE_ELSE = wordSet('the to our my their with under for by til vores min med af');
/** "Led to" is a result, and Danish "lede efter" is a search. */
const NOT_LEADERSHIP = wordSet('to by til efter af');
const AFTER_TITLE = wordSet('af for i på hos med og');
const IN_TRAINING = /.studerende$|^(student|lære|training|trained|.+elev)$/;
/** One also directs calls and oversees a machine. */
const ALSO_OF_THINGS = /^(direct|supervis|overs|heading)/;
const PUSHED_FOR = anyOf(`proposed, drove, pushed, championed, my idea, initiativ\\S*, foreslog, min ide,
  primus motor, drivkraft\\S*`);
const IN_CARE = ['child', 'pupil', 'patient', 'resident', 'youth', 'apprentice', 'exam', 'swim'];
const OWN_INITIATIVE = [
  'train',
  'introduce',
  'plan',
  'coordinate',
  'facilitate',
  'perform',
  'advise',
  'meeting',
];

function isTitle(term: Term): boolean {
  return term.kind === 'occupation' && (implies(headOf(term), 'manager') || mentions(headOf(term), 'owner'));
}

/** "Reported to the manager", "hjalp køkkenchefen", "under supervision". */
function isSomeoneElse(term: Term, at: number, terms: Term[]): boolean {
  const governor =
    terms.slice(Math.max(at - 3, 0), at).findLast(({ kind }) => kind === 'function')?.lower ?? '';
  if (isTitle(term) || mentions(term, 'senior')) {
    return !isOwnRole(terms, at) && (!isSingular(term) || BEFORE_SOMEONE_ELSE.has(governor));
  }
  return mentions(term, 'lead') && (governor === 'under' || terms[at + 1]?.lower === 'by');
}

function readStanding({ sources }: Reading): Standing {
  const all = sources.flatMap((source) => source.terms);
  const terms = sources.flatMap((source) =>
    source.terms.filter((term, at) => !isSomeoneElse(term, at, source.terms)),
  );
  return {
    terms,
    words: spoken(terms),
    wording: wordingOf(terms),
    isSubordinate: terms.length < all.length || TOOK_PART.test(spoken(all)),
  };
}

function hasLed({ wording, words }: Standing): boolean {
  return hasConcept(wording, 'lead') || hasConcept(wording, 'deputy') || AUTHORITY.test(words);
}

function isSecondRank(title: Term, terms: Term[]): boolean {
  const at = terms.indexOf(title);
  const words = splitBefore(terms.slice(Math.max(at - 2, 0), at + 1), opensClause).pop() ?? [];
  return words.some(({ lower }) => SECOND_RANK.test(lower));
}

function isRaisedTitle(title: Term, { terms, isTranslated }: Reading, standing: Standing): boolean {
  const held = standing.terms.filter((term) => isTitle(term) || mentions(term, 'deputy'));
  const isOnlySecond = held.length > 0 && held.every((term) => isSecondRank(term, standing.terms));
  if (isOnlySecond && !terms.some(({ lower }) => SECOND_RANK.test(lower))) return true;
  if (mentions(headOf(title), 'owner'))
    return !hasConcept(standing.wording, 'responsible') && !OWN_BUSINESS.test(standing.words);
  if (mentions(headOf(title), 'director'))
    return !hasConcept(standing.wording, isTranslated ? 'manager' : 'director');
  return (
    support(title, standing.wording) < 1 &&
    !hasLed(standing) &&
    (standing.isSubordinate || !hasConcept(standing.wording, 'manage'))
  );
}

/** One can lead a class that one taught or a change that one started, without having led staff. */
function isRaisedLeadership(term: Term, object: Term[], standing: Standing): boolean {
  const meansOther =
    term.gap === '-' || (term.form !== 'ledelse' && NOT_LEADERSHIP.has(object[0]?.lower ?? ''));
  if (meansOther || hasLed(standing)) return false;
  if (mentions(term, 'line management')) return true;
  if (hasConcept(standing.wording, 'manage') || support(term, standing.wording) === 1) return false;
  if (object.some((word) => IN_CARE.some((id) => implies(word, id))) && term.form.startsWith('supervis'))
    return false;
  const isOfStaff = object.some((word) => word.kind === 'occupation' || implies(word, 'staff'));
  if (isOfStaff || standing.isSubordinate) return true;
  return (
    !ALSO_OF_THINGS.test(term.form) &&
    !PUSHED_FOR.test(standing.words) &&
    !OWN_INITIATIVE.some((id) => hasConcept(standing.wording, id))
  );
}

function isBorrowedProfession(title: Term, { cited, others }: Reading): boolean {
  return (
    isProfession((id) => mentions(headOf(title), id)) &&
    support(headOf(title), cited) === 0 &&
    !isIn(others, title)
  );
}

function isRaised(term: Term, reading: Reading, standing: Standing): boolean {
  const { terms } = reading;
  const at = terms.indexOf(term);
  if (mentions(term, 'senior')) {
    const isBacked =
      ['senior', 'elderly'].some((id) => hasConcept(standing.wording, id)) ||
      (reading.isTranslated && SENIOR_TITLE.test(standing.words));
    return isOwnRole(terms, at) && !isBacked;
  }
  const object = terms.slice(at + 1, at + 6);
  const isVerb = term.lower === 'leder' && object[0]?.gap === ' ' && !AFTER_TITLE.has(object[0].lower);
  if (term.kind === 'occupation' && !isVerb) {
    return (
      isOwnRole(terms, at) &&
      (isTitle(term) ? isRaisedTitle(term, reading, standing) : isBorrowedProfession(term, reading))
    );
  }
  // Managing a class or oneself is no rank: "klasseledelse".
  const leads = (implies(term, 'lead') && !mentions(term, 'class')) || mentions(term, 'project management');
  return leads && !isSomeoneElse(term, at, terms) && isRaisedLeadership(term, object, standing);
}

function isJunior(term: Term): boolean {
  return (
    mentions(headOf(term), 'apprentice') ||
    mentions(headOf(term), 'assistant') ||
    IN_TRAINING.test(term.lower)
  );
}

/** A junior's title without the word that makes it one: "elektrikerlærling" as "elektriker". */
function droppedJuniority({ terms, claimed, sources, cited }: Reading): Term[] {
  if (terms.some(isJunior) || hasConcept(cited, 'trade qualification')) return [];
  const titles = sources.flatMap((source) =>
    splitBefore(source.terms, (term) => term.kind === 'function' || opensClause(term)),
  );
  return claimed.filter((term) => {
    if (term.kind !== 'occupation' || !isOwnRole(terms, terms.indexOf(term))) return false;
    const mentioning = titles.filter((title) => support(term, wordingOf(title)) > 0);
    return mentioning.length > 0 && mentioning.every((title) => title.some(isJunior));
  });
}

/** A line may not raise the applicant's title, or have them lead or own what the sources do not. */
export function checkRank(reading: Reading): Finding[] {
  const standing = readStanding(reading);
  const raised = [
    ...reading.claimed.filter((term) => isRaised(term, reading, standing)),
    ...droppedJuniority(reading),
  ].map((term) => [term]);
  const alone = splitAround(reading.claimed, ALONE)?.found;
  if (alone && !ON_OWN.test(standing.words) && !hasConcept(standing.wording, 'manage') && !hasLed(standing))
    raised.push(alone);
  return raised.map((terms) => findingAt('rank', terms, reading));
}
