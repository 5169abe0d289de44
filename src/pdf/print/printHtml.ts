import type { PDFDocument } from '@cantoo/pdf-lib';

import type { Size } from '../../lib/geometry';
import { unlessAborted } from '../../lib/wait';
import { withDeadline } from '../../lib/withDeadline';
import { dictAt, openPdf } from '../pdfFile';
import { stopIfCancelled, type PrintJob } from './printJob';

/** Neither phone reports the death of its print engine. A batch takes seconds. */
export const PRINT_DEADLINE = { ms: 60_000, message: 'Your phone stopped responding while it made the PDF.' };

/**
 * Prints without margins, since the phones take them in different ways. Only percentages of the sheet's
 * width come out alike on both: an iPhone prints a CSS pixel larger than Android does.
 */
export async function printHtml(job: PrintJob, css: string, body: string, sheet: Size): Promise<PDFDocument> {
  stopIfCancelled(job);
  const printing = unlessAborted(printToBytes(job, wrapHtml(css, body), sheet), job.signal);
  return openPdf(await withDeadline(printing, PRINT_DEADLINE));
}

/** The indexes of the printed pages that use a font, or an image. A blank page uses neither. */
export function pagesUsing(printed: PDFDocument, resource: 'Font' | 'XObject'): number[] {
  return printed
    .getPageIndices()
    .filter((index) => dictAt(printed.getPage(index).node.Resources(), resource)?.keys().length);
}

/** The policy is a second guard after escaping: an iPhone's print engine runs scripts and loads addresses. */
export function wrapHtml(css: string, body: string): string {
  return `<!DOCTYPE html><html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'">
<style>@page { margin: 0 } html, body { margin: 0 } ${css}</style></head><body>${body}</body></html>`;
}

/** A print cannot be stopped. This runs on after we give up on it, so a late file is removed too. */
async function printToBytes({ files, printer }: PrintJob, html: string, sheet: Size): Promise<Uint8Array> {
  const uri = await printer.printToFile(html, sheet);
  try {
    return await files.read(uri);
  } finally {
    await files.remove(uri);
  }
}
