import type { PdfPrinter } from '../../src/services/pdf/pdfPrinter';
import { localUrl } from '../addresses';

/** Has local Chromium print the HTML, so that an export on web gives a file as it does on a phone. */
export const devPrinter: PdfPrinter = {
  async print({ html }) {
    const response = await fetch(localUrl('printer'), { method: 'POST', body: html });
    if (!response.ok) throw new Error(`The local printer answered ${response.status}.`);
    return new Uint8Array(await response.arrayBuffer());
  },
};
