import type { SkImage, SkShader } from '@shopify/react-native-skia';

import type { SkiaApi } from '../../device/drawing';
import { withTemporaries } from '../disposal';
import { imageShader, sizeOfImage } from '../images';

/** A spot is ink when it is darker than this share of its ground. */
export const INK_SHARE = 0.9;

/**
 * Near ink, the threshold lies between the darkest ink and the background, so pencil stays while blurred print
 * does not run together. A background far darker than the paper is itself ink.
 */
const GROUND = `
  uniform shader background;
  uniform shader paper;
  uniform shader darkest;
  const half3 LUMA = half3(0.299, 0.587, 0.114);
  const half DARKEST_TINT = 0.7;
  const half BOLDNESS = 0.33;

  half4 main(float2 point) {
    half3 color = background.eval(point).rgb;
    half light = max(dot(color, LUMA), DARKEST_TINT * dot(paper.eval(point).rgb, LUMA));
    half threshold = mix(dot(darkest.eval(point).rgb, LUMA), light, BOLDNESS);
    half3 tint = color - dot(color, LUMA);
    return half4(saturate(tint + min(threshold / ${INK_SHARE}, light)), 1);
  }`;

type Layers = { background: SkImage; paper: SkImage; darkest: SkImage };

/** The ground that Black & white holds each spot against. It keeps its tint, so highlighter is not ink. */
export function groundShader(skia: SkiaApi, { background, paper, darkest }: Layers): SkShader {
  const effect = skia.RuntimeEffect.Make(GROUND);
  if (!effect) throw new Error('The shader of the ground does not compile.');
  return withTemporaries((temporary) => {
    const children = [background, paper, darkest].map((image) =>
      temporary(imageShader(skia, image, sizeOfImage(background))),
    );
    return temporary(effect).makeShaderWithChildren([], children);
  });
}
