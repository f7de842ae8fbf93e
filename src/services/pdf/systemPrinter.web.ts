import type { PdfPrinter } from './pdfPrinter';

/** On web, expo-print prints the app's own page. This opens the print dialog for the document instead. */
export const systemPrinter: PdfPrinter = {
  async print({ html, fileName }) {
    const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, inert: true });
    frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
    await new Promise((resolve) => document.body.appendChild(frame).addEventListener('load', resolve));
    const view = frame.contentWindow as Window;
    await view.document.fonts.ready;

    // The dialog suggests the tab's title as the file's name.
    const appTitle = document.title;
    document.title = fileName.replace(/\.pdf$/, '');
    view.addEventListener('afterprint', () => {
      document.title = appTitle;
      setTimeout(() => frame.remove());
    });
    view.print();
    return null;
  },
};
