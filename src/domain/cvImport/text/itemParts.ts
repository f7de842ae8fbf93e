import { compact } from 'es-toolkit';
import type { ItemFields, ItemKind } from '../../../types/profile';
import { trimMarks } from './words';

export const LABELLED = /^([^:]{1,60}): (.+)$/;
export const LIST_SEPARATOR = /(?:[,;] | ?[|•·] ?)(?![^(]{0,200}\))/;
export const LAST_IN_LIST = / (?:and|og|samt) /i;

export function item(
  kind: ItemKind,
  label: string,
  detail: string = '',
  url: string | null = null,
): ItemFields {
  return { kind, label: trimMarks(label), detail: trimMarks(detail) || null, url };
}

export function addDetail(target: ItemFields, text: string): void {
  const joint = /[.!?]/.test(target.detail?.at(-1) ?? '') ? ' ' : ', ';
  target.detail = compact([target.detail, trimMarks(text)]).join(joint) || null;
}
