import { trim } from 'es-toolkit';

export function wordsOf(text: string): string[] {
  return text.split(' ').filter(hasContent);
}

export function hasContent(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}

export function isCapitals(text: string): boolean {
  return /\p{Lu}/u.test(text) && !/\p{Ll}/u.test(text);
}

const EDGE_MARKS = [...' ,;:|/•·–—-_=~'];

/** Without the separators left at its ends when something was cut out. */
export function trimMarks(text: string): string {
  return trim(text.replace(/[([] ?[)\]]/g, ''), EDGE_MARKS);
}

/** What two spellings of one thing share: letters and digits, and the marks that tell C, C# and C++ apart. */
export function fold(text: string): string {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}#+]/gu, '');
}

/** A test for any of the words, given as patterns, standing whole. `\b` would not do: it knows no æ, ø or å. */
export function anyWord(patterns: string, flags: string = 'iu'): RegExp {
  return new RegExp(`(?<![\\p{L}\\p{N}])(?:${alternatives(patterns)})(?![\\p{L}\\p{N}])`, flags);
}

/** Joins a list that is separated by white space into a pattern. An underscore stands for a space. */
export function alternatives(patterns: string): string {
  return patterns.trim().split(/\s+/).join('|').replaceAll('_', ' ');
}
