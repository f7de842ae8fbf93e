import { PDFDocument } from 'pdf-lib';
import { getDocumentProxy } from 'unpdf';
import { beforeAll, describe, expect, it } from 'vitest';
import { chromiumPrinter } from '../../../../dev/printer/chromiumPrinter';
import { readFont } from '../../../../dev/printer/fontFiles';
import { sampleCv } from '../../../../dev/printer/sampleDocuments';
import { completePdf } from '../../../../src/services/pdf/completePdf';
import type { PrintJob } from '../../../../src/services/pdf/pdfPrinter';
import { printJobOf } from '../../../../src/services/pdf/printJob';
import { pdfInfo, pdfLinks, popplerPages, wordBoxes } from '../../../support/pdf';

const LINKS = ['tel:+4500112233', 'mailto:signe@example.com', 'https://example.com/signe_:)'];
let job: PrintJob;
let printed: Uint8Array;

beforeAll(async () => {
  const content = sampleCv('da');
  content.links[0]!.url = LINKS[2]!;
  const printer = chromiumPrinter();
  job = await printJobOf({ content, language: 'da', theme: 'classic' }, readFont);
  printed = await printer.print(job);
  await printer.close();
});

/** As expo-print does on iOS. */
async function drawnIntoBlankPdf(source: Uint8Array) {
  const pdf = await PDFDocument.create();
  for (const page of await pdf.embedPages((await PDFDocument.load(source)).getPages())) {
    pdf.addPage([page.width, page.height]).drawPage(page);
  }
  return pdf.save();
}

describe('completePdf', () => {
  it('adds the title, the language, and links that lie over their text', async () => {
    const bare = await drawnIntoBlankPdf(printed);
    expect(await pdfLinks(bare)).toEqual([]);

    const pdf = await completePdf(bare, job);
    expect(await pdfInfo(pdf)).toMatchObject({
      Title: 'CV – Signe Bækgaard Møller – Grønhøj Mejeri',
      Language: 'da',
    });
    expect(await pdfLinks(pdf)).toEqual(LINKS);

    const page = await (await getDocumentProxy(pdf.slice())).getPage(1);
    const { rect } = (await page.getAnnotations())[1];
    const word = wordBoxes(pdf)[0]!.find(({ text }) => text === 'signe@example.com')!;
    [word.left, 842 - word.bottom, word.right, 842 - word.top].forEach((edge, index) => {
      expect(Math.abs(rect[index] - edge)).toBeLessThan(4);
    });
  });

  it('leaves the text and the links of a PDF that has them', async () => {
    const pdf = await completePdf(printed, job);
    expect(await pdfLinks(pdf)).toEqual(LINKS);
    expect(popplerPages(pdf)).toEqual(popplerPages(printed));
  });
});
