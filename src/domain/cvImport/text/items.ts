import { compact } from 'es-toolkit';
import { ITEM_KINDS, type ItemFields, type ItemKind } from '../../../types/profile';
import { splitSentences } from '../../text/sentences';
import { findWebAddress, linkItem, withScheme } from './addresses';
import { headingKind } from './headings';
import type { Found } from './history';
import { textOf, type Cell, type Line } from './line';
import { findPeriod, isPeriod } from './periods';
import { LANGUAGE_NAME } from './vocabulary';
import { alternatives, hasContent, trimMarks, wordsOf } from './words';

const LABELLED = /^([^:]{1,60}): (.+)$/;
const LIST_SEPARATOR = /(?:[,;] | ?[|•·∙⋅] ?)(?![^(]{0,200}\))/;
const LAST_IN_LIST = / (?:and|og|samt) /i;
const DETAIL = /^(.+?)(?: \(([^()]+)\)$|(?::| [–—-]) (.+)$)/;
const LEVEL = new RegExp(
  `^(?:${alternatives(`expert advanced intermediate beginner basic proficient experienced novice daily ekspert superbruger øvet
  erfaren rutineret begynder grundlæggende daglig\\p{L}* \\d+\\+?_(?:years?|år)`)})(?!\\p{L})`,
  'iu',
);
const MAX_LISTED_WORDS = 6;

function item(kind: ItemKind, label: string, detail: string = '', url: string | null = null): ItemFields {
  return { kind, label: trimMarks(label), detail: trimMarks(detail) || null, url };
}

function withDetail(kind: ItemKind, text: string): ItemFields {
  const [, label = text, bracketed, trailing] = DETAIL.exec(text) ?? [];
  return item(kind, label, bracketed ?? trailing);
}

function addDetail(target: ItemFields, text: string): void {
  const joint = /[.!?]$/.test(target.detail ?? '') ? ' ' : ', ';
  target.detail = compact([target.detail, trimMarks(text)]).join(joint) || null;
}

/** "Excel, SAP og Navision" is three things, while a sentence with commas is one. */
function listed(kind: ItemKind, text: string): ItemFields[] {
  return splitSentences(text).flatMap((sentence) => {
    const parts = sentence.replace(/\.$/, '').split(LIST_SEPARATOR).filter(hasContent);
    if (parts.some((part) => wordsOf(part.replace(/\(.*/, '')).length > MAX_LISTED_WORDS))
      return [withDetail(kind, sentence)];
    const last =
      parts.length > 1 && sentence.includes(', ') && !/[|•·]/.test(sentence) ? parts.pop() : undefined;
    const ending = last?.includes('(') ? [last] : ` ${last ?? ''}`.split(LAST_IN_LIST);
    return [...parts, ...ending].filter(hasContent).map((part) => withDetail(kind, part.trim()));
  });
}

function languagesIn(text: string): ItemFields[] {
  const [, label = '', value = text] = LABELLED.exec(text) ?? [];
  const sharesLevel = !LANGUAGE_NAME.test(label);
  const items: ItemFields[] = [];
  let level = sharesLevel && !headingKind(label) ? label : '';
  for (const part of (sharesLevel ? value : text).split(LIST_SEPARATOR)) {
    const halves = part.split(LAST_IN_LIST);
    for (const piece of halves.every((half) => LANGUAGE_NAME.test(half)) ? halves : [part]) {
      const name = LANGUAGE_NAME.exec(piece)?.[0];
      const rest = trimMarks(piece.replace(name ?? '', '').replace(/\.$/, '')).replace(
        /^\(([^()]*)\)$/,
        '$1',
      );
      const previous = items.at(-1);
      if (name) items.push(item('language', name, rest.replace('  ', ' ') || level));
      else if (previous) addDetail(previous, rest);
      else level = rest;
    }
  }
  return items;
}

/** Items that a label announces, as in "Sprog: dansk og engelsk". */
export function readLabelledItems(text: string): ItemFields[] {
  const [, label = '', value = ''] = LABELLED.exec(text) ?? [];
  const kind = ITEM_KINDS.find((candidate) => candidate === headingKind(label));
  if (/^(?:kørekort|driv(?:ing|er['’]?s) licen[cs]e)/i.test(label))
    return [item('certificate', label, value)];
  if (kind === 'language') return LANGUAGE_NAME.test(value) ? languagesIn(value) : listed('skill', value);
  return kind && kind !== 'link' ? listed(kind, value) : [];
}

/** In a table, a first cell that is set differently or followed by a list is the label of the rest. */
function phrasesOf({ cells }: Line): string[] {
  const [first, second] = cells;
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
  if (LANGUAGE_NAME.exec(phrase)?.[0] === phrase.split(/[:,(]| [–-] /)[0]?.trim())
    return { values: languagesIn(phrase), unplaced: [] };
  const [, label, value = ''] = LABELLED.exec(phrase) ?? [];
  if (!label || LIST_SEPARATOR.test(label))
    return { values: headingKind(phrase) && phrase.endsWith(':') ? [] : listed(kind, phrase), unplaced: [] };
  const members = listed(kind, value);
  if (members.length < 2 || LEVEL.test(value)) return { values: [item(kind, label, value)], unplaced: [] };
  return { values: members, unplaced: [label] };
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
      above.forEach((language, index) => addDetail(language, line.cells[index]?.text ?? ''));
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

function titledItem(kind: ItemKind, line: Line, text: string): ItemFields {
  const period = findPeriod(text);
  const datedFirst = period && !period.before && period.after;
  const [title = '', ...rest] = (datedFirst ? period.after : text).split(' | ');
  const [opening = ''] = line.cells[0]?.runs ?? [];
  const [, label = title, ...details] =
    /^(.+?)(?: \(([^()]+)\)$|(?::| —) (.+)$|, (\d{4})$)/.exec(title) ?? [];
  const found = title.startsWith(`${opening} `)
    ? item(kind, opening, title.slice(opening.length))
    : item(kind, label, details.join(''));
  for (const part of [...rest, datedFirst ? text.slice(0, text.indexOf(title)) : '']) addDetail(found, part);
  return found;
}

/** Certificates and projects: a title, and under it whatever is set differently or closer. */
function readTitled(kind: ItemKind, lines: readonly Line[]): Found<ItemFields> {
  const lookOf = (cell?: Cell): string => `${cell?.style} ${cell?.bullet}`;
  const titleLook = lookOf(lines[0]?.cells[0]);
  const isSpaced = lines.slice(1).some((line) => line.gap >= 1 && !line.cells[0]?.style);
  const values: ItemFields[] = [];
  for (const line of lines) {
    const address = findWebAddress(textOf(line));
    const text = trimMarks(textOf(line).replace(address ?? '', ''));
    const opens =
      lookOf(line.cells[0]) === titleLook &&
      hasContent(text) &&
      !isPeriod(text) &&
      (!isSpaced || line.gap >= 1);
    const above = opens ? undefined : values.at(-1);
    const target = above ?? titledItem(kind, line, text || textOf(line));
    if (above) addDetail(above, address && above.url ? textOf(line) : text);
    else values.push(target);
    if (address) target.url ??= withScheme(address);
  }
  return { values, unplaced: [] };
}

export function readItems(kind: ItemKind, lines: readonly Line[]): Found<ItemFields> {
  if (kind === 'language') return readLanguages(lines);
  if (kind === 'link') return readLinks(lines);
  if (kind === 'certificate' || kind === 'project') return readTitled(kind, lines);
  const lists = lines.flatMap(phrasesOf).map((phrase) => readList(kind, phrase));
  return {
    values: lists.flatMap(({ values }) => values),
    unplaced: lists.flatMap(({ unplaced }) => unplaced),
  };
}
