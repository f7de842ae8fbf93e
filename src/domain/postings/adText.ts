import { sha256Hex } from '../hash';

const LINE_BREAK = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
// Control characters, soft hyphens, zero-width spaces and direction marks.
const INVISIBLE = /[\0-\x08\x0e-\x1f\x7f-\x9f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff\ufffc]/g;
const SURROGATE_RUN = /[\ud800-\udfff]+/g;
// The `u` flag skips whole pairs but scans slowly, so this pattern is applied only to a `SURROGATE_RUN`.
const LONE_SURROGATE = /[\ud800-\udfff]/gu;
const ODD_SPACING = /[^\S\n]{2,}|[^\S\n ]/g;
const NOT_WORDING = /[^\p{L}\p{N}+#]+/gu;
const HEADING_MARK = /(?<!\p{L})#+/gu;

/** An ad as it is stored: composed letters, plain spaces, and at most one blank line in a row. */
export function tidyAdText(text: string): string {
  return text
    .replace(LINE_BREAK, '\n')
    .replace(SURROGATE_RUN, (run) => run.replace(LONE_SURROGATE, ''))
    .replace(INVISIBLE, '')
    .normalize('NFC')
    .replace(ODD_SPACING, ' ')
    .replaceAll(' \n', '\n')
    .replaceAll('\n ', '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** The same for the same wording, whatever its spacing, bullets and capitals. */
export function adTextHash(text: string): string {
  const tidy = tidyAdText(text).toLowerCase();
  return sha256Hex(tidy.replace(HEADING_MARK, '').replace(NOT_WORDING, '') || tidy);
}

/** Cuts at a space, so that no word or emoji is halved. */
export function shorten(text: string, limit: number): string {
  if (text.length <= limit) return text;
  const lastSpace = text.lastIndexOf(' ', limit);
  return tidyAdText(text.slice(0, lastSpace > limit / 2 ? lastSpace : limit));
}
