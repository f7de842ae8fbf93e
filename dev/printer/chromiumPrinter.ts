import { chromium, type Browser, type Page } from '@playwright/test';
import { Mutex } from 'es-toolkit';
import { findChromium } from '../chromium';

export interface ChromiumPrinter {
  print(job: { html: string }): Promise<Uint8Array>;
  close(): Promise<void>;
}

/** Starts Chromium at the first print, and prints in turn from one page that runs no script and is offline. */
export function chromiumPrinter(): ChromiumPrinter {
  const turn = new Mutex();
  let browser: Browser | undefined;
  let page: Page | undefined;
  return {
    async print({ html }) {
      await turn.acquire();
      try {
        browser ??= await chromium.launch({
          executablePath: findChromium(),
          // chromium-headless-shell hints fonts by default, which changes glyph widths in the PDF.
          args: ['--font-render-hinting=none'],
          handleSIGINT: false,
          handleSIGTERM: false,
        });
        page ??= await browser.newPage({ javaScriptEnabled: false, offline: true });
        await page.setContent(html);
        return await page.pdf({ preferCSSPageSize: true, tagged: true });
      } finally {
        turn.release();
      }
    },
    async close() {
      await browser?.close();
    },
  };
}
