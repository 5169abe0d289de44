import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { createNodeFiles } from '../../dev/node/files';
import { nodeFontFiles } from '../../dev/node/fontFiles';
import { createChromiumPrinter } from '../../dev/node/printer';
import type { PrintJob } from '../../src/pdf/print/printJob';

/** A job on real files and Chromium, for all the tests of a file or a `describe`. */
export function setUpPrintJob(printerOptions = {}): PrintJob {
  const root = fs.mkdtempSync(path.join(os.tmpdir(), 'dogear-print-'));
  const files = createNodeFiles(root);
  const printer = createChromiumPrinter(files, printerOptions);
  afterAll(async () => {
    await printer.close();
    fs.rmSync(root, { recursive: true });
  });
  const { signal } = new AbortController();
  return { files, printer, fontFiles: nodeFontFiles, paper: 'a4', signal, onProgress: () => {} };
}
