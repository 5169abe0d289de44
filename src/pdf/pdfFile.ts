import { ParseSpeeds, PDFArray, PDFDict, PDFDocument, PDFName, type PDFObject } from '@cantoo/pdf-lib';

export type BuiltPdf = { bytes: Uint8Array; pageCount: number };

/** pdf-lib lets the screen draw after this many objects. Each pause costs a frame, so they are few. */
const OBJECTS_PER_PAUSE = ParseSpeeds.Fast;

/** The empty password opens a PDF that only has an owner password. */
export function openPdf(bytes: Uint8Array, password = ''): Promise<PDFDocument> {
  return PDFDocument.load(bytes, { password, parseSpeed: OBJECTS_PER_PAUSE, updateMetadata: false });
}

export async function createPdf(title?: string): Promise<PDFDocument> {
  const pdf = await PDFDocument.create();
  pdf.setCreator('Dogear');
  if (title !== undefined) pdf.setTitle(title);
  return pdf;
}

export function savePdf(pdf: PDFDocument): Promise<Uint8Array> {
  // Object streams are compressed in JavaScript, which is slow on a phone.
  return pdf.save({ useObjectStreams: false, objectsPerTick: OBJECTS_PER_PAUSE });
}

// pdf-lib's typed look-ups throw on an entry of the wrong type, which viewers pass over. These do too.

export function valueAt(dict: PDFDict | undefined, key: string): PDFObject | undefined {
  return dict?.lookup(PDFName.of(key));
}

export function dictAt(dict: PDFDict | undefined, key: string): PDFDict | undefined {
  const value = valueAt(dict, key);
  return value instanceof PDFDict ? value : undefined;
}

/** An array's items, with references followed. A single value counts as an array of one. */
export function itemsAt(dict: PDFDict | undefined, key: string): (PDFObject | undefined)[] {
  if (!dict?.has(PDFName.of(key))) return [];
  const value = valueAt(dict, key);
  return value instanceof PDFArray ? value.asArray().map((item) => dict.context.lookup(item)) : [value];
}

export function dictsAt(dict: PDFDict | undefined, key: string): PDFDict[] {
  return itemsAt(dict, key).filter((item) => item instanceof PDFDict);
}

/** A dictionary's values, with references followed. */
export function valuesIn(dict: PDFDict | undefined): (PDFObject | undefined)[] {
  return dict?.keys().map((key) => dict.lookup(key)) ?? [];
}

export function deleteKeys(dict: PDFDict, keys: string[]): void {
  for (const key of keys) dict.delete(PDFName.of(key));
}
