import type { SkImage, SkShader } from '@shopify/react-native-skia';

import type { SkiaApi } from '../../device/drawing';
import type { Size } from '../../lib/geometry';
import { withTemporaries } from '../disposal';
import { imageShader } from '../images';
import type { MipmapMode } from '../skiaEnums';

/** Images and numbers, each in the order in which the program declares them. */
type Inputs = { images: SkImage[]; numbers?: number[]; size: Size; mipmaps?: MipmapMode };

/** A program from shaders.ts, over images that are all stretched to `size`. */
export function programShader(
  skia: SkiaApi,
  program: string,
  { images, numbers = [], size, mipmaps }: Inputs,
): SkShader {
  const effect = skia.RuntimeEffect.Make(program);
  if (!effect) throw new Error('A filter’s shader does not compile.');
  return withTemporaries((temporary) => {
    const children = images.map((image) => temporary(imageShader(skia, image, size, mipmaps)));
    return temporary(effect).makeShaderWithChildren(numbers, children);
  });
}
