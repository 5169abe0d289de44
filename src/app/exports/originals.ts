import { pdfFileName } from '../../pdf/fileName';
import type { AppThunk } from '../core/store';
import { cacheFolderOf } from '../documents/documentFiles';
import type { Document, ImportedPdf } from '../documents/records';

export function originalFileName({ name }: ImportedPdf): string {
  return pdfFileName(name.replace(/\.pdf$/i, ''));
}

/** How many of an imported PDF's pages the document still has. */
export function keptPageCount({ pages }: Document, { workingUri }: ImportedPdf): number {
  return pages.filter((page) => page.sourceUri === workingUri).length;
}

/** Whether the document is nothing but one imported PDF, whole and in order. */
export function repeatsAnOriginal(document: Document): boolean {
  const { pages, pdfs } = document;
  const isInOrder = pages.every((page, index) => page.kind === 'pdf' && page.pdfPageNumber === index + 1);
  const isWhole = (pdf: ImportedPdf): boolean => keptPageCount(document, pdf) === pdf.pageCount;
  return isInOrder && pdfs.some((pdf) => pdf.pageCount === pages.length && isWhole(pdf));
}

/** Shares a copy, because the stored file has a name that means nothing to the receiver. */
export function shareOriginal(documentId: string, pdf: ImportedPdf): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { files, sharing }) => {
    const copy = files.cacheUri(`${cacheFolderOf(documentId)}/${pdf.id}/${originalFileName(pdf)}`);
    await files.remove(copy);
    await files.copy(files.libraryUri(pdf.originalUri), copy);
    await sharing.share(copy, 'pdf');
  };
}
