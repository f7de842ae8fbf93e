import type { Language } from '../../types/common';
import { dictionary, type Concept, type ConceptKind } from './concepts';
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
const LINKING_LETTER = /[se]$/;
const SUFFIX =
  /^(skab|ning|ing|else|hed|lig|isk|ende|ering|ation|erne|mæssig|bar|ere)(e|t|en|et|er|erne|de)?$/;
const PLAIN_KINDS: Meaning['kind'][] = ['framing', 'general'];

export function conceptKey(id: string): string {
  return `#${id}`;
}

export function meaningOfConcepts(form: string, concepts: Concept[], parts: Meaning[] = []): Meaning {
  const ids = concepts.map((concept) => concept.id);
  const keys = ids.map(conceptKey);
  keys.push(form.length > SHORTEST_DISTINCT_STEM ? stemOf(form) : form);
  return { form, kind: concepts[0]?.kind ?? 'subject', ids, keys, parts };
}

function lookUp(word: string, language: Language): Meaning | undefined {
  const entries = dictionary()[language];
  const form = entries.has(word) ? word : baseForms(word, language).find((base) => entries.has(base));
  return form === undefined ? undefined : meaningOfConcepts(form, entries.get(form) ?? []);
}

function unknown(word: string, language: Language): Meaning {
  return { form: word, kind: 'subject', ids: [], keys: stemsOf(baseForms(word, language)), parts: [] };
}

/** The first part of a compound is a bare word, at most with a linking letter: "salgs-", "børne-". */
function lookUpFirstPart(part: string, language: Language): Meaning | undefined {
  const { [language]: entries, en } = dictionary();
  const form = [part, part.replace(LINKING_LETTER, '')].find((bare) => entries.has(bare));
  if (form !== undefined) return meaningOfConcepts(form, entries.get(form) ?? []);
  if (/(ing|else|ion)s$/.test(part)) return lookUp(part, language);
  return part.length >= SHORTEST_DISTINCT_STEM && en.has(part) ? lookUp(part, 'en') : undefined;
}

/** Two known parts are best. Danish also allows one unknown part, beside the longest known one. */
function splitCompound(word: string, language: Language, allowUnknown: boolean): Meaning[] {
  let best: { known: number; parts: () => Meaning[] } | undefined;
  const rest = (part: string): Meaning[] => {
    const inner = splitCompound(part, language, false);
    return inner.length > 0 ? inner : [unknown(part, language)];
  };
  for (let cut = word.startsWith('el') ? 2 : 3; cut <= word.length - 3; cut++) {
    const left = word.slice(0, cut);
    const right = word.slice(cut);
    const first = lookUpFirstPart(left, language);
    if ((!first && !allowUnknown) || SUFFIX.test(right)) continue;
    const last = lookUp(right, language);
    if (first && last) return [first, last];
    const known = first ? left.length : right.length;
    if (!allowUnknown || known <= (best?.known ?? 0) || word.length - known < SHORTEST_UNKNOWN_PART) continue;
    if (first && left.length >= 3) best = { known, parts: () => [first, ...rest(right)] };
    else if (last && last.form.length >= 4) best = { known, parts: () => [...rest(left), last] };
  }
  return best?.parts() ?? [];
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
  const canSplit = word.length >= 6 && word.length <= LONGEST_COMPOUND;
  // Danish borrows English words freely, and an English text keeps Danish titles and names.
  const isBorrowed = dictionary()[other].has(word) || word.length > SHORTEST_DISTINCT_STEM;
  const known = lookUp(word, language) ?? (isBorrowed ? lookUp(word, other) : undefined);
  if (known) {
    const isOpaque = !canSplit || !['subject', 'occupation', 'credential'].includes(known.kind);
    return isOpaque ? known : { ...known, parts: splitCompound(known.form, language, false) };
  }
  const parts = canSplit ? splitCompound(word, language, language === 'da') : [];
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
  const { parts } = meaningOf(word, language);
  const forms = parts.length > 0 ? parts.map((part) => part.form) : [word];
  return forms.every((form) => lookUp(form, language) !== undefined);
}
