import { sumBy } from 'es-toolkit';
import { isKnownPlace, placeLikelihood } from './places';
import { JOB_WORDS, LEGAL_FORM, TITLE, type Lexicon } from './vocabulary';
import { wordsOf } from './words';

const OWNERS_NAME = /^(?: (?:\p{Lu}\S*|&))+$/u;
/** A long compound that ends like a trade. A short word with such an ending is as often a surname or a firm. */
const AGENT_NOUN = /^\S{7,}(?:er|ist|ør|ant|ent|mand|ian|or)$/i;
const CLAUSE_END = /, |(?<=[ ,]\p{L}{5,20}|^\p{L}{5,20})\. /u;
export const AT = /^(?:at|hos|ved|@) /i;

/** What speaks against a text being a name at all, and how much. */
const DOUBTS: [RegExp, number][] = [
  [/\bgpa\b|https?:|www\.|\S@|^\P{L}*$/iu, 4],
  [LEGAL_FORM, 4],
  [/: /, 2.5],
  [/(?: \p{Ll}+){5}/u, 1],
  [/^\d|\d\d/, 0.8],
];
const PLACE_DOUBT = { yes: 5, maybe: 0.7, no: 0 };

function doubt(text: string): number {
  return (
    PLACE_DOUBT[placeLikelihood(text)] +
    sumBy(DOUBTS, ([pattern, weight]) => (pattern.test(text) ? weight : 0))
  );
}

/** Prose has many, a Danish title may have one or two, and a firm's name has none. */
function lowerCaseWords(text: string): number {
  return /\p{Lu}/u.test(text)
    ? Math.min(wordsOf(text).filter((word) => /^\p{Ll}{4}/u.test(word)).length, 5)
    : 0;
}

/** From 0 to 1. A small firm often goes by its owner's trade and name, as "Murermester Ole Holm" does. */
function titleLikeness(text: string, lexicon: Lexicon): number {
  const title = lexicon.title.exec(text);
  if (!title) return AGENT_NOUN.test(text) ? 0.15 : 0;
  const rest = text.slice(title[0].length);
  return title.index === 0 && lexicon === JOB_WORDS && OWNERS_NAME.test(rest) && !TITLE.test(rest) ? 0.4 : 1;
}

function endsInPlace(text: string): boolean {
  return text.includes(', ') && isKnownPlace(text.slice(text.lastIndexOf(', ') + 2));
}

export function titleScore(text: string, lexicon: Lexicon): number {
  const [first = '', ...rest] = text.split(CLAUSE_END);
  const known = Math.max(
    3 * titleLikeness(first, lexicon),
    rest.some((piece) => lexicon.title.test(piece)) ? 1.5 : 0,
  );
  const foreign = lexicon.organisation.test(text) || AT.test(text) ? 2 : endsInPlace(text) ? 1 : 0;
  return known - foreign - rest.length * 0.3 - Math.max(lowerCaseWords(text) - 2, 0) * 0.5 - doubt(text);
}

export function organisationScore(text: string, lexicon: Lexicon): number {
  const [first = ''] = text.split(', ');
  const known =
    AT.test(text) || lexicon.organisation.test(first) ? 2.5 : lexicon.organisation.test(text) ? 2 : 0;
  return known - 2 * titleLikeness(first, lexicon) - lowerCaseWords(text) * 0.3 - doubt(text);
}
