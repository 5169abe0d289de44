import type { SkiaApi } from '../device/drawing';
import { withTemporaries } from './disposal';
import { decodeImage, pixelsOf } from './images';

/** One word of small print on an A4 page still shows at this size. */
const GLANCE_PIXELS = 40_000;
/** Levels of 255 by which a JPEG of one colour can vary. */
const NOISE = 4;

/** Whether an encoded image is all one colour. */
export function isBlank(skia: SkiaApi, bytes: Uint8Array): boolean {
  return withTemporaries((temporary) => {
    const image = temporary(decodeImage(skia, bytes));
    const { data } = pixelsOf(skia, image, GLANCE_PIXELS);
    return data.every((level, at) => Math.abs(level - data[at % 4]) <= NOISE);
  });
}
