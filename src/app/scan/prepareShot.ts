import type { AppThunk } from '../core/store';
import { filesOfPage } from '../documents/documentFiles';
import { createImagePage, renderImagePage } from '../documents/imagePages';
import type { ImagePage } from '../documents/records';
import { selectShots, type Shot } from './scanSlice';
import { changeScan, SCAN_FOLDER } from './storedScan';

/** Finds and draws the shot's page, turned as the user has asked. Does nothing if that is already done. */
export function prepareShot(shotId: string): AppThunk<Promise<void>> {
  return (dispatch, getState, context) =>
    context.shotQueue(async () => {
      // Looked up before each step, because the user can turn or remove the shot meanwhile.
      const findShot = (): Shot | undefined => selectShots(getState()).find(({ id }) => id === shotId);

      const taken = findShot();
      if (taken && !taken.page) {
        const page = await createImagePage(context, context.files.libraryUri(taken.photoUri), SCAN_FOLDER);
        await dispatch(storePage({ ...page, id: shotId }));
      }

      const found = findShot();
      if (found?.page && found.page.edits.rotation !== found.rotation) {
        const edits = { ...found.page.edits, rotation: found.rotation };
        await dispatch(storePage(await renderImagePage(context, found.page, edits)));
      }
    });
}

function storePage(page: ImagePage): AppThunk<Promise<void>> {
  return changeScan(({ shots }) => {
    const shot = shots.find(({ id }) => id === page.id);
    if (shot) shot.page = page;
  }, filesOfPage(page));
}
