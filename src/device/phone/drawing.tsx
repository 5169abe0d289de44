import { Canvas, Picture, Skia } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import type { Drawing, PictureViewProps } from '../drawing';

function PictureView({ picture, width, height }: PictureViewProps): ReactElement {
  return (
    <Canvas style={{ width, height }}>
      <Picture picture={picture} />
    </Canvas>
  );
}

export const phoneDrawing: Drawing = { skia: Skia, PictureView };
