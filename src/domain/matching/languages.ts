import { splitPhrases, spoken } from '../text/clauses';
import type { Meaning } from '../text/meaning';
import { isSpecific, mentions, type Term } from '../text/terms';
import { support } from '../text/wording';
import { anyOf, wordSet, type WordPattern } from '../text/wordSet';
import type { Background, Fact } from './background';
import { isAlternative } from './topic';
import { allOf, bestOf, MET, NOT_FOUND, PARTLY, type Verdict } from './verdict';

const WORKING_LEVEL = 3;
/** The first that fits decides, so that "very basic" and "near native" are read right. */
const LEVELS: [WordPattern, number][] = [
  [anyOf('c[12], near native'), 4],
  [anyOf('b2'), WORKING_LEVEL],
  [
    anyOf(
      'b1, intermediate, conversational, moderate, fair, ok, okay, get by, klare mig, middel, mellem\\S*, samtale\\S*, nogenlunde, rimeligt?, hverdags\\S*',
    ),
    2,
  ],
  [anyOf('native, mother tongue, first language, modersmål\\S*, indfødt'), 5],
  [
    anyOf(
      'a[12], basics?, beginner, elementary, little, limited, some, school, rusty, few words, phrases, tourist, gcse, (?<!to )learning, lidt, turist\\S*, gloser, få ord, basalt?, basis, begynder\\S*, grundlæggende, smule, skole\\S*, begrænset',
    ),
    1,
  ],
  [
    anyOf(
      'fluen\\S+, bilingual, excellent, advanced, full, perfect, outstanding, flydende, tosproget, forhandlings\\S+, perfekt, fejlfrit, ubesværet, højt niveau, fremragende',
    ),
    4,
  ],
];
const OF_LANGUAGE = ['language', 'fluent', 'native', 'communication'];

const UNDERSTANDING = wordSet('understand forstå forstår');
const USES = [...OF_LANGUAGE, 'talk', 'write', 'read', 'communicator'];

function languageOf(term: Term): Meaning | undefined {
  return [term, ...term.parts].find(({ kind, ids }) => kind === 'language' && ids.length > 0);
}

function levelIn(terms: Term[]): number | undefined {
  const words = spoken(terms);
  return LEVELS.find(([pattern]) => pattern.test(words))?.[1];
}

/** Names neither a language nor a level in one. */
export function isAboutSomethingElse(term: Term): boolean {
  return isSpecific(term) && !languageOf(term) && !OF_LANGUAGE.some((id) => mentions(term, id));
}

/** "Fluent German" is, and "German tax law" or "teaching German" is not. */
export function isAboutLanguage(terms: Term[]): boolean {
  if (!terms.some(languageOf)) return false;
  const isOther = (term?: Term): boolean =>
    !!term && isAboutSomethingElse(term) && term.ids.length + term.parts.length > 0 && !levelIn([term]);
  const standsAlone = terms.some(
    (term, at) => languageOf(term) && !(terms[at + 1]?.gap === ' ' && isOther(terms[at + 1])),
  );
  const namesUse = terms.some((term) => USES.some((id) => mentions(term, id)));
  return standsAlone && (namesUse || !terms.some(isOther));
}

/** Whether `terms` claim reading or understanding a language, and neither speaking nor writing it. */
function isReceptiveOnly(terms: Term[]): boolean {
  const mentionsAny = (ids: string[]): boolean => terms.some((term) => ids.some((id) => mentions(term, id)));
  const isReceptive = mentionsAny(['read']) || terms.some(({ form }) => UNDERSTANDING.has(form));
  return isReceptive && !mentionsAny(['talk', 'write']) && levelIn(terms) === undefined;
}

function levelHeld(language: Meaning, fact: Fact): number {
  if (support({ ...language, parts: [] }, fact.wording) < 1) return 0;
  if (fact.evidence.section !== 'languages' && !isAboutLanguage(fact.terms)) return 0;
  return isReceptiveOnly(fact.terms) ? WORKING_LEVEL - 1 : levelOf(language, fact.terms);
}

/** The level that stands beside the language, or else the line's. */
function levelOf(language: Meaning, terms: Term[]): number {
  const phrase = splitPhrases(terms).find((words) =>
    words.some((term) => languageOf(term)?.ids[0] === language.ids[0]),
  );
  return levelIn(phrase ?? []) ?? levelIn(terms) ?? WORKING_LEVEL;
}

/** Whether the term is a language that the profile lists below working level. */
export function isBarelySpoken(term: Term, { facts }: Background): boolean {
  if (term.kind !== 'language') return false;
  const listed = facts.filter(({ evidence }) => evidence.section === 'languages');
  return listed.map((fact) => levelHeld(term, fact)).some((level) => level > 0 && level < WORKING_LEVEL);
}

/** One level below what is asked for is partly met. */
export function judgeLanguages(terms: Term[], { facts }: Background): Verdict {
  const verdicts = terms
    .flatMap((term) => languageOf(term) ?? [])
    .map((language) => {
      const held = facts
        .map((fact) => ({ fact, level: levelHeld(language, fact) }))
        .filter(({ level }) => level > 0);
      const listed = held.filter(({ fact }) => fact.evidence.section === 'languages');
      return bestOf(
        (listed.length > 0 ? listed : held).map(({ fact, level }) => {
          const shortfall = levelOf(language, terms) - level;
          return shortfall > 1
            ? NOT_FOUND
            : { score: shortfall > 0 ? PARTLY : MET, evidence: [fact.evidence] };
        }),
      );
    });
  return terms.some(isAlternative) ? bestOf(verdicts) : allOf(verdicts);
}
