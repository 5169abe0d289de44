import type { System } from '../../device/system';
import type { Size } from '../../lib/geometry';
import type { Document, ImportedPdf, PdfPage } from './records';

type PdfFiles = Pick<ImportedPdf, 'name' | 'originalUri' | 'workingUri'>;

/** A working copy is named after its original, so that the two can be paired without their record. */
export function workingUriOf(originalUri: string): string {
  return originalUri.replace(/\.original\.pdf$/, '.working.pdf');
}

/** The records of a stored PDF and of each of its pages. */
export function pdfRecords(
  system: System,
  pdf: PdfFiles,
  pageSizes: Size[],
): Pick<Document, 'pages' | 'pdfs'> {
  const pages = pageSizes.map((size, index): PdfPage => ({
    id: system.newId(),
    kind: 'pdf',
    sourceUri: pdf.workingUri,
    pdfPageNumber: index + 1,
    ...size,
  }));
  return { pages, pdfs: [{ id: system.newId(), ...pdf, pageCount: pages.length }] };
}
