import { centreX, centreY } from '../box';
import type { TextLine } from '../layout/paragraphs';
import { sum } from '../numbers';
import { findLayer } from '../picture/survey';
import { readOutputs, renderPage, type PdfPage } from './pdfPage';

// From PDFium's headers. A form object is a group, and may hold a picture.
const IMAGE_OBJECT = 3;
const FORM_OBJECT = 5;

/** In characters. A library's download notice runs to a few lines. */
const LONGEST_STAMP = 600;
/** As a share of the page. */
const SMALLEST_SCAN = 0.25;
const GLANCE_PIXELS = 800_000;

function pictureArea(page: PdfPage, index: number): number {
  const { api } = page;
  const object = api.FPDFPage_GetObject(page.handle, index);
  if (![IMAGE_OBJECT, FORM_OBJECT].includes(api.FPDFPageObj_GetType(object))) return 0;
  const [left, bottom, right, top] = readOutputs(page, 'float', 4, (leftOut, bottomOut, rightOut, topOut) =>
    api.FPDFPageObj_GetBounds(object, leftOut, bottomOut, rightOut, topOut),
  );
  return (right - left) * (top - bottom);
}

function hasLargePicture(page: PdfPage): boolean {
  const length = page.api.FPDFPage_CountObjects(page.handle);
  return (
    sum(Array.from({ length }, (_, index) => pictureArea(page, index))) >
    SMALLEST_SCAN * page.width * page.height
  );
}

function countLettersOutside(page: PdfPage, lines: TextLine[]): number {
  const picture = renderPage(page, GLANCE_PIXELS);
  const { letters } = findLayer(picture, 'dark').print;
  return letters
    .map((letter) => ({ x: centreX(letter) / picture.width, y: centreY(letter) / picture.height }))
    .filter(
      ({ x, y }) =>
        !lines.some((line) => line.left <= x && x <= line.right && line.top <= y && y <= line.bottom),
    ).length;
}

/** Whether a short text layer lies on a picture that seems to hold more writing. A slide's backdrop holds none. */
export function mayBeStampOnScan(page: PdfPage, lines: TextLine[]): boolean {
  const characters = sum(lines.map(({ text }) => text.length));
  return (
    characters <= LONGEST_STAMP && hasLargePicture(page) && countLettersOutside(page, lines) > characters / 3
  );
}
