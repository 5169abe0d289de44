import type { ImageInfo, SkCanvas, SkImage, SkShader } from '@shopify/react-native-skia';

import type { SkiaApi } from '../device/drawing';
import { ExplainedError } from '../lib/errors';
import { shrinkToPixels, type Size } from '../lib/geometry';
import { withTemporaries } from './disposal';
import { AlphaType, ColorType, FilterMode, MipmapMode, TileMode } from './skiaEnums';

export type Draw = (canvas: SkCanvas) => void;

/** Rows of pixels from the top left, each as four bytes: red, green, blue and alpha. */
export type Pixels = Size & { data: Uint8Array };

// Skia copies opaque pixels as they are, without dividing each by its alpha.
const RGBA = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
const GREY = { colorType: ColorType.Gray_8, alphaType: AlphaType.Opaque };

const OUT_OF_MEMORY = 'There isn’t enough memory for this page. Close some other apps, then try again.';

export function sizeOfImage(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

export function decodeImage(skia: SkiaApi, bytes: Uint8Array): SkImage {
  const image = withTemporaries((temporary) =>
    skia.Image.MakeImageFromEncoded(temporary(skia.Data.fromBytes(bytes))),
  );
  if (!image) throw new ExplainedError('This image is damaged and can’t be opened.');
  return image;
}

/** Draws on the CPU, which has no limit on an image's size and also works in the background. */
export function drawImage(skia: SkiaApi, { width, height }: Size, draw: Draw): SkImage {
  return withTemporaries((temporary) => {
    const surface = temporary(allocated(skia.Surface.Make(width, height)));
    draw(surface.getCanvas());
    return surface.makeImageSnapshot();
  });
}

export function drawPixels(skia: SkiaApi, { width, height }: Size, draw: Draw): Pixels {
  return withTemporaries((temporary) => {
    const canvas = temporary(allocated(skia.Surface.Make(width, height))).getCanvas();
    draw(canvas);
    return {
      width,
      height,
      data: allocated(canvas.readPixels(0, 0, { width, height, ...RGBA })) as Uint8Array,
    };
  });
}

/** A copy that is small enough to walk through in JavaScript. */
export function pixelsOf(skia: SkiaApi, image: SkImage, maxPixels: number): Pixels {
  const size = shrinkToPixels(sizeOfImage(image), maxPixels);
  return drawPixels(skia, size, (canvas) => fillWithImage(skia, canvas, image, size));
}

export function imageFromPixels(skia: SkiaApi, { width, height, data }: Pixels): SkImage {
  return imageFromBytes(skia, { width, height, ...RGBA }, data);
}

/** For a drawing without colour. With one byte a pixel, its PNG is smaller and takes a quarter of the time. */
export function drawGreyImage(skia: SkiaApi, size: Size, draw: Draw): SkImage {
  const { width, height, data } = drawPixels(skia, size, draw);
  // Narrowing each pixel to one byte keeps its red, and needs no loop in JavaScript.
  const levels = new Uint8Array(new Uint32Array(data.buffer));
  return imageFromBytes(skia, { width, height, ...GREY }, levels);
}

function imageFromBytes(skia: SkiaApi, info: ImageInfo, bytes: Uint8Array): SkImage {
  return withTemporaries((temporary) =>
    allocated(skia.Image.MakeImage(info, temporary(skia.Data.fromBytes(bytes)), bytes.length / info.height)),
  );
}

/** The image stretched to `size`, smoothly. Its edges repeat beyond that. */
export function imageShader(
  skia: SkiaApi,
  image: SkImage,
  size: Size,
  mipmaps = MipmapMode.Nearest,
): SkShader {
  return withTemporaries((temporary) => {
    const scale = temporary(skia.Matrix());
    scale.scale(size.width / image.width(), size.height / image.height());
    return image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, mipmaps, scale);
  });
}

export function fillWithShader(skia: SkiaApi, canvas: SkCanvas, shader: SkShader, size: Size): void {
  withTemporaries((temporary) => {
    const paint = temporary(skia.Paint());
    paint.setShader(shader);
    canvas.drawRect({ x: 0, y: 0, ...size }, paint);
  });
}

export function fillWithImage(skia: SkiaApi, canvas: SkCanvas, image: SkImage, size: Size): void {
  withTemporaries((temporary) =>
    fillWithShader(skia, canvas, temporary(imageShader(skia, image, size)), size),
  );
}

export function resizeImage(skia: SkiaApi, image: SkImage, size: Size): SkImage {
  return drawImage(skia, size, (canvas) => fillWithImage(skia, canvas, image, size));
}

/** Skia answers null when it cannot get the memory. */
function allocated<Made>(object: Made | null): Made {
  if (!object) throw new ExplainedError(OUT_OF_MEMORY);
  return object;
}
