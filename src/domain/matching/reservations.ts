import { TOOK_PART } from '../claims/shareRule';
import { opensClause, splitBefore, spoken } from '../text/clauses';
import { findOverstatedVerbs } from '../text/involvement';
import { headOf, implies, mentions, type Term } from '../text/terms';
import { hasConcept, MOSTLY, support, wordingOf, type Wording } from '../text/wording';
import { anyOf } from '../text/wordSet';
import type { Background, Entry, Fact } from './background';
import { findAssistedWork, findIncidentalTerms } from './incidentalTerms';
import { isBarelySpoken } from './languages';
import { hasConflictingAction } from './requiredAction';
import type { Subject, Topic } from './topic';

/** An entry that holds the words of a subject. */
interface Find {
  subject: Subject;
  needed: Term[];
  topic: Topic;
  entry: Entry;
  background: Background;
}

const JUNIORS = ['assistant', 'apprentice', 'volunteer'];
const SUBORDINATE_RANKS = ['assistant', 'apprentice', 'pupil', 'deputy'];
const SUITES = ['microsoft office', 'adobe'];
const BUSINESSES = ['retail', 'ecommerce', 'hospitality'];
const CREATING = ['make', 'introduce', 'write', 'install', 'configure'];
const CONTACT = ['contact', 'collaborate', 'talk'];
const CLIENT_GROUPS = ['customer', 'b2b', 'b2c', 'authority', 'board', 'supplier'];
const ONLY_IN_PART = anyOf('only, kun');

function linesHolding(terms: Term[], facts: Fact[]): Fact[] {
  return facts.filter(({ wording }) => terms.some((term) => support(term, wording) >= MOSTLY));
}

function isTheoryOrPastime({ topic, entry: { section } }: Find): boolean {
  return (
    section === 'interests' || (topic.isPractice && (section === 'education' || section === 'certificates'))
  );
}

function isLimitedSkill({ topic, entry }: Find): boolean {
  if (entry.section !== 'skills') return false;
  const isInPart = entry.facts.some(({ terms }) => ONLY_IN_PART.test(spoken(terms)));
  return hasConcept(entry.wording, 'basic') || (isInPart && !topic.isPractice);
}

/** One mention under one job makes no expert. */
function isTooThin({ needed, topic, entry, background }: Find): boolean {
  if (!topic.isDeep || entry.section !== 'experience') return false;
  const [line, another] = linesHolding(needed, background.facts);
  return !another && !!line?.evidence.label && !hasConcept(line.wording, 'expert');
}

/** An assistant in a shop has not run one, and taking part is not having been responsible. */
function lacksCharge({ subject, needed, entry }: Find): boolean {
  const runsBusiness =
    subject.some((term) => mentions(term, 'manage')) &&
    needed.every((term) => BUSINESSES.some((id) => implies(term, id)));
  if (!runsBusiness && !subject.some((term) => mentions(term, 'responsible'))) return false;
  if (hasConcept(entry.wording, 'manage')) return false;
  const isJunior = entry.facts[0]?.terms.some((term) => JUNIORS.some((id) => mentions(headOf(term), id)));
  const tookPart = linesHolding(needed, entry.facts).some(({ terms }) => TOOK_PART.test(spoken(terms)));
  return runsBusiness || !!isJunior || tookPart;
}

/** Excel alone is not the Office suite. */
function isOneOfSuite({ needed, background }: Find): boolean {
  return SUITES.filter((id) => needed.some((term) => mentions(term, id))).some((id) => {
    const held = background.facts.flatMap(({ terms }) => terms.filter((term) => implies(term, id)));
    return held.every((term) => !mentions(term, id) && term.ids[0] === held[0]?.ids[0]);
  });
}

function needsWeakLanguage({ needed, background }: Find): boolean {
  return needed.some((term) => isBarelySpoken(term, background));
}

/** Whether the terms that `findExcluded` returns hold all of `needed`, and the rest of the entry does not. */
function isHeldOnlyBy(findExcluded: (terms: Term[]) => Term[], { needed, entry }: Find): boolean {
  const lines = linesHolding(needed, entry.facts);
  const excluded = lines.flatMap(({ terms }) => findExcluded(terms));
  if (excluded.length === 0) return false;
  const remaining = lines.flatMap(({ terms }) => terms).filter((term) => !excluded.includes(term));
  const holdsAll = (wording: Wording): boolean => needed.every((term) => support(term, wording) >= MOSTLY);
  return holdsAll(wordingOf(excluded)) && !holdsAll(wordingOf(remaining));
}

/** Sending referrals to psychiatry is experience of contact with it, and not of psychiatry. */
function isIncidentalMention(find: Find): boolean {
  const asksForContact = find.subject.some((term) =>
    [...CONTACT, ...CLIENT_GROUPS].some((id) => mentions(term, id)),
  );
  return find.entry.section === 'experience' && !asksForContact && isHeldOnlyBy(findIncidentalTerms, find);
}

/** Assisting in operations is not performing them. */
function isOnlyAssisted(find: Find): boolean {
  return find.subject.some((term) => mentions(term, 'perform')) && isHeldOnlyBy(findAssistedWork, find);
}

/** Using a system is not implementing it. */
function hasWeakerVerb({ subject, needed, entry }: Find): boolean {
  if (!subject.slice(0, -1).some((term) => CREATING.some((id) => implies(term, id)))) return false;
  const evidence = linesHolding(needed, entry.facts).flatMap(({ terms }) => terms);
  return findOverstatedVerbs(subject, evidence).length > 0;
}

function showsOtherAction({ subject, entry }: Find): boolean {
  if (entry.section !== 'experience') return false;
  const [title = [], ...lines] = entry.facts.map(({ terms }) => terms);
  return hasConflictingAction(subject, title, lines);
}

function isSubordinateRank(term: Term): boolean {
  return SUBORDINATE_RANKS.some((id) => mentions(term, id));
}

/** An electrician's mate has not worked as an electrician. */
function hasSubordinateTitle({ needed, entry }: Find): boolean {
  const title = needed.find(({ kind }) => kind === 'occupation');
  if (!title || needed.some(isSubordinateRank)) return false;
  const heldTitles = splitBefore(
    entry.facts[0]?.terms ?? [],
    (term) => term.kind === 'function' || opensClause(term),
  ).filter((phrase) => support(title, wordingOf(phrase)) >= MOSTLY);
  return heldTitles.length > 0 && heldTitles.every((phrase) => phrase.some(isSubordinateRank));
}

const RESERVATIONS = [
  isTheoryOrPastime,
  isLimitedSkill,
  isTooThin,
  lacksCharge,
  isOneOfSuite,
  needsWeakLanguage,
  isIncidentalMention,
  isOnlyAssisted,
  hasWeakerVerb,
  showsOtherAction,
  hasSubordinateTitle,
];

/** Whether the words are there, and yet show less than the ad asks for. */
export function showsLess(find: Find): boolean {
  return RESERVATIONS.some((applies) => applies(find));
}
