// Writes the letter widths that lines are broken by. Run it after changing a font: npx tsx dev/printer/measureFonts.ts
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { uniq } from 'es-toolkit';
import { create, type Font } from 'fontkit';
import { FONT_FOLDER } from './fontFiles';

const fonts = readdirSync(FONT_FOLDER)
  .filter((file) => file.endsWith('.ttf'))
  .map((file) => ({
    face: basename(file, '.ttf'),
    font: create(readFileSync(join(FONT_FOLDER, file))) as Font,
  }));

const codePoints = uniq(
  fonts.flatMap(({ font }) => font.characterSet.filter((codePoint) => font.hasGlyphForCodePoint(codePoint))),
).sort((a, b) => a - b);

/** In thousandths of an em, and 0 for a letter that the font lacks. */
function advances(font: Font): number[] {
  return codePoints.map((codePoint) =>
    font.hasGlyphForCodePoint(codePoint)
      ? Math.round((font.glyphForCodePoint(codePoint).advanceWidth * 1000) / font.unitsPerEm)
      : 0,
  );
}

writeFileSync(
  'src/domain/pages/fontMetrics.generated.json',
  `${JSON.stringify({
    characters: String.fromCodePoint(...codePoints),
    advances: Object.fromEntries(fonts.map(({ face, font }) => [face, advances(font)])),
  })}\n`,
);
