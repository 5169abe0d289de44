import type { SkImage, SkImageFilter } from '@shopify/react-native-skia';

import type { SkiaApi } from '../../device/drawing';
import { shrinkToPixels } from '../../lib/geometry';
import { withTemporaries } from '../disposal';
import {
  drawImage,
  drawPixels,
  fillWithImage,
  fillWithShader,
  imageFromPixels,
  imageShader,
  resizeImage,
  sizeOfImage,
  type Pixels,
} from '../images';
import { shortSideOf, withShortSide } from '../pageSize';
import { TileMode } from '../skiaEnums';
import { barePaper } from './barePaper';
import { programShader } from './programShader';
import { INK_THRESHOLD } from './shaders';

/** How the light fell on a page, as two small images to stretch over it. */
export type Lighting = {
  /** The colour that the sheet would have had with nothing on it. */
  paper: SkImage;
  /** The grey below which a spot is ink. */
  inkThreshold: SkImage;
  dispose(): void;
};

/** At this size a pixel is about half a millimetre of an A4 sheet. The radii are in these pixels. */
const SHORT_SIDE = 400;
const STROKE_RADIUS = 3;
const INK_RADIUS = 2;
/** Few enough to walk through in JavaScript. */
const PAPER_PIXELS = 40_000;

export function measureLighting(skia: SkiaApi, photo: SkImage): Lighting {
  return withTemporaries((temporary) => {
    const { ImageFilter } = skia;
    const size = withShortSide(sizeOfImage(photo), Math.min(SHORT_SIDE, shortSideOf(sizeOfImage(photo))));
    const small = temporary(resizeImage(skia, photo, size));

    // Growing what is light and shrinking it again wipes out the writing, and leaves a shadow's edge in place.
    const grow = temporary(ImageFilter.MakeDilate(STROKE_RADIUS, STROKE_RADIUS));
    const wipeWriting = temporary(ImageFilter.MakeErode(STROKE_RADIUS, STROKE_RADIUS, grow));
    const spreadInk = temporary(ImageFilter.MakeErode(INK_RADIUS, INK_RADIUS));
    const background = temporary(filterSoftly(skia, small, wipeWriting));
    const darkest = temporary(filterSoftly(skia, small, spreadInk));

    const paper = imageFromPixels(skia, barePaper(coarsePixels(skia, background), coarsePixels(skia, small)));
    const threshold = temporary(
      programShader(skia, INK_THRESHOLD, { images: [background, paper, darkest], size }),
    );
    const inkThreshold = drawImage(skia, size, (canvas) => fillWithShader(skia, canvas, threshold));
    return { paper, inkThreshold, dispose: () => [paper, inkThreshold].forEach((image) => image.dispose()) };
  });
}

/** The image through a filter and then a slight blur, which hides the filter's square footprint. */
function filterSoftly(skia: SkiaApi, image: SkImage, filter: SkImageFilter): SkImage {
  return withTemporaries((temporary) => {
    const paint = temporary(skia.Paint());
    paint.setShader(temporary(imageShader(skia, image, sizeOfImage(image))));
    paint.setImageFilter(temporary(skia.ImageFilter.MakeBlur(1, 1, TileMode.Decal, filter)));
    return drawImage(skia, sizeOfImage(image), (canvas) => canvas.drawPaint(paint));
  });
}

function coarsePixels(skia: SkiaApi, image: SkImage): Pixels {
  const size = shrinkToPixels(sizeOfImage(image), PAPER_PIXELS);
  return drawPixels(skia, size, (canvas) => fillWithImage(skia, canvas, image, size));
}
