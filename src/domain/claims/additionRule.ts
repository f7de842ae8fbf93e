import { isConjunction, splitAround, splitPhrases, spoken } from '../text/clauses';
import { withBroader } from '../text/concepts';
import { isContent, isSpecific, type Term } from '../text/terms';
import { hasConcept, support, wordingOf, type Wording } from '../text/wording';
import { anyOf } from '../text/wordSet';
import type { Finding } from './finding';
import { findingAt, isIn, type Reading } from './reading';

/** What stands before these is a heading for what follows: "accounts payable, including ...". */
const EXPLAINS = anyOf(
  'including, by \\S+ing, through, such as, from \\S+ing, herunder, bla, blandt andet, ved at, gennem, i form af, såsom',
);
const BY_MEANS_OF = anyOf('(in|with|using|via|on|i|med|på|af)( (an?|the|en|et))?(?= $)');
const SHARED_LETTERS = 5;
/** So many of the ad's words with no ground in the sources are no longer a rewording. */
const MOST_AD_WORDS = 4;

function isEchoed(term: Term, wording: Wording, words: Term[]): boolean {
  if (support(term, wording) >= 0.4) return true;
  if (term.ids.some((id) => withBroader(id).filter((broader) => hasConcept(wording, broader)).length > 1))
    return true;
  const opening = term.lower.slice(0, SHARED_LETTERS);
  return opening.length === SHARED_LETTERS && words.some(({ lower }) => lower.startsWith(opening));
}

function isDuty(term: Term): boolean {
  return term.kind === 'subject' && !term.isName;
}

/** The line without a heading that the rest of it explains. */
function withoutHeading(terms: Term[], isBacked: (term: Term) => boolean): Term[] {
  const at = terms.findIndex(
    (term) => /:| [-–—] /.test(term.gap) || (term.gap === ', ' && /^\S+ing\b|^hvor$/.test(term.text)),
  );
  const explanation = splitAround(terms, EXPLAINS)?.after ?? (at > 0 ? terms.slice(at) : []);
  return explanation.some((term) => isSpecific(term) && isBacked(term)) ? explanation : terms;
}

/**
 * A rewording swaps words for others, and an invention adds some. So new words are stopped only where
 * the sources have nothing left over that they could stand for.
 */
export function checkAdditions(reading: Reading): Finding[] {
  const { sources, cited, others, vacancy, isTranslated } = reading;
  const sourceTerms = sources.flatMap(({ terms }) => terms);
  const lineWording = wordingOf(reading.terms);
  const isBacked = (term: Term): boolean => isEchoed(term, cited, sourceTerms);
  const isUsed = (term: Term): boolean => isEchoed(term, lineWording, reading.terms);
  const isNew = (term: Term): boolean =>
    isDuty(term) && !isBacked(term) && (!isTranslated || term.ids.length > 0);

  const statements = sources.flatMap(({ terms }) =>
    splitPhrases(terms).filter(
      (phrase, at) => at > 0 || !phrase.slice(0, 3).some(({ kind }) => kind === 'occupation'),
    ),
  );
  const spareWords = statements.flat().filter((term) => isDuty(term) && !isUsed(term)).length;
  const sparePhrases = statements.filter(
    (phrase) =>
      phrase.some((term) => isContent(term) && !term.isName) &&
      !phrase.some((term) => isSpecific(term) && isUsed(term)) &&
      !phrase.filter(isContent).every(isUsed),
  ).length;

  const claimed = withoutHeading(reading.claimed, isBacked);
  const phrases = splitPhrases(claimed);
  const unfounded = phrases.filter(
    (phrase) => phrase.some(isNew) && !phrase.some((term) => isSpecific(term) && isBacked(term)),
  );
  const fromAd = claimed.filter((term) => isNew(term) && isIn(vacancy, term));
  if (fromAd.length >= MOST_AD_WORDS && fromAd.length >= spareWords)
    return [findingAt('from_ad', fromAd, reading)];

  return phrases.flatMap((phrase) => {
    const added = phrase.filter(isNew);
    const taken = added.filter((term) => fromAd.includes(term));
    const moved =
      others
        .map((other) => added.filter((term) => isIn([other], term)))
        .sort((a, b) => b.length - a.length)[0] ?? [];
    const isListed = phrases.length > 1 && claimed.some(isConjunction);
    const isExtra =
      isListed &&
      unfounded.includes(phrase) &&
      unfounded.length > sparePhrases &&
      claimed.filter(isNew).length > spareWords;
    const isMeans = (term: Term): boolean =>
      spareWords === 0 &&
      term.ids.length === 0 &&
      BY_MEANS_OF.test(spoken(phrase.slice(0, phrase.indexOf(term))));
    if (
      (moved.length > 1 && added.length > spareWords) ||
      (moved.length > 0 && isExtra) ||
      moved.some(isMeans)
    )
      return [findingAt('moved', moved, reading)];
    if ((taken.length > 0 && isExtra) || taken.some(isMeans)) return [findingAt('from_ad', taken, reading)];
    return isExtra &&
      spareWords === 0 &&
      unfounded.flat().filter((term) => isNew(term) && term.ids.length > 0).length > 1
      ? [findingAt('addition', added, reading)]
      : [];
  });
}
