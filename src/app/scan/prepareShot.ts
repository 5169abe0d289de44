import type { Services } from '../core/services';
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

      let shot = findShot();
      while (shot && (!shot.page || !isTurnedAsAsked(shot.page, shot))) {
        await dispatch(storePage(await drawPage(context, shot)));
        shot = findShot();
      }
    });
}

function isTurnedAsAsked(page: ImagePage, { rotation }: Shot): boolean {
  return rotation === null || rotation === page.edits.rotation;
}

async function drawPage(services: Services, { id, photoUri, rotation, page }: Shot): Promise<ImagePage> {
  if (page && rotation !== null) return renderImagePage(services, page, { ...page.edits, rotation });

  const photo = services.files.libraryUri(photoUri);
  return { ...(await createImagePage(services, photo, SCAN_FOLDER, { rotation })), id };
}

/** Drops a page that the user turned while it was being drawn, so that the tray never shows it another way. */
function storePage(page: ImagePage): AppThunk<Promise<void>> {
  return changeScan(({ shots }) => {
    const shot = shots.find(({ id }) => id === page.id);
    if (shot && isTurnedAsAsked(page, shot)) shot.page = page;
  }, filesOfPage(page));
}
