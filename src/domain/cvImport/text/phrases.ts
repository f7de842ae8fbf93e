import { splitSentences } from '../../text/sentences';
import { findPeriod, type FoundPeriod } from './periods';
import { DEGREE, LEGAL_FORM, ORGANISATION, TITLE } from './vocabulary';
import { hasContent, trimMarks, wordsOf } from './words';

const SEPARATOR = / ?[|•·—] ?| (?:[–-]{1,2}|\/\/) |; /;
const DOTTED_ABBREVIATION = /^(?:\p{L}\.){2,}$/u;
const UNDOTTED_LEGAL_FORM = /\/s|aps/i;
const RUNS_IN = /^(?:fra|from|siden|since) /i;
const MAX_HEADING_LENGTH = 260;
const MAX_PHRASE_WORDS = 8;
const MAX_NAME_WORDS = 14;

export function endsSentence(text: string): boolean {
  const last = text.slice(text.lastIndexOf(' ') + 1);
  if (!/[.!]$/.test(last) || DOTTED_ABBREVIATION.test(last) || DEGREE.test(last)) return false;
  return !LEGAL_FORM.test(last) || UNDOTTED_LEGAL_FORM.test(last);
}

function opensWithName(text: string): boolean {
  const opening = wordsOf(text).slice(0, 4).join(' ');
  return [TITLE, DEGREE, ORGANISATION].some((words) => words.test(opening));
}

/** Running text, as against the short phrases that an entry's heading is made of. */
export function isProse(text: string): boolean {
  if (text.length > MAX_HEADING_LENGTH) return true;
  const phrases = text.split(SEPARATOR).flatMap((part) => part.split(/, | \(| (?:at|hos|ved) /i));
  const longest = Math.max(...phrases.map((phrase) => wordsOf(phrase).length));
  if (longest <= 3) return false;
  if (!opensWithName(text)) return endsSentence(text) || longest > MAX_PHRASE_WORDS;
  return longest > (endsSentence(text) ? Math.min(phrases.length * 2 + 1, MAX_PHRASE_WORDS) : MAX_NAME_WORDS);
}

/** A heading and any sentences that run on after it. "M. Sc. Physics" and "Netto, Ry. Butikschef" stay whole. */
export function splitRunOn(text: string): string[] {
  const sentences = splitSentences(text);
  const [first = '', second = ''] = sentences;
  const runsOn = first.includes(', ') && wordsOf(second).length >= 3 && !opensWithName(second);
  return runsOn || isProse(text) || (endsSentence(text) && wordsOf(text).length > 3) ? sentences : [text];
}

export function isTitle(text: string): boolean {
  const words = wordsOf(text.split(', ')[0] ?? '');
  return (
    !text.includes(':') && !isProse(text) && (TITLE.test(words.at(-1) ?? '') || DEGREE.test(words[0] ?? ''))
  );
}

/** The period that dates a heading. One inside a sentence, as in "Won the 2021 award", dates nothing. */
export function datingPeriod(text: string): FoundPeriod | null {
  const period = findPeriod(text);
  if (!period?.before) return period;
  if (isProse(period.before)) return null;
  if (period.isRange) return RUNS_IN.test(period.written) && !opensWithName(period.before) ? null : period;
  const isSetOff = /^ ?[,|/(•·–—-]/.test(text.slice(period.before.length));
  return isSetOff || (!period.after && opensWithName(period.before)) ? period : null;
}

/** Cuts a text at its separators, and where one of its `runs` of type meets the next. */
export function fieldsOf(text: string, runs: string[]): string[] {
  const cut = runs.slice(1).reduce((marked, run, index) => {
    const seam = `${runs[index]?.split(' ').at(-1)} ${run.split(' ')[0]}`;
    return marked.replace(seam, () => seam.replace(' ', ' | '));
  }, text);
  return cut
    .split(SEPARATOR)
    .map((field) => trimMarks(field).replace(/^\(([^()]+)\)$/, '$1'))
    .filter(hasContent);
}
