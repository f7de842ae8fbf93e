import { isEqual } from 'es-toolkit';
import type { DocumentContent, Traced } from '../../types/content';
import type { TailoredDocument } from '../../types/document';
import type { Edit } from './lists';

/** What to store after an edit: the document is a draft again and its PDF is stale. Null if nothing changed. */
export function draftPatch<Content extends DocumentContent>(
  content: Content,
  edit: Edit<Content>,
): Pick<TailoredDocument, 'content' | 'state' | 'pdfKey'> | null {
  const edited = edit(content);
  return isEqual(edited, content) ? null : { content: edited, state: 'draft', pdfKey: null };
}

export function differsFrom<Part extends Traced>(part: Part, fields: Partial<Part>): boolean {
  return !isEqual({ ...part, ...fields }, part);
}

/** Typed fields make a part the user's, and so no longer checked, for as long as they differ from `original`. */
export function retyped<Part extends Traced>(original: Part, fields: Partial<Part>): Partial<Part> {
  return { ...fields, origin: differsFrom(original, fields) ? 'user' : original.origin };
}
