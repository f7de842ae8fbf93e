import { strToU8, zipSync } from 'fflate';
import { PDFDocument, PDFHexString } from 'pdf-lib';
import { expect, it } from 'vitest';
import { SAMPLE_PEOPLE } from '../../../../dev/cv/samples/people';
import { packWord, WORD_LAYOUTS } from '../../../../dev/cv/samples/wordLayouts';
import { readDocument } from '../../../../functions/src/cv/readCv';
import { readOnDevice } from '../../../../src/domain/cvImport/readOnDevice';
import type { ReadCvFailure } from '../../../../src/types/callables/readCv';
import { LIMITS } from '../../../../src/types/limits';

async function blankPdf(pages: number, finish?: (pdf: PDFDocument) => void) {
  const pdf = await PDFDocument.create();
  for (let page = 0; page < pages; page++) pdf.addPage().drawRectangle({ width: 400, height: 600 });
  finish?.(pdf);
  return pdf.save({ useObjectStreams: false });
}

function lock({ context }: PDFDocument) {
  const key = PDFHexString.of('ab'.repeat(32));
  context.trailerInfo.Encrypt = context.register(
    context.obj({ Filter: 'Standard', V: 1, R: 2, P: -4, O: key, U: key }),
  );
}

const latin1 = (text: string) => Buffer.from(text, 'latin1');
const oldOffice = (stream: string) =>
  Buffer.concat([latin1('\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1'), Buffer.from(stream, 'utf16le')]);
const swollen = (name: string) => zipSync({ [name]: new Uint8Array(12 * 2 ** 20) }, { level: 1 });
const wordFile = () => packWord(WORD_LAYOUTS['a table with dates first'](SAMPLE_PEOPLE[0]));

/** Rewrites the unpacked size in the entry's own header and in the archive's directory. */
function claimingToBeSmall(archive: Uint8Array) {
  const bytes = Buffer.from(archive);
  bytes.writeUInt32LE(1000, 22);
  bytes.writeUInt32LE(1000, bytes.lastIndexOf('PK\x01\x02') + 24);
  return bytes;
}

it.each<[string, ReadCvFailure, () => Uint8Array | Promise<Uint8Array>]>([
  ['an empty file', 'empty', () => new Uint8Array()],
  ['a blank text file', 'empty', () => strToU8(' \n\t\n')],
  ['a scan', 'no_text', () => blankPdf(LIMITS.cvPages)],
  [
    "a scan with the scanner's stamp",
    'no_text',
    () => blankPdf(1, (pdf) => pdf.getPage(0).drawText('Scanned with ScanApp', { y: 400 })),
  ],
  ['a Word file with no text', 'no_text', () => packWord({ children: [] })],
  ['a photo', 'picture', () => latin1('\xFF\xD8\xFF\xE0\0\x10JFIF')],
  ['a PDF with a password', 'password', () => blankPdf(1, lock)],
  ['a Word file with a password', 'password', () => oldOffice('EncryptedPackage')],
  ['an old .doc', 'old_word', () => oldOffice('WordDocument')],
  ['a PDF that is cut short', 'damaged', async () => (await blankPdf(1)).subarray(0, 120)],
  ['a Word file that is cut short', 'damaged', async () => (await wordFile()).subarray(0, 3000)],
  [
    'a Word file with broken XML',
    'damaged',
    () => zipSync({ 'word/document.xml': strToU8('<w:document><w:bo') }),
  ],
  ['JSON that is cut short', 'damaged', () => strToU8('{"basics": {"name": "Å')],
  ['other JSON', 'not_json_resume', () => strToU8('{"name": "lapel"}')],
  ['JSON Resume with the wrong shapes', 'not_json_resume', () => strToU8('{"work": "plenty"}')],
  ['a spreadsheet', 'unsupported', () => zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') })],
  ['one table from a LinkedIn export', 'unsupported', () => strToU8('Company Name,Title\nSøkroen,Kok')],
  [
    'a LinkedIn table with no header',
    'damaged',
    () => zipSync({ 'Positions.csv': strToU8('Søkroen,Kok\nCafé Ø,Kok') }),
  ],
  ['rich text', 'unsupported', () => strToU8('{\\rtf1\\ansi CV}')],
  ['text in an old encoding', 'not_utf8', () => latin1('Søren Bæk')],
  ['a file over 5 MB', 'too_large', () => new Uint8Array(LIMITS.cvFileBytes + 1)],
  ['a PDF of 21 pages', 'too_many_pages', () => blankPdf(LIMITS.cvPages + 1)],
  [
    'a Word file of 21 pages',
    'too_many_pages',
    () => zipSync({ 'word/document.xml': strToU8(' '), 'docProps/app.xml': strToU8('<Pages>21</Pages>') }),
  ],
  ['too much text', 'too_much_text', () => strToU8('a'.repeat(LIMITS.cvText + 1))],
  ['a Word file that unpacks to far more', 'unpacks_too_large', () => swollen('word/document.xml')],
  ['a LinkedIn export that unpacks to far more', 'unpacks_too_large', () => swollen('Positions.csv')],
  [
    'an archive that lies about its size',
    'unpacks_too_large',
    () => claimingToBeSmall(swollen('word/document.xml')),
  ],
])('refuses %s as %s', async (_, reason, make) => {
  const bytes = await make();
  const read = async () => readOnDevice(bytes) ?? readDocument(bytes);
  await expect(read()).rejects.toMatchObject({ reason });
});
