import type { Box } from './spans';

const ACCENTS: Record<string, string> = {
  '´': '\u0301',
  '¨': '\u0308',
  '˚': '\u030A',
  '˜': '\u0303',
  ˆ: '\u0302',
  ˇ: '\u030C',
  '˘': '\u0306',
  '¸': '\u0327',
  '˙': '\u0307',
};
/** Word exports the ligatures of its default font as these letters. */
const MISNAMED_LIGATURES: Record<string, string> = { Ɵ: 'ti', Ʃ: 'tt', ƫ: 'tti', Ō: 'ft', ƞ: 'tf' };
/** A ligature that the file gives no letters for comes out as NUL. The letters around it tell which it was. */
const UNNAMED_LIGATURES: [RegExp, string][] = [
  [/(?<=\b(?:e|o|di|su|tra|sta|a))\0(?=c|ng|li)/gi, 'ffi'],
  [/(?<=\b(?:e|o|di|su|sta|bu|ka|co|ska|træ))\0(?=e|ort|\b)|(?<=\p{L})\0(?!\p{L})/giu, 'ff'],
  [/\0(?=[aouyøå]|e[xkc]|eet|ere|i[gc])/gi, 'fl'],
  [/\0(?=\p{Ll})/gu, 'fi'],
];
const MEANINGFUL_MARK = /[\d•·∙◦●■∗⋄|&+/,.:–—-]/;

/** Undoes what typesetting does to letters. TeX draws an accent as a glyph of its own, before its letter. */
export function mendLetters(text: string): string {
  const named = text
    .replace(/[ƟƩƫƞ]|(?<=\p{Ll})Ō/gu, (ligature) => MISNAMED_LIGATURES[ligature] ?? ligature)
    .replace(
      /(?!´s)([´¨˚˜ˆˇ˘¸˙]) ?([a-z])/gi,
      (_, accent: string, letter: string) => letter + ACCENTS[accent],
    );
  return named.includes('\0')
    ? UNNAMED_LIGATURES.reduce((mended, [place, letters]) => mended.replace(place, letters), named)
    : named;
}

function touches(box: Box, other: Box | undefined): boolean {
  if (!other || Math.abs(other.y - box.y) > box.size / 2) return false;
  return other.font === box.font || Math.max(other.left - box.right, box.left - other.right) < box.size * 0.1;
}

/**
 * The boxes that hold words. An icon comes out as a stray letter in a font that never spells a word,
 * or as its own name, such as "ENVELOPE", in the width of one glyph.
 */
export function wordBoxes(boxes: readonly Box[]): Box[] {
  const spells = (box: Box, index: number): boolean =>
    [...box.text.trim()].length > 1 || touches(box, boxes[index - 1]) || touches(box, boxes[index + 1]);
  const textFonts = new Set(boxes.filter(spells).map(({ font }) => font));
  return boxes
    .filter(({ text, font }) => textFonts.has(font) || MEANINGFUL_MARK.test(text))
    .filter(
      ({ text, left, right, size }) =>
        !/^[\p{L}-]{6,}$/u.test(text) || right - left > size * 1.3 || right === left,
    );
}
