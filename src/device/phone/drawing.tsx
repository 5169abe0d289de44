import { Canvas, Picture, Skia } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import type { Drawing, PictureViewProps } from '../drawing';

function PictureView({ picture, width, height }: PictureViewProps): ReactElement {
  return (
    // Pages are saved in sRGB, and filters would blend differently in the default, Display P3.
    <Canvas colorSpace="srgb" style={{ width, height }}>
      <Picture picture={picture} />
    </Canvas>
  );
}

export const phoneDrawing: Drawing = { skia: Skia, PictureView };
