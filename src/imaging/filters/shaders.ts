// The filters, in Skia's shading language. The editor runs them on the GPU, and saving runs them on the CPU.

const LUMA = 'const half3 LUMA = half3(0.299, 0.587, 0.114);';

/**
 * Dividing by the paper turns it white under any light. What remains is darkened by its lightest channel, which
 * deepens pencil and ink without changing their hue, and leaves highlighter as it is.
 */
export const HIGH_CONTRAST = `
  uniform shader photo;
  uniform shader paper;
  const half BLACK_POINT = 0.08;
  const half WHITE_POINT = 0.94;

  half4 main(float2 point) {
    half3 evened = photo.eval(point).rgb / max(paper.eval(point).rgb, 0.01);
    half3 stretched = saturate((evened - BLACK_POINT) / (WHITE_POINT - BLACK_POINT));
    half value = max(stretched.r, max(stretched.g, stretched.b));
    return half4(stretched * value * value, 1);
  }`;

/**
 * The grey below which a spot is ink. It lies between the background and the darkest ink nearby, so pencil
 * stays while blurred print does not run together. A background far darker than the paper is itself ink.
 */
export const INK_THRESHOLD = `
  uniform shader background;
  uniform shader paper;
  uniform shader darkest;
  ${LUMA}
  const half DARKEST_TINT = 0.7;
  const half FAINTEST_INK = 0.9;
  const half BOLDNESS = 0.33;

  half4 main(float2 point) {
    half light = max(dot(background.eval(point).rgb, LUMA), DARKEST_TINT * dot(paper.eval(point).rgb, LUMA));
    half between = mix(dot(darkest.eval(point).rgb, LUMA), light, BOLDNESS);
    return half4(half3(min(between, FAINTEST_INK * light)), 1);
  }`;

export const BLACK_AND_WHITE = `
  uniform shader photo;
  uniform shader threshold;
  uniform float gain;
  uniform float softness;
  ${LUMA}

  half4 main(float2 point) {
    float lightness = gain * dot(photo.eval(point).rgb, LUMA) / max(threshold.eval(point).r, 0.01);
    return half4(half3(saturate(0.5 + (lightness - 1) / softness)), 1);
  }`;
