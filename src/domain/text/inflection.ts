import type { Language } from '../../types/common';
import { remember } from './remember';

interface Ending {
  ending: string;
  replacements: string[];
}

/** `ending>replacement,replacement`, grouped by last letter. The shortest change is tried first. */
function endings(rules: string): Map<string, Ending[]> {
  const byLastLetter = new Map<string, Ending[]>();
  for (const rule of rules.trim().split(/\s+/)) {
    const [ending = '', replacements = ''] = rule.split('>');
    const group = byLastLetter.get(ending.slice(-1)) ?? [];
    byLastLetter.set(ending.slice(-1), [...group, { ending, replacements: replacements.split(',') }]);
  }
  return byLastLetter;
}

// A stemmer would make one word of "account" and "accountant", or of "leder" and "led". Candidates that
// are looked up in the vocabulary keep them apart.
const ENDINGS = {
  da: endings(`s e er>e, en>e, et>e, t>,e te>e ede>e es>e, ne ene>e, erne>e, ende>e ens>e, ets>e, ers>e,
    ernes>er,e, enes ere>,e eret>,e erede>,e ing>e ning>e ering>,e else>e ation>ere hed
    ingen>ing,e inger>ing,e ingerne>ing,e ings>e ningen>e ninger>e nings>e elsen>e elser>e elses>e
    ationen>ere ationer>ere ations>ere heden heds este isk>,i js`),
  en: endings(`s es ies>y ed>e, ied>y ing>e, ings>e, er>e, ers>e, or>e, ors>e, est ly ally ily>y ment ments
    ion>e, ions>e, ation>e, ations>e, al>e, ance>e, ive>e, ic>y,e ical>y ful js`),
};

const SHORTEST_BASE = 3;
const SHORTEST_STEM = 4;
const MAX_CACHED_CHARACTERS = 100_000;
const DOUBLED = /([^aeiouyæøå])\1$/;
const AMERICAN_IZE = /iz(?=e|ing|ation)/;

function deriveBaseForms(written: string, language: Language): string[] {
  const word = language === 'en' && written.length > 6 ? written.replace(AMERICAN_IZE, 'is') : written;
  const forms = [word];
  ENDINGS[language].get(word.slice(-1))?.forEach(({ ending, replacements }) => {
    if (word.length - ending.length < SHORTEST_BASE || !word.endsWith(ending)) return;
    const base = word.slice(0, -ending.length);
    replacements.forEach((replacement) => forms.push(base + replacement));
    if (DOUBLED.test(base)) forms.push(base.slice(0, -1));
    // "bygning" and "bestilte" come from "bygge" and "bestille".
    else if (language === 'da' && /^(ning|t)/.test(ending)) forms.push(`${base}${base.slice(-1)}e`);
  });
  return forms;
}

const CACHED_BASE_FORMS = {
  da: remember((word) => deriveBaseForms(word, 'da'), MAX_CACHED_CHARACTERS),
  en: remember((word) => deriveBaseForms(word, 'en'), MAX_CACHED_CHARACTERS),
};

/** The word, then the dictionary forms that it could be an inflection of, likeliest first. */
export function baseForms(word: string, language: Language): readonly string[] {
  return CACHED_BASE_FORMS[language](word);
}

/** A form without what spelling and inflection vary: Århus and Aarhus, "tavle" and "tavl". */
export function stemOf(form: string): string {
  const bare = form.length > SHORTEST_STEM && form.endsWith('e') ? form.slice(0, -1) : form;
  return bare.includes('å') ? bare.replace(/å/g, 'aa') : bare;
}

/** What a word outside the vocabulary is compared by. */
export function stemsOf(forms: readonly string[]): string[] {
  return [...new Set(forms.filter((form, index) => index === 0 || form.length >= SHORTEST_STEM).map(stemOf))];
}
