import { randomUUID } from 'node:crypto';
import { chromium, type BrowserContext } from 'playwright-core';
import which from 'which';

import type { Files } from '../../src/device/files';
import type { Printer } from '../../src/device/printer';

export type ChromiumPrinter = Printer & {
  /** Ends Chromium, if a print has started it. A later print starts it again. */
  close(): Promise<void>;
};

type Options = {
  /** How large a CSS pixel comes out, where Android's is 1. An iPhone's is larger. */
  scale?: number;
};

const CHROMIUM_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

const POINTS_PER_INCH = 72;

/** An iPhone takes no margins from the HTML. */
const NO_MARGINS = '<style>@page { margin: 0 !important; }</style>';

export function findChromium(): string {
  const installed = CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true }));
  const path = process.env.CHROMIUM_PATH ?? installed.find((found) => found !== null);
  if (!path) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its program.');
  return path;
}

/**
 * Prints with the engine of Android's WebView, and allows only what works on both phones: no scripts, no
 * network, no local files, no sheet size or margins from CSS, and no backgrounds unless the CSS insists.
 */
export function createChromiumPrinter(files: Files, { scale = 1 }: Options = {}): ChromiumPrinter {
  let launching: Promise<BrowserContext> | undefined;

  return {
    async printToFile(html, { width, height }) {
      if (![width, height].every(Number.isInteger)) throw new Error('Android takes only whole points.');

      launching ??= launch();
      const page = await (await launching).newPage();
      try {
        await page.setContent(html + NO_MARGINS, { timeout: 0 });
        const bytes = await page.pdf({
          width: `${width / POINTS_PER_INCH}in`,
          height: `${height / POINTS_PER_INCH}in`,
          scale,
        });
        const uri = files.cacheUri(`Print/${randomUUID()}.pdf`);
        await files.write(uri, bytes);
        return uri;
      } finally {
        await page.close();
      }
    },

    async close() {
      const launched = launching;
      launching = undefined;
      await (await launched)?.browser()?.close();
    },
  };
}

async function launch(): Promise<BrowserContext> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  return browser.newContext({ javaScriptEnabled: false, offline: true });
}
