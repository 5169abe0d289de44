import { useEffect, useEffectEvent } from 'react';

import { useAppDispatch } from '../../../app/core/hooks';
import { takePendingPhotos, type PickedPhotos } from '../../../app/imports/pickPhotos';
import { useToast } from '../../../components/common/hooks/useToast';

/** Android may close the app while its gallery is open. What was picked then arrives at the next launch. */
export function usePendingPhotos(onArrive: (picked: PickedPhotos) => void): void {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const handleArrive = useEffectEvent(onArrive);

  useEffect(() => {
    dispatch(takePendingPhotos()).then(
      (picked) => picked.photos.length > 0 && handleArrive(picked),
      () => showToast('The photos that you picked didn’t arrive. Please pick them again.', 'error'),
    );
  }, [dispatch, showToast]);
}
