import type { SkImage, SkPicture } from '@shopify/react-native-skia';

import type { SkiaApi } from '../device/drawing';
import { fitInside, shrinkToPixels, type Size } from '../lib/geometry';
import { cutOutPage } from './cutOutPage';
import { withTemporaries } from './disposal';
import type { PageGeometry } from './edits';
import { decodeImage, resizeImage, sizeOfImage, type Draw } from './images';
import { pageSize } from './pageSize';

/** Enough for a crop to half the page's width to still fill a phone's screen. */
const SOURCE_PIXELS = 5_000_000;
const PAGE_PIXELS = 1_500_000;
/** The largest image that every phone's GPU can draw. */
const MAX_TEXTURE: Size = { width: 4096, height: 4096 };

/** A smaller copy of the source, which is quick to cut out again after each change. */
export function decodeForPreview(skia: SkiaApi, bytes: Uint8Array): SkImage {
  return withTemporaries((temporary) => {
    const source = temporary(decodeImage(skia, bytes));
    return resizeImage(skia, source, shrinkToPixels(sizeOfImage(source), SOURCE_PIXELS));
  });
}

export function cutOutForPreview(skia: SkiaApi, source: SkImage, geometry: PageGeometry): SkImage {
  const size = pageSize(sizeOfImage(source), geometry);
  const largest = fitInside(size, MAX_TEXTURE);
  return cutOutPage(
    skia,
    source,
    geometry,
    shrinkToPixels(size, Math.min(PAGE_PIXELS, largest.width * largest.height)),
  );
}

/** Records a drawing without running it, so that a view can run it on the GPU. */
export function recordPicture(skia: SkiaApi, draw: Draw): SkPicture {
  return withTemporaries((temporary) => {
    const recorder = temporary(skia.PictureRecorder());
    draw(recorder.beginRecording());
    return recorder.finishRecordingAsPicture();
  });
}
