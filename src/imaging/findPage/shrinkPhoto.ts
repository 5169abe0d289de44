import type { SkiaApi } from '../../device/drawing';
import { shrinkToPixels } from '../../lib/geometry';
import { withTemporaries } from '../disposal';
import { decodeImage, drawPixels, resizeImage, sizeOfImage } from '../images';
import { DETAIL_SCALE, OVERVIEW_PIXELS, type SmallCopies } from './smallCopies';

const MIN_OVERVIEW_SIDE = 100;
/** The B and C of the smoothest cubic filter, which lets each pixel of the detail count. */
const B_SPLINE = [1, 0] as const;

/** Null for an image too small or too narrow to be a photo of a page, such as an icon or a long screenshot. */
export function shrinkPhoto(skia: SkiaApi, encoded: Uint8Array): SmallCopies | null {
  return withTemporaries((temporary) => {
    const photo = temporary(decodeImage(skia, encoded));
    const overview = { x: 0, y: 0, ...shrinkToPixels(sizeOfImage(photo), OVERVIEW_PIXELS) };
    if (Math.min(overview.width, overview.height) < MIN_OVERVIEW_SIDE) return null;

    const detail = {
      x: 0,
      y: 0,
      width: overview.width * DETAIL_SCALE,
      height: overview.height * DETAIL_SCALE,
    };
    const image = temporary(resizeImage(skia, photo, detail));
    return {
      detail: drawPixels(skia, detail, (canvas) => canvas.drawImage(image, 0, 0)),
      overview: drawPixels(skia, overview, (canvas) =>
        canvas.drawImageRectCubic(image, detail, overview, ...B_SPLINE),
      ),
    };
  });
}
