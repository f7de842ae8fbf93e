import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { A4 } from '../../domain/pages/page';
import type { PdfPrinter } from './pdfPrinter';

/** iOS takes margins from this option and Android from CSS. Each page holds its own, so both add none. */
const NO_MARGINS = { top: 0, right: 0, bottom: 0, left: 0 };

export const systemPrinter: PdfPrinter = {
  async print(job) {
    // Without textZoom, Android scales the text by the phone's font size setting.
    const { uri } = await printToFileAsync({ html: job.html, ...A4, margins: NO_MARGINS, textZoom: 100 });
    const printed = new File(uri);
    try {
      const { completePdf } = await import('./completePdf');
      return await completePdf(await printed.bytes(), job);
    } finally {
      printed.delete();
    }
  },
};
