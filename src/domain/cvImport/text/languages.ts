import { compact } from 'es-toolkit';
import type { ItemFields } from '../../../types/profile';
import { headingKind } from './headings';
import { addDetail, item, LABELLED, LAST_IN_LIST, LIST_SEPARATOR } from './itemParts';
import { LANGUAGE_NAME } from './vocabulary';
import { trimMarks } from './words';

/** The captions of the European grid for language levels. */
export const LANGUAGE_GRID =
  /^(?:other language|listening \||spoken(?: \||$)|interaction \||levels: |common european framework)/i;
const BEFORE_CONJUNCTION = new RegExp(`(?=${LAST_IN_LIST.source})`, 'i');
const MOTHER_TONGUE = /^(?:mother tongue|modersmål)/i;

/** "Dansk og engelsk i skrift og tale" is split only at the conjunction that a language follows. */
function splitBetweenLanguages(text: string): string[] {
  const [first = '', ...rest] = text.split(BEFORE_CONJUNCTION);
  const pieces = [first];
  let hasLanguage = LANGUAGE_NAME.test(first);
  for (const piece of rest) {
    const namesLanguage = LANGUAGE_NAME.test(piece);
    pieces.push(hasLanguage && namesLanguage ? piece.replace(LAST_IN_LIST, '') : `${pieces.pop()}${piece}`);
    hasLanguage ||= namesLanguage;
  }
  return pieces;
}

export function languagesIn(text: string): ItemFields[] {
  const [, label = '', value = text] = LABELLED.exec(text) ?? [];
  const sharesLevel = !LANGUAGE_NAME.test(label);
  const items: ItemFields[] = [];
  const levels = sharesLevel && !headingKind(label) ? [label] : [];
  for (const part of (sharesLevel ? value : text).split(LIST_SEPARATOR)) {
    for (const piece of splitBetweenLanguages(part)) {
      const name = LANGUAGE_NAME.exec(piece)?.[0];
      const rest = trimMarks(piece.replace(name ?? '', '').replace(/\.$/, '')).replace(
        /^\(([^()]*(?:\([^()]*\))?)\)$/,
        '$1',
      );
      const previous = items.at(-1);
      if (name) items.push(item('language', name, compact([...levels, rest.replace('  ', ' ')]).join(', ')));
      else if (previous) addDetail(previous, rest);
      else levels.push(rest);
    }
  }
  return items;
}

/** "Tysk (flydende)" is about a language. "Danish tax law" and "English, Excel, SAP" are not. */
export function isAboutLanguage(text: string): boolean {
  const [opening = ''] = text.split(/[:(]| [–-] | \| [ABC][12]/);
  return (MOTHER_TONGUE.test(text) && LANGUAGE_NAME.test(text)) || isLanguageName(opening.trim());
}

export function isLanguageName(text: string): boolean {
  return LANGUAGE_NAME.exec(text)?.[0] === text;
}
