import { chromium, type Browser } from '@playwright/test';
import { findChromium } from '../chromium';

export interface ChromiumPrinter {
  print(job: { html: string }): Promise<Uint8Array>;
  close(): Promise<void>;
}

/** Starts Chromium at the first print. The page runs no script and reaches no address. */
export function chromiumPrinter(): ChromiumPrinter {
  let browser: Promise<Browser> | undefined;
  return {
    async print({ html }) {
      browser ??= chromium.launch({
        executablePath: findChromium(),
        handleSIGINT: false,
        handleSIGTERM: false,
      });
      const page = await (await browser).newPage({ javaScriptEnabled: false, offline: true });
      try {
        await page.setContent(html);
        return await page.pdf({ preferCSSPageSize: true, tagged: true });
      } finally {
        await page.close();
      }
    },
    async close() {
      await (await browser)?.close();
    },
  };
}
