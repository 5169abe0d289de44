import type { SkImage } from '@shopify/react-native-skia';

import { ImageFormat } from './skiaEnums';

export type EncodedImage = { bytes: Uint8Array; extension: 'jpg' | 'png' };

/** Below the last of these, small print grows a fringe. */
const JPEG_QUALITIES = [80, 65, 50, 40];

export function encodePng(image: SkImage): EncodedImage {
  return { bytes: image.encodeToBytes(ImageFormat.PNG), extension: 'png' };
}

/** The best JPEG that fits in `budget` bytes, or else the smallest that still reads well. */
export function encodeJpeg(image: SkImage, budget: number): EncodedImage {
  const [best, ...lesser] = JPEG_QUALITIES;
  let bytes = image.encodeToBytes(ImageFormat.JPEG, best);
  for (const quality of lesser) {
    if (bytes.length > budget) bytes = image.encodeToBytes(ImageFormat.JPEG, quality);
  }
  return { bytes, extension: 'jpg' };
}
