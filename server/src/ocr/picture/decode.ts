import sharp from 'sharp';

import { Refusal } from '../../refusal';
import { fromSharp, type GreyImage } from './greyImage';

/** More than this adds time and no legibility. */
const READING_PIXELS = 16_000_000;

// Uploads come from anyone, so they reach only the decoders that pages need. SVG is not among them.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Tiff', 'Nsgif'].map((format) => `VipsForeignLoad${format}Buffer`),
});

/** The picture as a viewer shows it: turned by its EXIF tag, and on white where it is transparent. */
export async function decodePicture(bytes: Uint8Array, maxPixels: number): Promise<GreyImage> {
  // Many phones write JPEGs that are whole but draw a warning.
  const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { autoOrient: size } = await image.metadata().catch(() => {
    throw new Refusal(415, 'That file is not a JPEG, PNG, WebP, TIFF or GIF picture.');
  });
  const pixels = size.width * size.height;
  if (pixels > maxPixels) throw new Refusal(413, `That picture has more than ${maxPixels / 1e6} megapixels.`);

  if (pixels > READING_PIXELS) image.resize(Math.ceil(size.width * Math.sqrt(READING_PIXELS / pixels)));
  return fromSharp(image.flatten({ background: 'white' })).catch(() => {
    throw new Refusal(422, 'That picture is damaged.');
  });
}
