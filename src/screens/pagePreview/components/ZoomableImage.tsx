import { Zoomable } from '@likashefqet/react-native-image-zoom';
import type { ReactElement } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ImagePage } from '../../../app/documents/records';
import StoredImage from '../../../components/documents/StoredImage';

type ZoomableImageProps = { page: ImagePage; onZoomChange: (isZoomed: boolean) => void };

export default function ZoomableImage({ page, onZoomChange }: ZoomableImageProps): ReactElement {
  const scale = useSharedValue(1);

  useAnimatedReaction(
    () => scale.get() > 1,
    (isZoomed, wasZoomed) => {
      if (isZoomed !== wasZoomed) scheduleOnRN(onZoomChange, isZoomed);
    },
  );

  return (
    <Zoomable scale={scale} isDoubleTapEnabled>
      {/* The thumbnail shows at once, until the page has been decoded over it. */}
      <StoredImage uri={page.thumbnailUri} />
      <StoredImage uri={page.renderedUri} allowDownscaling={false} accessible alt="The page" />
    </Zoomable>
  );
}
