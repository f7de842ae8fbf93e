import { load } from 'cheerio';
import { range } from 'es-toolkit';
import { PDFDocument } from 'pdf-lib';
import { afterAll, describe, expect, it } from 'vitest';
import { chromiumPrinter } from '../../../../dev/printer/chromiumPrinter';
import { readFont } from '../../../../dev/printer/fontFiles';
import { cvOfJobs, letterOfWords } from '../../../../dev/printer/longDocuments';
import { printManuscript } from '../../../../dev/printer/printManuscript';
import { sampleCv, sampleLetter } from '../../../../dev/printer/sampleDocuments';
import { DESIGNS } from '../../../../src/domain/pages/designs/designs';
import { outlineOf, type Manuscript } from '../../../../src/domain/pages/documentOutline';
import { estimatePages } from '../../../../src/domain/pages/estimatePages';
import { A4 } from '../../../../src/domain/pages/page';
import { plainText } from '../../../../src/domain/pages/plainText';
import { printJobOf } from '../../../../src/services/pdf/printJob';
import { THEMES } from '../../../../src/types/choices';
import { LANGUAGES } from '../../../../src/types/common';
import { pdfInfo, pdfJsPages, pdfLinks, PHOTO, popplerPages, wordBoxes } from '../../../support/pdf';

const printer = chromiumPrinter();
afterAll(() => printer.close());

const PAGE_NUMBER = /^.*(Page \d+ of|Side \d+ af) \d+$/gm;
const NAMES = 'Łucja Żółć, Işıl Çağrı İnce, Ștefan Țăran, Nguyễn Thị Hường';

/** Headings may be set in capitals, and a separator is dropped at a line's end. */
function wordsOf(text: string) {
  return text
    .replace(PAGE_NUMBER, '')
    .toUpperCase()
    .split(/[\s·]+/)
    .filter(Boolean);
}

function wordsInMargins(pdf: Uint8Array, { theme, content }: Manuscript) {
  const { top, bottom, side } = DESIGNS[theme].margins;
  // A word's box is its font's full height, which can be a little more than the line's.
  const slack = 4;
  // Where there are several pages, the last line of each is its number.
  const words = wordBoxes(pdf).flatMap((page, _, pages) =>
    pages.length > 1 ? page.filter(({ top }) => top < page.at(-1)!.top - slack) : page,
  );
  return words.filter(
    (word) =>
      Math.min(word.left, A4.width - word.right) < side[content.type] - slack ||
      word.top < top - slack ||
      A4.height - word.bottom < bottom - slack,
  );
}

describe.each(THEMES)('printed in %s', (theme) => {
  describe.each(LANGUAGES)('and %s', (language) => {
    it.each([
      ['a CV', sampleCv(language)],
      ['a CV of 30 jobs', cvOfJobs(language, 30)],
      ['a letter', sampleLetter(language)],
    ])('%s reads back whole and in order with poppler and pdf.js', async (_name, content) => {
      const manuscript = { content, language, theme, photo: PHOTO };
      const pdf = await printManuscript(manuscript, printer);
      const words = wordsOf(plainText(outlineOf(manuscript)));
      expect(wordsOf(popplerPages(pdf).join('\n'))).toEqual(words);
      expect(wordsOf((await pdfJsPages(pdf)).join('\n'))).toEqual(words);
      expect(wordsInMargins(pdf, manuscript)).toEqual([]);

      const sizes = (await PDFDocument.load(pdf))
        .getPages()
        .map((page) => [page.getWidth(), page.getHeight()].map(Math.round));
      expect(sizes).toEqual(range(estimatePages(manuscript).pages).map(() => [595, 842]));
      expect(await pdfInfo(pdf)).toMatchObject({
        Language: language,
        Title: expect.stringContaining(content.contact.fullName),
      });
    });

    // With three themes and two languages, these are sixty letters.
    it("ten letters near the page's edge print on as many pages as the indicator says", async () => {
      const letterOf = (words: number) => ({ content: letterOfWords(language, words), language, theme });
      const edge = range(400, 800).find((words) => estimatePages(letterOf(words)).pages > 1)!;
      for (const offset of [-30, -15, -6, -2, -1, 0, 1, 5, 14, 29]) {
        const letter = letterOf(edge + offset);
        const pdf = await printManuscript(letter, printer);
        const pages = popplerPages(pdf);
        expect(pages).toHaveLength(estimatePages(letter).pages);
        expect(wordsOf(pages.join('\n'))).toEqual(wordsOf(plainText(outlineOf(letter))));
        expect(wordsInMargins(pdf, letter)).toEqual([]);
      }
    });
  });

  it('Polish, Turkish, Romanian and Vietnamese names need no font but ours', async () => {
    const content = sampleCv('en');
    content.contact.fullName = NAMES.normalize('NFD');
    content.headline!.text = content.summary[0]!.text = NAMES;
    const pdf = await printManuscript({ content, language: 'en', theme }, printer);
    for (const [page] of [popplerPages(pdf), await pdfJsPages(pdf)]) {
      expect(page!.replace(/\s+/g, ' ').match(new RegExp(NAMES, 'g'))).toHaveLength(3);
    }
    const families = Buffer.from(pdf)
      .toString('latin1')
      .match(/(?<=\/FontName \/\w+\+)\w+/g);
    expect(new Set(families)).toEqual(new Set([DESIGNS[theme].styles.text.face.split('-')[0]]));
  });

  it('a word or an address that is wider than the page is not cut off', async () => {
    const body = `${'Speciallægepraksis'.repeat(12)} https://example.com/${'a/long/path?and=more&'.repeat(12)}`;
    const manuscript: Manuscript = { content: { ...sampleLetter('da'), body }, language: 'da', theme };
    const pdf = await printManuscript(manuscript, printer);
    expect(popplerPages(pdf)[0]!.replace(/\s/g, '')).toContain(body.replace(' ', ''));
    expect(wordsInMargins(pdf, manuscript)).toEqual([]);
  });
});

it('numbers the pages, and names the applicant on those without a letterhead', async () => {
  const pdf = await printManuscript({ content: sampleCv('da'), language: 'da', theme: 'classic' }, printer);
  expect(popplerPages(pdf).map((page) => page.trim().split('\n').at(-1))).toEqual([
    'Side 1 af 2',
    'Signe Bækgaard Møller · Side 2 af 2',
  ]);
});

it('gives a bullet that runs over two pages one mark', async () => {
  const content = cvOfJobs('en', 1);
  const job = content.experience[0]!;
  job.lines = [{ ...job.lines[0]!, text: 'A very long line. '.repeat(250) }];
  const { html } = await printJobOf({ content, language: 'en', theme: 'modern' }, readFont);
  expect(load(html)('p:contains("A very long line")')).toHaveLength(2);
  expect(html.match(/•/g)).toHaveLength(1);
});

it('links the phone number, the email address and web addresses', async () => {
  const pdf = await printManuscript({ content: sampleCv('en'), language: 'en', theme: 'modern' }, printer);
  expect(await pdfLinks(pdf)).toEqual([
    'tel:+4500445566',
    'mailto:tom@example.com',
    'https://example.com/shift-talk',
    'https://example.com/tom',
  ]);
});

it.each([sampleCv('en'), sampleLetter('en')])(
  'shows markup in any field of a $type as typed',
  async (sample) => {
    const markup = `"'></title></style><script>x()</script><img/src=x>&amp;`;
    const NOT_TEXT = /^(type|date|startDate|endDate)$/;
    const content = JSON.parse(JSON.stringify(sample), (key, value) => {
      if (key === 'url') return value ? `${value}?${markup}` : 'javascript:x()';
      return typeof value === 'string' && !NOT_TEXT.test(key) ? markup : value;
    });
    const job = await printJobOf({ content, language: 'en', theme: 'compact' }, readFont);
    const $ = load(job.html);
    expect($('script, img, link, iframe, [src]')).toHaveLength(0);
    expect($('[href]').not('[href^="https://example.com/"]')).toHaveLength(0);
    expect($('title').text()).toContain(markup);
    expect($('[http-equiv=Content-Security-Policy]').attr('content')).toMatch(/^default-src 'none'/);
    expect(popplerPages(await printer.print(job))[0]).toContain(markup);
  },
);
