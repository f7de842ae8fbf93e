import type { Language } from '../../types/common';
import { withBroader } from './concepts';
import { conceptKey, type Meaning } from './meaning';
import { phraseAt } from './phrases';
import { isCapitalised, readWords, type Word } from './words';
import { wordSet } from './wordSet';

/** A word, or a phrase of the vocabulary, in its place in a text. */
export interface Term extends Word, Meaning {
  /** Written like a name: SAP, iZettle, S7, or with a capital inside a sentence. */
  isName: boolean;
}

const NAME_SHAPE = /.[A-ZÆØÅ]|^[A-Za-z]+\d|[#+]$/;
const LONG_WORD_IN_CAPITALS = /[A-ZÆØÅ]{7}/;
const LONGEST_OBJECT = 6;
const ARTICLES = wordSet('a an the en et');
const PEOPLE = wordSet('people others folk personer');

/** What a verb acts on: the last word before the next pause or preposition. */
function objectOf(at: number, terms: Term[]): Term | undefined {
  const ahead = terms.slice(at + 1, at + 1 + LONGEST_OBJECT);
  const end = ahead.findIndex(
    ({ gap, kind, lower }, index) =>
      /[,.;:]/.test(gap) || (kind === 'function' && index > 0 && !ARTICLES.has(lower)),
  );
  return (end < 0 ? ahead : ahead.slice(0, end)).findLast(isContent);
}

/** "Managed five engineers" and "management experience" are leadership, and "stock management" is not. */
function isLeadership({ ids, lower }: Term, at: number, terms: Term[]): boolean {
  if (!ids.includes('manage') && !ids.includes('responsible')) return false;
  const before = terms[at - 1];
  if (lower === 'management' && terms[at + 1]?.lower === 'experience') return !before || !isContent(before);
  const object = objectOf(at, terms);
  return (
    !!object && (object.kind === 'occupation' || PEOPLE.has(object.lower) || implies(headOf(object), 'staff'))
  );
}

export function readTerms(written: string, language: Language): Term[] {
  const isShouted = LONG_WORD_IN_CAPITALS.test(written) && written === written.toUpperCase();
  const words = readWords(written).map((word) => (isShouted ? { ...word, text: word.lower } : word));
  const terms: Term[] = [];
  for (let at = 0, word = words[0]; word; word = words[at]) {
    const { meaning, length } = phraseAt(word, at, words, language);
    at += length;
    const { form, ids, keys, parts } = meaning;
    const { start, gap, opensSentence } = word;
    const end = words[at - 1]?.end ?? word.end;
    const hasCapital = !opensSentence && isCapitalised(word.text) && !gap.includes(':');
    // A capitalised compound of general words is a product name: "Workday".
    const kind = hasCapital && meaning.kind === 'general' && ids.length === 0 ? 'subject' : meaning.kind;
    const canBeName = kind !== 'function' && kind !== 'figure';
    const isName = kind === 'tool' || (canBeName && (hasCapital || NAME_SHAPE.test(word.text)));
    const text = written.slice(start, end);
    const lower = length > 1 ? form : word.lower;
    terms.push({ text, lower, start, end, gap, opensSentence, form, kind, ids, keys, parts, isName });
  }
  return terms.map((term, at) =>
    isLeadership(term, at, terms)
      ? { ...term, kind: 'subject', ids: ['lead'], keys: [conceptKey('lead')] }
      : term,
  );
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
