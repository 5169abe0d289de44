import type { Files } from '../../device/files';
import { formatBytes } from '../../lib/amounts';
import { ExplainedError } from '../../lib/errors';
import { totalBytes } from '../documents/documentFiles';
import type { Document } from '../documents/records';
import { PART_LABELS } from './exportRequest';
import { keptPageCount } from './originals';

/** A PDF and all that goes into it are in memory together. */
const MAX_EXPORT_BYTES = 200_000_000;

const HEAVY_PARTS = ['pages', 'originals'] as const;

/** Trying again cannot help: the user has to ask for less. */
export class TooLargeError extends ExplainedError {}

export function checkPdfSize(byteCount: number): void {
  if (byteCount > MAX_EXPORT_BYTES) throw tooLarge('PDF', byteCount, 'Delete some pages first.');
}

export function checkPackSize(bytesOf: Record<(typeof HEAVY_PARTS)[number], number>): void {
  const total = bytesOf.pages + bytesOf.originals;
  if (total <= MAX_EXPORT_BYTES) return;

  const enoughAlone = HEAVY_PARTS.filter((part) => total - bytesOf[part] <= MAX_EXPORT_BYTES);
  const advice = (enoughAlone.length > 0 ? enoughAlone : HEAVY_PARTS)
    .map((part) => `${PART_LABELS[part]} (${formatBytes(bytesOf[part])})`)
    .join(enoughAlone.length > 0 ? ' or ' : ' and ');
  throw tooLarge('pack', total, `Untick ${advice}.`);
}

/** About how large the PDF of the pages will be. An imported page counts as its share of its file. */
export async function estimatePagesBytes(files: Files, document: Document): Promise<number> {
  const images = document.pages.filter((page) => page.kind === 'image').map((page) => page.renderedUri);
  let byteCount = await totalBytes(files, images);
  for (const pdf of document.pdfs) {
    const share = keptPageCount(document, pdf) / pdf.pageCount;
    byteCount += share * (await totalBytes(files, [pdf.workingUri]));
  }
  return byteCount;
}

function tooLarge(thing: string, byteCount: number, advice: string): TooLargeError {
  const sizes = `about ${formatBytes(byteCount)}, and the limit is ${formatBytes(MAX_EXPORT_BYTES)}`;
  return new TooLargeError(`This ${thing} would be ${sizes}. ${advice}`);
}
