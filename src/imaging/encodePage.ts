import type { SkImage } from '@shopify/react-native-skia';

import { ImageFormat } from './skiaEnums';

export type EncodedImage = { bytes: Uint8Array; extension: 'jpg' | 'png' };

const BEST_QUALITY = 80;
/** Each seldom takes less than its share of the best one's bytes, so it is not tried for a smaller budget. */
const MIDDLE_QUALITIES = [
  { quality: 65, share: 0.7 },
  { quality: 50, share: 0.55 },
];
/** Below this, small print grows a fringe. */
const LOWEST_QUALITY = 40;

export function encodePng(image: SkImage): EncodedImage {
  return { bytes: image.encodeToBytes(ImageFormat.PNG), extension: 'png' };
}

/** The best JPEG that fits in `budget` bytes, or else the smallest that still reads well. */
export function encodeJpeg(image: SkImage, budget: number): EncodedImage {
  const best = jpegAt(image, BEST_QUALITY);
  if (best.bytes.length <= budget) return best;

  for (const { quality, share } of MIDDLE_QUALITIES) {
    if (best.bytes.length * share > budget) continue;
    const jpeg = jpegAt(image, quality);
    if (jpeg.bytes.length <= budget) return jpeg;
  }
  return jpegAt(image, LOWEST_QUALITY);
}

function jpegAt(image: SkImage, quality: number): EncodedImage {
  return { bytes: image.encodeToBytes(ImageFormat.JPEG, quality), extension: 'jpg' };
}
