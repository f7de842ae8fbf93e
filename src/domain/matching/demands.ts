import { isConjunction, opensClause, opensSentence, splitAround, splitBefore, spoken } from '../text/clauses';
import { readFigures } from '../text/figures';
import { NEGATION } from '../text/hedges';
import { likelyLanguage } from '../text/passage';
import { remember } from '../text/remember';
import { isSpecific, mentions, readTerms, type Term } from '../text/terms';
import { YEAR } from '../text/units';
import { withSpellings } from '../text/wording';
import { anyOf, wordSet } from '../text/wordSet';
import { isAboutDriving } from './driving';
import { isAboutLanguage } from './languages';
import { readTopic, type Topic } from './topic';

/** One thing that a requirement asks for. "A nurse's degree and two years on a ward" holds two. */
export interface Demand {
  kind: 'language' | 'driving' | 'credential' | 'experience';
  terms: Term[];
  topic: Topic;
  years: number | null;
}

const OPENS_DEMAND = wordSet(`du har er kan taler skriver behersker gerne helst mindst minimum
  you have has are can hold speak must ideally preferably least`);
const A_WISH = anyOf('gerne, helst, eventuelt, evt, fortrinsvis, ideally, preferably');
const DESCRIBES_PERSON = anyOf(
  '(?<=^ )((at )?(du |you )?(er|are|be|kan|can|har|have|evner|formår|tør|able|ability))',
);
const SEVERAL_YEARS = anyOf('(several|many|multiple|flere|mange|nogle) (years|års?), (fler|mange)årig');
const SEVERAL = 3;
/** Room for the requirements of some hundred jobs. */
const REMEMBERED_CHARACTERS = 400_000;

function isRecord(term: Term): boolean {
  return mentions(term, 'experience') || /^(knowledge|familiar|kendskab|viden|proficien)/.test(term.lower);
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

function splitDemands(terms: Term[]): Term[][] {
  const demands: Term[][] = [];
  const isJoint = (term: Term): boolean =>
    opensClause(term) || isConjunction(term) || /^(with|med)$/.test(term.lower);
  for (const phrase of splitBefore(terms, isJoint)) {
    const current = demands[demands.length - 1];
    const [first, second] = phrase;
    const isAside = !first || /[(:]/.test(first.gap) || /^(or|eller|fx|feks|eg|such)$/.test(first.lower);
    const isOwnClause = [first, second].some(
      (term, at) => OPENS_DEMAND.has(term?.lower ?? '') && (at === 0 || first?.kind === 'function'),
    );
    const hasOwnHead = phrase.some((term) => isRecord(term) || term.kind === 'credential');
    const isComplete = !!current?.some(isSpecific);
    const changesKind =
      !!current &&
      isComplete &&
      !!first &&
      isConjunction(first) &&
      phrase.some((term) => isSpecific(term) && term.text.length > 2) &&
      (isAboutDriving(current) ||
        isAboutLanguage(current) !==
          isAboutLanguage([...current, ...phrase].filter((term) => term.kind !== 'general')));
    const opens =
      !!first &&
      (opensSentence(first) || (isComplete && !isAside && (isOwnClause || hasOwnHead || changesKind)));
    if (!current || opens) demands.push(phrase);
    else current.push(...phrase);
  }
  return demands;
}

/** "Experience in sales, ideally from retail" asks for sales. */
function withoutWish(terms: Term[], isFirst: boolean): Term[] {
  const split = splitAround(terms, A_WISH);
  return split && (split.before.some(isSpecific) || (!isFirst && split.before.length < 2))
    ? split.before
    : terms;
}

function isPersonal(terms: Term[], requirement: Term[]): boolean {
  if (terms.some(isCheckable)) return false;
  if (!terms.some(isSpecific) || terms.some((term) => term.kind === 'trait')) return true;
  const namesWork = terms.some((term) =>
    [term, ...term.parts].some((part) => isSpecific(part) && part.ids.length > 0),
  );
  return (
    !namesWork &&
    (requirement.some((term) => term.kind === 'trait') ||
      (DESCRIBES_PERSON.test(spoken(terms)) && !terms.some((term) => term.kind === 'general')))
  );
}

function kindOf(terms: Term[]): Demand['kind'] {
  if (isAboutDriving(terms)) return 'driving';
  const record = terms.findIndex(isRecord);
  const paper = terms.findIndex((term) => term.kind === 'credential');
  if (paper >= 0 && (record < 0 || paper < record)) return 'credential';
  return isAboutLanguage(terms) ? 'language' : 'experience';
}

/** What a requirement asks for that a profile could show. Nothing, if it only describes a person. */
export const readDemands = remember((requirement): Demand[] => {
  const language = likelyLanguage(requirement, 'en');
  const all = withSpellings(readTerms(requirement, language), 'asked');
  const durations = all.some((term) => mentions(term, 'year'))
    ? readFigures(requirement, language).filter(
        ({ unit, text }) => unit?.dimension === 'time' && unit.size >= YEAR / 12 && !/årig/.test(text),
      )
    : [];
  return splitDemands(all).flatMap((whole, index): Demand[] => {
    const terms = withoutWish(whole, index === 0);
    const duration = durations.find(({ start }) => terms.some((term) => term.start === start));
    const isAge = / (old|aged?|gammel|fyldt|alderen|børn|children) /.test(
      spoken(terms.filter(({ start }) => start < (duration?.end ?? 0) + 8)),
    );
    const years =
      duration && !isAge
        ? (duration.value * (duration.unit?.size ?? 0)) / YEAR
        : SEVERAL_YEARS.test(spoken(terms))
          ? SEVERAL
          : null;
    if (NEGATION.test(spoken(terms)) || (years === null && isPersonal(terms, all))) return [];
    const kind = kindOf(terms);
    const topic = readTopic(terms, kind === 'credential');
    return kind === 'experience' && topic.lists.length === 0 && years === null
      ? []
      : [{ kind, terms, topic, years }];
  });
}, REMEMBERED_CHARACTERS);
