import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useAppDispatch } from '../../../app/core/hooks';
import { useServices } from '../../../app/core/services';
import { pickPhotos } from '../../../app/imports/pickPhotos';
import { retakePage } from '../../../app/text/retakePage';
import PageCamera from '../../../components/camera/PageCamera';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import { useAction } from '../../../components/common/hooks/useAction';
import ProgressDialog from '../../../components/common/ProgressDialog';
import Sheet from '../../../components/common/Sheet';
import Text from '../../../components/common/Text';
import type { FileUri } from '../../../device/files';
import { ignoreFailure } from '../../../lib/errors';

type RetakeProps = { documentId: string; pageId: string; onClose: () => void };

const PHOTO_SHARE_OF_SCREEN = 0.5;

/** Takes a new photo of a page, and shows it before the old one is given up. */
export default function Retake({ documentId, pageId, onClose }: RetakeProps): ReactElement {
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const { height } = useWindowDimensions();
  const [photoUri, setPhotoUri] = useState<FileUri>();

  useEffect(() => {
    if (photoUri) return () => void files.remove(photoUri).catch(ignoreFailure);
  }, [files, photoUri]);

  const getPhoto = useAction(
    async (take: () => Promise<FileUri | undefined>) => setPhotoUri(await take()),
    'The photo couldn’t be taken. Please try again.',
  );
  const replace = useAction(async (uri: FileUri) => {
    await dispatch(retakePage(documentId, pageId, uri));
    onClose();
  }, 'The page couldn’t be replaced.');

  async function pickPhoto(): Promise<FileUri | undefined> {
    return (await dispatch(pickPhotos(null, 1))).photos.at(0)?.uri;
  }

  if (replace.isBusy) return <ProgressDialog title="Replacing the page" />;
  if (!photoUri) {
    return <PageCamera onShoot={getPhoto.run} onGallery={() => getPhoto.run(pickPhoto)} onClose={onClose} />;
  }

  const footer = (
    <ButtonRow>
      <Button label="Try again" variant="neutral" onPress={() => setPhotoUri(undefined)} />
      <Button label="Replace" onPress={() => replace.run(photoUri)} />
    </ButtonRow>
  );
  return (
    <Sheet title="Use this photo?" footer={footer} onClose={onClose}>
      <Image
        accessible
        accessibilityLabel="The new photo"
        source={{ uri: photoUri }}
        cachePolicy="none"
        contentFit="contain"
        style={{ height: height * PHOTO_SHARE_OF_SCREEN }}
      />
      <Text tone="supporting">It replaces the old photo, its edits and its text.</Text>
    </Sheet>
  );
}
