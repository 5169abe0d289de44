import type { Device } from '../../device/device';
import type { FileUri } from '../../device/files';
import type { Quad } from '../../lib/geometry';
import { locatePage } from './locatePage';
import { shrinkPhoto } from './shrinkPhoto';

/** The corners of the page in a photo, in fractions, or null where the whole image should be kept. */
export async function findPage(
  tools: Pick<Device, 'skia' | 'files'>,
  sourceUri: FileUri,
): Promise<Quad | null> {
  const copies = shrinkPhoto(tools.skia, await tools.files.read(sourceUri));
  return copies && locatePage(copies);
}
