import { load } from 'cheerio';
import { strFromU8, unzipSync } from 'fflate';
import mammoth from 'mammoth';
import { describe, expect, it } from 'vitest';
import { sampleCv, sampleLetter } from '../../../../dev/printer/sampleDocuments';
import { outlineOf } from '../../../../src/domain/pages/documentOutline';
import { plainText } from '../../../../src/domain/pages/plainText';
import { wordFile } from '../../../../src/services/docx/wordFile';
import { THEMES } from '../../../../src/types/choices';
import { LANGUAGES } from '../../../../src/types/common';
import { PHOTO } from '../../../support/pdf';

const linesOf = (text: string) => text.replace(/^• /gm, '').split('\n').filter(Boolean);
const textOf = async (file: Uint8Array) =>
  (await mammoth.extractRawText({ buffer: Buffer.from(file) })).value;

describe('wordFile', () => {
  describe.each(THEMES)('in %s', (theme) => {
    it.each(LANGUAGES)('has the same text as the PDF, in %s', async (language) => {
      for (const content of [sampleCv(language), sampleLetter(language)]) {
        const outline = outlineOf({ content, language, theme, photo: PHOTO });
        expect(linesOf(await textOf(await wordFile(outline)))).toEqual(linesOf(plainText(outline)));
      }
    });
  });

  it('has real headings, lists and links, the photo, A4 paper and a language', async () => {
    const file = await wordFile(
      outlineOf({ content: sampleCv('da'), language: 'da', theme: 'modern', photo: PHOTO }),
    );
    const $ = load((await mammoth.convertToHtml({ buffer: Buffer.from(file) })).value);
    expect($('h1').first().text()).toBe('Profil');
    expect($('h2').first().text()).toBe('Logistikkoordinator');
    expect($('ul > li')).toHaveLength(7);
    expect(
      $('a')
        .toArray()
        .map((link) => link.attribs.href),
    ).toEqual(['tel:+4500112233', 'mailto:signe@example.com', 'https://example.com/signe']);
    expect($('img').attr('src')).toBe(PHOTO);
    const parts = unzipSync(file);
    expect(strFromU8(parts['word/document.xml']!)).toContain('<w:pgSz w:w="11906" w:h="16838"');
    expect(strFromU8(parts['word/styles.xml']!)).toContain('<w:lang w:val="da-DK"');
  });

  it('keeps markup as text, and leaves out what would damage the file', async () => {
    const content = { ...sampleLetter('en'), body: '</w:t> R&D &amp; <b>\u0000\u000B\uFFFF\uD83D end' };
    const file = await wordFile(outlineOf({ content, language: 'en', theme: 'classic' }));
    expect(linesOf(await textOf(file)).at(-1)).toBe('</w:t> R&D &amp; <b> end');
  });
});
