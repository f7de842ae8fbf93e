import { isConjunction, splitAround, splitBefore, splitPhrases, spoken } from '../text/clauses';
import type { Passage } from '../text/passage';
import { implies, isContent, isSpecific, type Term } from '../text/terms';
import { isPastTense } from '../text/verbs';
import { hasConcept, holdsWhole, MOSTLY, support, type Wording } from '../text/wording';
import { anyOf, wordSet } from '../text/wordSet';
import { isEchoed } from './echo';
import type { Finding } from './finding';
import { findingAt, isIn, type Reading } from './reading';
import { isDuty, measureUnusedSource, type UnusedSource } from './unusedSource';

interface Addition {
  phrase: Term[];
  added: Term[];
  /** Some part of the line is in the sources. */
  isGrounded: boolean;
  /** One more member of a list, with no ground of its own. */
  isExtra: boolean;
  /** The phrase starts with a verb of its own. */
  isPredicate: boolean;
  isResult: boolean;
  isGain: boolean;
}

/** What stands before these is a heading for what follows: "accounts payable, including ...". */
const EXPLAINS = anyOf(`including, by \\S+ing, through, such as, from \\S+ing, so, herunder, bla,
  blandt andet, ved at, gennem, i form af, såsom, så, dvs`);
const EXPLAINS_AFTER_COMMA = /^\S+ing\b|^(hvor|where|with|med|fra|from)$/;
const EXPLAINING_MARK = /[:(]| [-–—] /;
const BY_MEANS_OF = anyOf('(in|with|using|via|on|i|med|på|hjælp af)( (an?|the|en|et))?(?= $)');
/** Opens a result, as in ", reducing waste" or "hvilket gav". */
const LEADS_TO = anyOf(
  `(?<=^ )(which|hvilket|som (gav|fik|førte)|resulting|leading to|(reduc|increas|improv|cutt|sav|boost|rais|lower|winn)ing)`,
);

const MIN_DISTINCTIVE_TERMS = 3;
const MIN_RARE_WORD_LENGTH = 9;
const GAINS = wordSet('increase reduce improve');

/** The line without a heading that the rest of it explains. */
function withoutHeading(terms: Term[], isGround: (term: Term) => boolean): Term[] {
  const at = terms.findIndex(
    ({ gap, text }) => EXPLAINING_MARK.test(gap) || (gap === ', ' && EXPLAINS_AFTER_COMMA.test(text)),
  );
  const explanation = splitAround(terms, EXPLAINS)?.after ?? (at > 0 ? terms.slice(at) : []);
  return explanation.some(isGround) ? explanation : terms;
}

/** New words that stand together in the line and in another text, as a term of the trade does: "sous vide". */
function isQuoted(added: Term[], texts: Passage[], line: string): boolean {
  return added.slice(1).some((second, at) => {
    const quote = line.slice(added[at]?.start, second.end).toLowerCase();
    return texts.some(({ text }) => text.toLowerCase().includes(quote));
  });
}

/** A forklift or a lathe is no rewording of anything but a machine. */
function isMachine(term: Term, cited: Wording): boolean {
  return (
    term.ids.length === 1 &&
    term.ids[0] !== 'machine' &&
    implies(term, 'machine') &&
    !hasConcept(cited, 'machine') &&
    !hasConcept(cited, 'vehicle')
  );
}

/** A tool or a method, as far as the grammar shows: "in dbt", "med rendegraver". */
function isMeans(term: Term, phrase: Term[]): boolean {
  return term.ids.length === 0 && BY_MEANS_OF.test(spoken(phrase.slice(0, phrase.indexOf(term))));
}

/**
 * Whether `term` is a second compound with the head of one that the line already repeats: in "søfragt og
 * luftfragt", a source's "søfragt" cannot support both.
 */
function isSiblingCompound(term: Term, { claimed, sources, cited }: Reading): boolean {
  const [modifier] = term.parts;
  const head = term.parts[term.parts.length - 1];
  if (!modifier || !head || !isSpecific(modifier) || support(term, cited) >= MOSTLY) return false;
  if (isEchoed(modifier, { terms: sources.flatMap(({ terms }) => terms), wording: cited })) return false;
  return claimed.some((other) => other.parts.at(-1)?.form === head.form && holdsWhole(other, cited));
}

function startsWithVerb(phrase: Term[]): boolean {
  return isPastTense(phrase.find((term) => !isConjunction(term)));
}

/** Returns `phrases[index]` without the verb or the prepositional tail that it may share with its neighbours. */
function getCore(phrases: Term[][], index: number, isNew: (term: Term) => boolean): Term[] {
  const [phrase = [], next] = phrases.slice(index);
  const isPredicate = startsWithVerb(phrase);
  // In "sold cruises and flights", the verb belongs to both objects.
  if (isPredicate && phrase.length === 2 && next?.some(isConjunction) && !startsWithVerb(next))
    return phrase.slice(1);
  // "Collected payment from the customers" is new work, even where the customers are not.
  const [core = []] = splitBefore(phrase, (term, termIndex) => {
    const minNewTerms = index > 0 && (isPredicate || phrase[termIndex + 1]?.isName) ? 1 : 2;
    return term.kind === 'function' && phrase.slice(0, termIndex).filter(isNew).length >= minNewTerms;
  });
  return core;
}

/** Each member of the line's lists, with the words in it that the sources do not echo. */
function findAdditions(reading: Reading, unused: UnusedSource): Addition[] {
  const given = { terms: reading.sources.flatMap(({ terms }) => terms), wording: reading.cited };
  const backed = new Set(
    reading.claimed.filter(
      (term) => isContent(term) && isEchoed(term, given) && !isSiblingCompound(term, reading),
    ),
  );
  const isGround = (term: Term): boolean => isSpecific(term) && backed.has(term);
  const isNew = (term: Term): boolean =>
    isDuty(term) && !backed.has(term) && (!reading.isTranslated || term.ids.length > 0);
  const claimed = withoutHeading(reading.claimed, isGround);
  const isGrounded = claimed.some(isGround);
  return splitPhrases(claimed).map((phrase, at, phrases) => {
    const isPredicate = startsWithVerb(phrase);
    const core = unused.termCount === 0 ? getCore(phrases, at, isNew) : phrase;
    return {
      phrase,
      added: phrase.filter(isNew),
      isGrounded,
      isExtra: isGrounded && claimed.some(isConjunction) && !core.some(isGround),
      isPredicate,
      isResult: at > 0 && LEADS_TO.test(spoken(phrase)),
      isGain: phrase.some((term) => GAINS.has(term.ids[0] ?? '') && !backed.has(term)),
    };
  });
}

/** Whether the line is a source sentence word for word, followed by the addition's phrase. */
function extendsVerbatimSource({ phrase }: Addition, { terms, sources }: Reading): boolean {
  const preceding = terms.filter((term) => isContent(term) && term.end <= (phrase[0]?.start ?? 0));
  return sources.length === 1 && spoken(preceding) === spoken(sources[0]?.terms.filter(isContent) ?? []);
}

/** Whether the line takes only a name from its sources, and all of its work from one other fact. */
function isReattributed(added: Term[], { claimed, cited, others, isTranslated }: Reading): boolean {
  // A paraphrase in a few common words can occur in another fact by chance.
  const isDistinctive =
    added.length >= MIN_DISTINCTIVE_TERMS ||
    added.some(({ ids, form }) => ids.length === 0 && form.length >= MIN_RARE_WORD_LENGTH);
  return (
    !isTranslated &&
    isDistinctive &&
    claimed.filter(isDuty).every((term) => added.includes(term)) &&
    claimed.some((term) => term.isName && holdsWhole(term, cited)) &&
    others.some(({ wording }) => added.every((term) => holdsWhole(term, wording)))
  );
}

/**
 * A rewording swaps words for others, and an invention adds some. So new words are stopped only where
 * the sources have nothing left over that they could stand for.
 */
export function checkAdditions(reading: Reading): Finding[] {
  const { line, cited, others, vacancy, isTranslated } = reading;
  const unused = measureUnusedSource(reading);
  const additions = findAdditions(reading, unused).filter(({ added }) => added.length > 0);
  const allAdded = additions.flatMap(({ added }) => added);
  if (isReattributed(allAdded, reading)) return [findingAt('moved', allAdded, reading)];
  const surplus = allAdded.length - unused.budget;
  const hasNoSource = ({ added, isExtra, isPredicate }: Addition): boolean =>
    (isExtra && isPredicate && added.length > 1 ? unused.predicateBudget : unused.budget) === 0;

  function isTakenFrom(texts: Passage[], taken: Term[], addition: Addition): boolean {
    const { phrase, isExtra, isGrounded } = addition;
    // In a translation, one word may just be a sense that the vocabulary lacks.
    if (taken.length <= (isTranslated ? 1 : 0)) return false;
    const isTermOfTrade = isQuoted(taken, texts, line) || taken.some((term) => isMeans(term, phrase));
    const isPlainAddition =
      hasNoSource(addition) &&
      ((isExtra && taken.length >= unused.termCount) || (isTermOfTrade && isGrounded));
    const outweighs = taken.length > 1 && surplus > 0 && (isExtra || (texts === others && isTermOfTrade));
    return isPlainAddition || outweighs || taken.some((term) => isMachine(term, cited));
  }

  return additions.flatMap((addition) => {
    const { added, isExtra, isResult, isGain } = addition;
    for (const texts of [others, vacancy]) {
      const taken = added.filter((term) => isIn(texts, term));
      if (isTakenFrom(texts, taken, addition))
        return [findingAt(texts === others ? 'moved' : 'from_ad', taken, reading)];
    }
    const isInvented =
      (isResult && (isGain || surplus > 1)) ||
      (isExtra && (added.length > 1 || extendsVerbatimSource(addition, reading)));
    return hasNoSource(addition) && isInvented ? [findingAt('addition', added, reading)] : [];
  });
}
