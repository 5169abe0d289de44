import type { Skia, SkPicture } from '@shopify/react-native-skia';
import type { ComponentType } from 'react';

import type { Size } from '../lib/geometry';

export type SkiaApi = typeof Skia;

export type PictureViewProps = Size & { picture: SkPicture };

/** Skia, handed over as a value so that the same drawing code also runs in tests and benchmarks. */
export interface Drawing {
  skia: SkiaApi;
  PictureView: ComponentType<PictureViewProps>;
}
