import type { FileUri } from '../../device/files';
import { selectIsOnline } from '../core/connectionSlice';
import type { AppThunk } from '../core/store';
import { changeDocument } from '../documents/changeDocument';
import { filesOfPage, folderOf } from '../documents/documentFiles';
import { createImagePage } from '../documents/imagePages';
import { openDocument } from '../documents/openDocument';
import type { Document } from '../documents/records';
import { requirePageIndex } from '../documents/requirePageIndex';
import { extractPages } from './extractText';

/** Puts a new photo in a page's place, and starts to read it if the phone is online. */
export function retakePage(
  documentId: string,
  oldPageId: string,
  photoUri: FileUri,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    await dispatch(openDocument(documentId));
    const page = await createImagePage(services, photoUri, folderOf(documentId));

    function replace({ pages, texts }: Document): void {
      const index = requirePageIndex(pages, oldPageId);
      pages[index] = page;
      delete texts[oldPageId];
    }
    const saved = await dispatch(changeDocument(documentId, replace, { newFiles: filesOfPage(page) }));
    if (selectIsOnline(getState())) void dispatch(extractPages(saved, [page]));
  };
}
