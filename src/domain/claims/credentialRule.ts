import { opensSentence, splitBefore, splitPhrases } from '../text/clauses';
import type { Meaning } from '../text/meaning';
import { isSpecific, type Term } from '../text/terms';
import { hasConcept, support, wordingOf, type Wording } from '../text/wording';
import type { Finding } from './finding';
import { findingAt, type Reading } from './reading';

/** Nobody holds these jobs without the education and the authorisation. */
const REGULATED = [
  'nurse',
  'doctor',
  'midwife',
  'dentist',
  'physiotherapist',
  'occupational therapist',
  'pharmacist',
  'vet',
];
/** Words that are a credential before a noun and a plain verb at the start of a line: "Registered new patients". */
const ALSO_VERBS = /^(registered|qualified|educated|authorised|licensed|uddannede|mastered|mastering)$/;
const SHOWS_EDUCATION = ['qualification', 'university', 'certificate'];

function credentialOf(term: Term, phrase: Term[]): string | undefined {
  if (term.kind !== 'credential') return undefined;
  const next = phrase.slice(phrase.indexOf(term) + 1);
  const describesPerson =
    next.slice(0, 3).some(({ kind }) => kind === 'occupation') || /^(as|in|to)$/.test(next[0]?.lower ?? '');
  if (
    ALSO_VERBS.test(term.lower) &&
    !describesPerson &&
    !/^(a|an|am|fully)$/.test(phrase[phrase.indexOf(term) - 1]?.lower ?? '')
  )
    return undefined;
  if (
    /^(grad|degree|degrees|grader)$/.test(term.lower) &&
    !/^(in|i|from|fra)$/.test(next[0]?.lower ?? '') &&
    !phrase.slice(0, phrase.indexOf(term)).slice(-1).some(isSpecific)
  )
    return undefined;
  const id = [term, ...term.parts].find((meaning) => meaning.kind === 'credential' && meaning.ids.length > 0)
    ?.ids[0];
  return id === 'exam' || term.lower === 'education' ? undefined : id;
}

function holds(wording: Wording, credential: string): boolean {
  if (hasConcept(wording, credential)) return true;
  if (credential === 'course')
    return [...SHOWS_EDUCATION, 'train', 'learn', 'class', 'food'].some((id) => hasConcept(wording, id));
  if (credential === 'trade qualification') return hasConcept(wording, 'qualification');
  if (credential === 'certificate' && ['kort', 'card', 'ticket'].some((word) => wording.has(word)))
    return true;
  const isRegulated = REGULATED.some((id) => hasConcept(wording, id));
  if (credential === 'qualification')
    return isRegulated || SHOWS_EDUCATION.some((id) => hasConcept(wording, id));
  return false;
}

/** What the credential is in: "truck" of "truckcertifikat", "teaching" of "a teaching qualification". */
function subjectOf(term: Term, phrase: Term[]): Meaning[] {
  const at = phrase.indexOf(term);
  const [before, next, afterNext] = [phrase[at - 1], phrase[at + 1], phrase[at + 2]];
  const after = /^(in|i|of|as|som|til)$/.test(next?.lower ?? '') ? afterNext : next;
  const isVerbBefore = at === 1 && /(ed|ede|te)$/.test(before?.lower ?? '');
  return [...(term.ids.length > 0 ? [] : term.parts), isVerbBefore ? undefined : before, after].filter(
    (meaning): meaning is Meaning => !!meaning && isSpecific(meaning) && meaning.kind !== 'credential',
  );
}

/** A degree, licence or award must be in the sources: that kind of paper, and in that subject. */
export function checkCredentials(reading: Reading): Finding[] {
  const sentences = reading.sources.flatMap(({ terms }) => splitBefore(terms, opensSentence)).map(wordingOf);
  return splitPhrases(reading.claimed).flatMap((phrase) =>
    phrase.flatMap((term) => {
      const credential = credentialOf(term, phrase);
      if (!credential) return [];
      const papers = sentences.filter(
        (sentence) => holds(sentence, credential) || support(term, sentence) === 1,
      );
      const subject = subjectOf(term, phrase).filter(
        (meaning) => meaning.ids.length > 0 || support(meaning, reading.cited) > 0,
      );
      const isBacked = papers.some(
        (paper) => subject.length === 0 || subject.some((meaning) => support(meaning, paper) > 0),
      );
      const isLostInTranslation =
        reading.isTranslated &&
        papers.length > 0 &&
        subject.every((meaning) => support(meaning, reading.cited) === 0);
      return isBacked || isLostInTranslation ? [] : [findingAt('credential', [term], reading)];
    }),
  );
}
