import { sortBy } from 'es-toolkit';
import type { LetterContent, Line } from '../../types/content';
import { LIMITS } from '../../types/limits';
import { countWords, endsSentence, splitSentences, tidy } from '../text/sentences';
import type { Edit } from './lists';

const MOST_WORDS_IN_COURTESY = 8;
/** The close and the name under it. */
const CLOSING_ROWS = 2;

export function letterWordCount({ headline, body }: Pick<LetterContent, 'headline' | 'body'>): number {
  return countWords(`${headline} ${body}`);
}

function typedLine(text: string): Line {
  return { id: 'typed', text, sourceIds: [], origin: 'user' };
}

/** A written line counts only as a whole sentence: a word put before or after it could turn its meaning. */
function traceRow(row: string, written: readonly Line[]): Line[] {
  const traced: Line[] = [];
  let rest = row;
  while (rest !== '') {
    const whole = written.find(
      ({ text }) => rest === text || (endsSentence(text) && rest.startsWith(`${text} `)),
    );
    const text = whole?.text ?? splitSentences(rest)[0] ?? rest;
    traced.push(whole ?? written.find((line) => line.text === text) ?? typedLine(text));
    rest = rest.slice(Math.max(rest.indexOf(text), 0) + text.length).trimStart();
  }
  return traced;
}

/**
 * The headline and the sentences as they now read. Only one that still stands as it was written keeps its
 * sources; any other is the user's. The greeting, the close and the name claim nothing and are not listed.
 */
export function letterLines({ headline, body, lines }: LetterContent): Line[] {
  const longestFirst = sortBy(lines, [({ text }) => -text.length]);
  const rows = body.split('\n').map(tidy).filter(Boolean);
  const isCourtesy = (row: string, index: number): boolean =>
    (index === 0 || index >= rows.length - CLOSING_ROWS) &&
    !endsSentence(row) &&
    countWords(row) <= MOST_WORDS_IN_COURTESY;
  return [
    ...lines.filter(({ text }) => text === headline.trim()).slice(0, 1),
    ...rows.flatMap((row, index) => (isCourtesy(row, index) ? [] : traceRow(row, longestFirst))),
  ];
}

/** Swaps one sentence of the body for another line, which then counts as written. Swapping back undoes it. */
export function swapSentence(from: Line, to: Line): Edit<LetterContent> {
  return (letter) => {
    const body = letter.body.replace(from.text, () => to.text);
    if (body === letter.body || body.length > LIMITS.letterBody) return letter;
    const isKnown = letter.lines.some(({ text }) => text === to.text);
    return { ...letter, body, lines: isKnown ? letter.lines : [...letter.lines, to] };
  };
}
