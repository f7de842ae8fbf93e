import { splitBefore, splitPhrases, spoken } from '../text/clauses';
import { CAR, isAboutDriving, licenceCategories } from '../text/licences';
import type { Meaning } from '../text/meaning';
import { isOwnRole, isProfession } from '../text/roles';
import { headOf, isSpecific, type Term } from '../text/terms';
import { hasConcept, support, wordingOf, type Wording } from '../text/wording';
import { anyOf, wordSet } from '../text/wordSet';
import { isEchoed } from './echo';
import type { Finding } from './finding';
import { findingAt, type Reading } from './reading';

interface Sentence {
  terms: Term[];
  wording: Wording;
}

const SHOWS_EDUCATION = ['qualification', 'university', 'certificate'];
/** What else in a source bears out a kind of paper. */
const ALSO_SHOWN_BY: Record<string, string[]> = {
  course: [...SHOWS_EDUCATION, 'train', 'learn', 'class', 'food', 'menu'],
  qualification: [...SHOWS_EDUCATION, 'nurse', 'doctor', 'midwife'],
  'trade qualification': ['qualification'],
};
const FIRST_DEGREES = ['degree', 'diploma', 'bachelor'];
/** "Med speciale i" is a speciality. */
const DANISH_THESIS = anyOf('(?<!med )specialet?');
const A_PASS = anyOf('\\S*kort, card, ticket, passed, bestået, bestod, papir');
/** A credential before a noun, and a plain verb at the start of a line: "Registered new patients". */
const ALSO_VERBS = wordSet('registered qualified educated authorised licensed uddannede mastered mastering');
const APPROVED = wordSet('registreret godkendt approved');
const BEFORE_ADJECTIVE = wordSet("a an am i'm fully newly");
const BEFORE_FIELD = wordSet('in i of as som til to');
const IN_PROGRESS = wordSet('during throughout started began');
const PAST_TENSE = /(ed|ede|te)$/;

function credentialOf(term: Term, phrase: Term[]): string | undefined {
  const at = phrase.indexOf(term);
  if (APPROVED.has(term.lower) && phrase[at + 1]?.kind === 'occupation' && isOwnRole(phrase.slice(at + 1), 0))
    return 'authorisation';
  if (term.kind !== 'credential' || term.lower === 'education') return undefined;
  // "During my apprenticeship" names a period, and claims no completion.
  if (term.form === 'apprenticeship' && phrase.slice(0, at).some(({ lower }) => IN_PROGRESS.has(lower)))
    return undefined;
  const describesPerson =
    phrase.slice(at + 1, at + 4).some(({ kind }) => kind === 'occupation') ||
    BEFORE_FIELD.has(phrase[at + 1]?.lower ?? '') ||
    BEFORE_ADJECTIVE.has(phrase[at - 1]?.lower ?? '');
  const isTemperature = term.ids[0] === 'degree' && phrase[at - 1]?.kind === 'figure';
  const [id] = headOf(term).ids;
  return id === 'exam' || isTemperature || (ALSO_VERBS.has(term.lower) && !describesPerson) ? undefined : id;
}

function holds({ terms, wording }: Sentence, credential: string): boolean {
  const isShown = [credential, ...(ALSO_SHOWN_BY[credential] ?? [])].some((id) => hasConcept(wording, id));
  if (credential === 'driving licence') return isAboutDriving(terms);
  return isShown || (credential === 'certificate' && A_PASS.test(spoken(terms)));
}

/** A Danish education often goes by its title alone, and a translation has to name its level. */
function hasUnnamedLevel({ wording }: Sentence, credential: string): boolean {
  const has = (id: string): boolean => hasConcept(wording, id);
  return (
    FIRST_DEGREES.includes(credential) &&
    !has('degree') &&
    !has('course') &&
    (has('university') || isProfession(has))
  );
}

/** What the credential is in: "truck" of "truckcertifikat", "teaching" of "a teaching qualification". */
function fieldOf(term: Term, phrase: Term[]): Meaning[] {
  const at = phrase.indexOf(term);
  const before = at === 1 && PAST_TENSE.test(phrase[0]?.lower ?? '') ? undefined : phrase[at - 1];
  const after = phrase[BEFORE_FIELD.has(phrase[at + 1]?.lower ?? '') ? at + 2 : at + 1];
  return [...(term.ids.length > 0 ? [] : term.parts), before, after].filter(
    (meaning): meaning is Meaning => !!meaning && isSpecific(meaning) && meaning.kind !== 'credential',
  );
}

/** A Danish "speciale" is a master's thesis, and English has no shorter word for it. */
function namesDanishThesis(term: Term, phrase: Term[], { sources }: Reading): boolean {
  const next = phrase[phrase.indexOf(term) + 1];
  return (
    term.ids[0] === 'master' &&
    next?.ids[0] === 'thesis' &&
    sources.some(({ terms }) => DANISH_THESIS.test(spoken(terms)))
  );
}

function coversCategories(paper: Sentence, phrase: Term[]): boolean {
  return licenceCategories(phrase).every((category) =>
    [CAR, ...licenceCategories(paper.terms)].includes(category),
  );
}

/** A degree, licence or award must be in the sources: that kind of paper, and in that field. */
export function checkCredentials(reading: Reading): Finding[] {
  const sentences = reading.sources
    .flatMap(({ terms }) => splitBefore(terms, (term) => term.opensSentence))
    .map((terms) => ({ terms, wording: wordingOf(terms) }));
  const isCited = (meaning: Meaning): boolean => support(meaning, reading.cited) > 0;
  const claims = splitPhrases(reading.claimed).filter((phrase) =>
    phrase.some((term) => credentialOf(term, phrase)),
  );
  return claims.flatMap((phrase) =>
    phrase.flatMap((term) => {
      const credential = credentialOf(term, phrase);
      if (!credential || namesDanishThesis(term, phrase, reading)) return [];
      const papers = sentences.filter(
        (sentence) =>
          holds(sentence, credential) ||
          (reading.isTranslated && hasUnnamedLevel(sentence, credential)) ||
          support(term, sentence.wording) === 1,
      );
      // A field that the sources lack altogether may be a translation or a synonym that the vocabulary lacks.
      const field = fieldOf(term, phrase).filter(
        (meaning) =>
          isCited(meaning) ||
          ((meaning.ids.length > 0 || claims.length > papers.length) && !reading.isTranslated),
      );
      const isBacked = papers.some((paper) =>
        credential === 'driving licence'
          ? coversCategories(paper, phrase)
          : field.length === 0 || field.some((meaning) => isEchoed(meaning, paper)),
      );
      return isBacked ? [] : [findingAt('credential', [term], reading)];
    }),
  );
}
