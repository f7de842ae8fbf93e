import { getBroaderIds } from '../text/concepts';
import type { Meaning } from '../text/meaning';
import { hasConcept, support, type Wording } from '../text/wording';

const SHARED_LETTERS = 5;
const SOME_SUPPORT = 0.3;
const SPELLING_VARIANTS: [RegExp, string][] = [
  [/ph/g, 'f'],
  [/ch|c|q/g, 'k'],
  [/th/g, 't'],
  [/ae|æ/g, 'e'],
  [/x/g, 'ks'],
];

/** "Kardiologisk" and "cardiology" start alike once the spelling is evened out. */
function openingOf(word: string): string {
  return SPELLING_VARIANTS.reduce(
    (even, [variant, letter]) => even.replace(variant, letter),
    word.slice(0, 2 * SHARED_LETTERS),
  ).slice(0, SHARED_LETTERS);
}

export function hasCognate({ form }: Meaning, terms: Meaning[]): boolean {
  const opening = openingOf(form);
  return opening.length === SHARED_LETTERS && terms.some((term) => openingOf(term.form) === opening);
}

/** Whether a text has the word, a part of it, a relative of it or what it is made up of. */
export function isEchoed(
  meaning: Meaning,
  { terms, wording }: { terms: Meaning[]; wording: Wording },
): boolean {
  if (support(meaning, wording) >= SOME_SUPPORT) return true;
  const isMadeUp = meaning.ids.some(
    (id) => getBroaderIds(id).filter((broader) => hasConcept(wording, broader)).length > 1,
  );
  // Temps, cooks and nurses are all "staff".
  const sumsUpPeople = meaning.ids[0] === 'staff' && terms.some(({ kind }) => kind === 'occupation');
  return isMadeUp || sumsUpPeople || hasCognate(meaning, terms);
}
