import type { Language } from '../../types/common';
import { monthNumber } from '../dates/months';
import { dictionary, withBroader } from './concepts';
import { FUNCTION_WORDS } from './functionWords';
import { baseForms } from './inflection';
import { conceptKey, meaningOf, meaningOfConcepts, type Meaning } from './meaning';
import { numberWordValue } from './numberWords';
import { isCapitalised, readWords, type Word } from './words';
import { wordSet } from './wordSet';

/** A word, or a phrase of the vocabulary, in its place in a text. */
export interface Term extends Word, Meaning {
  /** Written like a name: SAP, iZettle, S7, or with a capital inside a sentence. */
  isName: boolean;
}

const NAME_SHAPE = /^.+[A-ZÆØÅ]|^[A-Za-z]+\d|[#+]$/;
const INSIDE_PHRASE = /^(?:[ /-]|- |['’] )$/;
const ARTICLES = wordSet('a an the en et');
const PEOPLE = wordSet('people others folk personer');
const ACRONYM = /^[A-ZÆØÅ]{2,}s?$/;
/** Names that only their capitals tell from everyday words. */
const CASED_NAMES = new Map([
  ['IT', 'information technology'],
  ['US', 'usa'],
  ['SoMe', 'social media'],
  ['Go', 'golang'],
]);

function plain(form: string, kind: Meaning['kind'], key: string = form): Meaning {
  return { form, kind, ids: [], keys: [key], parts: [] };
}

function meaningOfWord({ text, lower }: Word, language: Language): Meaning {
  const cased = CASED_NAMES.get(text);
  if (cased) return { ...meaningOf(cased, 'en'), parts: [] };
  if (FUNCTION_WORDS[language].has(lower)) return plain(lower, 'function');
  if (numberWordValue(lower, language) !== null || /^\d/.test(lower)) return plain(lower, 'figure');
  if (ACRONYM.test(text)) {
    // An acronym is no inflection: "SAS" is not the plural of "SA".
    const letters = text.endsWith('s') ? lower.slice(0, -1) : lower;
    const isListed = dictionary().en.has(letters) || dictionary().da.has(letters);
    return isListed || letters.length > 5 ? meaningOf(letters, language) : plain(letters, 'subject');
  }
  const meaning = meaningOf(lower, language);
  const month = meaning.ids.length === 0 ? monthNumber(lower) : null;
  return month ? plain(lower, 'framing', `month ${month}`) : meaning;
}

/** The longest entry of several words that starts here. Its first or last word may be inflected. */
function phraseAt(
  words: Word[],
  at: number,
  language: Language,
): { meaning: Meaning; length: number } | null {
  const { phraseLengths, [language]: entries, en } = dictionary();
  if (!INSIDE_PHRASE.test(words[at + 1]?.gap ?? '')) return null;
  for (const first of baseForms(words[at]?.lower ?? '', language)) {
    for (let length = Math.min(phraseLengths.get(first) ?? 0, words.length - at); length > 1; length--) {
      const rest = words.slice(at + 1, at + length);
      if (!rest.every((word) => INSIDE_PHRASE.test(word.gap))) continue;
      const opening = [first, ...rest.slice(0, -1).map((word) => word.lower)].join(' ');
      for (const last of baseForms(rest[length - 2]?.lower ?? '', language)) {
        const form = `${opening} ${last}`;
        const concepts = entries.get(form) ?? en.get(form);
        if (!concepts) continue;
        const hasParts = ['subject', 'occupation'].includes(concepts[0]?.kind ?? '');
        const parts = hasParts
          ? words.slice(at, at + length).map((word) => meaningOfWord(word, language))
          : [];
        const content = parts.filter(isContent);
        return { meaning: meaningOfConcepts(form, concepts, content.length > 1 ? content : []), length };
      }
    }
  }
  const next = words[at + 1];
  const closedUp = `${words[at]?.lower}${next?.lower}`;
  const isOneWord = next?.gap === '-' && baseForms(closedUp, language).some((form) => entries.has(form));
  return isOneWord ? { meaning: meaningOf(closedUp, language), length: 2 } : null;
}

/** "Managed five engineers" is leadership, and "managed the calendar" is not. */
function markLeadership(terms: Term[]): void {
  terms.forEach((term, index) => {
    if (!term.ids.includes('manage') && !term.ids.includes('responsible')) return;
    const ahead = terms.slice(index + 1, index + 7);
    const stop = ahead.findIndex(
      (next, at) =>
        /[,.;:]/.test(next.gap) || (next.kind === 'function' && at > 0 && !ARTICLES.has(next.lower)),
    );
    const object = (stop < 0 ? ahead : ahead.slice(0, stop)).filter(isContent).pop();
    if (
      !object ||
      !(object.kind === 'occupation' || PEOPLE.has(object.lower) || implies(headOf(object), 'staff'))
    )
      return;
    terms[index] = { ...term, kind: 'subject', ids: ['lead'], keys: [conceptKey('lead')] };
  });
}

export function readTerms(text: string, language: Language): Term[] {
  const words = readWords(text);
  const terms: Term[] = [];
  const isShouted = text.length > 20 && text === text.toUpperCase();
  for (let at = 0, word = words[0]; word; word = words[at]) {
    const phrase = phraseAt(words, at, language);
    const { form, kind, ids, keys, parts } = phrase?.meaning ?? meaningOfWord(word, language);
    const { start, gap, opensSentence } = word;
    const looksLikeName =
      NAME_SHAPE.test(word.text) || (!opensSentence && !gap.includes(':') && isCapitalised(word.text));
    const isName =
      kind === 'tool' || (looksLikeName && !isShouted && kind !== 'function' && kind !== 'figure');
    at += phrase?.length ?? 1;

    const end = words[at - 1]?.end ?? word.end;
    const lower = phrase ? form : word.lower;
    terms.push({
      text: text.slice(start, end),
      lower,
      start,
      end,
      gap,
      opensSentence,
      form,
      kind,
      ids,
      keys,
      parts,
      isName,
    });
  }
  markLeadership(terms);
  return terms;
}

/** Says something of its own, if only as generally as "handle" or "system". */
export function isContent({ kind }: Meaning): boolean {
  return kind !== 'function' && kind !== 'figure' && kind !== 'framing';
}

/** Names a line of work, a thing, a person or a place. */
export function isSpecific(meaning: Meaning): boolean {
  return isContent(meaning) && meaning.kind !== 'general' && meaning.kind !== 'trait';
}

/** The part that says what a compound is: a "salgschef" is a "chef". */
export function headOf(meaning: Meaning): Meaning {
  return meaning.ids.length > 0 ? meaning : (meaning.parts[meaning.parts.length - 1] ?? meaning);
}

/** Whether the word is the concept. A compound outside the vocabulary counts by its parts. */
export function mentions({ ids, parts }: Meaning, id: string): boolean {
  return ids.length > 0 ? ids.includes(id) : parts.some((part) => part.ids.includes(id));
}

/** Like `mentions`, for the concept or a narrower one. */
export function implies({ ids, parts }: Meaning, id: string): boolean {
  return ids.length > 0
    ? ids.some((own) => withBroader(own).includes(id))
    : parts.some((part) => implies(part, id));
}
