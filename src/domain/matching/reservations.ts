import { TOOK_PART } from '../claims/shareRule';
import { spoken } from '../text/clauses';
import { headOf, implies, mentions, type Term } from '../text/terms';
import { hasConcept, MOSTLY, support } from '../text/wording';
import { anyOf } from '../text/wordSet';
import type { Background, Entry, Fact } from './background';
import { isBarelySpoken } from './languages';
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
const SUITES = ['microsoft office', 'adobe'];
const BUSINESSES = ['retail', 'ecommerce', 'hospitality'];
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

const RESERVATIONS = [
  isTheoryOrPastime,
  isLimitedSkill,
  isTooThin,
  lacksCharge,
  isOneOfSuite,
  needsWeakLanguage,
];

/** Whether the words are there, and yet show less than the ad asks for. */
export function showsLess(find: Find): boolean {
  return RESERVATIONS.some((applies) => applies(find));
}
