import { PDFDocument, StandardFonts } from 'pdf-lib';
import { expect, it } from 'vitest';
import { readDocument } from '../../../../functions/src/cv/readCv';

type PlacedText = [x: number, y: number, text: string];

const PAGE_HEIGHT = 842;

/** Returns the lines that the reader makes of `texts`. A dot is drawn before the text at each of `bulletBaselines`. */
async function readPdfLines(texts: PlacedText[], bulletBaselines: number[] = []): Promise<string[]> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const page = pdf.addPage([595, PAGE_HEIGHT]);
  for (const [x, y, text] of texts) page.drawText(text, { x, y: PAGE_HEIGHT - y, size: 10, font });
  for (const y of bulletBaselines) page.drawCircle({ x: 50, y: PAGE_HEIGHT - y + 3, size: 1.5 });
  const { text } = await readDocument(await pdf.save());
  return text.split(/\n+/);
}

it('separates list items whose bullets are drawn as paths', async () => {
  const texts: PlacedText[] = [
    [60, 200, 'Nedbragte månedslukningen fra ni til fire dage'],
    [60, 212, 'Personaleansvar for 14 medarbejdere'],
  ];
  expect(await readPdfLines(texts, [200, 212])).toEqual([
    '• Nedbragte månedslukningen fra ni til fire dage',
    '• Personaleansvar for 14 medarbejdere',
  ]);
});

it('ignores a decorative dot before a heading', async () => {
  const texts: PlacedText[] = [
    [60, 200, 'Kompetencer'],
    [60, 220, 'Menuplanlægning, indkøb og egenkontrol'],
  ];
  expect(await readPdfLines(texts, [200])).toContain('Kompetencer');
});

it("joins an employer's name that wraps", async () => {
  const lines = await readPdfLines([
    [60, 200, '2011 - 2015: Produktionsmedarbejder | Vestkystens'],
    [60, 212, 'Røgeri'],
  ]);
  expect(lines).toEqual(['2011 - 2015: Produktionsmedarbejder | Vestkystens Røgeri']);
});

it('joins a period that wraps at its month names', async () => {
  const lines = await readPdfLines([
    [60, 200, 'september'],
    [60, 212, '2015 - april'],
    [60, 224, '2017'],
    [160, 200, 'Produktionsmedarbejder, Fjordlaks'],
  ]);
  expect(lines).toEqual(['september 2015 - april 2017\tProduktionsmedarbejder, Fjordlaks']);
});

it("joins a form's label that wraps", async () => {
  const lines = await readPdfLines([
    [60, 200, 'Title of qualification'],
    [107, 212, 'awarded'],
    [200, 200, 'Bachelor of Nursing'],
  ]);
  expect(lines).toEqual(['Title of qualification awarded\tBachelor of Nursing']);
});
