import type { SkImage, SkShader } from '@shopify/react-native-skia';

import type { SkiaApi } from '../../device/drawing';
import type { Point, Size } from '../../lib/geometry';
import { withTemporaries } from '../disposal';
import {
  drawImage,
  fillWithShader,
  imageFromPixels,
  imageShader,
  pixelsOf,
  resizeImage,
  sizeOfImage,
} from '../images';
import { shortSideOf, withShortSide } from '../pageSize';
import { BlendMode, TileMode } from '../skiaEnums';
import { barePaper } from './barePaper';
import { groundShader } from './ground';

/**
 * How the light fell on a page, as two small images to divide it by. Both are negatives, since the blend mode
 * that divides, colour dodge, inverts its divisor.
 */
export type Lighting = {
  /** The colour that the sheet would have had with nothing on it. */
  paper: SkImage;
  /** What a spot must be darker than to be ink. */
  ground: SkImage;
  dispose(): void;
};

/** At this size a pixel is two thirds of a millimetre of an A4 sheet. The radii are in these pixels. */
const SHORT_SIDE = 320;
const STROKE_RADIUS = 2;
const INK_RADIUS = 1;
/** Few enough to walk through in JavaScript. */
export const PAPER_PIXELS = 40_000;

export function measureLighting(skia: SkiaApi, photo: SkImage): Lighting {
  return withTemporaries((temporary) => {
    const size = withShortSide(sizeOfImage(photo), Math.min(SHORT_SIDE, shortSideOf(sizeOfImage(photo))));
    const small = temporary(resizeImage(skia, photo, size));

    // Growing what is light and shrinking it again wipes out the writing, and leaves a shadow's edge in place.
    const grown = temporary(spread(skia, small, BlendMode.Lighten, STROKE_RADIUS));
    const wiped = temporary(spread(skia, grown, BlendMode.Darken, STROKE_RADIUS));
    const background = temporary(soften(skia, wiped));
    const darkest = temporary(soften(skia, temporary(spread(skia, small, BlendMode.Darken, INK_RADIUS))));

    const views = {
      photo: pixelsOf(skia, small, PAPER_PIXELS),
      background: pixelsOf(skia, background, PAPER_PIXELS),
    };
    const sheet = temporary(imageFromPixels(skia, barePaper(views)));

    const paper = negativeOf(skia, temporary(imageShader(skia, sheet, size)), size);
    const ground = negativeOf(
      skia,
      temporary(groundShader(skia, { background, paper: sheet, darkest })),
      size,
    );
    return { paper, ground, dispose: () => [paper, ground].forEach((image) => image.dispose()) };
  });
}

function negativeOf(skia: SkiaApi, shader: SkShader, size: Size): SkImage {
  return drawImage(skia, size, (canvas) => {
    fillWithShader(skia, canvas, shader, size);
    canvas.drawColor(skia.Color('white'), BlendMode.Difference);
  });
}

/**
 * Gives each pixel the lightest or darkest colour within `radius`, by blending shifted copies. Skia's own
 * dilate and erode filters are shader programs, which the CPU runs more slowly.
 */
function spread(skia: SkiaApi, image: SkImage, blendMode: BlendMode, radius: number): SkImage {
  return withTemporaries((temporary) => {
    const paint = temporary(skia.Paint());
    paint.setBlendMode(blendMode);
    const along = (input: SkImage, { x, y }: Point): SkImage =>
      drawImage(skia, sizeOfImage(input), (canvas) => {
        canvas.drawImage(input, 0, 0);
        for (let shift = 1; shift <= radius; shift++) {
          canvas.drawImage(input, shift * x, shift * y, paint);
          canvas.drawImage(input, -shift * x, -shift * y, paint);
        }
      });
    return along(temporary(along(image, { x: 1, y: 0 })), { x: 0, y: 1 });
  });
}

/** A slight blur, which hides the square footprint of `spread`. */
function soften(skia: SkiaApi, image: SkImage): SkImage {
  return withTemporaries((temporary) => {
    const paint = temporary(skia.Paint());
    paint.setShader(temporary(imageShader(skia, image, sizeOfImage(image))));
    paint.setImageFilter(temporary(skia.ImageFilter.MakeBlur(1, 1, TileMode.Decal)));
    return drawImage(skia, sizeOfImage(image), (canvas) => canvas.drawPaint(paint));
  });
}
