import { isConjunction, splitBefore } from '../text/clauses';
import type { Passage } from '../text/passage';
import { isContent, mentions, type Term } from '../text/terms';
import { UNITS } from '../text/units';
import { MOSTLY, support } from '../text/wording';
import { isCapitalised } from '../text/words';
import { wordSet } from '../text/wordSet';
import { hasCognate } from './echo';
import type { Finding } from './finding';
import { findingAt, isIn, type Reading } from './reading';

const NOT_NAMES = wordSet('CV ApS Ltd Inc GmbH A S I P OK PC');
const ALWAYS_NAMES: Term['kind'][] = ['tool', 'place', 'language'];
const ENGLISH_COMMON_WORD =
  /(ing|ion|ment|logy|ic|[aeo]ry|cy|al|ist|[ae]nt|ive|ity|[ae]nce|ure|[eo]r|ian|ship|ed)s?$/;
const INFLECTED = /(ed|ing|ly|ede|[^aeiou]te|ende|else|isk|ig|en|et)$/;
const PRODUCT_SHAPE = /[^ -][A-ZÆØÅ\d#+]/;
const ACRONYM = /^[A-ZÆØÅ&]{2,5}s?$/;
const DANISH_INSTITUTION_PREFIX = /\b[Tt]he (Royal )?Danish ([A-Z][a-z]+ (and |of |for )?){0,4}$/;
const AFTER_SUBJECT = wordSet('was is hired employed var er ansatte');
const EVERYDAY_ACRONYMS = wordSet('IT HR PR QA QC UX UI KPI KPIs B2B B2C');

function isNamedIn(texts: Passage[], term: Term): boolean {
  return texts.some(({ terms }) => terms.some((other) => other.isName && other.lower === term.lower));
}

/** A capital says nothing at the start of a sentence, so there a name must show in another way. */
function isName(term: Term, next: Term | undefined, { vacancy, others, isTranslated }: Reading): boolean {
  if (NOT_NAMES.has(term.text) || UNITS.has(term.lower)) return false;
  if (term.isName || ALWAYS_NAMES.includes(term.kind)) return true;
  if (term.kind !== 'subject' || term.ids.length > 0 || !isCapitalised(term.text)) return false;
  const opensName =
    next?.gap === ' ' &&
    ((next.isName && next.kind === 'subject' && next.ids.length > 0 && !PRODUCT_SHAPE.test(next.text)) ||
      AFTER_SUBJECT.has(next.lower));
  return (
    isNamedIn([...vacancy, ...others], term) ||
    (opensName && !isTranslated && term.parts.length === 0 && !INFLECTED.test(term.lower))
  );
}

/** "KOL" may become "COPD": an abbreviation may stand for one in the original that the line has dropped. */
function replacesAcronym(term: Term, originals: Term[], { terms }: Reading): boolean {
  const isDropped = ({ text, ids }: Term): boolean =>
    ACRONYM.test(text) && ids.length === 0 && !terms.some((kept) => kept.text === text);
  return ACRONYM.test(term.text) && originals.some(isDropped);
}

/** A Danish institution has an English name of its own: "Kriminalforsorgen" is "the Danish Prison Service". */
function isInDanishInstitutionName(term: Term, { line, terms, sources }: Reading): boolean {
  const isUntranslated = (name: Term): boolean => terms.some(({ lower }) => lower === name.lower);
  return (
    DANISH_INSTITUTION_PREFIX.test(line.slice(0, term.start)) &&
    sources.some((source) => source.terms.some((name) => name.isName && !isUntranslated(name)))
  );
}

/** English gives capitals to titles, subjects and departments, which are translated and not copied. */
function isTranslationOf(texts: Passage[], term: Term, reading: Reading): boolean {
  const originals = texts
    .filter(({ language }) => language !== reading.language)
    .flatMap(({ terms }) => terms);
  if (originals.length === 0 || ALWAYS_NAMES.includes(term.kind)) return false;
  if (PRODUCT_SHAPE.test(term.text)) return replacesAcronym(term, originals, reading);
  const isHeading = reading.terms.filter(isContent).every(({ text }) => isCapitalised(text));
  const isCommon =
    term.ids.length > 0 ||
    isHeading ||
    isInDanishInstitutionName(term, reading) ||
    (ENGLISH_COMMON_WORD.test(term.lower) && !isNamedIn(reading.others, term));
  return (reading.language === 'en' && isCommon) || hasCognate(term, originals);
}

/** "Swedish customers" follows from "customers in Sweden", and "Danish payroll" from a profile in Danish. */
function followsFromPlace(term: Term, next: Term | undefined, { sources, claimed }: Reading): boolean {
  const isNationality =
    term.kind === 'language' &&
    next?.gap === ' ' &&
    (isContent(next) || isConjunction(next)) &&
    !claimed.some((word) => mentions(word, 'talk') || mentions(word, 'fluent'));
  const isHome =
    term.ids[0] === 'denmark' || (isNationality && term.ids[0] === 'danish' && !isConjunction(next));
  const isItsCountry = ({ kind, ids }: Term): boolean =>
    kind === 'place' && ids[0]?.slice(0, 2) === term.ids[0]?.slice(0, 2);
  return sources.some(
    ({ language, terms }) => (isHome && language === 'da') || (isNationality && terms.some(isItsCountry)),
  );
}

function isUnbacked(term: Term, next: Term | undefined, reading: Reading): boolean {
  const { cited, claimed, sources, vacancy } = reading;
  if (support(term, cited) >= MOSTLY || !isName(term, next, reading) || isNamedIn(sources, term))
    return false;
  // "IT", "HR" and "KPIs" name nothing in particular, and nor do "Level" and "Bachelor".
  const isPlainWord =
    term.ids.length > 0 &&
    (['credential', 'framing', 'general'].includes(term.kind) || EVERYDAY_ACRONYMS.has(term.text));
  if (isPlainWord || followsFromPlace(term, next, reading) || isTranslationOf(sources, term, reading))
    return false;
  // A title quoted from an ad in the other language has capitals on words that name nothing there.
  const isQuoted = vacancy.some(({ terms }) => terms.some(({ lower }) => lower === term.lower));
  return (
    claimed.includes(term) ||
    !(isIn(vacancy, term) || isQuoted || isTranslationOf(vacancy.slice(0, 1), term, reading))
  );
}

/** Every employer, place, product and language must be in the sources, or in the ad where the company is the subject. */
export function checkNames(reading: Reading): Finding[] {
  const { terms, vacancy, others } = reading;
  const unbacked = terms.filter((term, at) => isUnbacked(term, terms[at + 1], reading));
  const names = splitBefore(unbacked, (term, at) => term.start - (unbacked[at - 1]?.end ?? 0) > 1);
  return names.map((name) => {
    const isFrom = (texts: Passage[]): boolean => name.every((term) => isIn(texts, term));
    return findingAt(isFrom(others) ? 'moved' : isFrom(vacancy) ? 'from_ad' : 'name', name, reading);
  });
}
