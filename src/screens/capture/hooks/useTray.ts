import { useAppDispatch, useAppSelector } from '../../../app/core/hooks';
import { pickPhotos } from '../../../app/imports/pickPhotos';
import { finishScan } from '../../../app/scan/finishScan';
import { selectShots, type Shot } from '../../../app/scan/scanSlice';
import { addShot, selectShotsLeft } from '../../../app/scan/shots';
import { discardScan } from '../../../app/scan/storedScan';
import { useAction, type Action } from '../../../components/common/hooks/useAction';
import { useLeaveGuard } from '../../../components/common/hooks/useLeaveGuard';
import type { Progress } from '../../../components/common/ProgressBar';
import { countOf } from '../../../lib/amounts';

type Tray = {
  shots: Shot[];
  shotsLeft: number;
  addFromGallery: Action;
  finish: Action;
  finishProgress: Progress;
};

/** The shots on their way to a document, and the ways in and out for them. Null stands for a new document. */
export function useTray(documentId: string | null, onFinished: (documentId: string) => void): Tray {
  const dispatch = useAppDispatch();
  const shots = useAppSelector(selectShots);
  const shotsLeft = useAppSelector((state) => selectShotsLeft(state, documentId));
  const finishProgress = { done: shots.filter(({ page }) => page).length, total: shots.length };

  const leave = useLeaveGuard(shots.length > 0, {
    title: `Discard ${countOf(shots.length, 'page')}?`,
    message: 'This scan isn’t in a document yet. Tap Done to save it.',
    cancelLabel: 'Keep scanning',
    onDiscard: () => dispatch(discardScan()),
  });

  const addFromGallery = useAction(async () => {
    const { photos } = await dispatch(pickPhotos(documentId, shotsLeft));
    for (const { uri } of photos) await dispatch(addShot(documentId, uri));
  }, 'The photos couldn’t be added.');

  const finish = useAction(async () => {
    const id = await dispatch(finishScan(documentId));
    leave(() => onFinished(id));
  }, 'The scan couldn’t be saved. Your pages are still in the tray.');

  return { shots, shotsLeft, addFromGallery, finish, finishProgress };
}
