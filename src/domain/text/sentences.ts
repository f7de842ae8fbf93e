import { chunk } from 'es-toolkit';
import { monthNumber } from '../dates/months';
import { isCapitalised, leadsOn } from './words';
import { wordSet } from './wordSet';

/** Abbreviations that may end a sentence, but not in front of a figure. */
const BEFORE_FIGURE = wordSet('min max maks kr no mio mia');

const BULLET = /^(?:[•·▪◦●○■□►▶➢➤✓✔→]+\s*|[-–—*+]\s+|\d{1,2}\)\s+|\d{1,2}\.\s+(?=[A-ZÆØÅ]))/;
const LINE_BREAK = /[\n\r\u2028\u2029]|\s(?=[•▪●■►➢➤✓✔])/;
const SENTENCE_END = /[.!?…]["'”’»)\]]{0,2}$/;
const OPENERS = /^["'“‘„«»([]+/;
const INITIALS = /^(?:[A-ZÆØÅ]\.){2,3}$/;
const ONE_INITIAL = /^[A-ZÆØÅ]\.$/;
const MOST_WORDS_IN_PIECE = 80;

export function tidy(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

export function saysSomething(text: string): boolean {
  // The ASCII test avoids compiling the Unicode letter class for almost every text.
  return /[a-z\d]/.test(text) || /\p{L}/u.test(text);
}

export function countWords(text: string): number {
  return text.match(/\S+/g)?.length ?? 0;
}

export function endsSentence(text: string): boolean {
  return SENTENCE_END.test(text);
}

export function asSentence(text: string): string {
  return endsSentence(text) ? text : `${text.replace(/[,;:]$/, '')}.`;
}

function isLastWord(before: string, word: string, next: string): boolean {
  if (!endsSentence(word)) return false;
  const following = next.replace(OPENERS, '');
  const figureFollows = /^\d/.test(following);
  if (!figureFollows && !isCapitalised(following)) return false;
  if (!word.endsWith('.')) return true;

  const written = word.replace(OPENERS, '').slice(0, -1);
  const bare = written.toLowerCase();
  if (leadsOn(written)) return false;
  if (INITIALS.test(word) || (ONE_INITIAL.test(word) && isCapitalised(before))) return false;
  if (figureFollows) return !BEFORE_FIGURE.has(bare) && monthNumber(bare) === null;
  return !(/^\d{1,2}$/.test(bare) && monthNumber(following.replace(/[,.;:)]$/, '')) !== null);
}

function splitLine(line: string): string[] {
  const words = line.trim().replace(BULLET, '').split(/\s+/);
  const sentences: string[] = [];
  let start = 0;
  words.forEach((word, index) => {
    const next = words[index + 1];
    const before = index - 1 > start ? (words[index - 1] ?? '') : '';
    if (next !== undefined && !isLastWord(before, word, next)) return;
    sentences.push(words.slice(start, index + 1).join(' '));
    start = index + 1;
  });
  return sentences;
}

/** The sentences of a Danish or English text, without bullet marks. A line break always ends one. */
export function splitSentences(text: string): string[] {
  return text.split(LINE_BREAK).flatMap(splitLine).filter(Boolean);
}

/** Sentences, with a text that runs on without full stops cut into pieces. */
export function shortSentences(text: string): string[] {
  return splitSentences(text)
    .flatMap((sentence) => chunk(tidy(sentence).split(' '), MOST_WORDS_IN_PIECE))
    .map((words) => words.join(' '))
    .filter(saysSomething);
}
