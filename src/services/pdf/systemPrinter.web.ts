import type { PdfPrinter } from './pdfPrinter';

function next(target: EventTarget, event: string): Promise<unknown> {
  return new Promise((resolve) => target.addEventListener(event, resolve, { once: true }));
}

/** On web, expo-print prints the app's own page. This opens the print dialog for the document instead. */
export const systemPrinter: PdfPrinter = {
  async print({ html, fileName }) {
    const frame = document.createElement('iframe');
    frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
    frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
    frame.srcdoc = html;
    const appTitle = document.title;
    try {
      await next(document.body.appendChild(frame), 'load');
      const view = frame.contentWindow as Window;
      await view.document.fonts.ready;
      // The dialog suggests the tab's title as the file's name.
      document.title = fileName.replace(/\.pdf$/, '');
      const closed = next(view, 'afterprint');
      view.print();
      await closed;
      return null;
    } finally {
      document.title = appTitle;
      frame.remove();
    }
  },
};
