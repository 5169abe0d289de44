import { strFromU8 } from 'fflate';

import type { SkiaApi } from '../device/drawing';
import type { Files, FileUri } from '../device/files';
import type { Size } from '../lib/geometry';
import { withTemporaries } from './disposal';
import { decodeImage, drawImage, sizeOfImage } from './images';
import { MAX_PAGE_PIXELS } from './pageSize';
import { ImageFormat } from './skiaEnums';
import type { ImagingTools } from './tools';

const JPEG_QUALITY = 92;
const HEADER_BYTES = 16_384;
const JPEG_HEADER = /^\xff\xd8\xff/;
const HEIC_HEADER = /^[^]{4}ftyphei[cx]/;
const HEIC_ALPHA_LAYER = /hevc:2015:auxid:1|auxiliary:alpha/;

/** Writes a page's source: an upright JPEG without metadata, with any transparency on white. */
export async function storePhoto(tools: ImagingTools, from: FileUri, to: FileUri): Promise<Size> {
  const { skia, files, photoConverter } = tools;
  const format = (await isOpaquePhoto(files, from)) ? 'jpeg' : 'png';
  const { uri, width, height } = await photoConverter.convert(from, { format, maxPixels: MAX_PAGE_PIXELS });
  try {
    if (format === 'jpeg') await files.move(uri, to);
    else await files.write(to, flattenOntoWhite(skia, await files.read(uri)));
    return { width, height };
  } finally {
    await files.remove(uri);
  }
}

/** Judged by content, because pickers and downloads give files the wrong extension. */
async function isOpaquePhoto(files: Files, uri: FileUri): Promise<boolean> {
  const reader = await files.openReader(uri);
  try {
    const header = strFromU8(await reader.read(0, HEADER_BYTES), true);
    return JPEG_HEADER.test(header) || (HEIC_HEADER.test(header) && !HEIC_ALPHA_LAYER.test(header));
  } finally {
    await reader.close();
  }
}

function flattenOntoWhite(skia: SkiaApi, png: Uint8Array): Uint8Array {
  return withTemporaries((temporary) => {
    const image = temporary(decodeImage(skia, png));
    const flattened = drawImage(skia, sizeOfImage(image), (canvas) => {
      canvas.clear(skia.Color('white'));
      canvas.drawImage(image, 0, 0);
    });
    return temporary(flattened).encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
  });
}
