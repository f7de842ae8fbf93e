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

function endsSentence(before: string, word: string, next: string): boolean {
  if (!SENTENCE_END.test(word)) return false;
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
    if (next !== undefined && !endsSentence(before, word, next)) return;
    sentences.push(words.slice(start, index + 1).join(' '));
    start = index + 1;
  });
  return sentences;
}

/** The sentences of a Danish or English text, without bullet marks. A line break always ends one. */
export function splitSentences(text: string): string[] {
  return text.split(LINE_BREAK).flatMap(splitLine).filter(Boolean);
}
