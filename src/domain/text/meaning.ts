import { maxBy, sumBy } from 'es-toolkit';
import type { Language } from '../../types/common';
import { findConcepts, type Concept, type ConceptKind } from './concepts';
import { baseForms, stemOf, stemsOf } from './inflection';
import { remember } from './remember';

export interface Meaning {
  form: string;
  kind: ConceptKind | 'function' | 'figure';
  /** Empty for a word outside the vocabulary. */
  ids: string[];
  /** Two words say the same when they share a key. A concept's key is "#" and its id. */
  keys: string[];
  /** The parts of a compound, or the words of a phrase. */
  parts: Meaning[];
}

const SHORTEST_DISTINCT_STEM = 5;
const SHORTEST_UNKNOWN_PART = 4;
const LONGEST_COMPOUND = 45;
const REMEMBERED_LETTERS = 200_000;
const SHORTEST_PART = 3;
const LINKING_LETTERS = 'se';
const DERIVED_FIRST_PART = /(ing|else|ion)s$/;
const SUFFIX =
  /^(skab|ning|ing|else|hed|lig|isk|ende|ering|ation|erne|mæssig|bar|ere)(e|t|en|et|er|erne|de)?$/;
const PLAIN_KINDS: Meaning['kind'][] = ['framing', 'general'];

export function conceptKey(id: string): string {
  return `#${id}`;
}

export function meaningOfConcepts(form: string, concepts: Concept[], parts: Meaning[] = []): Meaning {
  const ids = concepts.map((concept) => concept.id);
  const keys = ids.map(conceptKey);
  const closedUp = form.includes(' ') ? form.replace(/ /g, '') : form;
  keys.push(closedUp.length > SHORTEST_DISTINCT_STEM ? stemOf(closedUp) : closedUp);
  return { form, kind: concepts[0]?.kind ?? 'subject', ids, keys, parts };
}

function lookUpEntry(entry: string, language: Language): Meaning | undefined {
  const concepts = findConcepts(entry, language);
  return concepts && meaningOfConcepts(entry, concepts);
}

function lookUp(word: string, language: Language): Meaning | undefined {
  const exactMatch = lookUpEntry(word, language);
  if (exactMatch) return exactMatch;
  const form = baseForms(word, language).find((base) => findConcepts(base, language));
  return form === undefined ? undefined : lookUpEntry(form, language);
}

function isListed({ ids }: Meaning): boolean {
  return ids.length > 0;
}

function unknown(word: string, language: Language): Meaning {
  return { form: word, kind: 'subject', ids: [], keys: stemsOf(baseForms(word, language)), parts: [] };
}

/** The first part of a compound is a bare word, at most with a linking letter: "salgs-", "børne-". */
function lookUpFirstPart(part: string, language: Language): Meaning | undefined {
  const form = LINKING_LETTERS.includes(part.charAt(part.length - 1)) ? part.slice(0, -1) : part;
  const meaning = lookUpEntry(part, language) ?? (form === part ? undefined : lookUpEntry(form, language));
  if (meaning) return meaning;
  if (part.length < SHORTEST_DISTINCT_STEM) return undefined;
  if (form !== part && DERIVED_FIRST_PART.test(part)) return lookUp(part, language);
  return lookUpEntry(part, 'en');
}

function splitAfterKnownPart(word: string, language: Language, allowUnknown: boolean): Meaning[] {
  let longest: { first: Meaning; rest: string } | undefined;
  for (let cut = word.startsWith('el') ? 2 : SHORTEST_PART; cut <= word.length - SHORTEST_PART; cut++) {
    const first = lookUpFirstPart(word.slice(0, cut), language);
    const rest = first && word.slice(cut);
    if (!first || !rest || SUFFIX.test(rest)) continue;
    const last = lookUp(rest, language);
    if (last) return [first, last];
    if (allowUnknown && cut >= SHORTEST_PART && rest.length >= SHORTEST_UNKNOWN_PART)
      longest = { first, rest };
  }
  return longest ? [longest.first, ...partsOfRest(longest.rest, language)] : [];
}

function splitBeforeKnownPart(word: string, language: Language): Meaning[] {
  for (let cut = SHORTEST_UNKNOWN_PART; cut <= word.length - SHORTEST_UNKNOWN_PART; cut++) {
    const last = lookUp(word.slice(cut), language);
    if (
      last &&
      last.form.length > SHORTEST_PART &&
      last.kind !== 'framing' &&
      !SUFFIX.test(word.slice(cut))
    ) {
      return [...partsOfRest(word.slice(0, cut), language), last];
    }
  }
  return [];
}

function partsOfRest(rest: string, language: Language): Meaning[] {
  const parts = splitAfterKnownPart(rest, language, false);
  return parts.length > 0 ? parts : [unknown(rest, language)];
}

/** Known parts are best. Danish also allows one unknown part, beside the longest known one. */
function splitCompound(word: string, language: Language): Meaning[] {
  const fromStart = splitAfterKnownPart(word, language, language === 'da');
  if (language !== 'da' || (fromStart.length > 0 && fromStart.every(isListed))) return fromStart;
  const knownLetters = (parts: Meaning[]): number => sumBy(parts.filter(isListed), ({ form }) => form.length);
  return maxBy([fromStart, splitBeforeKnownPart(word, language)], knownLetters);
}

function kindOfCompound(parts: Meaning[]): Meaning['kind'] {
  const head = parts[parts.length - 1];
  if (!head) return 'subject';
  if (parts.every((part) => PLAIN_KINDS.includes(part.kind))) return 'general';
  if (PLAIN_KINDS.includes(head.kind)) return parts[0]?.kind === 'trait' ? 'trait' : 'subject';
  return head.kind === 'tool' || head.kind === 'place' ? 'subject' : head.kind;
}

function analyse(word: string, language: Language): Meaning {
  const other = language === 'da' ? 'en' : 'da';
  const canSplit = word.length >= 2 * SHORTEST_PART && word.length <= LONGEST_COMPOUND;
  // Danish borrows English words freely, and an English text keeps Danish titles and names.
  const lookUpBorrowed = word.length > SHORTEST_DISTINCT_STEM ? lookUp : lookUpEntry;
  const known = lookUp(word, language) ?? lookUpBorrowed(word, other);
  if (known) {
    const isOpaque = !canSplit || !['subject', 'occupation', 'credential'].includes(known.kind);
    return isOpaque ? known : { ...known, parts: splitAfterKnownPart(known.form, language, false) };
  }
  const parts = canSplit ? splitCompound(word, language) : [];
  return { ...unknown(word, language), kind: kindOfCompound(parts), parts };
}

const ANALYSERS = {
  da: remember((word) => analyse(word, 'da'), REMEMBERED_LETTERS),
  en: remember((word) => analyse(word, 'en'), REMEMBERED_LETTERS),
};

/** What one lower-case word means, whatever its inflection. */
export function meaningOf(word: string, language: Language): Meaning {
  return ANALYSERS[language](word);
}

export function isWordOf(word: string, language: Language): boolean {
  if (lookUp(word, language)) return true;
  return (
    language === 'da' &&
    word.length <= LONGEST_COMPOUND &&
    splitAfterKnownPart(word, language, false).length > 0
  );
}
