import type { SkImage } from '@shopify/react-native-skia';

import type { SkiaApi } from '../device/drawing';
import type { Size } from '../lib/geometry';
import type { PageGeometry } from './edits';
import { drawImage, fillWithImage } from './images';
import { perspectiveMatrix, WHOLE_QUAD } from './perspective';

/** Straightens, rotates and crops the source, resampling it only once. */
export function cutOutPage(skia: SkiaApi, source: SkImage, geometry: PageGeometry, size: Size): SkImage {
  const { corners, rotation, crop } = geometry;
  return drawImage(skia, size, (canvas) => {
    // A corner of the paper may lie outside the photo.
    canvas.clear(skia.Color('white'));
    // A canvas applies its last transform first. Until the final scale, the page is a 1 × 1 square.
    canvas.scale(size.width / crop.w, size.height / crop.h);
    canvas.translate(-crop.x, -crop.y);
    canvas.rotate(rotation, 0.5, 0.5);
    if (corners) canvas.concat(perspectiveMatrix(corners, WHOLE_QUAD));
    fillWithImage(skia, canvas, source, { width: 1, height: 1 });
  });
}
