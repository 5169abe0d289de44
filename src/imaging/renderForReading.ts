import type { FileUri } from '../device/files';
import { shrinkToPixels } from '../lib/geometry';
import { cutOutPage, isWholeSource } from './cutOutPage';
import { withTemporaries } from './disposal';
import type { PageGeometry } from './edits';
import { decodeImage, sizeOfImage } from './images';
import { MAX_PAGE_PIXELS, pageSize } from './pageSize';
import { ImageFormat } from './skiaEnums';
import type { ImagingTools } from './tools';

const JPEG_QUALITY = 90;

/** The base64 JPEG that OCR reads: the page at full size, without filter or overlays. */
export async function renderForReading(
  { skia, files }: Pick<ImagingTools, 'skia' | 'files'>,
  sourceUri: FileUri,
  geometry: PageGeometry,
): Promise<string> {
  if (isWholeSource(geometry)) return files.readBase64(sourceUri);

  const bytes = await files.read(sourceUri);
  return withTemporaries((temporary) => {
    const source = temporary(decodeImage(skia, bytes));
    const size = shrinkToPixels(pageSize(sizeOfImage(source), geometry), MAX_PAGE_PIXELS);
    return temporary(cutOutPage(skia, source, geometry, size)).encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY);
  });
}
