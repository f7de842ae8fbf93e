import type { Language } from '../../types/common';
import { monthNumber } from '../dates/months';
import { findConcepts, findPhrases } from './concepts';
import { FUNCTION_WORDS } from './functionWords';
import { baseForms } from './inflection';
import { meaningOf, meaningOfConcepts, type Meaning } from './meaning';
import { numberWordValue } from './numberWords';
import type { Word } from './words';
import { wordSet } from './wordSet';

interface Phrase {
  meaning: Meaning;
  /** In words. */
  length: number;
}

const INSIDE_PHRASE = new Set([' ', '-', '/', '- ', "' ", '’ ']);
const ACRONYM = /^[A-ZÆØÅ]{2,}s?$/;
/** In capitals these are stressed words, while "MIG" and "ER" are acronyms. */
const STRESSED = wordSet('and or not no must all both have you og eller ikke skal både har du');
/** 5S, 3D and 3PL, but not 3M or 5K, which may be amounts. */
const NUMBERED_NAME = /^\d(?![MK]$)[A-Z]{1,2}$/;
const OBJECT_START = /^(an?|the|\d.*|.+[^aiu's]s)$/;
const LONGEST_ACRONYM = 5;
const WITHOUT_OWN_SENSE: Meaning['kind'][] = ['function', 'figure', 'framing'];
/** Names that only their capitals tell from everyday words. */
const CASED_NAMES = new Map([
  ['IT', 'information technology'],
  ['US', 'usa'],
  ['SoMe', 'social media'],
  ['Go', 'golang'],
  ['LED', 'lighting'],
]);

function plain(form: string, kind: Meaning['kind'], key: string = form): Meaning {
  return { form, kind, ids: [], keys: [key], parts: [] };
}

function meaningOfWord({ text, lower }: Word, language: Language): Meaning {
  const cased = CASED_NAMES.get(text);
  if (cased) return { ...meaningOf(cased, 'en'), parts: [] };
  const isAcronym = ACRONYM.test(text) && !STRESSED.has(lower);
  if (!isAcronym && FUNCTION_WORDS[language].has(lower)) return plain(lower, 'function');
  if (NUMBERED_NAME.test(text)) return plain(lower, 'tool');
  if (numberWordValue(lower, language) !== null || /^\d/.test(lower)) return plain(lower, 'figure');
  if (isAcronym) {
    // An acronym is no inflection: "SAS" is not the plural of "SA".
    const letters = text.endsWith('s') ? lower.slice(0, -1) : lower;
    const concepts = findConcepts(letters, 'en') ?? findConcepts(letters, 'da');
    return concepts || letters.length > LONGEST_ACRONYM
      ? meaningOf(letters, language)
      : plain(letters, 'subject');
  }
  const meaning = meaningOf(lower, language);
  const month = meaning.ids.length === 0 ? monthNumber(lower) : null;
  return month ? plain(lower, 'framing', `month ${month}`) : meaning;
}

/** The words as one entry of the vocabulary. The first or the last may be inflected. */
function meaningOfPhrase(first: string, words: Word[], language: Language): Meaning | undefined {
  const rest = words.slice(1);
  if (!rest.every(({ gap }) => INSIDE_PHRASE.has(gap))) return undefined;
  const opening = rest.slice(0, -1).reduce((text, { lower }) => `${text} ${lower}`, first);
  for (const last of baseForms(rest[rest.length - 1]?.lower ?? '', language)) {
    const form = `${opening} ${last}`;
    const concepts = findConcepts(form, language) ?? findConcepts(form, 'en');
    if (!concepts) continue;
    const hasParts = concepts[0]?.kind === 'subject' || concepts[0]?.kind === 'occupation';
    const parts = (hasParts ? words : [])
      .map((word) => meaningOfWord(word, language))
      .filter(({ kind }) => !WITHOUT_OWN_SENSE.includes(kind));
    return meaningOfConcepts(form, concepts, parts.length > 1 ? parts : []);
  }
  return undefined;
}

/** Returns the word count of the longest entry that could start with `first` and `second`, or 0. */
function getMaxPhraseLength(first: string, second: Word): number {
  // Inflection never changes the initial letter.
  const candidates = findPhrases(first)?.filter((phrase) => phrase[first.length + 1] === second.lower[0]);
  return candidates ? Math.max(0, ...candidates.map((phrase) => phrase.split(' ').length)) : 0;
}

/** Returns the verb meaning of a participle that is also a trait, if it has an object: "organised a fair". */
function findTransitiveMeaning({ lower }: Word, next: Word): Meaning | undefined {
  if (!lower.endsWith('ed') || findConcepts(lower, 'en')?.[0]?.kind !== 'trait') return undefined;
  const verb = meaningOf(lower.slice(0, -1), 'en');
  return verb.ids.length > 0 && OBJECT_START.test(next.lower) ? verb : undefined;
}

/** The longest entry of the vocabulary that starts with a word, or else the word alone. */
export function phraseAt(word: Word, at: number, words: Word[], language: Language): Phrase {
  const next = words[at + 1];
  if (!next || !INSIDE_PHRASE.has(next.gap)) return { meaning: meaningOfWord(word, language), length: 1 };
  for (const first of baseForms(word.lower, language)) {
    for (let length = Math.min(getMaxPhraseLength(first, next), words.length - at); length > 1; length--) {
      const meaning = meaningOfPhrase(first, words.slice(at, at + length), language);
      if (meaning) return { meaning, length };
    }
  }
  const closedUp = next.gap === '-' ? meaningOf(word.lower + next.lower, language) : undefined;
  return closedUp?.ids.length
    ? { meaning: closedUp, length: 2 }
    : { meaning: findTransitiveMeaning(word, next) ?? meaningOfWord(word, language), length: 1 };
}
