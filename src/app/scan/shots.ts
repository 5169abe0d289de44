import type { FileUri } from '../../device/files';
import { ExplainedError, ignoreFailure } from '../../lib/errors';
import { toRotation } from '../../lib/geometry';
import type { AppThunk, RootState } from '../core/store';
import { newFileUri } from '../documents/documentFiles';
import { selectCard } from '../documents/librarySlice';
import { checkRoom, selectRoom } from '../documents/pageLimit';
import { prepareShot } from './prepareShot';
import { selectShots, type Scan } from './scanSlice';
import { changeScan, SCAN_FOLDER } from './storedScan';

export const MAX_SHOTS = 50;

/** How many more shots the tray takes, on the way to this document. Null stands for a new one. */
export function selectShotsLeft(state: RootState, documentId: string | null): number {
  return Math.max(0, Math.min(MAX_SHOTS, selectRoom(state, documentId)) - selectShots(state).length);
}

/** The existing document that an interrupted scan was adding to, or null if it was making a new one. */
export function selectScannedDocumentId(state: RootState): string | null {
  return (state.scan && selectCard(state, state.scan.documentId)?.id) ?? null;
}

/** Moves a photo from the cache into the tray. Resolves once it is safe; its page is found afterwards. */
export function addShot(documentId: string | null, cachedPhotoUri: FileUri): AppThunk<Promise<void>> {
  return async (dispatch, getState, { files, system }) => {
    const id = system.newId();
    const photoUri = newFileUri(system, SCAN_FOLDER, 'photo', 'jpg');
    function append(scan: Scan): void {
      checkRoom(selectRoom(getState(), documentId), scan.shots.length + 1);
      if (scan.shots.length >= MAX_SHOTS) {
        throw new ExplainedError(
          `One scan holds ${MAX_SHOTS} pages. Tap Done, then add more to the document.`,
        );
      }
      scan.documentId = documentId ?? scan.documentId;
      scan.shots.push({ id, photoUri, rotation: null, page: null });
    }

    await files.move(cachedPhotoUri, files.libraryUri(photoUri));
    await dispatch(changeScan(append, [photoUri]));
    dispatch(prepareInBackground(id));
  };
}

/** A quarter turn clockwise from what the tray shows. */
export function rotateShot(shotId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // Read before the change waits its turn, since the page may arrive meanwhile with a turn of its own.
    const shown = selectShots(getState()).find(({ id }) => id === shotId)?.page?.edits.rotation ?? 0;
    await dispatch(
      changeScan(({ shots }) => {
        const shot = shots.find(({ id }) => id === shotId);
        if (shot) shot.rotation = toRotation((shot.rotation ?? shown) + 90);
      }),
    );
    dispatch(prepareInBackground(shotId));
  };
}

export function removeShot(shotId: string): AppThunk<Promise<void>> {
  return changeScan((scan) => {
    scan.shots = scan.shots.filter(({ id }) => id !== shotId);
  });
}

/** A failure here is not the last word: Done tries again, and reports it. */
function prepareInBackground(shotId: string): AppThunk {
  return (dispatch) => void dispatch(prepareShot(shotId)).catch(ignoreFailure);
}
