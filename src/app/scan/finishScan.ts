import { ExplainedError, explain, ignoreFailure } from '../../lib/errors';
import type { Services } from '../core/services';
import type { AppThunk } from '../core/store';
import { addPages, withDocumentFolder } from '../documents/addPages';
import { filesOfPage, folderOf, removeFiles } from '../documents/documentFiles';
import { selectDocument } from '../documents/openDocumentsSlice';
import type { ImagePage } from '../documents/records';
import { datedTitle } from '../documents/titles';
import { prepareShot } from './prepareShot';
import { selectShots } from './scanSlice';
import { discardScan, SCAN_FOLDER } from './storedScan';

/**
 * Turns the tray into pages, and gives their document's id. With a null `documentId` they go where the scan
 * was started for. When it rejects, every shot is still in the tray.
 */
export function finishScan(documentId: string | null): AppThunk<Promise<string>> {
  return async (dispatch, getState, { system }) => {
    const { scan } = getState();
    if (!scan) throw new ExplainedError('Take a photo of a page first.');
    const id = documentId ?? scan.documentId;

    const allowSleep = system.keepAwake();
    try {
      await dispatch(prepareAllShots());
      await dispatch(withDocumentFolder(id, () => dispatch(addShotsTo(id))));
    } finally {
      allowSleep();
    }
    await dispatch(discardScan()).catch(ignoreFailure);
    return id;
  };
}

function prepareAllShots(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const [index, { id }] of selectShots(getState()).entries()) {
      await dispatch(prepareShot(id)).catch((cause: unknown) => {
        const unreadable = `Page ${index + 1} couldn’t be read. Remove it from the tray, then tap Done again.`;
        throw new ExplainedError(explain(cause, unreadable), { cause });
      });
    }
  };
}

function addShotsTo(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    // A scan that was cut off just after its pages were saved is offered again, and must not add them twice.
    const savedIds = selectDocument(getState(), id)?.pages.map((page) => page.id) ?? [];
    const unsaved = selectShots(getState()).flatMap(({ page }) =>
      page && !savedIds.includes(page.id) ? page : [],
    );

    const pages = await copyPages(services, unsaved, folderOf(id));
    await dispatch(addPages({ id, title: datedTitle(services.system, 'Scan') }, { pages, pdfs: [] }));
  };
}

/** Copied rather than moved, so that the tray stays whole until the document has been saved. */
async function copyPages({ files }: Services, pages: ImagePage[], folder: string): Promise<ImagePage[]> {
  const copyOf = (uri: string): string => uri.replace(SCAN_FOLDER, folder);
  const uris = pages.flatMap(filesOfPage);
  try {
    for (const uri of uris) await files.copy(files.libraryUri(uri), files.libraryUri(copyOf(uri)));
  } catch (error) {
    await removeFiles(files, uris.map(copyOf));
    throw error;
  }
  return pages.map((page) => ({
    ...page,
    sourceUri: copyOf(page.sourceUri),
    renderedUri: copyOf(page.renderedUri),
    thumbnailUri: copyOf(page.thumbnailUri),
  }));
}
