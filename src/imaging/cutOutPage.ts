import type { SkImage } from '@shopify/react-native-skia';

import type { SkiaApi } from '../device/drawing';
import type { Size } from '../lib/geometry';
import { NO_EDITS, showsSamePaper, type PageGeometry } from './edits';
import { drawImage, fillWithImage } from './images';
import { perspectiveMatrix, WHOLE_QUAD } from './perspective';

export function isWholeSource(geometry: PageGeometry): boolean {
  return geometry.rotation === 0 && showsSamePaper(geometry, NO_EDITS);
}

/** Straightens, rotates and crops the source, resampling it at most once. */
export function cutOutPage(skia: SkiaApi, source: SkImage, geometry: PageGeometry, size: Size): SkImage {
  const { corners, rotation, crop } = geometry;
  const isCopy = isWholeSource(geometry) && size.width === source.width() && size.height === source.height();
  return drawImage(skia, size, (canvas) => {
    // A corner of the paper may lie outside the photo.
    canvas.clear(skia.Color('white'));
    if (isCopy) {
      canvas.drawImage(source, 0, 0);
      return;
    }
    // A canvas applies its last transform first. Until the final scale, the page is a 1 × 1 square.
    canvas.scale(size.width / crop.w, size.height / crop.h);
    canvas.translate(-crop.x, -crop.y);
    canvas.rotate(rotation, 0.5, 0.5);
    if (corners) canvas.concat(perspectiveMatrix(corners, WHOLE_QUAD));
    fillWithImage(skia, canvas, source, { width: 1, height: 1 });
  });
}
