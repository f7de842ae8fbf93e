import type { Language } from '../../types/common';
import { detectLanguage } from './language';
import { isWordOf } from './meaning';
import { remember } from './remember';
import { readTerms, type Term } from './terms';
import { wordingOf } from './wording';
import { readWords } from './words';

export interface Passage {
  text: string;
  language: Language;
  terms: Term[];
  wording: ReadonlySet<string>;
}

/** Room for the longest ad and a long profile, which are read again for each line that is checked. */
const REMEMBERED_CHARACTERS = 150_000;

/** A title or a skill has no function words to go by, so the vocabulary decides. */
export function likelyLanguage(text: string, fallback: Language): Language {
  const detected = detectLanguage(text);
  if (detected) return detected;
  const other = fallback === 'da' ? 'en' : 'da';
  const words = readWords(text);
  const count = (language: Language): number => words.filter(({ lower }) => isWordOf(lower, language)).length;
  const inOther = count(other);
  return inOther > 0 && inOther > count(fallback) ? other : fallback;
}

function reader(fallback: Language): (text: string) => Passage {
  return remember((text) => {
    const language = likelyLanguage(text, fallback);
    const terms = readTerms(text, language);
    return { text, language, terms, wording: wordingOf(terms) };
  }, REMEMBERED_CHARACTERS);
}

const READERS = { da: reader('da'), en: reader('en') };

export function readPassage(text: string, fallback: Language): Passage {
  return READERS[fallback](text);
}
