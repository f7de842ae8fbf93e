import type { Language } from '../../types/common';
import { isConjunction, opensClause, opensSentence, splitAround, splitBefore, spoken } from '../text/clauses';
import { NEGATION } from '../text/hedges';
import { isSpecific, type Term } from '../text/terms';
import { isCapitalised, readWords } from '../text/words';
import { anyOf, wordSet } from '../text/wordSet';

/** A `claim` is about the applicant's past or present. The rest is about the company or the future. */
type Stance = 'claim' | 'outlook';

const MY = wordSet('my min mit mine');
const YOU = wordSet('you your yours jer jeres');
const WISH =
  anyOf(`would(?! often| usually), will, i'd, i'll, want, wish, hope, hoping, aim to, forward to, keen, eager,
  excite[ds], drawn, draws, drew me, attract(ed|s), appeals?, interest(ed|s), motivate[ds], inspire[ds], impresse[ds],
  admire, curious, ready, willing, glad, happy to, apply, applying, writing to, (read|see|saw|noticed|understand|like|know) (that|how),
  caught my, (can|could) (contribute|help|put|add), (matters?|speaks?|stands? out|stood out) to me, welcome the, next step,
  looking (for|to), seeking, chance to, opportunity to, my (goal|aim|ambition|interest|application),
  vil, ville, gerne, ønsker, håber, glæder, frem til, søger, ansøger, ansøgning, tiltaler, tiltalt, tiltrækker, tiltrukket,
  motiverer, motiveret, motiveres, interesserer, interesseret, inspirerer, imponere[rt], nysgerrig, lyst til, mod på,
  klar til, parat til, indstillet på, fange[rt], fangede, (læst|læser|læste|se|forstår) at, kan (jeg )?(bidrage|bruge|bringe),
  næste skridt, mulighed(en)? for, (min|mit) (mål|interesse|ambition|ønske|motivation)`);
/** What follows these is to be learnt, not had: "develop my skills in ...". */
const GROWTH = anyOf('develop, grow, broaden, expand, extend, start, begin, udvikle, udvide, starte, tage');
const SELF_DESCRIPTION = wordSet('as with having after being som med efter');
const OFFERING = anyOf(
  'bring, bringing, offer, draw on, bidrage med, medbringe, tilbyde, trække på, komme med',
);
const OWN_RECORD = /^(experience|knowledge|expert|year)$/;
const TOWARDS = wordSet('to into at for in as til hos i på som');
const WORKED_AT = wordSet('at for from and with hos på for fra og i ved');
const THE_VACANCY =
  anyOf(`(this|the) (role|position|job|post|vacancy|ad|advert|posting), stillingen, jobbet, rollen, opslaget,
  (denne|dette) (stilling|rolle|job)`);
const FITS =
  anyOf(`fits?, match(es)?, relevant, suits?, prepared me, useful, needs?, asks?, bring, contribute,
  passer, matcher, svarer til, ruste[rt], gavn, brug for, efterspørger, bidrage, klædt`);

interface Setting {
  language: Language;
  isCompany: (term: Term) => boolean;
  /** A line that cites nothing and has no "I" is not about the applicant. */
  cites: boolean;
}

/** Tells the terms that are part of the company's name. */
export function companyTest(company: string): (term: Term) => boolean {
  const words = readWords(company).flatMap(({ lower }) => [lower, `${lower}s`]);
  return ({ kind, text }) =>
    kind !== 'function' && isCapitalised(text) && words.includes(readWords(text)[0]?.lower ?? '');
}

function isSelf(term: Term, language: Language): boolean {
  return language === 'da' ? term.lower === 'jeg' : /^i('|$)/.test(term.lower);
}

/** Danish "I" means "you", except where it opens a sentence as "in": "I 2019", but "I skriver". */
function isDanishYou(sentence: Term[], at: number): boolean {
  if (sentence[at]?.text !== 'I') return false;
  const next = sentence[at + 1];
  const isVerb =
    !!next &&
    !next.isName &&
    /^(har|er|vil|kan|skal|går|står|gør|får|.{2,}er)$/.test(next.text.split(' ')[0] ?? '');
  return (
    at > 0 ||
    (isVerb &&
      !sentence
        .slice(2, 6)
        .some((term) => term.lower === 'jeg' && term.gap === ' ' && !sentence.slice(2, 6).some(opensClause)))
  );
}

function addressesCompany(sentence: Term[], at: number, setting: Setting): boolean {
  const term = sentence[at];
  if (!term) return false;
  if (YOU.has(term.lower) || (setting.language === 'da' && isDanishYou(sentence, at))) return true;
  if (!setting.isCompany(term)) return false;
  const before = sentence[at - 1];
  if (before && setting.isCompany(before)) return false;
  return (
    !WORKED_AT.has(before?.lower ?? '') ||
    at === 1 ||
    FITS.test(spoken(sentence)) ||
    THE_VACANCY.test(spoken(sentence))
  );
}

/** The words that tell what an "I" is doing: up to the next clause, and the verb that Danish may put first. */
function predicateOf(sentence: Term[], at: number): string {
  const ahead = sentence.slice(at, at + 7);
  const end = ahead.findIndex((term, index) => index > 2 && (opensClause(term) || isConjunction(term)));
  const words = [...sentence.slice(Math.max(at - 1, 0), at), ...(end < 0 ? ahead : ahead.slice(0, end))];
  return spoken(words) + spoken(words.filter((term) => term !== sentence[at]));
}

function openingStance(sentence: Term[], setting: Setting): Stance {
  const [clause = []] = splitBefore(sentence, opensClause);
  const selfAt = sentence.findIndex((term) => isSelf(term, setting.language));
  if (SELF_DESCRIPTION.has(sentence[0]?.lower ?? '') && (selfAt >= 0 || setting.cites)) return 'claim';
  if (selfAt >= 0 && selfAt < clause.length)
    return WISH.test(predicateOf(sentence, selfAt)) ? 'outlook' : 'claim';
  const isPersonal =
    selfAt >= 0 || sentence.some((term) => MY.has(term.lower) || /^(me|mig)$/.test(term.lower));
  const looksAhead =
    WISH.test(spoken(isPersonal ? clause : clause.slice(0, 3))) || THE_VACANCY.test(spoken(clause));
  const isOutlook =
    looksAhead || !setting.cites || clause.some((_, at) => addressesCompany(sentence, at, setting));
  return isOutlook ? 'outlook' : 'claim';
}

function claimedInSentence(sentence: Term[], setting: Setting): Term[] {
  let stance = openingStance(sentence, setting);
  // In "I hope to bring my SAP skills to Horsens", only the part from "my" to "to" is claimed.
  let aside: Term[] | null = null;
  return sentence.filter((term, at) => {
    const before = spoken(sentence.slice(Math.max(at - 3, 0), at));
    const offersRecord =
      OFFERING.test(before) && sentence.slice(at, at + 4).some((next) => OWN_RECORD.test(next.ids[0] ?? ''));
    if (isSelf(term, setting.language)) {
      [stance, aside] = [WISH.test(predicateOf(sentence, at)) ? 'outlook' : 'claim', null];
    } else if (addressesCompany(sentence, at, setting)) {
      [stance, aside] = ['outlook', null];
    } else if (MY.has(term.lower) || (offersRecord && !aside)) {
      aside =
        GROWTH.test(before) || WISH.test(spoken(sentence.slice(Math.max(at - 1, 0), at + 3))) ? null : [];
    } else if (aside?.some(isSpecific) && (TOWARDS.has(term.lower) || opensClause(term))) {
      aside = null;
    }
    aside?.push(term);
    return stance === 'claim' || aside !== null;
  });
}

/** The terms with which a line says something about the applicant. Owning up to a gap claims nothing. */
export function claimedTerms(terms: Term[], setting: Setting): Term[] {
  const admitted = new Set(
    splitBefore(terms, opensClause).flatMap((clause) => {
      const split = splitAround(clause, NEGATION);
      if (!split || !split.before.slice(-3).some((term) => isSelf(term, setting.language))) return [];
      return split.after.some(isSpecific) ? split.after : clause;
    }),
  );
  return splitBefore(terms, opensSentence)
    .flatMap((sentence) => claimedInSentence(sentence, setting))
    .filter((term) => !admitted.has(term) || term.kind === 'figure');
}
