import { create, type Font } from 'fontkit';
import { describe, expect, it } from 'vitest';
import { readFont } from '../../../../dev/printer/fontFiles';
import metrics from '../../../../src/domain/pages/fontMetrics.generated.json';
import { widthInEms, type Face } from '../../../../src/domain/pages/fonts';

const VIETNAMESE = [...'aăâeêioôơuưy'].flatMap((vowel) =>
  ['', ...'\u0300\u0301\u0303\u0309\u0323'].map((tone) => `${vowel}${tone}`.normalize()),
);
const SMALL = `æøåéąćęłńóśźżçğıöşüăâîșțđ${VIETNAMESE.join('')}`;
const LETTERS = [...SMALL, ...SMALL.toUpperCase(), ...'İ€•·–’“”'];

describe.each(Object.keys(metrics.advances) as Face[])('%s', async (face) => {
  const font = create(Buffer.from(await readFont(face), 'base64')) as Font;

  it('has the letters of Danish, Polish, Turkish, Romanian and Vietnamese', () => {
    expect(LETTERS.filter((letter) => !font.hasGlyphForCodePoint(letter.codePointAt(0)!))).toEqual([]);
  });

  it('is static and has no ligatures', () => {
    expect(font.variationAxes).toEqual({});
    expect(font.availableFeatures).toEqual(['kern']);
  });

  it('gives each character a glyph of its own, since a PDF reads back by glyph', () => {
    const glyphs = font.characterSet.map((codePoint) => font.glyphForCodePoint(codePoint).id);
    expect(font.characterSet.filter((_, index) => glyphs.indexOf(glyphs[index]!) < index)).toEqual([]);
  });

  it('has the widths that lines are broken by', () => {
    for (const letter of LETTERS) {
      expect(widthInEms(letter, face)).toBeCloseTo(font.layout(letter).advanceWidth / font.unitsPerEm, 2);
    }
  });
});
