import { sumBy } from 'es-toolkit';
import { isConjunction, splitAround, splitBefore, splitPhrases, spoken } from '../text/clauses';
import type { Passage } from '../text/passage';
import { implies, isContent, isSpecific, type Term } from '../text/terms';
import { hasConcept, MOSTLY, support, wordingOf, type Wording } from '../text/wording';
import { anyOf, wordSet } from '../text/wordSet';
import { hasCognate, isEchoed } from './echo';
import type { Finding } from './finding';
import { findingAt, isIn, type Reading } from './reading';

interface Addition {
  phrase: Term[];
  added: Term[];
  /** Some part of the line is in the sources. */
  isGrounded: boolean;
  /** One more member of a list, with no ground of its own. */
  isExtra: boolean;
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

/** It takes three everyday words to say what one word of the trade does. */
const EVERYDAY_WORD = 0.34;
const REWORDED_FROM = 0.5;
const GAINS = wordSet('increase reduce improve');

function isDuty(term: Term): boolean {
  return term.kind === 'subject' && !term.isName;
}

/** The line without a heading that the rest of it explains. */
function withoutHeading(terms: Term[], isGround: (term: Term) => boolean): Term[] {
  const at = terms.findIndex(
    ({ gap, text }) => EXPLAINING_MARK.test(gap) || (gap === ', ' && EXPLAINS_AFTER_COMMA.test(text)),
  );
  const explanation = splitAround(terms, EXPLAINS)?.after ?? (at > 0 ? terms.slice(at) : []);
  return explanation.some(isGround) ? explanation : terms;
}

/** A source's opening "Chef at ..." says who, not what. */
function workIn({ terms }: Passage): Term[] {
  const isHeading = (phrase: Term[]): boolean => phrase.slice(0, 3).some(({ kind }) => kind === 'occupation');
  return splitPhrases(terms)
    .filter((phrase, at, all) => at > 0 || all.length === 1 || !isHeading(phrase))
    .flat()
    .filter((term) => isDuty(term) || term.kind === 'general' || term.ids[0] === 'hold');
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

/** How much of the sources' work the line leaves unused, in words of the trade. */
function leftOverIn({ sources, terms }: Reading): number {
  const written = wordingOf(terms);
  const isUnused = (term: Term): boolean =>
    support(term, written) < MOSTLY && (term.parts.length > 0 || !hasCognate(term, terms));
  const work = sources.flatMap(workIn);
  const unused = work.filter(isUnused);
  const isReworded = unused.length > work.length * REWORDED_FROM;
  return Math.max(
    Math.floor(sumBy(unused, (term) => (isDuty(term) ? 1 : EVERYDAY_WORD))),
    isReworded ? 1 : 0,
  );
}

/** Each member of the line's lists, with the words in it that the sources do not echo. */
function additionsIn(reading: Reading): Addition[] {
  const given = { terms: reading.sources.flatMap(({ terms }) => terms), wording: reading.cited };
  const backed = new Set(reading.claimed.filter((term) => isContent(term) && isEchoed(term, given)));
  const isGround = (term: Term): boolean => isSpecific(term) && backed.has(term);
  const isNew = (term: Term): boolean =>
    isDuty(term) && !backed.has(term) && (!reading.isTranslated || term.ids.length > 0);
  const claimed = withoutHeading(reading.claimed, isGround);
  const isGrounded = claimed.some(isGround);
  return splitPhrases(claimed).map((phrase, at) => {
    // "Collected payment from the customers" is new work, even where the customers are not.
    const [core = []] = splitBefore(
      phrase,
      (term, index) => term.kind === 'function' && phrase.slice(0, index).filter(isNew).length > 1,
    );
    return {
      phrase,
      added: phrase.filter(isNew),
      isGrounded,
      isExtra: isGrounded && claimed.some(isConjunction) && !core.some(isGround),
      isResult: at > 0 && LEADS_TO.test(spoken(phrase)),
      isGain: phrase.some((term) => GAINS.has(term.ids[0] ?? '') && !backed.has(term)),
    };
  });
}

/**
 * A rewording swaps words for others, and an invention adds some. So new words are stopped only where
 * the sources have nothing left over that they could stand for.
 */
export function checkAdditions(reading: Reading): Finding[] {
  const { line, cited, others, vacancy, isTranslated } = reading;
  const additions = additionsIn(reading).filter(({ added }) => added.length > 0);
  const leftOver = leftOverIn(reading);
  const surplus = sumBy(additions, ({ added }) => added.length) - leftOver;

  function isTakenFrom(texts: Passage[], taken: Term[], { phrase, isExtra, isGrounded }: Addition): boolean {
    // In a translation, one word may just be a sense that the vocabulary lacks.
    if (taken.length <= (isTranslated ? 1 : 0)) return false;
    const isTermOfTrade = isQuoted(taken, texts, line) || taken.some((term) => isMeans(term, phrase));
    const isPlainAddition = leftOver === 0 && (isExtra || (isTermOfTrade && isGrounded));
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
    const isInvented = (isResult && (isGain || surplus > 1)) || (isExtra && added.length > 1);
    return leftOver === 0 && isInvented ? [findingAt('addition', added, reading)] : [];
  });
}
