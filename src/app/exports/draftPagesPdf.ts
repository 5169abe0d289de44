import { ExplainedError } from '../../lib/errors';
import type { Paper } from '../../lib/sheet';
import { buildPagesPdf } from '../../pdf/buildPagesPdf';
import { pdfFileName } from '../../pdf/fileName';
import type { PrintJob } from '../../pdf/print/printJob';
import type { AppThunk } from '../core/store';
import { keptPdfFolderOf } from '../documents/documentFiles';
import type { Document } from '../documents/records';
import type { Draft } from './drafts';
import { pageSourcesOf, textLayerOf } from './pageSources';
import { checkPdfSize, estimatePagesBytes } from './sizeLimit';

/**
 * The PDF of a document's pages. It is kept with the document, in a folder named after all that went into
 * it, so it is only built when that folder is not there.
 */
export function draftPagesPdf(job: PrintJob, document: Document): AppThunk<Promise<Draft>> {
  return async (_dispatch, _getState, { files, system }) => {
    if (document.pages.length === 0) throw new ExplainedError('This document has no pages.');

    const folder = `${keptPdfFolderOf(document.id)}/${await system.sha256(ingredientsOf(document, job.paper))}`;
    const name = pdfFileName(document.title);
    const uri = files.libraryUri(`${folder}/${name}`);
    const file = { label: 'PDF', name, uri, pageCount: document.pages.length };

    const [keptName] = await files.list(files.libraryUri(folder));
    if (keptName !== undefined) {
      const wasRenamed = (await files.sizeOf(uri)) === null;
      if (wasRenamed) await files.move(files.libraryUri(`${folder}/${keptName}`), uri);
      return { ...file, byteCount: (await files.sizeOf(uri)) ?? 0, bytes: null };
    }

    checkPdfSize(await estimatePagesBytes(files, document));
    await files.remove(files.libraryUri(keptPdfFolderOf(document.id)));
    const bytes = await buildPagesPdf(job, await pageSourcesOf(files, document));
    return { ...file, byteCount: bytes.length, bytes };
  };
}

/** A rendered image gets a new name with each edit, so its name stands for its pixels. */
function ingredientsOf({ pages, texts }: Document, paper: Paper): string {
  const ingredients = pages.map((page) =>
    page.kind === 'image'
      ? [page.renderedUri, paper, textLayerOf(page, texts[page.id])]
      : [page.sourceUri, page.pdfPageNumber],
  );
  return JSON.stringify(ingredients);
}
