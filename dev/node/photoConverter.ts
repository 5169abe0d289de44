import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

import type { Files } from '../../src/device/files';
import type { PhotoConverter } from '../../src/device/photoConverter';
import { shrinkToPixels } from '../../src/lib/geometry';

/** Converts as Android does, which is the less forgiving phone: a JPEG's transparency turns black. */
export function createNodePhotoConverter(files: Files): PhotoConverter {
  return {
    async convert(source, { format, maxPixels }) {
      const image = sharp(await files.read(source)).autoOrient();
      const size = shrinkToPixels((await image.metadata()).autoOrient, maxPixels);
      image.resize({ ...size, fit: 'fill' });
      const bytes = await (format === 'png' ? image.png() : image.jpeg({ quality: 90 })).toBuffer();
      const uri = files.cacheUri(`ImageManipulator/${randomUUID()}.${format}`);
      await files.write(uri, bytes);
      return { uri, ...size };
    },
  };
}
