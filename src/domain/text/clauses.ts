import type { Term } from './terms';
import { wordSet, type WordPattern } from './wordSet';

const CONTRASTS = wordSet('but although though whereas however selvom skønt dog');
const CONJUNCTIONS = wordSet('and og samt');
const PAUSE = /[,;:()]| [-–—] |—/;

export function splitBefore(terms: Term[], opens: (term: Term, index: number) => boolean): Term[][] {
  const runs: Term[][] = [];
  terms.forEach((term, index) => {
    if (index === 0 || opens(term, index)) runs.push([term]);
    else runs[runs.length - 1]?.push(term);
  });
  return runs;
}

export function opensClause(term: Term): boolean {
  const isContrast = CONTRASTS.has(term.lower) || (term.lower === 'men' && term.kind === 'function');
  return isContrast || term.opensSentence || (term.gap !== ' ' && PAUSE.test(term.gap));
}

export function isConjunction(term: Term): boolean {
  return CONJUNCTIONS.has(term.lower);
}

/** Clauses, cut again at each "and": the members of a list. */
export function splitPhrases(terms: Term[]): Term[][] {
  return splitBefore(terms, (term) => opensClause(term) || isConjunction(term));
}

/** The words as `anyOf` patterns read them. */
export function spoken(terms: Term[]): string {
  return ` ${terms.map((term) => term.lower).join(' ')} `;
}

interface Split {
  before: Term[];
  found: Term[];
  after: Term[];
}

/** The terms around the first place where an `anyOf` pattern is found. */
export function splitAround(terms: Term[], pattern: WordPattern): Split | null {
  const match = pattern.exec(spoken(terms));
  if (!match) return null;
  const split: Split = { before: [], found: [], after: [] };
  let offset = 0;
  terms.forEach((term) => {
    const side = offset < match.index ? 'before' : offset < match.index + match[0].length ? 'found' : 'after';
    split[side].push(term);
    offset += term.lower.length + 1;
  });
  return split;
}
