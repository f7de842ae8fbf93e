import { wordSet } from '../text/wordSet';
import { leadsOn } from './blocks';
import { announcedTopic, headingTopic } from './headings';
import { exactly } from './phrases';

const EMPHASISED_SPAN = /(\*\*?)([A-ZÆØÅ][^*]{1,100}[^* ])\1(?!\*):?/g;
const EMPHASISED_ROW = /^\*\*?[^* ][^*]+\*\*?:?$/;
const HEADING_UNDERLINE = / [-=]{3,}(?= |$)/g;
const BULLET_MARK = /^(?:\*|\\?[-–·]|[○◦■►▶➢➤✓✔✅\uf000-\uf8ff]\ufe0f?)$/;
const AMBIGUOUS_MARK = /^\\?[-–·]$/;
const CAPITALISED = /^[A-ZÆØÅ]/;
const NAME_WORD = /^[A-ZÆØÅ].*\w$/;
const LOWER_CASE = /^[a-zà-ÿ]/;
const COMPLETE_LEAD_IN = /^(?:What|Who|Hvad|Hvem) | (?:du|der|som|you|who)$/;
const JOINED_WORD = /[A-ZÆØÅ](?<=[a-zæøå]{2}([:.)]?).)[a-zæøå]+/g;
const SENTENCE_END = /[a-zà-ÿ]{4}[.!?]$/;
const CLAUSE_END = /[.!?:;]$/;

/** No line ends on one of these words. */
const CONNECTIVES = wordSet(`
  a an the and or of in on at to for with from by as our your than least over minimum
  en et og eller af i på til med fra hos om samt vores din dine end mindst & /`);
/** Words that are capitalised only at the start of a sentence or a list item. */
const LINE_OPENER = exactly(`
  you, your, you'(?:ll|re|ve), we, we'(?:ll|re), our, if, as, this, it, please, an, must, have, are, can,
  ability, able, experienced?, strong, excellent, exceptional, proven, demonstrated, good, solid, advanced,
  basic, previous, prior, knowledge, familiar~, proficien~, fluen~, understanding, willing~, minimum,
  bachelor'?s?, master's, du, din, dit, dine, vi, vores, det, der, hvis, som, hos, derudover, desuden, har,
  er, kan, vil, være, kunne, erfaring, kendskab, gode?, flydende, mindst`);
const YEAR_COUNT = /^\d[\d+–-]{0,4} (?:years|års)$/;
const MAX_HEADING_WORDS = 5;
const MAX_PARAGRAPH_WORDS = 100;
const MAX_LEAD_IN_WORDS = 12;

function isBreakAllowed(previous: string): boolean {
  return !previous.endsWith(',') && !CONNECTIVES.has(previous.toLowerCase());
}

/** Whether `phrase` is a section heading or the lead-in of a list, given the word before it and the two after it. */
function isHeading(phrase: string[], previous: string, [next = '', afterNext = '']: string[]): boolean {
  const text = phrase.join(' ');
  if (text.endsWith(':')) return announcedTopic(text) !== null;
  if (text.endsWith('.') || next === '&' || !isBreakAllowed(phrase.at(-1) ?? '')) return false;

  const precedesLine = !next || BULLET_MARK.test(next) || LINE_OPENER.test(next);
  if (phrase.length === 1) {
    // Beside other capitalised words, one word is part of a name: "Adobe Experience Manager", "Kontakt Bo Lund".
    const isInName = !precedesLine && (CAPITALISED.test(afterNext) || NAME_WORD.test(previous));
    return !isInName && headingTopic(text) !== null;
  }
  const isLeadIn = precedesLine ? leadsOn(text) : phrase.length > 2 && COMPLETE_LEAD_IN.test(text);
  if (isLeadIn) return announcedTopic(text) !== null;
  return phrase.length <= MAX_HEADING_WORDS && !text.includes(',') && headingTopic(text) !== null;
}

/** The end index of the longest heading, in sentence case or title case, that starts at `words[start]`. */
function findHeadingEnd(words: string[], start: number): number | null {
  const previous = words[start - 1] ?? '';
  if (!CAPITALISED.test(words[start] ?? '') || BULLET_MARK.test(previous) || !isBreakAllowed(previous))
    return null;
  let headingEnd: number | null = null;
  let isSentenceCase = true;
  let isTitleCase = true;
  for (let end = start + 1; end <= start + MAX_LEAD_IN_WORDS && (isSentenceCase || isTitleCase); end++) {
    const last = words[end - 1] ?? '';
    const next = words[end] ?? '';
    const precedesLowerCase = LOWER_CASE.test(next);
    const isBoundary = !precedesLowerCase || last.endsWith(':');
    if (isBoundary && isHeading(words.slice(start, end), previous, words.slice(end, end + 2)))
      headingEnd = end;
    if (!next || CLAUSE_END.test(last) || BULLET_MARK.test(next)) break;
    isSentenceCase &&= !CAPITALISED.test(next);
    isTitleCase &&= !precedesLowerCase || CONNECTIVES.has(next);
  }
  return headingEnd;
}

/** A dash or a middle dot is also punctuation, so it is a bullet only after a lead-in or in a list of its kind. */
function isBullet(word: string, line: string[]): boolean {
  if (!AMBIGUOUS_MARK.test(word)) return BULLET_MARK.test(word);
  const previous = line.at(-1) ?? '';
  return line[0] === word || CLAUSE_END.test(previous) || leadsOn(previous);
}

function startsLine(word: string, next: string, line: string[]): boolean {
  if (isBullet(word, line)) return true;
  const previous = line.at(-1) ?? '';
  if (line.length >= MAX_PARAGRAPH_WORDS && SENTENCE_END.test(previous)) return CAPITALISED.test(word);
  if (!/[\wæøå)]$/.test(previous) || !isBreakAllowed(previous)) return false;
  const isInName = NAME_WORD.test(previous) && CAPITALISED.test(next);
  const isOpener = LINE_OPENER.test(word) && word !== word.toUpperCase() && !isInName;
  return (isOpener || YEAR_COUNT.test(`${word} ${next}`)) && !leadsOn(previous);
}

function splitIntoLines(row: string): string[] {
  const words = row.trim().split(' ');
  const lines: string[][] = [];
  for (let index = 0; index < words.length; index++) {
    const word = words[index] ?? '';
    const line = lines.at(-1);
    if (line && LOWER_CASE.test(word)) {
      line.push(word);
      continue;
    }
    const headingEnd = findHeadingEnd(words, index);
    if (headingEnd) {
      lines.push(words.slice(index, headingEnd), []);
      index = headingEnd - 1;
    } else if (!line || startsLine(word, words[index + 1] ?? '', line)) lines.push([word]);
    else line.push(word);
  }
  return lines.filter((line) => line.length > 0).map((line) => line.join(' '));
}

/** The last item of a list runs on into the next paragraph, so it ends with its first sentence. */
const LAST_ITEM_END = /^([•*·–-] .{10,300}?[a-zæøå)]{4}[.!?]) (?=[A-ZÆØÅ].*$(?!\n[•*·–-] ))/gm;

/** Separates "RequirementsYou have" and "Skills:Welding", but not a name such as "PowerPoint". */
function separateJoinedWords(text: string): string {
  return text.replace(JOINED_WORD, (word, punctuation: string) =>
    punctuation || LINE_OPENER.test(word) ? ` ${word}` : word,
  );
}

export function isolateMarkdownHeadings(row: string): string {
  return row
    .replace(HEADING_UNDERLINE, '\n')
    .replace(EMPHASISED_SPAN, (span, _marks, text: string) => (announcedTopic(text) ? `\n${span}\n` : span));
}

/** Restores the line breaks around the headings and list items of an ad that has lost them all. */
export function restoreFlatText(text: string): string {
  return separateJoinedWords(text)
    .split('\n')
    .flatMap((row) => (EMPHASISED_ROW.test(row) ? row : splitIntoLines(row)))
    .join('\n')
    .replace(LAST_ITEM_END, '$1\n');
}
