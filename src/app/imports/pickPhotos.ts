import type { PickedFile } from '../../device/pickers';
import { ExplainedError, explain, ignoreFailure } from '../../lib/errors';
import type { AppThunk } from '../core/store';
import { selectCard } from '../documents/librarySlice';
import { checkRoom, selectRoom } from '../documents/pageLimit';

export const MAX_PHOTOS_PER_IMPORT = 50;

/** Photos, and the document that they were picked for. Null stands for a new one. */
export type PickedPhotos = { documentId: string | null; photos: PickedFile[] };

/** Android may close the app while the picker is open. This key remembers where the photos should go. */
const DESTINATION_KEY = 'photoDestination';

const REFUSED_MESSAGE =
  'Dogear couldn’t get your photos. Allow it to see them in your phone’s settings, then try again.';

/** Opens the gallery. Gives no photos when the user cancels. */
export function pickPhotos(
  documentId: string | null,
  limit = MAX_PHOTOS_PER_IMPORT,
): AppThunk<Promise<PickedPhotos>> {
  return async (_dispatch, getState, { pickers, storage }) => {
    const room = selectRoom(getState(), documentId);
    checkRoom(room, 1);
    try {
      await storage.setItem(DESTINATION_KEY, documentId ?? 'new');
      return { documentId, photos: await pickers.pickImages(Math.min(limit, room)) };
    } catch (cause) {
      throw new ExplainedError(explain(cause, REFUSED_MESSAGE), { cause });
    } finally {
      await storage.removeItem(DESTINATION_KEY).catch(ignoreFailure);
    }
  };
}

/** The photos of a picker that outlived the app, if there was one. They are handed over only once. */
export function takePendingPhotos(): AppThunk<Promise<PickedPhotos>> {
  return async (_dispatch, getState, { pickers, storage }) => {
    const destination = await storage.getItem(DESTINATION_KEY);
    if (destination === null) return { documentId: null, photos: [] };
    const photos = await pickers.takePendingImages();
    await storage.removeItem(DESTINATION_KEY).catch(ignoreFailure);
    return { documentId: selectCard(getState(), destination)?.id ?? null, photos };
  };
}
