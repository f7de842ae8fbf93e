import type { Language } from '../../types/common';
import { isConjunction, opensClause, splitAround, splitBefore, spoken } from '../text/clauses';
import { isSpecific, type Term } from '../text/terms';
import { isCapitalised, readWords } from '../text/words';
import { admittedGaps } from './admissions';
import * as cues from './stanceCues';

/** A `claim` is about the applicant's past or present. An `outlook` is about the company or the future. */
type Stance = 'claim' | 'outlook';
/** Whom a word refers to. */
type Party = 'I' | 'my' | 'company' | undefined;

interface Setting {
  language: Language;
  isCompany: (term: Term) => boolean;
  /** A line that cites nothing and has no "I" is not about the applicant. */
  cites: boolean;
}

const LONGEST_PREDICATE = 7;

/** Tells the terms that are part of the company's name. */
export function companyTest(company: string): (term: Term) => boolean {
  const words = readWords(company).flatMap(({ lower }) => [lower, `${lower}s`]);
  return ({ kind, text }) =>
    kind !== 'function' && isCapitalised(text) && words.includes(readWords(text)[0]?.lower ?? '');
}

function isSelf({ text, lower }: Term, language: Language): boolean {
  return language === 'da' ? lower === 'jeg' : text === 'I' || lower.startsWith("i'");
}

function wordsBefore(sentence: Term[], at: number, count: number): Term[] {
  return sentence.slice(Math.max(at - count, 0), at);
}

/** What an "I" is doing, from the words up to the next clause and the verb that Danish may put first. */
function stanceOfSelf(sentence: Term[], at: number): Stance {
  const ahead = sentence.slice(at, at + LONGEST_PREDICATE);
  const [predicate = []] = splitBefore(
    ahead,
    (term, index) => index > 3 && (opensClause(term) || isConjunction(term)),
  );
  return cues.WISH.test(spoken([...wordsBefore(sentence, at, 1), ...predicate])) ? 'outlook' : 'claim';
}

/** The company's name is a claim only where it reads as a place where the applicant has worked. */
function isWorkplace(sentence: Term[], at: number, language: Language): boolean {
  const words = spoken(sentence);
  if (cues.EMPLOYED_ME.test(words)) return true;
  if (
    !cues.WORKED_AT[language].has(sentence[at - 1]?.lower ?? '') ||
    cues.FITS.test(words) ||
    cues.THE_VACANCY.test(words)
  )
    return false;
  if (at > 1) return true;
  const self = sentence.slice(0, LONGEST_PREDICATE).findIndex((term) => isSelf(term, language));
  return (
    self >= 0 &&
    [sentence[self - 1], sentence[self + 1]].some((verb) => cues.PAST_TENSE.test(verb?.text ?? ''))
  );
}

function partiesIn(sentence: Term[], { language, isCompany }: Setting): Party[] {
  return sentence.map((term, at) => {
    if (isSelf(term, language)) return 'I';
    if (cues.MY.has(term.lower) && sentence[at - 1]?.kind !== 'figure') return 'my';
    if (cues.ANY_EMPLOYER[language].test(spoken(sentence.slice(at, at + 5)))) return 'company';
    // Danish "I" means "you", except where it opens a sentence as "in": "I skriver", but "I perioder har jeg".
    const isDanishYou =
      term.text === 'I' &&
      (at > 0 || (cues.DANISH_PRESENT_TENSE.test(sentence[1]?.text ?? '') && sentence[3]?.lower !== 'jeg'));
    const opensName = isCompany(term) && !wordsBefore(sentence, at, 1).some(isCompany);
    return cues.YOU.has(term.lower) || isDanishYou || (opensName && !isWorkplace(sentence, at, language))
      ? 'company'
      : undefined;
  });
}

/** In "With 14 shops, Norvik is ..." the opening describes the company, since the main clause is about it. */
function leadsUpToCompany(sentence: Term[], parties: Party[]): boolean {
  const isSubject = (at: number): boolean =>
    sentence.slice(at, at + 1).some(opensClause) ||
    cues.AUXILIARIES.has(sentence[at - 1]?.lower ?? '') ||
    cues.DANISH_INVERTED_VERBS.has(sentence[at - 1]?.lower ?? '');
  const at = parties.findIndex((party, index) => party && (party !== 'company' || isSubject(index)));
  return parties[at] === 'company' && sentence.slice(at).some(({ kind }) => kind === 'function');
}

function stanceOfDescription(clause: Term[], cites: boolean): Stance {
  const isRecord = clause.some(({ kind, ids }) => kind === 'credential' || cues.OWN_RECORD.has(ids[0] ?? ''));
  return cues.HAVING_READ.test(spoken(clause)) || (!cites && !isRecord) ? 'outlook' : 'claim';
}

/** "A new ward with 48 beds needs porters who ..." describes the vacancy. */
function statesNeed(clause: Term[]): boolean {
  const subject = splitAround(clause, cues.NEEDS)?.before ?? [];
  return (
    cues.NOUN_PHRASE_OPENING.test(subject[0]?.lower ?? '') &&
    !subject.some(({ lower }) => cues.RELATIVE_PRONOUNS.has(lower))
  );
}

function openingStance(sentence: Term[], parties: Party[], cites: boolean): Stance {
  const [clause = []] = splitBefore(sentence, opensClause);
  if (leadsUpToCompany(sentence, parties)) return 'outlook';
  if (cues.OPENS_DESCRIPTION.has(sentence[0]?.lower ?? '')) return stanceOfDescription(clause, cites);
  const opening = parties.slice(0, clause.length);
  if (opening.includes('I')) return stanceOfSelf(sentence, opening.indexOf('I'));
  const isPersonal = sentence.some(
    (term, at) => cues.ME.has(term.lower) || parties[at] === 'I' || parties[at] === 'my',
  );
  const looksAhead =
    cues.WISH.test(spoken(isPersonal ? clause : clause.slice(0, 3))) ||
    cues.THE_VACANCY.test(spoken(clause.slice(0, 4)));
  return looksAhead || (!isPersonal && statesNeed(clause)) || !cites || opening.includes('company')
    ? 'outlook'
    : 'claim';
}

/** "... and look forward to" and "... og har" go on without repeating the "I". */
function stanceAfterJoint(sentence: Term[], at: number, parties: Party[]): Stance | undefined {
  const beforeWish = splitAround(sentence.slice(at, at + 5), cues.WISH)?.before;
  if (beforeWish && !beforeWish.some(isSpecific)) return 'outlook';
  const isMine = parties.slice(0, at).findLast((party) => party && party !== 'my') === 'I';
  return isMine &&
    cues.AUXILIARIES.has(sentence[at + 1]?.lower ?? '') &&
    sentence.slice(at, at + 1).some(isConjunction)
    ? 'claim'
    : undefined;
}

function claimedInSentence(sentence: Term[], setting: Setting): Term[] {
  const parties = partiesIn(sentence, setting);
  let stance = openingStance(sentence, parties, setting.cites);
  // In "I hope to bring my SAP skills to Horsens", only the aside from "my" to "to" is claimed.
  let aside: Term[] | null = null;
  return sentence.filter((term, at) => {
    const before = spoken(wordsBefore(sentence, at, 3));
    const offersRecord =
      cues.OFFERING.test(before) &&
      sentence.slice(at, at + 4).some(({ ids }) => cues.OWN_RECORD.has(ids[0] ?? ''));
    if (parties[at] === 'I' || parties[at] === 'company') {
      stance = parties[at] === 'I' ? stanceOfSelf(sentence, at) : 'outlook';
      aside = null;
      return stance === 'claim';
    }
    if (at > 0 && (isConjunction(term) || opensClause(term)))
      stance = stanceAfterJoint(sentence, at, parties) ?? stance;
    if (parties[at] === 'my' || (offersRecord && !aside)) {
      aside =
        cues.GROWTH.test(before) || cues.WISH.test(spoken(wordsBefore(sentence, at + 3, 4))) ? null : [];
    } else if (
      aside?.some(isSpecific) &&
      ((term.kind === 'function' && !cues.WITHIN_ASIDE.has(term.lower)) || opensClause(term))
    ) {
      aside = null;
    }
    aside?.push(term);
    return stance === 'claim' || aside !== null;
  });
}

/** The terms with which a line says something about the applicant. Owning up to a gap claims nothing. */
export function claimedTerms(terms: Term[], setting: Setting): Term[] {
  const admitted = admittedGaps(terms, (term) => isSelf(term, setting.language));
  return splitBefore(terms, (term) => term.opensSentence)
    .flatMap((sentence) => claimedInSentence(sentence, setting))
    .filter((term) => !admitted.includes(term) || term.kind === 'figure');
}
