import { init, type WrappedPdfiumModule as Pdfium } from '@embedpdf/pdfium';
import fs from 'node:fs';
import sharp from 'sharp';

import type { Rect, Size } from '../../src/lib/geometry';

/** Four bytes a pixel: red, green, blue and alpha. */
export type Pixels = Size & { data: Uint8Array };

/** A page's size in points, as it is shown, and its text. */
type PageContents = Size & { text: string };

const WHITE = 0xffffffff;
const WITH_ANNOTATIONS = 0x01;
const RED_FIRST = 0x10;

let loading: Promise<Pdfium> | undefined;

export function readPdf(bytes: Uint8Array): Promise<PageContents[]> {
  return withDocument(bytes, (pdfium, document) =>
    Array.from({ length: pdfium.FPDF_GetPageCount(document) }, (_, index) =>
      withPage(pdfium, document, index + 1, (page) => ({
        ...sizeOf(pdfium, page),
        text: withText(pdfium, page, (_textPage, text) => text),
      })),
    ),
  );
}

/** Where a phrase first stands, in points from the top left of a page that is not turned. */
export function locatePdfText(bytes: Uint8Array, pageNumber: number, phrase: string): Promise<Rect | null> {
  return withDocument(bytes, (pdfium, document) =>
    withPage(pdfium, document, pageNumber, (page) =>
      withText(pdfium, page, (textPage, text) => {
        const start = text.indexOf(phrase);
        if (start < 0) return null;
        const boxes = [start, start + phrase.length - 1].map((index) => boxOf(pdfium, textPage, index));
        const { height } = sizeOf(pdfium, page);
        const xs = boxes.flatMap(([left, right]) => [left, right]);
        const ys = boxes.flatMap(([, , bottom, top]) => [height - top, height - bottom]);
        const [x, y] = [Math.min(...xs), Math.min(...ys)];
        return { x, y, w: Math.max(...xs) - x, h: Math.max(...ys) - y };
      }),
    ),
  );
}

/** Draws a page, counted from 1, at `scale` pixels a point. */
export function drawPdfPage(bytes: Uint8Array, pageNumber: number, scale = 1): Promise<Pixels> {
  return withDocument(bytes, (pdfium, document) =>
    withPage(pdfium, document, pageNumber, (page) => {
      const size = sizeOf(pdfium, page);
      const [width, height] = [Math.round(size.width * scale), Math.round(size.height * scale)];
      const bitmap = pdfium.FPDFBitmap_Create(width, height, 1);
      pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
      pdfium.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, WITH_ANNOTATIONS | RED_FIRST);
      const start = pdfium.FPDFBitmap_GetBuffer(bitmap);
      const data = pdfium.pdfium.HEAPU8.slice(start, start + width * height * 4);
      pdfium.FPDFBitmap_Destroy(bitmap);
      return { width, height, data };
    }),
  );
}

export async function drawPdfPageAsPng(bytes: Uint8Array, pageNumber: number, scale = 1): Promise<Buffer> {
  const { width, height, data } = await drawPdfPage(bytes, pageNumber, scale);
  return sharp(Buffer.from(data), { raw: { width, height, channels: 4 } })
    .png()
    .toBuffer();
}

async function withDocument<Result>(
  bytes: Uint8Array,
  read: (pdfium: Pdfium, document: number) => Result,
): Promise<Result> {
  const pdfium = await (loading ??= loadPdfium());
  const memory = pdfium.pdfium.wasmExports.malloc(bytes.length);
  pdfium.pdfium.HEAPU8.set(bytes, memory);
  const document = pdfium.FPDF_LoadMemDocument(memory, bytes.length, '');
  try {
    if (!document) throw new Error(`PDFium cannot open the PDF (error ${pdfium.FPDF_GetLastError()}).`);
    return read(pdfium, document);
  } finally {
    pdfium.FPDF_CloseDocument(document);
    pdfium.pdfium.wasmExports.free(memory);
  }
}

async function loadPdfium(): Promise<Pdfium> {
  const wasm = fs.readFileSync(require.resolve('@embedpdf/pdfium/pdfium.wasm'));
  const pdfium = await init({ wasmBinary: new Uint8Array(wasm).buffer });
  pdfium.PDFiumExt_Init();
  return pdfium;
}

function withPage<Result>(
  pdfium: Pdfium,
  document: number,
  pageNumber: number,
  read: (page: number) => Result,
): Result {
  const page = pdfium.FPDF_LoadPage(document, pageNumber - 1);
  if (!page) throw new Error(`The PDF has no page ${pageNumber}.`);
  try {
    return read(page);
  } finally {
    pdfium.FPDF_ClosePage(page);
  }
}

function withText<Result>(
  pdfium: Pdfium,
  page: number,
  read: (textPage: number, text: string) => Result,
): Result {
  const textPage = pdfium.FPDFText_LoadPage(page);
  try {
    const characters = Array.from({ length: pdfium.FPDFText_CountChars(textPage) }, (_, index) =>
      String.fromCharCode(pdfium.FPDFText_GetUnicode(textPage, index)),
    );
    return read(textPage, characters.join(''));
  } finally {
    pdfium.FPDFText_ClosePage(textPage);
  }
}

function sizeOf(pdfium: Pdfium, page: number): Size {
  return { width: pdfium.FPDF_GetPageWidthF(page), height: pdfium.FPDF_GetPageHeightF(page) };
}

/** A character's left, right, bottom and top edge, in points from the page's bottom left. */
function boxOf({ pdfium, FPDFText_GetCharBox }: Pdfium, textPage: number, index: number): number[] {
  const memory = pdfium.wasmExports.malloc(32);
  const [left, right, bottom, top] = [0, 8, 16, 24].map((offset) => memory + offset);
  FPDFText_GetCharBox(textPage, index, left, right, bottom, top);
  const edges = [left, right, bottom, top].map((address) => pdfium.getValue(address, 'double'));
  pdfium.wasmExports.free(memory);
  return edges;
}
