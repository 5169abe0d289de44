import sharp from 'sharp';

import { drawHandoutOnDesk } from '../../dev/handout';
import type { TestFile } from './app';

/** Photos of the pages "The water cycle", "Photosynthesis" and "Plate tectonics", in turn. */
export function handoutPhotos(count: number): Promise<TestFile[]> {
  return Promise.all(
    Array.from({ length: count }, async (_, index) => ({
      name: `IMG_${index + 1}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await sharp(Buffer.from(drawHandoutOnDesk(index + 1)))
        .jpeg()
        .toBuffer(),
    })),
  );
}
