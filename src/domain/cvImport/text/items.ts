import { capitalize, partition } from 'es-toolkit';
import { ITEM_KINDS, type ItemFields, type ItemKind } from '../../../types/profile';
import { splitSentences } from '../../text/sentences';
import { findWebAddress, linkItem } from './addresses';
import type { Found } from './found';
import { headingKind } from './headings';
import { addDetail, item, LABELLED, LAST_IN_LIST, LIST_SEPARATOR } from './itemParts';
import { isAboutLanguage, isLanguageName, LANGUAGE_GRID, languagesIn } from './languages';
import { textOf, type Line } from './line';
import { readTitled } from './titledItems';
import { LANGUAGE_NAME } from './vocabulary';
import { alternatives, anyWord, hasContent, trimMarks, wordsOf } from './words';

const DETAIL = /^(.+?)(?: \(([^()]+)\)$|(?::| [–—-]) (.+)$)/;
const LEVEL = new RegExp(
  `^(?:${alternatives(`expert advanced intermediate beginner basic proficient experienced novice daily ekspert superbruger øvet
  erfaren rutineret begynder grundlæggende daglig\\p{L}* \\d+\\+?_(?:years?|år)`)})(?!\\p{L})`,
  'iu',
);
const SPEAKS = /(?:^| )(?:jeg|vi|i (?:am|have|like|love|enjoy)) (?![^(]*\))/i;
const MAX_LISTED_WORDS = 6;
const LICENCE_CATEGORY = anyWord('[A-D][12]?E? AM [Jj]a [Yy]es', 'u');
const DRIVING_LICENCE = /^(?:kørekort|driv(?:ing|er['’]?s) licen[cs]e)/i;

function withDetail(kind: ItemKind, text: string): ItemFields {
  const [, label = text, bracketed, trailing] = DETAIL.exec(text) ?? [];
  return item(kind === 'skill' && isLanguageName(label) ? 'language' : kind, label, bracketed ?? trailing);
}

/** "Excel, SAP og Navision" is three things, while a sentence with commas is one. */
function listed(kind: ItemKind, text: string): ItemFields[] {
  return splitSentences(text).flatMap((sentence) => {
    // One slash joins a pair, as in "UX / UI". More make a list.
    const isSlashed = !/[,(]/.test(sentence) && sentence.split(' / ').length > 2;
    const parts = sentence
      .replace(/\.$/, '')
      .split(isSlashed ? ' / ' : LIST_SEPARATOR)
      .filter(hasContent);
    if (
      SPEAKS.test(sentence) ||
      parts.some((part) => wordsOf(part.replace(/\(.*/, '')).length > MAX_LISTED_WORDS)
    )
      return [withDetail(kind, sentence)];
    const last =
      parts.length > 1 && sentence.includes(', ') && !/[|•·]/.test(sentence) ? parts.pop() : undefined;
    const ending = last?.includes('(') ? [last] : ` ${last ?? ''}`.split(LAST_IN_LIST);
    return [...parts, ...ending].filter(hasContent).map((part) => withDetail(kind, part.trim()));
  });
}

/** Items that a label announces, as in "Sprog: dansk og engelsk". */
export function readLabelledItems(text: string): ItemFields[] {
  const [, label = '', value = ''] = LABELLED.exec(text) ?? [];
  const kind = ITEM_KINDS.find((candidate) => candidate === headingKind(label));
  if (DRIVING_LICENCE.test(label)) return [item('certificate', label, value)];
  if (kind === 'language') return LANGUAGE_NAME.test(value) ? languagesIn(value) : listed('skill', value);
  return kind && kind !== 'link' ? listed(kind, value) : [];
}

/** In a table, a first cell that is set differently or followed by a list is the label of the rest. */
function phrasesOf({ cells }: Line): string[] {
  const [first, second] = cells;
  const whole = textOf({ cells, gap: 0 });
  if (LANGUAGE_GRID.test(whole) || isAboutLanguage(whole)) return [whole];
  if (!first || !second || cells.length > 2 || second.bullet) return cells.map(({ text }) => text);
  const isLabel =
    first.text.endsWith(':') ||
    first.style !== second.style ||
    !!headingKind(first.text) ||
    LEVEL.test(second.text) ||
    (second.text.includes(', ') && !first.text.includes(', '));
  return isLabel ? [`${trimMarks(first.text)}: ${second.text}`] : [first.text, second.text];
}

function readList(kind: ItemKind, phrase: string): Found<ItemFields> {
  const announced = readLabelledItems(phrase);
  if (announced.length > 0) return { values: announced, unplaced: [] };
  if (isAboutLanguage(phrase)) return { values: languagesIn(phrase), unplaced: [] };
  const [, label, value = ''] = LABELLED.exec(phrase) ?? [];
  if (!label || LIST_SEPARATOR.test(label))
    return { values: headingKind(phrase) && phrase.endsWith(':') ? [] : listed(kind, phrase), unplaced: [] };
  const members = listed(kind, value);
  if (members.length < 2 || LEVEL.test(value)) return { values: [item(kind, label, value)], unplaced: [] };
  return { values: members, unplaced: [label] };
}

/** Whether `phrase` is a first-person sentence under a keyword that has a line to itself. */
function explainsKeyword(phrase: string, keyword: string): boolean {
  const isKeyword = wordsOf(keyword).length <= 3 && !/[,.:|]/.test(keyword);
  return isKeyword && SPEAKS.test(phrase) && !LABELLED.test(phrase);
}

function readLists(kind: ItemKind, lines: readonly Line[]): Found<ItemFields> {
  const found: Found<ItemFields> = { values: [], unplaced: [] };
  const phrases = lines.flatMap(phrasesOf);
  for (const [index, phrase] of phrases.entries()) {
    const above = found.values.at(-1);
    const isDetail = LEVEL.exec(phrase)?.[0] === phrase || explainsKeyword(phrase, phrases[index - 1] ?? '');
    if (above && !above.detail && isDetail) addDetail(above, phrase);
    else if (LANGUAGE_GRID.test(phrase)) found.unplaced.push(phrase);
    else {
      const { values, unplaced } = readList(kind, phrase);
      found.values.push(...values);
      found.unplaced.push(...unplaced);
    }
  }
  return found;
}

function readLanguages(lines: readonly Line[]): Found<ItemFields> {
  const found: Found<ItemFields> = { values: [], unplaced: [] };
  let above: ItemFields[] = [];
  for (const line of lines) {
    const text = textOf(line);
    const named = languagesIn(text);
    const levelsOfAbove = above.length === line.cells.length && above.every(({ detail }) => !detail);
    if (named.length > 0) found.values.push(...named);
    else if (levelsOfAbove && !line.cells[0]?.bullet)
      above.forEach((language, index) =>
        addDetail(language, line.cells[index]?.text.replace(/^\(([^()]*)\)$/, '$1') ?? ''),
      );
    else if (readLabelledItems(text).length > 0) found.values.push(...readLabelledItems(text));
    else found.unplaced.push(text);
    above = named;
  }
  return found.values.length > 0 ? found : readItems('skill', lines);
}

function readLinks(lines: readonly Line[]): Found<ItemFields> {
  const found: Found<ItemFields> = { values: [], unplaced: [] };
  for (const text of lines.flatMap(phrasesOf).flatMap((phrase) => phrase.split(/ [|•·] /))) {
    const address = findWebAddress(text);
    if (address) found.values.push(linkItem(address, trimMarks(text.replace(address, ''))));
    else found.unplaced.push(text);
  }
  return found;
}

/** A category such as "B" means nothing alone, so `heading` becomes its label. */
function readDrivingLicence(heading: string, lines: readonly Line[]): Found<ItemFields> {
  const [categoryLines, otherLines] = partition(lines, (line) => LICENCE_CATEGORY.test(textOf(line)));
  const categories = categoryLines.map(textOf).join(', ');
  const found = readTitled('certificate', otherLines);
  if (categories) found.values.unshift(item('certificate', capitalize(heading), categories));
  return found;
}

export function readItems(kind: ItemKind, lines: readonly Line[], heading: string = ''): Found<ItemFields> {
  if (DRIVING_LICENCE.exec(heading)?.[0] === trimMarks(heading)) return readDrivingLicence(heading, lines);
  if (kind === 'language') return readLanguages(lines);
  if (kind === 'link') return readLinks(lines);
  if (kind === 'certificate' || kind === 'project') return readTitled(kind, lines);
  return readLists(kind, lines);
}
