import { wordSet } from './wordSet';

export interface Word {
  text: string;
  /** Lower case, without inner dots or an ending after an apostrophe: "PLC'er" is "plc", "Ph.D" is "phd". */
  lower: string;
  start: number;
  end: number;
  /** The spaces and punctuation in front of it. */
  gap: string;
  opensSentence: boolean;
}

const LETTER = 'A-Za-zÀ-ÖØ-öø-ɏ\\u0300-\\u052F\\u1E00-\\u1EFF';
const RUN = `[${LETTER}\\d²³]+`;
// Keeps Node.js, B.Sc, P&L, 3.400 and 0,5 whole.
const JOINT = `(?:\\.(?=[a-zæøå]|NET|Sc|Eng|[A-Z](?![${LETTER} ]))|&)`;
const FIGURE = '\\d+(?:[.,:]\\d+)+';
const WORD = new RegExp(
  `${FIGURE}[${LETTER}]*|\\.NET|[Cc]and(?=\\.)|${RUN}(?:${JOINT}${RUN})*(?:\\+\\+|#)?(?:['’][a-z]{1,4}(?![${LETTER}]))?`,
  'g',
);
const LOOK_ALIKES: Record<string, string> = {
  '\u0430': 'a',
  '\u0435': 'e',
  '\u043e': 'o',
  '\u0440': 'p',
  '\u0441': 'c',
  '\u0443': 'y',
  '\u0445': 'x',
  '\u0456': 'i',
};
const PLAIN = /^[a-zæøå]*$/;

/** Abbreviations that lead on to more, so that a capital after them starts no sentence. */
const LEADING_ABBREVIATIONS = wordSet(`bl.a f.eks fx eks ca evt inkl ekskl jf pga ifm ift iht mht vedr dvs hhv
  pr nr tlf kl att afd adm aut exam stud cand mag merc scient jur polit polyt psych soc pæd aud oecon
  hr fru frk skt sct gl ndr sdr kgl e.g i.e eg ie approx incl excl vs mr mrs ms dr prof st tel ref dept`);
const FULL_STOP = /[.!?]\S?\s/;

/** Whether a word is an abbreviation whose dot ends no sentence. */
export function leadsOn(word: string): boolean {
  return word !== word.toUpperCase() && LEADING_ABBREVIATIONS.has(word.toLowerCase());
}

function opensSentence(text: string, gap: string, before: Word | undefined): boolean {
  if (!before || gap.includes('\n')) return true;
  return gap !== ' ' && FULL_STOP.test(gap) && isCapitalised(text) && !leadsOn(before.text);
}

/** Some ads swap letters for Cyrillic ones that look the same. */
function inLatin(word: string): string {
  return /[a-z]/.test(word)
    ? word.replace(/[\u0430-\u0456]/g, (letter) => LOOK_ALIKES[letter] ?? letter)
    : word;
}

function normalise(text: string): string {
  const lower = text.toLowerCase();
  if (PLAIN.test(lower) || lower === '.net') return lower;
  if (/n['’]t$/.test(lower)) return 'not';
  if (/^i['’]/.test(lower)) return lower.replace('’', "'");
  const bare = lower.normalize('NFC').replace(/['’].*/, '');
  return /^\d/.test(bare) ? bare : inLatin(bare.replace(/\./g, '').replace(/é/g, 'e'));
}

export function readWords(text: string): Word[] {
  const words: Word[] = [];
  let end = 0;
  WORD.lastIndex = 0;
  for (let found = WORD.exec(text); found; found = WORD.exec(text)) {
    const gap = text.slice(end, found.index);
    end = WORD.lastIndex;
    words.push({
      text: found[0],
      lower: normalise(found[0]),
      start: found.index,
      end,
      gap,
      opensSentence: opensSentence(found[0], gap, words[words.length - 1]),
    });
  }
  return words;
}

export function isCapitalised(word: string): boolean {
  const first = word.charAt(0);
  return first !== first.toLowerCase();
}
