import { getBroaderIds, withBroader } from './concepts';
import { conceptKey, type Meaning } from './meaning';
import { isContent, isSpecific, type Term } from './terms';
import { wordSet } from './wordSet';

/** What a text says, as keys for quick look-up. */
export type Wording = Pick<ReadonlySet<string>, 'has'>;

/** A compound is there even where its general part is not: "betalingsløsning" in "payments". */
export const MOSTLY = 0.8;

/** A general part, as the "system" of "lønsystem", counts this much beside a specific one. */
const GENERAL_WEIGHT = 0.2;
/** The first part is what sets a compound apart, so "køletransport" is less than half found in "transport". */
const LAST_PART_WEIGHT = 0.5;
/** These add little at the end of a compound. Others do: knowing a product is not "product development". */
const EMPTY_HEADS = wordSet(
  'system task method service company department information handle perform problem group contact',
);
/** Having taught is this far towards being a teacher. */
const SAME_ACTIVITY = 0.5;
const SHORTEST_PIECE = 5;
const LONGEST_WORD = 45;
const LONGEST_ACRONYM = 5;

export function weightOf(meaning: Meaning): number {
  if (isSpecific(meaning)) return 1;

  return isContent(meaning) ? GENERAL_WEIGHT : 0;
}

export function isTellingHead(meaning: Meaning): boolean {
  return isSpecific(meaning) || (meaning.kind === 'general' && !EMPTY_HEADS.has(meaning.ids[0] ?? ''));
}

function isUnlistedAcronym(term: Term): boolean {
  return term.ids.length === 0 && /^[A-ZÆØÅ]{2,5}(?![A-Za-zæøå]{2})/.test(term.text);
}

function initialsOf({ lower, parts }: Term): string {
  const words = parts.length > 1 ? parts.map((part) => part.form) : lower.split(' ');
  return words.reduce((initials, word) => initials + word.charAt(0), '');
}

/**
 * Gives terms the keys by which other spellings find them: "KS" and "kvalitetssikring" share one, as do
 * "Solid Works" and "SolidWorks". An acronym's key differs from its words', so that two phrases with the
 * same initials never meet.
 */
export function withSpellings(terms: Term[], side: 'asked' | 'given'): Term[] {
  const [short, long] = side === 'asked' ? ['<', '>'] : ['>', '<'];
  const extra = terms.map((term) => (isUnlistedAcronym(term) ? [short + term.form] : []));
  terms.forEach((first, from) => {
    let initials = '';
    for (let to = from, term = terms[to]; term && term.kind !== 'function'; term = terms[++to]) {
      if (to > from && term.gap !== ' ' && term.gap !== '-') break;
      const keys = to === from + 1 && (term.gap === '-' || term.isName) ? [first.lower + term.lower] : [];
      initials += isUnlistedAcronym(term) ? ' ' : initialsOf(term);
      if (initials.length > LONGEST_ACRONYM) break;
      if (initials.length > (to === from ? 1 : 2)) keys.push(long + initials);
      for (let at = from; at <= to; at++) extra[at]?.push(...keys);
    }
  });
  return terms.map((term, at) => (extra[at]?.length ? { ...term, keys: term.keys.concat(extra[at]) } : term));
}

function addMeaning(wording: Set<string>, meaning: Meaning): void {
  meaning.keys.forEach((key) => wording.add(key));
  meaning.ids.forEach((own) => withBroader(own).forEach((id) => wording.add(conceptKey(id))));
  // A listed word is not a kind of its last part: a "tandlæge" is no "læge", and an account manager leads nobody.
  (meaning.ids.length > 0 ? meaning.parts.slice(0, -1) : meaning.parts).forEach((part) =>
    addMeaning(wording, part),
  );
  if (meaning.ids.length > 0 || meaning.parts.length > 0 || meaning.form.length > LONGEST_WORD) return;
  // A long unknown word may be a compound of unknown words, so its ends are kept as pieces.
  for (let cut = SHORTEST_PIECE; cut <= meaning.form.length - SHORTEST_PIECE; cut++) {
    wording.add(`~${meaning.form.slice(0, cut)}`).add(`~${meaning.form.slice(cut)}`);
  }
}

export function wordingOf(terms: Term[]): ReadonlySet<string> {
  const wording = new Set<string>();
  withSpellings(terms, 'given').forEach((term) => term.kind !== 'function' && addMeaning(wording, term));
  return wording;
}

export function unionOf(texts: { wording: ReadonlySet<string> }[]): ReadonlySet<string> {
  if (texts.length === 1 && texts[0]) return texts[0].wording;
  const union = new Set<string>();
  texts.forEach(({ wording }) => wording.forEach((key) => union.add(key)));
  return union;
}

export function hasConcept(wording: Wording, id: string): boolean {
  return wording.has(conceptKey(id));
}

/** Whether a text has the word or a synonym, and not just its parts. */
export function holdsWhole({ keys }: Meaning, wording: Wording): boolean {
  return keys.some((key) => wording.has(key));
}

function isMadeOfItsWords({ keys }: Meaning, wording: Wording): boolean {
  return keys.some((key) => {
    for (let cut = 4; cut <= Math.min(key.length, LONGEST_WORD) - 4; cut++) {
      if (!wording.has(key.slice(cut))) continue;
      if (wording.has(key.slice(0, cut)) || wording.has(key.slice(0, cut - 1))) return true;
    }
    return false;
  });
}

export function supportOfParts(parts: Meaning[], wording: Wording): number {
  let held = 0;
  let total = 0;
  parts.forEach((part, at) => {
    const counts = at < parts.length - 1 ? 1 : isTellingHead(part) ? LAST_PART_WEIGHT : weightOf(part);
    total += counts;
    held += counts * support(part, wording);
  });
  return total > 0 ? held / total : 0;
}

/** How much of a word's meaning a text holds, from 0 to 1. A compound counts by its parts. */
export function support(meaning: Meaning, wording: Wording): number {
  if (holdsWhole(meaning, wording)) return 1;
  const byParts = supportOfParts(meaning.parts, wording);
  if (meaning.ids.length === 0) {
    const isPiece = meaning.keys.some((key) => wording.has(`~${key}`));
    return isPiece || isMadeOfItsWords(meaning, wording) ? 1 : byParts;
  }
  // A listed compound means more than its one specific part: "customer service" is more than "customer".
  const isSpeltOut = byParts === 1 && meaning.parts.every(isContent);
  const listed = isSpeltOut ? 1 : Math.min(byParts, SAME_ACTIVITY);
  const activity = meaning.kind === 'occupation' && getBroaderIds(meaning.ids[0] ?? '')[0];
  return activity && hasConcept(wording, activity) ? Math.max(listed, SAME_ACTIVITY) : listed;
}
