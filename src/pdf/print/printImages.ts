import type { PDFDocument, PDFPage } from '@cantoo/pdf-lib';

import type { Files, FileUri } from '../../device/files';
import { ExplainedError } from '../../lib/errors';
import type { Size } from '../../lib/geometry';
import { isLandscape, printedSize, sheetFor } from '../../lib/sheet';
import { copyPages } from '../copyPages';
import { toBatches } from './batches';
import { placeOnSheet } from './placeOnSheet';
import { pagesUsing, printHtml } from './printHtml';
import type { PrintJob } from './printJob';

/** A JPEG or a PNG, and its size in pixels. */
export type PrintableImage = Size & { uri: FileUri; byteCount: number };

/**
 * Each print starts a web view, which takes time, and holds its whole batch in memory. Base64 turns these
 * bytes into 6.7 MB of HTML.
 */
const BATCH_LIMITS = { maxCount: 15, maxWeight: 5_000_000 };

export const IMAGE_CSS = 'div + div { page-break-before: always } img { display: block; margin: 0 auto }';

/** One print has one sheet size, so portrait and landscape images go into different batches. */
export function batchImages<Image extends PrintableImage>(images: Image[]): Image[][] {
  const portrait = images.filter((image) => !isLandscape(image));
  const landscape = images.filter(isLandscape);
  return [portrait, landscape].flatMap((alike) =>
    toBatches(alike, { ...BATCH_LIMITS, weightOf: (image) => image.byteCount }),
  );
}

/** Prints one batch, each image in the middle of a sheet. The pages are ready to be added to `pdf`. */
export async function printImages(
  job: PrintJob,
  pdf: PDFDocument,
  batch: PrintableImage[],
): Promise<PDFPage[]> {
  const sheet = sheetFor(batch[0], job.paper);
  const printed = await printHtml(job, IMAGE_CSS, await imagesHtml(job.files, batch, sheet), sheet);

  // A stray blank sheet is dropped. An image that is lost, or split over two sheets, makes the count wrong.
  const filled = pagesUsing(printed, 'XObject');
  if (filled.length !== batch.length) {
    throw new ExplainedError('Some pages came out blank, so the PDF was not kept.');
  }
  const pages = copyPages(pdf, printed, filled);
  for (const page of pages) placeOnSheet(page, sheet, 0);
  return pages;
}

/** The images are inline, because an iPhone's print engine cannot load files. */
export async function imagesHtml(files: Files, images: PrintableImage[], sheet: Size): Promise<string> {
  const toPercent = (points: number): string => `${((100 * points) / sheet.width).toFixed(3)}%`;
  const blocks = images.map(async (image) => {
    const { width, height } = printedSize(image);
    const type = image.uri.endsWith('.png') ? 'png' : 'jpeg';
    const source = `data:image/${type};base64,${await files.readBase64(image.uri)}`;
    const top = toPercent((sheet.height - height) / 2);
    return `<div style="padding-top: ${top}"><img alt="" style="width: ${toPercent(width)}" src="${source}"></div>`;
  });
  return (await Promise.all(blocks)).join('');
}
