import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

import { Refusal } from '../../refusal';
import { enclosePoints, heightOf, widthOf, type Box, type Point } from '../box';
import { createImage, type GreyImage } from '../picture/greyImage';

export interface PdfPage {
  api: WrappedPdfiumModule;
  handle: number;
  /** In points, as a viewer shows the page: cropped and rotated. */
  width: number;
  height: number;
}

// From PDFium's headers.
const PASSWORD_ERROR = 4;
const GREY_BITMAP = 1;
const FLATTEN_AS_DISPLAYED = 0;
const FLATTENED = 1;
const OPAQUE_WHITE = 0xffffffff;

/** PDFium gives positions in whole pixels, so fractions are taken from a page of this many a side. */
const FINE_GRID = 100_000;

let loading: Promise<WrappedPdfiumModule> | undefined;

async function loadPdfium(): Promise<WrappedPdfiumModule> {
  const api = await init({});
  api.PDFiumExt_Init();
  return api;
}

function damagedPdf(): Refusal {
  return new Refusal(422, 'That PDF is damaged.');
}

/** Filled-in fields and typed notes become part of the page, so that they are read with it. */
function loadFlattenedPage(api: WrappedPdfiumModule, document: number): number {
  const handle = api.FPDF_LoadPage(document, 0);
  if (api.FPDFPage_Flatten(handle, FLATTEN_AS_DISPLAYED) !== FLATTENED) return handle;
  api.FPDF_ClosePage(handle);
  return api.FPDF_LoadPage(document, 0);
}

export async function withFirstPage<Result>(
  bytes: Uint8Array,
  read: (page: PdfPage) => Promise<Result>,
): Promise<Result> {
  const api = await (loading ??= loadPdfium());
  const file = api.pdfium.wasmExports.malloc(bytes.length);
  let document = 0;
  let handle = 0;
  try {
    api.pdfium.HEAPU8.set(bytes, file);
    document = api.FPDF_LoadMemDocument(file, bytes.length, '');
    if (!document && api.FPDF_GetLastError() === PASSWORD_ERROR)
      throw new Refusal(422, 'That PDF needs a password.');
    handle = document && loadFlattenedPage(api, document);
    if (!handle) throw damagedPdf();
    return await read({
      api,
      handle,
      width: api.FPDF_GetPageWidthF(handle),
      height: api.FPDF_GetPageHeightF(handle),
    });
  } catch (error) {
    if (!(error instanceof Error && error.name === 'RuntimeError')) throw error;
    // PDFium crashed, and its memory cannot be trusted with another file.
    loading = undefined;
    throw damagedPdf();
  } finally {
    if (loading) {
      api.FPDF_ClosePage(handle);
      api.FPDF_CloseDocument(document);
      api.pdfium.wasmExports.free(file);
    }
  }
}

/** Calls a function that answers through pointers, and gives what it wrote. */
export function readOutputs(
  { api: { pdfium } }: PdfPage,
  type: 'i32' | 'float',
  count: number,
  call: (...pointers: number[]) => void,
): number[] {
  const memory = pdfium.wasmExports.malloc(4 * count);
  const pointers = Array.from({ length: count }, (_, index) => memory + 4 * index);
  call(...pointers);
  const values = pointers.map((pointer) => pdfium.getValue(pointer, type));
  pdfium.wasmExports.free(memory);
  return values;
}

/** From the PDF's own coordinates to fractions of the page as it is shown. */
export function toFractions(page: PdfPage, { left, top, right, bottom }: Box): Box {
  const convert = (pageX: number, pageY: number): Point => {
    const [x, y] = readOutputs(page, 'i32', 2, (xOut, yOut) =>
      page.api.FPDF_PageToDevice(page.handle, 0, 0, FINE_GRID, FINE_GRID, 0, pageX, pageY, xOut, yOut),
    );
    return { x: x / FINE_GRID, y: y / FINE_GRID };
  };
  return enclosePoints([convert(left, top), convert(right, bottom)]);
}

export const WHOLE_PAGE: Box = { left: 0, top: 0, right: 1, bottom: 1 };

/** Draws `part` of the page, at the size at which the whole page would have `pagePixels`. */
export function renderPage(page: PdfPage, pagePixels: number, part = WHOLE_PAGE): GreyImage {
  const { api } = page;
  const scale = Math.sqrt(pagePixels / (page.width * page.height));
  const [width, height] = [Math.ceil(page.width * scale), Math.ceil(page.height * scale)];
  const picture = createImage(Math.ceil(width * widthOf(part)), Math.ceil(height * heightOf(part)));

  const memory = api.pdfium.wasmExports.malloc(picture.pixels.length);
  const bitmap = api.FPDFBitmap_CreateEx(picture.width, picture.height, GREY_BITMAP, memory, picture.width);
  api.FPDFBitmap_FillRect(bitmap, 0, 0, picture.width, picture.height, OPAQUE_WHITE);
  api.FPDF_RenderPageBitmap(bitmap, page.handle, -part.left * width, -part.top * height, width, height, 0, 0);
  picture.pixels.set(api.pdfium.HEAPU8.subarray(memory, memory + picture.pixels.length));
  api.FPDFBitmap_Destroy(bitmap);
  api.pdfium.wasmExports.free(memory);
  return picture;
}
