import type { Language } from '../../types/common';
import { monthNumber } from '../dates/months';
import { dictionary, withBroader } from './concepts';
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

const FUNCTION_WORDS = {
  da: wordSet(`og i at det en den til er som på de med han af for ikke der var mig sig men et har om vi min
    havde ham hun nu over da fra du ud sin dem os op man hans hvor eller hvad skal selv her alle vil blev
    kunne ind når være dog noget ville jo deres efter ned skulle denne end dette mit også under have dig
    hende mine alt meget sit sine vores mod disse hvis din dit dine nogle nogen hos blive bliver blevet
    været jer jeres kan må bør samt både så ved via per pr inden indenfor mellem gennem igennem omkring
    hver hvert hvilket hvordan hvorfor fordi mens siden før uden derfor desuden derudover herunder heriblandt
    bla fx feks eksempelvis såsom mv mm osv etc ca cirka inkl ifm ift vedr såvel enten hele helt kun
    mere endnu stadig allerede altid ofte aldrig ingen intet hverken blandt rigtig godt nok sammen frem
    samme første sidste seneste næsten knap netop samtidig dermed hvori heraf hermed tværs ude imod vel`),
  en: wordSet(`a an the and or but nor of to in on at by for from with without into onto over under about
    around across through throughout between among within during after before since until while when where
    which who whom whose what why how that this these those it its i i'm i've i'd i'll me my myself we us
    our you your yours yourself they them their he she his her is am are was were be been being have has had
    having do does did done doing will would can could cannot should shall may might must not no never none
    as so than then also too very both either neither each every all any some such more most less much only
    just even still yet already always often up down out off per via if because there here including include
    includes included incl eg ie etc like alongside along together towards ahead back now same first second
    last next nearly almost approximately approx roughly really well whether once upon against`),
};

const SENTENCE_START = /[.!?:]\s|[\n•|]/;
const NAME_SHAPE = /^.+[A-ZÆØÅ]|^[A-Za-z]+\d|[#+]$/;
const INSIDE_PHRASE = /^(?:[ /-]|- |['’] )$/;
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
        return { meaning: meaningOfConcepts(form, concepts, parts.filter(isContent)), length };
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
        /[,.;:]/.test(next.gap) ||
        (next.kind === 'function' && at > 0 && !/^(an?|the|e[nt])$/.test(next.lower)),
    );
    const object = (stop < 0 ? ahead : ahead.slice(0, stop)).filter(isContent).pop();
    if (!object || !(object.kind === 'occupation' || implies(headOf(object), 'staff'))) return;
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
    const opensSentence = at === 0 || SENTENCE_START.test(word.gap);
    const looksLikeName = NAME_SHAPE.test(word.text) || (!opensSentence && isCapitalised(word.text));
    const isName =
      kind === 'tool' || (looksLikeName && !isShouted && kind !== 'function' && kind !== 'figure');
    at += phrase?.length ?? 1;
    const { start, gap } = word;
    const end = words[at - 1]?.end ?? word.end;
    const lower = phrase ? form : word.lower;
    terms.push({
      text: text.slice(start, end),
      lower,
      start,
      end,
      gap,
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

/** Whether the word, or a part of it, is the concept. */
export function mentions(meaning: Meaning, id: string): boolean {
  return meaning.ids.includes(id) || meaning.parts.some((part) => part.ids.includes(id));
}

/** Whether the word, or a part of it, is the concept or a narrower one. */
export function implies(meaning: Meaning, id: string): boolean {
  return (
    meaning.ids.some((own) => withBroader(own).includes(id)) ||
    meaning.parts.some((part) => implies(part, id))
  );
}
