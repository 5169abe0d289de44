import type { SkColorFilter, SkImage, SkPaint } from '@shopify/react-native-skia';

import type { SkiaApi } from '../../device/drawing';
import type { Size } from '../../lib/geometry';
import { range } from '../../lib/numbers';
import { withTemporaries } from '../disposal';
import {
  decodeImage,
  drawImage,
  drawPixels,
  fillWithImage,
  imageShader,
  sizeOfImage,
  type Pixels,
} from '../images';
import { shortSideOf, withShortSide } from '../pageSize';
import { BlendMode, MipmapMode } from '../skiaEnums';
import { findRuns } from './blobs';

/** Every page is looked at in this size, where the x of 10-point type on A4 is 10 pixels high. */
const SHORT_SIDE = 1323;
/** On a smaller page than this, the letters have run together. */
const MIN_SHORT_SIDE = 500;
const TILE_SIDE = 330;
/** A sheet has about 24. A long screenshot has hundreds, and a sample of them tells as much. */
const MAX_TILES = 48;

/** Ink has less than this share of the light of its surroundings, which are a few pixels wide. */
const INK_SHARE = 0.9;
const SURROUNDINGS = 6;
const HARD_EDGE = 10_000;

/** A glance takes every sixth pixel of a tile, and finds at least this many runs in a few words. */
const GLANCE_SCALE = 1 / 6;
const MIN_GLANCE_RUNS = 8;
const GOLDEN_RATIO = 1.618034;

/** Lends `read` the page's inked tiles in black and white. Each is drawn only when it is asked for. */
export function withInkTiles<Result>(
  skia: SkiaApi,
  encodedPage: Uint8Array,
  read: (tiles: Iterable<Pixels>) => Result,
): Result {
  return withTemporaries((temporary) => {
    const page = temporary(decodeImage(skia, encodedPage));
    if (shortSideOf(sizeOfImage(page)) < MIN_SHORT_SIDE) return read([]);

    const size = withShortSide(sizeOfImage(page), SHORT_SIDE);
    // Without mipmaps, which would blur the strokes away in a glance.
    const sharp = temporary(imageShader(skia, page, size, MipmapMode.None));
    const blurred = temporary(imageShader(skia, temporary(blurredNegative(skia, page, size)), size));
    const ink = temporary(skia.Paint());
    // Dodging with the negative divides each pixel by its surroundings.
    ink.setShader(temporary(skia.Shader.MakeBlend(BlendMode.ColorDodge, sharp, blurred)));
    ink.setColorFilter(temporary(blackOrWhite(skia)));
    return read(inkedTiles(skia, ink, size));
  });
}

function blurredNegative(skia: SkiaApi, page: SkImage, size: Size): SkImage {
  const small = withShortSide(size, shortSideOf(size) / SURROUNDINGS);
  return drawImage(skia, small, (canvas) => {
    fillWithImage(skia, canvas, page, small);
    canvas.drawColor(skia.Color('white'), BlendMode.Difference);
  });
}

function blackOrWhite(skia: SkiaApi): SkColorFilter {
  const row = [0.3, 0.5, 0.2, 0, -INK_SHARE].map((weight) => weight * HARD_EDGE);
  return skia.ColorFilter.MakeMatrix([...row, ...row, ...row, 0, 0, 0, 1, 0]);
}

function* inkedTiles(skia: SkiaApi, ink: SkPaint, page: Size): Generator<Pixels> {
  const columns = Math.round(page.width / TILE_SIDE);
  const rows = Math.round(page.height / TILE_SIDE);
  const width = Math.floor(page.width / columns);
  const height = Math.floor(page.height / rows);

  function drawTile(index: number, scale: number): Pixels {
    return drawPixels(
      skia,
      { width: Math.ceil(width * scale), height: Math.ceil(height * scale) },
      (canvas) => {
        canvas.scale(scale, scale);
        canvas.translate(-(index % columns) * width, -Math.floor(index / columns) * height);
        canvas.drawPaint(ink);
      },
    );
  }

  for (const index of scattered(columns * rows).slice(0, MAX_TILES)) {
    if (findRuns(drawTile(index, GLANCE_SCALE)).length >= MIN_GLANCE_RUNS) yield drawTile(index, 1);
  }
}

/** The numbers below `count`, in an order whose every beginning is spread evenly over them. */
function scattered(count: number): number[] {
  const rankOf = (index: number): number => (index * GOLDEN_RATIO) % 1;
  return range(count).sort((a, b) => rankOf(a) - rankOf(b));
}
