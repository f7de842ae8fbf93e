import { PDFDocument, PDFHexString, type PDFPage } from 'pdf-lib';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { LinkArea } from '../../domain/pages/page';
import type { PrintJob } from './pdfPrinter';

function addLink(page: PDFPage, { x, y, width, height, href }: LinkArea): void {
  const { context } = page.doc;
  // A PDF counts from the foot of the page.
  const top = page.getHeight() - y;
  const link = context.obj({
    Type: 'Annot',
    Subtype: 'Link',
    Rect: [x, top - height, x + width, top],
    Border: [0, 0, 0],
    // In hex, since pdf-lib does not escape the brackets that end a plain string.
    A: { S: 'URI', URI: PDFHexString.of(bytesToHex(utf8ToBytes(href))) },
  });
  page.node.addAnnot(context.register(link));
}

/** On iOS, expo-print only draws the pages into a blank PDF. This adds the title, language and links. */
export async function completePdf(
  bytes: Uint8Array,
  { title, language, pages }: PrintJob,
): Promise<Uint8Array> {
  const pdf = await PDFDocument.load(bytes, { updateMetadata: false });
  pdf.setTitle(title, { showInWindowTitleBar: true });
  pdf.setLanguage(language);
  pdf.getPages().forEach((page, index) => {
    if (!page.node.Annots()?.size()) pages[index]?.links.forEach((link) => addLink(page, link));
  });
  // Older recruiting systems cannot read object streams.
  return pdf.save({ useObjectStreams: false });
}
