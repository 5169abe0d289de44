import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';

import type { PdfPage } from '../../app/documents/records';
import PageCamera from '../../components/camera/PageCamera';
import Button from '../../components/common/Button';
import ButtonRow from '../../components/common/ButtonRow';
import ProgressDialog from '../../components/common/ProgressDialog';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import TickRow from '../../components/common/TickRow';
import DocumentGate from '../../components/documents/DocumentGate';
import type { RouteProps } from '../../navigation/routes';
import PdfSheet from './components/PdfSheet';
import { useAddAsImage } from './hooks/useAddAsImage';
import { useScreenshot } from './hooks/useScreenshot';

type AddAsImageProps = { documentId: string; page: PdfPage; pageNumber: number };

export default function AddAsImageScreen({ route }: RouteProps<'AddAsImage'>): ReactElement {
  const { documentId, pageId } = route.params;
  return (
    <DocumentGate documentId={documentId}>
      {({ pages }) => {
        const page = pages.find(({ id }) => id === pageId);
        return (
          page?.kind === 'pdf' && (
            <AddAsImage documentId={documentId} page={page} pageNumber={pages.indexOf(page) + 1} />
          )
        );
      }}
    </DocumentGate>
  );
}

function AddAsImage({ documentId, page, pageNumber }: AddAsImageProps): ReactElement {
  const screenshot = useScreenshot(documentId, page);
  const adding = useAddAsImage(documentId, page.id);
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  const footer = (
    <>
      <ButtonRow>
        <Button
          label="Camera"
          icon={Camera}
          variant="secondary"
          isCompact
          onPress={() => setIsCameraOpen(true)}
        />
        <Button label="Gallery" icon={Images} variant="secondary" isCompact onPress={adding.addFromGallery} />
      </ButtonRow>
      <Button
        label="Use this screenshot"
        isDisabled={screenshot.status !== 'ready'}
        onPress={() => adding.addScreenshot(screenshot.take)}
      />
    </>
  );

  return (
    <Screen title="Add as image" subtitle={`Page ${pageNumber}`} footer={footer}>
      <Text tone="supporting">
        To sign or edit a PDF page, add an image of it. The imported file is kept whole.
      </Text>
      <PdfSheet screenshot={screenshot} />
      <RowGroup>
        <TickRow
          label="Keep both pages"
          description={
            adding.canKeepBoth
              ? 'If not, the image replaces this page.'
              : 'This document is full, so the image replaces this page.'
          }
          isTicked={adding.shouldKeepBoth}
          isDisabled={!adding.canKeepBoth}
          onChange={adding.setShouldKeepBoth}
        />
      </RowGroup>
      {isCameraOpen && (
        <PageCamera
          onShoot={adding.addPhoto}
          onGallery={adding.addFromGallery}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
      {adding.isBusy && <ProgressDialog title="Adding the image" />}
    </Screen>
  );
}
