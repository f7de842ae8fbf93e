// Draws the theme picker's pictures. Run it after changing a design: npx tsx dev/printer/drawThemes.ts
import { execFileSync } from 'node:child_process';
import { THEMES } from '../../src/types/choices';
import { LANGUAGES } from '../../src/types/common';
import { chromiumPrinter } from './chromiumPrinter';
import { printManuscript } from './printManuscript';
import { sampleCv, sampleLetter } from './sampleDocuments';

const FIRST_PAGE_AS_JPEG = '-singlefile -jpeg -jpegopt quality=72,optimize=y -scale-to 540 -'.split(' ');

async function main(): Promise<void> {
  const printer = chromiumPrinter();
  for (const theme of THEMES) {
    for (const language of LANGUAGES) {
      for (const content of [sampleCv(language), sampleLetter(language)]) {
        const input = await printManuscript({ content, language, theme }, printer);
        const picture = `assets/themes/${theme}-${content.type}-${language}`;
        execFileSync('pdftoppm', [...FIRST_PAGE_AS_JPEG, picture], { input });
      }
    }
  }
  await printer.close();
}

void main();
