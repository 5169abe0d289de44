import { PDFDocument, PDFName } from '@cantoo/pdf-lib';

import { drawPdfPage, readPdf } from '../../dev/node/pdfium';

/** A PDF with one line of text on each page. `change` can add to it before it is saved. */
export async function buildPdf(lines: string[], change?: (pdf: PDFDocument) => unknown) {
  const pdf = await PDFDocument.create();
  for (const line of lines) pdf.addPage([400, 600]).drawText(line, { x: 40, y: 540, size: 14 });
  await change?.(pdf);
  return pdf.save({ useObjectStreams: false, updateFieldAppearances: false });
}

export async function pageTextsOf(bytes: Uint8Array) {
  return (await readPdf(bytes)).map(({ text }) => text.replace(/\s+/g, ' ').trim());
}

export async function attachmentsOf(bytes: Uint8Array) {
  return (await PDFDocument.load(bytes)).getAttachments();
}

/** Each bookmark's title, with the number of the page that it opens. */
export async function bookmarksOf(bytes: Uint8Array) {
  const pdf = await PDFDocument.load(bytes);
  const at = (dict, key) => dict.lookup(PDFName.of(key));
  const bookmarks = {};
  for (let item = at(at(pdf.catalog, 'Outlines'), 'First'); item; item = at(item, 'Next')) {
    const index = pdf.getPages().findIndex(({ ref }) => ref === at(item, 'Dest').get(0));
    bookmarks[at(item, 'Title').decodeText()] = index + 1;
  }
  return bookmarks;
}

/** The edges, in points from the page's top left, of all that is drawn in a colour that `isInk` accepts. */
export async function inkBounds(bytes: Uint8Array, pageNumber: number, isInk: (red, green, blue) => boolean) {
  const scale = 2;
  const { data, width, height } = await drawPdfPage(bytes, pageNumber, scale);
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at += 4) {
      if (!isInk(data[at], data[at + 1], data[at + 2])) continue;
      if (x < left) left = x;
      if (x >= right) right = x + 1;
      if (y < top) top = y;
      bottom = y + 1;
    }
  }
  return right === 0
    ? null
    : { left: left / scale, top: top / scale, right: right / scale, bottom: bottom / scale };
}

/** The farthest that any edge lies from where it should. */
export function largestOffset(actual: Record<string, number>, expected: Record<string, number>) {
  return Math.max(...Object.keys(expected).map((edge) => Math.abs(actual[edge] - expected[edge])));
}
