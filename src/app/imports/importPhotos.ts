import type { PickedFile } from '../../device/pickers';
import { explain, ignoreFailure, isStorageFull } from '../../lib/errors';
import type { AppThunk } from '../core/store';
import { addPages, withDocumentFolder, type Destination } from '../documents/addPages';
import { folderOf } from '../documents/documentFiles';
import { createImagePage } from '../documents/imagePages';
import { checkRoom, selectRoom } from '../documents/pageLimit';
import { datedTitle } from '../documents/titles';
import { MAX_PHOTOS_PER_IMPORT, type PickedPhotos } from './pickPhotos';

export type PhotoImportControls = {
  signal?: AbortSignal;
  onProgress?: (finishedCount: number, totalCount: number) => void;
};

export type PhotoImportResult = {
  /** Null when a new document was wanted and no photo made it in. */
  documentId: string | null;
  addedCount: number;
  unreadableNames: string[];
  /** Why some photos were not tried, unless the user cancelled. */
  stopReason: string | null;
};

/** Adds photos one at a time, in order. Each is saved as it is done, so whatever stops the rest loses none. */
export function importPhotos(
  { documentId, photos }: PickedPhotos,
  { signal, onProgress }: PhotoImportControls = {},
): AppThunk<Promise<PhotoImportResult>> {
  return async (dispatch, _getState, { files, system }) => {
    const destination = { id: documentId ?? system.newId(), title: datedTitle(system, 'Photos') };
    // Older Android pickers ignore the limit that they are given.
    const allowed = photos.slice(0, MAX_PHOTOS_PER_IMPORT);
    const unreadableNames: string[] = [];
    let addedCount = 0;
    let stopReason =
      allowed.length < photos.length ? `Up to ${MAX_PHOTOS_PER_IMPORT} photos can be added at a time.` : null;

    async function addEach(): Promise<void> {
      for (const [index, photo] of allowed.entries()) {
        if (signal?.aborted) return;
        onProgress?.(index, allowed.length);
        if (await dispatch(addIfReadable(destination, photo))) addedCount++;
        else unreadableNames.push(photo.name);
      }
    }

    const allowSleep = system.keepAwake();
    try {
      await dispatch(withDocumentFolder(destination.id, addEach));
    } catch (error) {
      stopReason = explain(error, 'A page couldn’t be saved.');
    }
    allowSleep();
    for (const { uri } of photos) await files.remove(uri).catch(ignoreFailure);
    return {
      documentId: addedCount > 0 ? destination.id : documentId,
      addedCount,
      unreadableNames,
      stopReason,
    };
  };
}

function addIfReadable(destination: Destination, photo: PickedFile): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, services) => {
    checkRoom(selectRoom(getState(), destination.id), 1);
    const page = await createImagePage(services, photo.uri, folderOf(destination.id)).catch(
      (error: unknown) => {
        if (isStorageFull(error)) throw error;
        return null;
      },
    );
    if (page) await dispatch(addPages(destination, { pages: [page], pdfs: [] }));
    return page !== null;
  };
}
