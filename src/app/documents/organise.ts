import { ExplainedError } from '../../lib/errors';
import type { AppThunk } from '../core/store';
import { changeDocument } from './changeDocument';
import type { Document } from './records';
import { tidyTitle, titleProblem } from './titles';

export function renameDocument(documentId: string, typed: string): AppThunk<Promise<Document>> {
  return changeDocument(documentId, (document) => {
    const problem = titleProblem(typed);
    if (problem) throw new ExplainedError(problem);
    document.title = tidyTitle(typed);
  });
}

/** `toIndex` counts from 0. */
export function movePage(documentId: string, pageId: string, toIndex: number): AppThunk<Promise<Document>> {
  return changeDocument(documentId, ({ pages }) => {
    const fromIndex = pages.findIndex(({ id }) => id === pageId);
    if (fromIndex === -1 || fromIndex === toIndex) return;
    const [page] = pages.splice(fromIndex, 1);
    pages.splice(toIndex, 0, page);
  });
}

export function deletePage(documentId: string, pageId: string): AppThunk<Promise<Document>> {
  return changeDocument(documentId, (document) => {
    const sourceUri = document.pages.find(({ id }) => id === pageId)?.sourceUri;
    if (sourceUri === undefined) return;
    document.pages = document.pages.filter(({ id }) => id !== pageId);
    delete document.texts[pageId];

    // An imported PDF goes with its last page, or a study pack would still carry it.
    if (document.pages.every((page) => page.sourceUri !== sourceUri)) {
      document.pdfs = document.pdfs.filter(({ workingUri }) => workingUri !== sourceUri);
    }
  });
}
