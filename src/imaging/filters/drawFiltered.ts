import type { SkCanvas, SkImage, SkShader } from '@shopify/react-native-skia';

import type { SkiaApi } from '../../device/drawing';
import type { Size } from '../../lib/geometry';
import { withTemporaries } from '../disposal';
import type { Filter, PageLook } from '../edits';
import { imageShader } from '../images';
import { MipmapMode } from '../skiaEnums';
import type { Lighting } from './lighting';
import { programShader } from './programShader';
import { BLACK_AND_WHITE, HIGH_CONTRAST } from './shaders';

/** `lighting` may be null for a filter that does not need it. */
export type PageToFilter = { photo: SkImage; lighting: Lighting | null; size: Size };

/** At ±50, every tone moves by a quarter of the way from black to white. */
const TONE_PER_STEP = 0.005;
/** In Black & white, brightness thins or thickens the ink. Much more than this would blacken the paper. */
const GAIN_PER_STEP = 0.0014;
const HARD_EDGE = 0.0001;
/** Drawn smaller than it is, a thin stroke covers part of a pixel, and has to show as grey. */
const SOFT_EDGE = 0.06;

export function needsLighting(filter: Filter): boolean {
  return filter === 'highContrast' || filter === 'blackAndWhite';
}

/** Draws the photo with its filter and brightness. The editor's preview and the saved page both come from here. */
export function drawFiltered(skia: SkiaApi, canvas: SkCanvas, page: PageToFilter, look: PageLook): void {
  withTemporaries((temporary) => {
    const paint = temporary(skia.Paint());
    paint.setShader(temporary(filterShader(skia, page, look)));
    const matrix = toneMatrix(look);
    if (matrix) paint.setColorFilter(temporary(skia.ColorFilter.MakeMatrix(matrix)));
    canvas.drawRect({ x: 0, y: 0, ...page.size }, paint);
  });
}

function filterShader(skia: SkiaApi, { photo, lighting, size }: PageToFilter, look: PageLook): SkShader {
  if (lighting && look.filter === 'highContrast') {
    return programShader(skia, HIGH_CONTRAST, { images: [photo, lighting.paper], size });
  }
  if (lighting && look.filter === 'blackAndWhite') {
    const numbers = [1 + look.brightness * GAIN_PER_STEP, size.width < photo.width() ? SOFT_EDGE : HARD_EDGE];
    // Averaged before the threshold, thin strokes would drop out of a small preview.
    const mipmaps = MipmapMode.None;
    return programShader(skia, BLACK_AND_WHITE, {
      images: [photo, lighting.inkThreshold],
      numbers,
      size,
      mipmaps,
    });
  }
  return imageShader(skia, photo, size);
}

/** A row for each of red, green, blue and alpha: how much it takes of each, and what is added. */
function toneMatrix({ filter, brightness }: PageLook): number[] | null {
  const lift = filter === 'blackAndWhite' ? 0 : brightness * TONE_PER_STEP;
  const alpha = [0, 0, 0, 1, 0];
  if (filter === 'grayscale') {
    const grey = [0.299, 0.587, 0.114, 0, lift];
    return [grey, grey, grey, alpha].flat();
  }
  return lift === 0 ? null : [[1, 0, 0, 0, lift], [0, 1, 0, 0, lift], [0, 0, 1, 0, lift], alpha].flat();
}
