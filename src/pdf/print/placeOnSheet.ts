import type { PDFPage } from '@cantoo/pdf-lib';

import type { Size } from '../../lib/geometry';
import { deleteKeys } from '../pdfFile';

/** Gives a printed page the exact size of `sheet`, which print engines round, and `margin` all around. */
export function placeOnSheet(page: PDFPage, sheet: Size, margin: number): void {
  const printed = page.getSize();
  const bottom = sheet.height - margin - printed.height;
  const move = `1 0 0 1 ${margin} ${bottom.toFixed(2)} cm`;
  const clip = `0 0 ${printed.width} ${printed.height} re W n`;

  const { context } = page.doc;
  page.node.normalize();
  page.node.wrapContentStreams(
    context.register(context.stream(`q ${move} ${clip}`)),
    context.getPopGraphicsStateContentStream(),
  );
  deleteKeys(page.node, ['ArtBox', 'BleedBox', 'CropBox', 'TrimBox']);
  page.setMediaBox(0, 0, sheet.width, sheet.height);
}
