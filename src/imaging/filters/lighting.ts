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
import { BlendMode } from '../skiaEnums';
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

/** At this size a pixel is two thirds of a millimetre of an A4 sheet. The spans are in these pixels. */
const WRITING_SHORT_SIDE = 320;
const STROKE_SPAN = 5;
const INK_SPAN = 4;
/** Light changes slowly across a page, so it needs fewer pixels than the writing does. */
export const LIGHT_SHORT_SIDE = 160;
/** Few enough to walk through in JavaScript, however long the page is. */
const PAPER_PIXELS = 40_000;

export function measureLighting(skia: SkiaApi, photo: SkImage): Lighting {
  return withTemporaries((temporary) => {
    const small = temporary(resizeImage(skia, photo, shrunkSize(photo, WRITING_SHORT_SIDE)));
    const size = shrunkSize(photo, LIGHT_SHORT_SIDE);
    const shrunkStrokeSpan = Math.ceil((STROKE_SPAN * shortSideOf(size)) / shortSideOf(sizeOfImage(small)));

    // Growing what is light and shrinking it again wipes out the writing, and leaves a shadow's edge in place.
    const grown = temporary(spread(skia, small, BlendMode.Lighten, STROKE_SPAN, size));
    const background = temporary(spread(skia, grown, BlendMode.Darken, shrunkStrokeSpan, size));
    const darkest = temporary(spread(skia, small, BlendMode.Darken, INK_SPAN, size));

    const views = {
      photo: pixelsOf(skia, temporary(resizeImage(skia, small, size)), PAPER_PIXELS),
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

function shrunkSize(image: SkImage, maxShortSide: number): Size {
  const size = sizeOfImage(image);
  return withShortSide(size, Math.min(maxShortSide, shortSideOf(size)));
}

function negativeOf(skia: SkiaApi, shader: SkShader, size: Size): SkImage {
  return drawImage(skia, size, (canvas) => {
    fillWithShader(skia, canvas, shader, size);
    canvas.drawColor(skia.Color('white'), BlendMode.Difference);
  });
}

/**
 * Shrinks the image to `size`, giving each pixel the lightest or darkest colour in a square of `span` pixels. It
 * blends shifted copies, since Skia's own dilate and erode are shader programs, which the CPU runs more slowly.
 */
function spread(skia: SkiaApi, image: SkImage, blendMode: BlendMode, span: number, size: Size): SkImage {
  return withTemporaries((temporary) => {
    const paint = temporary(skia.Paint());
    paint.setBlendMode(blendMode);
    paint.setAntiAlias(false);
    const reach = (span - 1) / 2;
    const along = (input: SkImage, { x, y }: Point, output: Size): SkImage =>
      drawImage(skia, output, (canvas) => {
        canvas.scale(output.width / input.width(), output.height / input.height());
        for (let shift = -reach; shift <= reach; shift++) {
          canvas.drawImage(input, shift * x, shift * y, paint);
        }
      });
    const narrowed = temporary(along(image, { x: 1, y: 0 }, { width: size.width, height: image.height() }));
    return along(narrowed, { x: 0, y: 1 }, size);
  });
}
