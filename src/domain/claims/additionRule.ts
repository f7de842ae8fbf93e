import { sumBy } from 'es-toolkit';
import { isConjunction, splitAround, splitPhrases, spoken } from '../text/clauses';
import type { Passage } from '../text/passage';
import { implies, isSpecific, type Term } from '../text/terms';
import { hasConcept, MOSTLY, support, wordingOf, type Wording } from '../text/wording';
import { anyOf } from '../text/wordSet';
import { hasCognate, isEchoed } from './echo';
import type { Finding } from './finding';
import { findingAt, isIn, type Reading } from './reading';

/** What stands before these is a heading for what follows: "accounts payable, including ...". */
const EXPLAINS = anyOf(`including, by \\S+ing, through, such as, from \\S+ing, so,
  herunder, bla, blandt andet, ved at, gennem, i form af, såsom, så, dvs`);
const EXPLAINS_AFTER_COMMA = /^\S+ing\b|^(hvor|where|with|med|fra|from)$/;
const EXPLAINING_MARK = /[:(]| [-–—] /;
const BY_MEANS_OF = anyOf('(in|with|using|via|on|i|med|på|hjælp af)( (an?|the|en|et))?(?= $)');
/** Opens a result, as in ", reducing waste" or "hvilket gav". */
const LEADS_TO = anyOf(
  `(?<=^ )(which|hvilket|som (gav|fik|førte)|resulting|leading to|(reduc|increas|improv|cutt|sav|boost|rais|lower|winn)ing)`,
);

/** It takes three everyday words to say what one word of the trade does. */
const GENERAL_WORD = 0.34;

function isDuty(term: Term): boolean {
  return term.kind === 'subject' && !term.isName;
}

/** The line without a heading that the rest of it explains. */
function withoutHeading(terms: Term[], isBacked: (term: Term) => boolean): Term[] {
  const at = terms.findIndex(
    ({ gap, text }) => EXPLAINING_MARK.test(gap) || (gap === ', ' && EXPLAINS_AFTER_COMMA.test(text)),
  );
  const explanation = splitAround(terms, EXPLAINS)?.after ?? (at > 0 ? terms.slice(at) : []);
  return explanation.some((term) => isSpecific(term) && isBacked(term)) ? explanation : terms;
}

/** A source's opening "Chef at ..." says who, not what. */
function workIn({ terms }: Passage): Term[] {
  const isHeading = (phrase: Term[]): boolean => phrase.slice(0, 3).some(({ kind }) => kind === 'occupation');
  return splitPhrases(terms)
    .filter((phrase, at, all) => at > 0 || all.length === 1 || !isHeading(phrase))
    .flat()
    .filter((term) => isDuty(term) || term.kind === 'general');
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
 * A rewording swaps words for others, and an invention adds some. So new words are stopped only where
 * the sources have nothing left over that they could stand for.
 */
export function checkAdditions(reading: Reading): Finding[] {
  const { line, terms, sources, cited, others, vacancy, isTranslated } = reading;
  const given = { terms: sources.flatMap((source) => source.terms), wording: cited };
  const written = wordingOf(terms);
  const isBacked = (term: Term): boolean => isEchoed(term, given);
  const isNew = (term: Term): boolean =>
    isDuty(term) && !isBacked(term) && (!isTranslated || term.ids.length > 0);

  const unused = sources
    .flatMap(workIn)
    .filter((term) => support(term, written) < MOSTLY && (term.parts.length > 0 || !hasCognate(term, terms)));
  const leftOver = Math.floor(sumBy(unused, (term) => (isDuty(term) ? 1 : GENERAL_WORD)));
  const claimed = withoutHeading(reading.claimed, isBacked);
  const phrases = splitPhrases(claimed);
  const founded = phrases.filter((phrase) => phrase.some((term) => isSpecific(term) && isBacked(term)));
  const isList = founded.length > 0 && claimed.some(isConjunction);
  const surplus = claimed.filter(isNew).length - leftOver;

  return phrases.flatMap((phrase) => {
    const added = phrase.filter(isNew);
    const isExtra = isList && !founded.includes(phrase);
    for (const [kind, texts] of [
      ['moved', others],
      ['from_ad', vacancy],
    ] as const) {
      const taken = added.filter((term) => isIn(texts, term));
      const isTermOfTrade = isQuoted(taken, texts, line) || taken.some((term) => isMeans(term, phrase));
      const isPlainAddition = leftOver === 0 && (isExtra || (isTermOfTrade && founded.length > 0));
      const outweighs = taken.length > 1 && surplus > 0 && (isExtra || (kind === 'moved' && isTermOfTrade));
      if (taken.length > 0 && (isPlainAddition || outweighs || taken.some((term) => isMachine(term, cited))))
        return [findingAt(kind, taken, reading)];
    }
    const isResult = phrase !== phrases[0] && !founded.includes(phrase) && LEADS_TO.test(spoken(phrase));
    const isInvented =
      leftOver === 0 && surplus > 1 && added.length > (isResult ? 0 : 1) && (isResult || isExtra);
    return isInvented ? [findingAt('addition', added, reading)] : [];
  });
}
