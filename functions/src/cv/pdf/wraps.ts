import { EMAIL } from '../../../../src/domain/cvImport/text/addresses';
import { headingKind } from '../../../../src/domain/cvImport/text/headings';
import { findBareLabel } from '../../../../src/domain/cvImport/text/labels';
import { findPeriod, isPeriod } from '../../../../src/domain/cvImport/text/periods';
import { DEGREE, LEGAL_FORM, ORGANISATION, TITLE } from '../../../../src/domain/cvImport/text/vocabulary';
import { wordsOf } from '../../../../src/domain/cvImport/text/words';
import { monthNumber } from '../../../../src/domain/dates/months';
import { styleOf, type Span } from './spans';

/** A span with the lines that it wraps onto. */
export interface Paragraph {
  first: Span;
  last: Span;
  runs: string[];
  /** How far right its lines could have run. */
  edge: number;
  /** The distance between its style's closest baselines, as a share of the font size. */
  leading: number;
  /** Set in another style than the running text. */
  standsOut: boolean;
  /** One of several narrow cells beside a period, where even a name of two words wraps. */
  inTable: boolean;
  isBesidePeriod: boolean;
}

const LEADS_ON =
  'a|an|and|as|at|by|for|from|in|of|on|or|the|to|with|af|eller|en|et|fra|hos|i|med|og|på|som|til|ved';
const UNFINISHED = new RegExp(
  `(?:[,&]| /|, (?!19|20)\\d{4}|\\p{L}(?:-| [|–-])|\\([^()]{1,80}| (?:${LEADS_ON}))$`,
  'u',
);
const STARTS_SMALL = /^(?:\p{Ll}(?!\p{Lu})|[(&])/u;
const ADDRESS = /@|:\/\/|www\.|\.com\//;
const LABELLED = /^[^:]{1,30}: /;
/** In characters. A line this long is running text, even where a wider one stands in its column. */
const LONG_LINE = 50;
const MIN_WORDS_IN_PROSE = 5;
const NAME_SEPARATOR = /, | (?:[·|•/–-]|at|hos|ved) /;
const MAX_WORDS_IN_NAME_ENDING = 3;
/** Completes a period whose last year is on a line that has not been read yet. */
const PLACEHOLDER_YEAR = 2000;
/** Browsers round each baseline to a pixel. */
const LEADING_TOLERANCE = 0.1;

/** Whether the next line's first word would not have fitted on the paragraph's last. */
function isFull({ last, edge }: Paragraph, next: Span): boolean {
  const firstWord = next.text.split(/[ -]/)[0] ?? '';
  const wordWidth = ((next.right - next.left) * (firstWord.length + 1)) / next.text.length;
  return last.right + wordWidth * 1.2 + next.size * 0.5 > edge;
}

/** An e-mail or web address that a narrow column broke in two. */
export function continuesAddress(above: Paragraph, next: Span): boolean {
  const ending = above.last.text.split(' ').at(-1) ?? '';
  const isOneWord = /^[\p{Ll}\d.]\S*(?: \(|$)/u.test(next.text);
  if (!isOneWord || !ADDRESS.test(ending) || ADDRESS.test(next.text)) return false;
  if (!ending.includes('@')) return /[-/]$/.test(ending) && !next.text.includes('.') && isFull(above, next);
  return !EMAIL.test(ending) || /^\.?[a-z]{1,2}$/.test(next.text);
}

function isDirectlyBelow(above: Span, below: Span): boolean {
  return styleOf(above) === styleOf(below) && above.left < below.right && above.right > below.left;
}

export function continuesHeading({ last }: Paragraph, next: Span): boolean {
  if (!isDirectlyBelow(last, next) || last.bullet || !/\p{L}/u.test(last.text)) return false;
  const isJoinedByAnd = /(?:&| and| og)$/i.test(last.text) || /^(?:&|and|og) /i.test(next.text);
  return (
    (isJoinedByAnd || !headingKind(last.text) || /^work$/i.test(last.text)) &&
    !!headingKind(`${last.text} ${next.text}`)
  );
}

/** A form's label, such as "Name and address of employer", that wraps in its narrow column. */
export function continuesLabel({ last, runs }: Paragraph, next: Span): boolean {
  return (
    isDirectlyBelow(last, next) && STARTS_SMALL.test(next.text) && !!findBareLabel(`${runs[0]} ${next.text}`)
  );
}

function endsInMonth(text: string): boolean {
  return monthNumber(text.split(/[ –—-]/).at(-1) ?? '') !== null;
}

/** A period that wraps at the name of a month, as in "april 2011 -", "december", "2017". */
export function continuesAtMonth({ last, runs }: Paragraph, next: Span): boolean {
  if (!isDirectlyBelow(last, next)) return false;
  const [text = ''] = runs;
  if (!endsInMonth(next.text)) return endsInMonth(last.text) && isPeriod(`${text} ${next.text}`);
  const isIncomplete = endsInMonth(last.text) || /[–—-]$/.test(last.text);
  return isIncomplete && isPeriod(`${text} ${next.text} ${PLACEHOLDER_YEAR}`);
}

function cannotContinue({ last }: Paragraph, next: Span): boolean {
  if (next.bullet || Math.abs(next.size - last.size) > 0.6) return true;
  const period = findPeriod(next.text);
  const opensWithPeriod = !!period?.isRange && !period.before;
  return (
    opensWithPeriod ||
    isPeriod(last.text) ||
    !!headingKind(last.text) ||
    EMAIL.test(`${last.text} ${next.text}`)
  );
}

/** A title on one line and an organisation on the other are two fields. */
function areTwoNames(one: string, other: string): boolean {
  const isTitle = (text: string): boolean => TITLE.test(text) || DEGREE.test(text);
  return (isTitle(one) && ORGANISATION.test(other)) || (ORGANISATION.test(one) && isTitle(other));
}

/** Whether `nextLine` is the rest of the organisation in a heading such as "Title | Organisation". */
function completesOrganisation(line: string, nextLine: string): boolean {
  const [period, nextPeriod] = [findPeriod(line), findPeriod(nextLine)];
  if (period && (period.before || nextPeriod)) return false;
  const hasTitle = (text: string): boolean => TITLE.test(text) || DEGREE.test(text);
  const [title = '', ...others] = (period?.after ?? line).split(NAME_SEPARATOR);
  const endingWordCount = wordsOf(nextPeriod?.before ?? nextLine).length;
  const isEnding = endingWordCount > 0 && endingWordCount <= MAX_WORDS_IN_NAME_ENDING && !hasTitle(nextLine);
  return isEnding && hasTitle(title) && others.length > 0 && !others.some(hasTitle) && !/[.:]$/.test(line);
}

/** A full line and then a capital letter: only the spacing and the words can tell. */
function continuesWithCapital({ last, leading, standsOut, inTable }: Paragraph, next: Span): boolean {
  const isTight = (next.y - last.y) / next.size < leading + LEADING_TOLERANCE;
  if (isTight && !next.text.includes(':') && completesOrganisation(last.text, next.text)) return true;
  const isFinished = /[.!?:]$| [·|•] /.test(last.text) || LABELLED.test(next.text);
  if (!isTight || isFinished || [last, next].some(({ text }) => findPeriod(text)?.isRange)) return false;
  const [words = 0, nextWords = 0] = [last, next].map(({ text }) => wordsOf(text).length);
  if (inTable) return !areTwoNames(last.text, next.text);
  if (words > 1 && nextWords === 1 && ORGANISATION.test(next.text))
    return !ORGANISATION.test(last.text) && !DEGREE.test(last.text);
  if (last.text.length <= LONG_LINE && areTwoNames(last.text, next.text)) return false;
  const isName =
    standsOut && [TITLE, DEGREE, ORGANISATION].some((kind) => kind.test(`${last.text} ${next.text}`));
  return words >= (isName ? 2 : MIN_WORDS_IN_PROSE);
}

export function continuesText(above: Paragraph, next: Span): boolean {
  if (cannotContinue(above, next)) return false;
  const { first, last } = above;
  if (LEGAL_FORM.test(next.text)) return true;
  const startsSmall = STARTS_SMALL.test(next.text);
  const isUnfinished = UNFINISHED.test(last.text);
  const sameFont = next.font === last.lastFont;
  const hangs = Math.abs(next.left - first.textLeft) < next.size * 0.6;
  if (first.bullet && hangs && next.left > first.left + 1) {
    return startsSmall || isUnfinished || (sameFont && isFull(above, next));
  }
  if (isUnfinished && (sameFont || !last.text.endsWith(','))) return hangs || isFull(above, next);
  if (ADDRESS.test(next.text.split(' ')[0] ?? '')) return false;
  if (startsSmall)
    return (
      (hangs && last.text.length > LONG_LINE) ||
      (isFull(above, next) && (above.inTable || last.text.includes(' ')))
    );
  const isLastWord = /^\S+\.$/.test(next.text) && last.text.length > LONG_LINE && !last.text.endsWith('.');
  const isAligned = hangs || Math.abs(next.left - first.left) < 1;
  return sameFont && isAligned && (isLastWord || (isFull(above, next) && continuesWithCapital(above, next)));
}
