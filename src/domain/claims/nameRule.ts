import { splitBefore } from '../text/clauses';
import { isContent, type Term } from '../text/terms';
import { support } from '../text/wording';
import { isCapitalised } from '../text/words';
import { wordSet } from '../text/wordSet';
import type { Finding } from './finding';
import { findingAt, isIn, type Reading } from './reading';

const NOT_NAMES = wordSet('cv aps ltd inc gmbh plc amba a s i p ok pc');
const ENGLISH_COMMON_WORD =
  /(ing|ion|ment|logy|ics?|ary|ery|al|ist|ant|ent|ive|ity|ance|ence|ure|er|or|ian|ship|ed)s?$/i;
const PRODUCT_SHAPE = /^.+[A-ZÆØÅ\d#+]/;
const COGNATE_LETTERS = 5;
const MOSTLY = 0.8;

/** "Kardiologisk" and "Cardiology" start alike once the spelling is evened out. */
function soundOf(word: string): string {
  return word
    .replace(/ph/g, 'f')
    .replace(/ch|c|q/g, 'k')
    .replace(/th/g, 't')
    .replace(/ae|æ/g, 'e')
    .replace(/x/g, 'ks')
    .slice(0, COGNATE_LETTERS);
}

function isHeading({ terms }: Reading): boolean {
  return terms.filter(isContent).every((term) => isCapitalised(term.text));
}

/** English gives capitals to titles, subjects and departments, which are translated and not copied. */
function isCommonNoun(term: Term, reading: Reading): boolean {
  if (['tool', 'place', 'language'].includes(term.kind)) return false;
  if (term.kind === 'credential' || (!isContent(term) && !term.keys[0]?.startsWith('month'))) return true;
  if (!reading.isTranslated || term.text.split(' ').some((word) => PRODUCT_SHAPE.test(word))) return false;
  const isCognate = reading.sources.some(({ terms }) =>
    terms.some(({ lower }) => soundOf(lower) === soundOf(term.lower)),
  );
  const isEnglishWord =
    term.ids.length > 0 ||
    isHeading(reading) ||
    (ENGLISH_COMMON_WORD.test(term.lower) && !isNamedElsewhere(term, reading));
  return isCognate || (reading.language === 'en' && isEnglishWord);
}

function isNamedElsewhere(term: Term, { vacancy, others }: Reading): boolean {
  return [...vacancy, ...others].some(({ terms }) =>
    terms.some((other) => other.isName && other.lower === term.lower),
  );
}

/** A capital says nothing at the start of a sentence, unless the word is a name elsewhere too. */
function isName(term: Term, reading: Reading): boolean {
  if (NOT_NAMES.has(term.lower) && term.text !== 'PLC') return false;
  if (term.isName || term.kind === 'language' || term.kind === 'place') return true;
  return (
    term.kind === 'subject' &&
    term.ids.length === 0 &&
    isCapitalised(term.text) &&
    isNamedElsewhere(term, reading)
  );
}

/** "Danish payroll rules" from a profile in Danish adds nothing. */
function isHomeCountry(term: Term, next: Term | undefined, reading: Reading): boolean {
  const isAttribute =
    term.ids[0] === 'denmark' || (term.ids[0] === 'danish' && next?.gap === ' ' && isContent(next));
  return isAttribute && reading.sources.some((source) => source.language === 'da');
}

/** Every employer, place, product and language must be in the sources, or in the ad where the company is the subject. */
export function checkNames(reading: Reading): Finding[] {
  const { terms, claimed, cited, vacancy, others } = reading;
  const unbacked = terms.filter((term, index) => {
    if (support(term, cited) >= MOSTLY || !isName(term, reading) || isCommonNoun(term, reading)) return false;
    if (isHomeCountry(term, terms[index + 1], reading)) return false;
    if (claimed.includes(term)) return true;
    const isAdTranslated = vacancy[0]?.language !== reading.language;
    return (
      !isIn(vacancy, term) &&
      !isCommonNoun(term, { ...reading, sources: vacancy, isTranslated: isAdTranslated })
    );
  });
  const names = splitBefore(unbacked, (term, index) => term.start - (unbacked[index - 1]?.end ?? 0) > 1);
  return names.map((name) => {
    const isFrom = (passages: Reading['others']): boolean => name.every((term) => isIn(passages, term));
    return findingAt(isFrom(others) ? 'moved' : isFrom(vacancy) ? 'from_ad' : 'name', name, reading);
  });
}
