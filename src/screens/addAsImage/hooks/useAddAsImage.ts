import { useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../../app/core/hooks';
import { selectRoom } from '../../../app/documents/pageLimit';
import { addAsImage } from '../../../app/editing/addAsImage';
import { pickPhotos } from '../../../app/imports/pickPhotos';
import { useAction } from '../../../components/common/hooks/useAction';
import type { FileUri } from '../../../device/files';
import { useAppNavigation } from '../../../navigation/routes';

/** Gives no picture when the user cancels. */
type GetPicture = () => Promise<FileUri | undefined>;

type AddingAsImage = {
  isBusy: boolean;
  canKeepBoth: boolean;
  shouldKeepBoth: boolean;
  setShouldKeepBoth: (shouldKeepBoth: boolean) => void;
  addScreenshot: (take: GetPicture) => void;
  addPhoto: (take: GetPicture) => void;
  addFromGallery: () => void;
};

/** Makes an image page of a picture of a PDF page, and opens it in the editor. */
export function useAddAsImage(documentId: string, pdfPageId: string): AddingAsImage {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const hasRoom = useAppSelector((state) => selectRoom(state, documentId) > 0);
  const [shouldKeepBoth, setShouldKeepBoth] = useState(false);

  const adding = useAction(async (getPicture: GetPicture, { isScreenshot }: { isScreenshot: boolean }) => {
    const uri = await getPicture();
    if (!uri) return;
    const page = await dispatch(addAsImage(documentId, { pdfPageId, uri, isScreenshot, shouldKeepBoth }));
    navigation.replace('PageEditor', { documentId, pageId: page.id });
  }, 'The image couldn’t be added.');

  async function pickPhoto(): Promise<FileUri | undefined> {
    // A full document can take no further page, but can still swap one.
    const { photos } = await dispatch(pickPhotos(hasRoom ? documentId : null, 1));
    return photos.at(0)?.uri;
  }

  return {
    isBusy: adding.isBusy,
    canKeepBoth: hasRoom,
    shouldKeepBoth,
    setShouldKeepBoth,
    addScreenshot: (take) => adding.run(take, { isScreenshot: true }),
    addPhoto: (take) => adding.run(take, { isScreenshot: false }),
    addFromGallery: () => adding.run(pickPhoto, { isScreenshot: false }),
  };
}
