import { compact } from 'es-toolkit';
import type { ItemFields } from '../../../types/profile';
import { headingKind } from './headings';
import { addDetail, item, LABELLED, LAST_IN_LIST, LIST_SEPARATOR } from './itemParts';
import { LANGUAGE_NAME } from './vocabulary';
import { trimMarks } from './words';

/** The captions of the European grid for language levels. */
export const LANGUAGE_GRID =
  /^(?:other language|listening \||spoken(?: \||$)|interaction \||levels: |common european framework)/i;
const MOTHER_TONGUE = /^(?:mother tongue|modersmål)/i;

export function languagesIn(text: string): ItemFields[] {
  const [, label = '', value = text] = LABELLED.exec(text) ?? [];
  const sharesLevel = !LANGUAGE_NAME.test(label);
  const items: ItemFields[] = [];
  let level = sharesLevel && !headingKind(label) ? label : '';
  for (const part of (sharesLevel ? value : text).split(LIST_SEPARATOR)) {
    const halves = part.split(LAST_IN_LIST);
    for (const piece of halves.every((half) => LANGUAGE_NAME.test(half)) ? halves : [part]) {
      const name = LANGUAGE_NAME.exec(piece)?.[0];
      const rest = trimMarks(piece.replace(name ?? '', '').replace(/\.$/, '')).replace(
        /^\(([^()]*(?:\([^()]*\))?)\)$/,
        '$1',
      );
      const previous = items.at(-1);
      if (name) items.push(item('language', name, compact([level, rest.replace('  ', ' ')]).join(', ')));
      else if (previous) addDetail(previous, rest);
      else level = compact([level, rest]).join(', ');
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
