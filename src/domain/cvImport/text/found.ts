import { compact } from 'es-toolkit';
import { trimMarks } from './words';

/** What a section gave, and the text in it that has no field. */
export interface Found<Value> {
  values: Value[];
  unplaced: string[];
}

/** Leftovers are shown with the name of the entry that they stood under. */
export function leftOver(owner: string, texts: readonly string[]): string[] {
  const text = compact(texts).join(' · ');
  return text ? [compact([trimMarks(owner), text]).join(': ')] : [];
}
