import {
  PDFInvalidObject,
  PDFName,
  PDFNumber,
  PDFRawStream,
  type PDFDocument,
  type PDFPage,
} from '@cantoo/pdf-lib';
import { strFromU8 } from 'fflate';

import { ExplainedError } from '../lib/errors';
import { rotateSize, toRotation, type Size } from '../lib/geometry';
import { flattenForm } from './flattenForm';
import { deleteKeys, dictAt, itemsAt, openPdf, savePdf, valueAt, valuesIn } from './pdfFile';

export type InspectedPdf = {
  /** In points, as a viewer shows each page: cropped and turned. */
  pageSizes: Size[];
  /** A copy to use in place of an original that is encrypted or holds a form. */
  workingCopy: Uint8Array | null;
};

export class PasswordNeededError extends ExplainedError {}

const DAMAGED_MESSAGE = 'This PDF is damaged and can’t be opened. Try saving or downloading it again.';
const PROTECTED_MESSAGE =
  'This PDF only opens with a certificate or its publisher’s app. Ask for an unprotected copy.';

/** pdf-lib has no error class for these. */
const PASSWORD_FAILURE = /NEEDS PASSWORD|Password incorrect/;
const UNKNOWN_ENCRYPTION = /unknown encryption method|unsupported encryption algorithm/;

/** Mail programs and web servers can leave bytes of their own before and after a PDF. */
const MAX_STRAY_BYTES = 64 * 1024;

/** Checks a PDF on its way into the library. */
export async function inspectPdf(bytes: Uint8Array, password = ''): Promise<InspectedPdf> {
  checkStartAndEnd(bytes);
  try {
    const pdf = await openPdf(bytes, password);
    checkPages(pdf);
    const pageSizes = pdf.getPages().map(shownSize);
    const { isDecrypted } = pdf.context;
    if (isDecrypted) removeTracesOfEncryption(pdf);
    const hadForm = flattenForm(pdf);
    return { pageSizes, workingCopy: isDecrypted || hadForm ? await savePdf(pdf) : null };
  } catch (error) {
    throw error instanceof ExplainedError ? error : explainFailure(error);
  }
}

function explainFailure(cause: unknown): ExplainedError {
  if (PASSWORD_FAILURE.test(String(cause))) return new PasswordNeededError('This PDF needs its password.');
  const message = UNKNOWN_ENCRYPTION.test(String(cause)) ? PROTECTED_MESSAGE : DAMAGED_MESSAGE;
  return new ExplainedError(message, { cause });
}

/** pdf-lib would search a whole file for a header, and would open half a file without complaint. */
function checkStartAndEnd(bytes: Uint8Array): void {
  if (bytes.length === 0) throw new ExplainedError('This file is empty. Try downloading it again.');

  const start = strFromU8(bytes.subarray(0, MAX_STRAY_BYTES), true);
  if (!start.includes('%PDF-')) throw new ExplainedError('This file is not a PDF.');

  const end = strFromU8(bytes.subarray(-MAX_STRAY_BYTES), true);
  const trailerOffset = end.lastIndexOf('startxref');
  if (trailerOffset < 0 || /\d obj\b/.test(end.slice(trailerOffset))) {
    throw new ExplainedError('This PDF is cut off: its end is missing. Try downloading it again.');
  }
}

function checkPages(pdf: PDFDocument): void {
  const pages = pdf.getPages();
  const statedCount = valueAt(pdf.catalog.Pages(), 'Count');
  const hasLostPages = statedCount instanceof PDFNumber && pages.length < statedCount.asNumber();
  if (hasLostPages || pages.some(hasLostContent)) throw new ExplainedError(DAMAGED_MESSAGE);
  if (pages.length === 0) throw new ExplainedError('This PDF has no pages.');
}

function hasLostContent({ node }: PDFPage): boolean {
  const contents = itemsAt(node, 'Contents');
  const parts = [...contents, ...valuesIn(dictAt(node.Resources(), 'XObject'))];
  return contents.includes(undefined) || parts.some((part) => part instanceof PDFInvalidObject);
}

function shownSize(page: PDFPage): Size {
  const media = page.getMediaBox();
  const crop = page.getCropBox();
  const width = overlap([media.x, media.x + media.width], [crop.x, crop.x + crop.width]);
  const height = overlap([media.y, media.y + media.height], [crop.y, crop.y + crop.height]);
  const whole = { width: Math.abs(media.width), height: Math.abs(media.height) };
  const quarterTurns = Math.trunc(page.getRotation().angle / 90);
  return rotateSize(width > 0 && height > 0 ? { width, height } : whole, toRotation(quarterTurns * 90));
}

/** The length that two spans share. A PDF may give a span's ends in either order. */
function overlap(first: number[], second: number[]): number {
  const start = Math.max(Math.min(...first), Math.min(...second));
  const end = Math.min(Math.max(...first), Math.max(...second));
  return end - start;
}

/**
 * pdf-lib also decrypts what was never encrypted: cross-reference streams, and sometimes the metadata. Saved
 * with the copy, the former would make it look encrypted again.
 */
function removeTracesOfEncryption({ context, catalog }: PDFDocument): void {
  deleteKeys(catalog, ['Metadata']);
  for (const [ref, object] of context.enumerateIndirectObjects()) {
    const isCrossReference =
      object instanceof PDFRawStream && valueAt(object.dict, 'Type') === PDFName.of('XRef');
    if (isCrossReference || object instanceof PDFInvalidObject) context.assign(ref, context.obj({}));
  }
}
