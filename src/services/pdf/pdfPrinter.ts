import type { LinkArea } from '../../domain/pages/page';
import type { Language } from '../../types/common';

export interface PrintJob {
  /** Whole A4 pages, with their margins, fonts and photo inside. */
  html: string;
  fileName: string;
  title: string;
  language: Language;
  /** With their links, for a printer that loses those in the HTML. */
  pages: { links: LinkArea[] }[];
}

export interface PdfPrinter {
  /** Null where the user saves the PDF from a print dialog, so that the app never holds it. */
  print(job: PrintJob): Promise<Uint8Array | null>;
}
