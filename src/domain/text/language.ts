import type { Language } from '../../types/common';
import { wordSet } from './wordSet';

// Function words that belong to one language only: "for", "at", "I" and "men" belong to both.
const DANISH = wordSet(`og af til med på en et er har jeg du vi det den der som ikke fra om hos kan skal vil
  være været var blev bliver din dit dine vores jeres min mit mig dig sig os eller også samt ved efter hvor
  når både gerne meget inden mellem gennem hver år års erfaring ansvar kendskab arbejde dansk engelsk`);
const ENGLISH = wordSet(`the and of to with in a an is are you your we our will be been was were as by from
  on that this it's or not my who which their they has into across also both each year years experience
  knowledge skills work working responsible danish english`);

const WORD = /[a-zæøå']+/gi;
const LOWER_CASE_DANISH = /^(?=.*[æøå])[a-zæøå]+$/;

/** Danish or English, or null where the text is too short or too mixed to tell. */
export function detectLanguage(text: string): Language | null {
  // Unless all of it is in capitals, "MIG" and "ER" are acronyms.
  const isShouted = text === text.toUpperCase();
  let lead = 0;
  for (const word of text.normalize('NFC').match(WORD) ?? []) {
    const lower = word.toLowerCase();
    // A capitalised word with æ, ø or å may be a Danish name in an English text, and "A" may be from "A/S".
    if (!isShouted && word.length > 1 && word === word.toUpperCase()) continue;
    if (DANISH.has(lower) || word === 'i' || LOWER_CASE_DANISH.test(word)) lead += 1;
    else if (ENGLISH.has(lower) && word !== 'A') lead -= 1;
  }
  if (lead === 0) return null;
  return lead > 0 ? 'da' : 'en';
}
