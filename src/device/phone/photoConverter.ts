import { Image, type ImageRef } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { FileUri } from '../files';
import type { ConversionOptions, ConvertedPhoto, PhotoConverter } from '../photoConverter';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };
const JPEG_QUALITY = 0.9;
const GLIMPSE_SIDE = 512;

/** expo-image shrinks while it decodes. The manipulator alone would take 800 MB for 200 megapixels. */
export const phonePhotoConverter: PhotoConverter = {
  async convert(uri, { format, maxPixels }) {
    const image = await decodeWithin(uri, await longestSideFor(uri, maxPixels));
    try {
      // On Android a decoded GIF is no bitmap, but the manipulator can read its first frame itself.
      return await save(image.isAnimated ? uri : image, format);
    } finally {
      image.release();
      // Decoding left a copy there, which would outlive the page.
      await Image.clearDiskCache();
    }
  },
};

/** Never enlarges. */
function decodeWithin(uri: FileUri, side: number): Promise<ImageRef> {
  return Image.loadAsync(uri, { maxWidth: side, maxHeight: side });
}

/** The longer side of an image that has this one's proportions and `pixels` pixels. */
async function longestSideFor(uri: FileUri, pixels: number): Promise<number> {
  const glimpse = await decodeWithin(uri, GLIMPSE_SIDE);
  const { width, height } = glimpse;
  glimpse.release();
  return Math.floor(Math.sqrt(pixels * Math.max(width / height, height / width)));
}

async function save(
  source: FileUri | ImageRef,
  format: ConversionOptions['format'],
): Promise<ConvertedPhoto> {
  const context = ImageManipulator.manipulate(source);
  const upright = await context.renderAsync().finally(() => context.release());
  const { uri, width, height } = await upright
    .saveAsync({ format: SAVE_FORMATS[format], compress: JPEG_QUALITY })
    .finally(() => upright.release());
  return { uri, width, height };
}
