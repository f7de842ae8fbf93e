import { isConjunction, opensClause, splitAround, splitBefore, spoken } from '../text/clauses';
import { readFigures, type Figure } from '../text/figures';
import { NEGATION } from '../text/hedges';
import { isAboutDriving } from '../text/licences';
import { likelyLanguage } from '../text/passage';
import { remember } from '../text/remember';
import { isSpecific, mentions, readTerms, type Term } from '../text/terms';
import { YEAR } from '../text/units';
import { withSpellings } from '../text/wording';
import { anyOf, wordSet } from '../text/wordSet';
import { isAboutLanguage, isAboutSomethingElse } from './languages';
import { askingAboutOthers, withoutLedWork } from './otherPeople';
import { isAboutStudying } from './studies';
import { readTopic, type Topic } from './topic';

/** One thing that a requirement asks for. "A nurse's degree and two years on a ward" holds two. */
export interface Demand {
  kind: 'language' | 'driving' | 'studies' | 'credential' | 'experience';
  terms: Term[];
  topic: Topic;
  years: number | null;
}

const OPENS_DEMAND = wordSet(`du har er kan taler behersker gerne helst mindst minimum vi
  you have has are can hold speak must ideally preferably least we`);
const CONTINUES_DEMAND = wordSet('or eller fx feks eg such');
const WITH = wordSet('with med');
/** What follows is a preference or an explanation: "in sales, ideally from retail". */
const AFTERTHOUGHT = anyOf(`gerne, helst, eventuelt, evt, fortrinsvis, især, da, fordi, idet, hvor, ideally,
  preferably, particularly, perhaps, as (we|you), since, because, where`);
/** Opens a wish after a must: "a licence, and it is an advantage if you also have ...". */
const OPENS_WISH = anyOf(
  `(er|være|is|be)( det)? (en|et|an?)( \\S+)? (fordel|plus|advantage|bonus) (hvis|at|med|if|to)`,
);
/** What the applicant is to want, do or be like in the new job, and the hours that they must accept. */
const OF_THE_NEW_JOB = anyOf(`(?<=^ )(du )?(vil|ønsker|bidrager|inddrager|agerer|værdsætter|er med til),
  (?<=^ )you (will(?! (\\S+ )?(need|have|bring|hold|be))|want|wish|contribute|value|believe), as a person, som person,
  (able|ability|willing|willingness|available|kan|kunne|villig til|mulighed for)( to| at)? (work|arbejde)( \\S+){0,2} (evening|weekend|night|shift|aften|nat|skiftende)\\S*`);
const OR_FINISHED = anyOf('graduated?, nyuddannet, færdiguddannet, uddannet, completed, afsluttet, hold');
const SEVERAL_YEARS = anyOf('(several|many|multiple|flere|mange|nogle) (years|års?), (fler|mange)årig');
const SEVERAL = 3;
const AGE = anyOf('old, aged?, gammel, fyldt, alderen, børn, children, årige?, left, tilbage');
const KNOWING = /^(knowledge|familiar|kendskab|viden$|proficien)/;
const DESCRIBES_PERSON = anyOf('(?<=^ )(at )?(du |you )?(er|are|be|har e[nt]|have an?)');
/** "A background as a trained ..." asks for the papers. */
const BACKGROUND = wordSet('background baggrund');
/** On their own, these describe a good colleague and not a line of work. */
const SOFT_SUBJECTS = [
  'communication',
  'collaborate',
  'team',
  'staff',
  'language',
  'motivate',
  'social',
  'energy',
  'driving',
  'agile',
  'learning',
];
/** Room for the requirements of some hundred jobs. */
const REMEMBERED_CHARACTERS = 400_000;

function isRecord(term: Term): boolean {
  return mentions(term, 'experience') || KNOWING.test(term.lower);
}

/** Something that a profile can show, as opposed to a way of being. */
function isCheckable(term: Term): boolean {
  return (
    isRecord(term) ||
    (term.isName && isSpecific(term)) ||
    term.kind === 'credential' ||
    term.kind === 'language'
  );
}

function opensDemand(phrase: Term[], current: Term[]): boolean {
  const [first, second] = phrase;
  if (!first || first.opensSentence || first.gap.includes(';')) return true;
  const isComplete = current.some(isAboutSomethingElse) || isAboutLanguage(current);
  if (
    !isComplete ||
    /[(:]/.test(first.gap) ||
    CONTINUES_DEMAND.has(first.lower) ||
    CONTINUES_DEMAND.has(second?.lower ?? '')
  )
    return false;
  if (OPENS_DEMAND.has(first.lower) || (first.kind === 'function' && OPENS_DEMAND.has(second?.lower ?? '')))
    return true;
  const isChoice = phrase.some(({ lower }) => CONTINUES_DEMAND.has(lower));
  if (
    phrase.some((term) => isRecord(term) || (term.kind === 'credential' && !isChoice && isConjunction(first)))
  )
    return true;
  if (isAboutDriving(current)) return phrase.some((term) => isSpecific(term) && term.text.length > 2);
  return isAboutLanguage(current)
    ? phrase.some(isAboutSomethingElse) && isConjunction(first)
    : isAboutLanguage(phrase) && phrase.length > 2;
}

function splitDemands(terms: Term[]): Term[][] {
  const demands: Term[][] = [];
  for (const phrase of splitBefore(
    terms,
    (term) => opensClause(term) || isConjunction(term) || WITH.has(term.lower),
  )) {
    const current = demands[demands.length - 1];
    if (!current || opensDemand(phrase, current)) demands.push(phrase);
    else current.push(...phrase);
  }
  return demands;
}

/** Drops "but it is not a must", and keeps the subject of "SAP is not a must". */
function withoutDenials(terms: Term[]): Term[] {
  return splitBefore(terms, opensClause).flatMap((clause) => {
    const split = splitAround(clause, NEGATION);
    return split && split.after[0]?.gap !== '-' ? split.before : clause;
  });
}

function withoutWish(terms: Term[]): Term[] {
  const before = splitAround(terms, OPENS_WISH)?.before;
  return before?.some(isCheckable) ? before : terms;
}

function isAboutNewJob(terms: Term[]): boolean {
  const isProof = (term: Term): boolean =>
    isRecord(term) || ['credential', 'language', 'tool'].includes(term.kind);
  return OF_THE_NEW_JOB.test(spoken(terms)) && !terms.some(isProof);
}

function withoutAfterthought(terms: Term[], isFirst: boolean): Term[] {
  const split = splitAround(terms, AFTERTHOUGHT);
  return split && (split.before.some(isSpecific) || (!isFirst && split.before.length < 2))
    ? split.before
    : terms;
}

/** Without a word such as "experience" to go by, only what comes before the first personal quality counts. */
function withoutQualities(terms: Term[], isAlone: boolean): Term[] {
  if (terms.some(isCheckable) || isAboutStudying(terms)) return terms;
  const clauses = splitBefore(terms, opensClause);
  const personal = clauses.findIndex((clause) => clause.some(({ kind }) => kind === 'trait'));
  const kept = personal < 0 ? terms : clauses.slice(0, personal).flat();
  const subjects = kept.filter((term) => isSpecific(term) && !SOFT_SUBJECTS.includes(term.ids[0] ?? ''));
  const namesWork = subjects.some((term) =>
    [term, ...term.parts].some((part) => isSpecific(part) && part.ids.length > 0),
  );
  const isBareSubject =
    isAlone && personal < 0 && subjects.length > 0 && !DESCRIBES_PERSON.test(spoken(terms));
  return namesWork || isBareSubject ? kept : [];
}

function yearsIn(terms: Term[], durations: Figure[]): number | null {
  const duration = durations.find(({ start }) => terms.some((term) => term.start === start));
  if (!duration?.unit) return SEVERAL_YEARS.test(spoken(terms)) ? SEVERAL : null;
  const after = terms.findIndex(({ start }) => start >= duration.end);
  return AGE.test(spoken(after < 0 ? terms : terms.slice(0, after + 1)))
    ? null
    : (duration.value * duration.unit.size) / YEAR;
}

/** "Give the pupils a good education" asks for no education, unlike "a relevant education". */
function isPassingMention(terms: Term[]): boolean {
  const papers = terms.filter(({ kind }) => kind === 'credential');
  const isAskedFor = terms.some((term) => mentions(term, 'similar') || mentions(term, 'minimum'));
  return papers.length > 0 && !isAskedFor && papers.every((term) => mentions(term, 'qualification'));
}

function kindOf(terms: Term[]): Demand['kind'] {
  if (isAboutDriving(terms)) return 'driving';
  if (isAboutStudying(terms) && !OR_FINISHED.test(spoken(terms))) return 'studies';
  const record = terms.findIndex((term) => isRecord(term) && !BACKGROUND.has(term.form));
  const paper = terms.findIndex((term) => term.kind === 'credential');
  if (paper >= 0 && (record < 0 || paper < record)) return 'credential';
  return isAboutLanguage(terms) ? 'language' : 'experience';
}

/** What a requirement asks for that a profile could show. Nothing, if it only describes a person. */
export const readDemands = remember((requirement): Demand[] => {
  const language = likelyLanguage(requirement, 'en');
  const all = withoutDenials(withoutWish(withSpellings(readTerms(requirement, language), 'asked')));
  if (isAboutNewJob(all)) return [];
  const figures = all.some((term) => mentions(term, 'year')) ? readFigures(requirement, language) : [];
  const durations = figures.filter(
    ({ unit, per }) => unit?.dimension === 'time' && unit.size >= YEAR / 12 && !per,
  );
  return splitDemands(all).flatMap((whole, index, { length }): Demand[] => {
    const stated = withoutAfterthought(whole, index === 0);
    const years = isAboutStudying(all) && !stated.some(isRecord) ? null : yearsIn(stated, durations);
    const terms = years === null ? withoutQualities(stated, length === 1) : stated;
    const kind = kindOf(terms);
    const topic = readTopic(
      kind === 'experience' ? askingAboutOthers(withoutLedWork(terms)) : terms,
      kind === 'credential',
    );
    const namesNothing =
      topic.lists.length === 0 &&
      years === null &&
      (kind === 'experience' || (kind === 'credential' && isPassingMention(terms)));
    return namesNothing ? [] : [{ kind, terms, topic, years }];
  });
}, REMEMBERED_CHARACTERS);
