import type { SkCanvas, SkColorFilter, SkImage, SkShader } from '@shopify/react-native-skia';

import type { SkiaApi } from '../../device/drawing';
import type { Size } from '../../lib/geometry';
import { withTemporaries } from '../disposal';
import type { Filter, PageLook } from '../edits';
import { imageShader } from '../images';
import { BlendMode, MipmapMode } from '../skiaEnums';
import { INK_SHARE } from './ground';
import type { Lighting } from './lighting';

/** `lighting` may be null for a filter that does not need it. */
type PageToFilter = { photo: SkImage; lighting: Lighting | null; size: Size };

/** At ±50, every tone moves by a quarter of the way from black to white. */
const TONE_PER_STEP = 0.005;
/** In Black & white, brightness thins or thickens the ink. Much more than this would blacken the paper. */
const THRESHOLD_PER_STEP = 0.0013;
/** In High contrast, the shares of the paper's light that become black and white. */
const BLACK_POINT = 0.15;
const WHITE_POINT = 0.94;
const HARD_EDGE = 0.0001;
/** Drawn smaller than it is, a thin stroke covers part of a pixel, and has to show as grey. */
const SOFT_EDGE = 0.06;

export function needsLighting(filter: Filter): boolean {
  return filter === 'highContrast' || filter === 'blackAndWhite';
}

/**
 * Draws the photo with its filter and brightness. The editor's preview and the saved page both come from here.
 * It uses blend modes and colour matrices, which the CPU runs twice as fast as a shader program.
 */
export function drawFiltered(skia: SkiaApi, canvas: SkCanvas, page: PageToFilter, look: PageLook): void {
  withTemporaries((temporary) => {
    const paint = temporary(skia.Paint());
    // Skia cannot tell that the result is opaque, and would blend it with what lies beneath.
    paint.setBlendMode(BlendMode.Src);
    paint.setShader(temporary(evenlyLit(skia, page, look.filter)));
    const steps = toneSteps(skia, page, look).map(temporary);
    if (steps.length > 0) {
      paint.setColorFilter(
        steps.reduce((first, next) => temporary(skia.ColorFilter.MakeCompose(next, first))),
      );
    }
    canvas.drawRect({ x: 0, y: 0, ...page.size }, paint);
  });
}

/** Dividing the photo by its lighting turns the paper white, also in a shadow. */
function evenlyLit(skia: SkiaApi, { photo, lighting, size }: PageToFilter, filter: Filter): SkShader {
  if (!lighting || !needsLighting(filter)) return imageShader(skia, photo, size);

  const isBlackAndWhite = filter === 'blackAndWhite';
  // Averaged before the threshold, thin strokes would drop out of a small preview.
  const mipmaps = isBlackAndWhite ? MipmapMode.None : MipmapMode.Nearest;
  return withTemporaries((temporary) =>
    skia.Shader.MakeBlend(
      BlendMode.ColorDodge,
      temporary(imageShader(skia, photo, size, mipmaps)),
      temporary(imageShader(skia, isBlackAndWhite ? lighting.ground : lighting.paper, size)),
    ),
  );
}

function toneSteps(skia: SkiaApi, page: PageToFilter, { filter, brightness }: PageLook): SkColorFilter[] {
  const { ColorFilter } = skia;
  const lift = brightness * TONE_PER_STEP;
  const brighten = (): SkColorFilter[] => (lift === 0 ? [] : [ColorFilter.MakeMatrix(inColor(1, lift))]);
  switch (filter) {
    case 'original':
      return brighten();
    case 'grayscale':
      return [ColorFilter.MakeMatrix(inGrey(1, lift))];
    case 'highContrast': {
      const gain = 1 / (WHITE_POINT - BLACK_POINT);
      // Soft light with black squares each level, which deepens pencil and ink and leaves highlighter light.
      return [
        ColorFilter.MakeMatrix(inColor(gain, -gain * BLACK_POINT)),
        ColorFilter.MakeBlend(skia.Color('black'), BlendMode.SoftLight),
        ...brighten(),
      ];
    }
    case 'blackAndWhite': {
      const gain = 1 / (page.size.width < page.photo.width() ? SOFT_EDGE : HARD_EDGE);
      const threshold = INK_SHARE - brightness * THRESHOLD_PER_STEP;
      return [ColorFilter.MakeMatrix(inGrey(gain, 0.5 - gain * threshold))];
    }
  }
}

// A colour matrix has a row for each of red, green, blue and alpha: how much it takes of each, and what is added.
const SAME_ALPHA = [0, 0, 0, 1, 0];

function inColor(gain: number, lift: number): number[] {
  return [[gain, 0, 0, 0, lift], [0, gain, 0, 0, lift], [0, 0, gain, 0, lift], SAME_ALPHA].flat();
}

function inGrey(gain: number, lift: number): number[] {
  const grey = [0.299 * gain, 0.587 * gain, 0.114 * gain, 0, lift];
  return [grey, grey, grey, SAME_ALPHA].flat();
}
