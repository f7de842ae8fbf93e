import { partition } from 'es-toolkit';

const LETTER = 'a-zà-öø-ÿ';

/** `\b` knows no æ, ø or å. */
export const WORD_START = `(?<![${LETTER}\\d])`;
export const WORD_END = `(?![${LETTER}\\d])`;

/** A pattern for a comma-separated list of phrases, in which `~` stands for the rest of a word: `~erfaring~`. */
export function anyOf(list: string): string {
  const [compounds, phrases] = partition(list.trim().split(/,\s+/), (phrase) => phrase.startsWith('~'));
  // With one shared `~`, the engine backtracks through a word once instead of once per phrase.
  if (compounds.length > 0) phrases.unshift(`~(?:${compounds.map((phrase) => phrase.slice(1)).join('|')})`);
  return `(?:${phrases.join('|').replaceAll('~', `[${LETTER}]{0,30}`).replaceAll("'", "['’]")})`;
}

export function containing(list: string): RegExp {
  return new RegExp(`${WORD_START}${anyOf(list)}${WORD_END}`, 'i');
}

export function startingWith(list: string): RegExp {
  return new RegExp(`^${anyOf(list)}${WORD_END}`, 'i');
}

/** The whole text is one of the phrases, but for closing punctuation. */
export function exactly(list: string): RegExp {
  return new RegExp(`^${anyOf(list)}[\\s:?!.…]*$`, 'i');
}

/** Where the last match ends, or -1. Of two cues in a sentence, the later one says what follows. */
export function endOfLast(pattern: RegExp, text: string): number {
  let end = 0;
  for (let match; (match = pattern.exec(text.slice(end)));) end += match.index + match[0].length;
  return end || -1;
}

export function isShouted(text: string): boolean {
  return text === text.toUpperCase() && /\p{L}{4}/u.test(text);
}

export function countWords(text: string): number {
  let count = 1;
  for (let index = text.indexOf(' '); index >= 0; index = text.indexOf(' ', index + 1)) count++;
  return count;
}
