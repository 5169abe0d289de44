import type { PDFDocument, PDFPage } from '@cantoo/pdf-lib';

import type { FontName } from '../../device/fontFiles';
import { ExplainedError } from '../../lib/errors';
import { PAPER_SIZES } from '../../lib/sheet';
import { scriptFaces, textStyles } from '../../styles/theme';
import { copyPages } from '../copyPages';
import { toBatches } from './batches';
import type { Markup } from './markup';
import { placeOnSheet } from './placeOnSheet';
import { pagesUsing, printHtml } from './printHtml';
import type { PrintJob } from './printJob';
import { TEXT_CSS } from './textCss';

/** In points, on all four sides. */
export const TEXT_MARGIN = 60;

/** About forty sheets. Each batch starts a new sheet. */
const MAX_BATCH_CHARACTERS = 150_000;

/** A family is only sent along when the text has letters for it. */
const FAMILIES = [
  { name: 'Latin', letters: /./, regular: textStyles.reading.fontFamily, bold: textStyles.title.fontFamily },
  { name: 'Arabic', letters: /[\u0600-\u06FF]/, ...scriptFaces.arabic },
  { name: 'Devanagari', letters: /[\u0900-\u097F]/, ...scriptFaces.devanagari },
];

/** Sets text in Dogear's type, on as many sheets as it needs. The pages are ready to be added to `pdf`. */
export async function printText(job: PrintJob, pdf: PDFDocument, blocks: Markup[]): Promise<PDFPage[]> {
  const sheet = PAPER_SIZES[job.paper];
  const textArea = { width: sheet.width - 2 * TEXT_MARGIN, height: sheet.height - 2 * TEXT_MARGIN };
  const batches = toBatches(blocks, {
    maxCount: Infinity,
    maxWeight: MAX_BATCH_CHARACTERS,
    weightOf: ({ html }) => html.length,
  });

  const pages: PDFPage[] = [];
  for (const batch of batches) {
    const body = batch.map(({ html }) => html).join('');
    const printed = await printHtml(job, (await fontCss(job, body)) + TEXT_CSS, body, textArea);
    const filled = pagesUsing(printed, 'Font');
    if (filled.length === 0) throw new ExplainedError('Some text came out blank, so the PDF was not kept.');
    pages.push(...copyPages(pdf, printed, filled));
  }
  for (const page of pages) placeOnSheet(page, sheet, TEXT_MARGIN);
  return pages;
}

async function fontCss({ files, fontFiles }: PrintJob, text: string): Promise<string> {
  async function fontFace(family: string, weight: string, face: FontName): Promise<string> {
    const source = `data:font/ttf;base64,${await files.readBase64(await fontFiles.locate(face))}`;
    // Without `swap`, an engine that prints before a font is decoded leaves its text out.
    return `@font-face { font-family: 'Dogear ${family}'; font-weight: ${weight}; font-display: swap; src: url(${source}) }`;
  }
  const faces = FAMILIES.filter(({ letters }) => letters.test(text)).flatMap(({ name, regular, bold }) => [
    fontFace(name, 'normal', regular),
    fontFace(name, 'bold', bold),
  ]);
  return (await Promise.all(faces)).join('\n');
}
