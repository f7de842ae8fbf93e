import type { DocumentType, Theme } from '../../types/choices';
import type { Language } from '../../types/common';

export type Role =
  | 'name'
  | 'tagline'
  | 'contact'
  | 'heading'
  | 'text'
  | 'entry'
  | 'entryDetail'
  | 'bullet'
  | 'item'
  | 'date'
  | 'recipient'
  | 'subject'
  | 'letter'
  | 'pageNumber';

export type Emphasis = 'strong' | 'organisation' | 'quiet' | 'link';

export interface Span {
  text: string;
  emphasis?: Emphasis;
  href?: string;
}

/** Spans with a space between them. A phrase is kept on one line where it can be. */
export type Phrase = Span[];

export interface Paragraph {
  role: Role;
  /** Set with `SEPARATOR` between them. */
  phrases: Phrase[];
  /** A new line of the paragraph before it, so no space parts them. */
  continues?: boolean;
  keepWithNext?: boolean;
}

/** What a document says, in reading order. The pages, the Word file and the plain text are all made from it. */
export interface Outline {
  type: DocumentType;
  theme: Theme;
  language: Language;
  title: string;
  author: string;
  photo: string | null;
  header: Paragraph[];
  body: Paragraph[];
}

export const SEPARATOR = ' · ';
export const BULLET = '•';

/** Soft hyphens, zero-width spaces, direction overrides, icon fonts' symbols, and what XML cannot hold. */
const INVISIBLE = /[\u00AD\u200B\u202A-\u202E\u2060\u2066-\u2069\uFEFF\uFFFE\uFFFF\p{Cs}\p{Co}]/gu;
const BLANKS = /[\s\p{Cc}]+/gu;
// These come with pasted or model-written text, and no search finds a word that has one.
const LIGATURES = /[\uFB00-\uFB06]/g;
const SPECIAL_HYPHENS = /[\u2010\u2011]/g;

export function printable(text: string): string {
  return text
    .replace(INVISIBLE, '')
    .replace(BLANKS, ' ')
    .replace(LIGATURES, (ligature) => ligature.normalize('NFKC'))
    .replace(SPECIAL_HYPHENS, '-')
    .trim()
    .normalize('NFC');
}

/** One paragraph, or none where there is no text. */
export function paragraphOf(role: Role, phrases: Phrase[]): Paragraph[] {
  const filled = phrases
    .map((phrase) =>
      phrase.map((span) => ({ ...span, text: printable(span.text) })).filter(({ text }) => text),
    )
    .filter((phrase) => phrase.length > 0);
  return filled.length > 0 ? [{ role, phrases: filled }] : [];
}

/** So that no page holds only the first or only the last of a list. */
export function withEndsPaired(list: Paragraph[]): Paragraph[] {
  const last = list.length - 1;
  return list.map((paragraph, index) => ({
    ...paragraph,
    keepWithNext: index < last && (index === 0 || index === last - 1),
  }));
}

/** Ties `lead` to the start of `rest`, so that no page ends between them. */
export function leadInto(lead: Paragraph[], rest: Paragraph[]): Paragraph[] {
  return [...lead.map((paragraph) => ({ ...paragraph, keepWithNext: rest.length > 0 })), ...rest];
}
