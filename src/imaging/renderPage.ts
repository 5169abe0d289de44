import type { SkImage } from '@shopify/react-native-skia';

import type { SkiaApi } from '../device/drawing';
import type { FileUri } from '../device/files';
import { shrinkToPixels, type Size } from '../lib/geometry';
import { cutOutPage } from './cutOutPage';
import { withTemporaries } from './disposal';
import type { PageEdits } from './edits';
import { encodeJpeg, encodePng, type EncodedImage } from './encodePage';
import { drawFiltered, needsLighting } from './filters/drawFiltered';
import { measureLighting } from './filters/lighting';
import { decodeImage, drawGreyImage, drawImage, resizeImage, sizeOfImage, type Draw } from './images';
import { drawOverlays, loadOverlayAssets } from './overlays/drawOverlays';
import { pageSize, shortSideOf, withShortSide } from './pageSize';
import type { ImagingTools } from './tools';

type PageToRender = { sourceUri: FileUri; edits: PageEdits; signatureUris: Record<string, FileUri> };
type RenderedPage = { image: EncodedImage; thumbnail: EncodedImage; size: Size };

/** Pixels across an A4 sheet at 160 dpi, and at the 200 dpi that hard black edges need. */
const SHORT_SIDE = 1323;
const BLACK_AND_WHITE_SHORT_SIDE = 1654;
/** A small photo is enlarged where that makes outlines, added text or a signature smoother. */
const MAX_ENLARGEMENT = 2;
const THUMBNAIL_PIXELS = 200_000;
/** About 200 kB for an A4 page. */
const JPEG_BYTES_PER_PIXEL = 0.08;
const MIN_JPEG_BUDGET = 150_000;

/** The finished page, as the preview zooms it and the PDF holds it, and its thumbnail. */
export async function renderPage(tools: ImagingTools, page: PageToRender): Promise<RenderedPage> {
  const { skia, files } = tools;
  const { edits } = page;
  const assets = await loadOverlayAssets(tools, edits.overlays, page.signatureUris);
  const sourceBytes = await files.read(page.sourceUri);

  return withTemporaries((temporary) => {
    const photo = temporary(cutOutAtRenderedSize(skia, sourceBytes, edits));
    const size = sizeOfImage(photo);
    const lighting = needsLighting(edits.filter) ? temporary(measureLighting(skia, photo)) : null;
    const draw: Draw = (canvas) => {
      drawFiltered(skia, canvas, { photo, lighting, size }, edits);
      drawOverlays(skia, canvas, { ...assets, size }, edits.overlays);
    };
    const drawPage = isBlackInkOnly(edits) ? drawGreyImage : drawImage;
    const image = isPlainPhoto(edits) ? photo : temporary(drawPage(skia, size, draw));
    const thumbnail = temporary(resizeImage(skia, image, shrinkToPixels(size, THUMBNAIL_PIXELS)));
    const budget = Math.max(size.width * size.height * JPEG_BYTES_PER_PIXEL, MIN_JPEG_BUDGET);
    return {
      image: edits.filter === 'blackAndWhite' ? encodePng(image) : encodeJpeg(image, budget),
      thumbnail: encodeJpeg(thumbnail, budget),
      size,
    };
  });
}

function isPlainPhoto({ filter, brightness, overlays }: PageEdits): boolean {
  return filter === 'original' && brightness === 0 && overlays.length === 0;
}

/** Added text and signatures keep their colours. */
function isBlackInkOnly({ filter, overlays }: PageEdits): boolean {
  return filter === 'blackAndWhite' && overlays.length === 0;
}

/** The decoded source is the largest image of all, so it goes before the others are made. */
function cutOutAtRenderedSize(skia: SkiaApi, sourceBytes: Uint8Array, edits: PageEdits): SkImage {
  return withTemporaries((temporary) => {
    const source = temporary(decodeImage(skia, sourceBytes));
    return cutOutPage(skia, source, edits, renderedSize(pageSize(sizeOfImage(source), edits), edits));
  });
}

function renderedSize(page: Size, { filter, overlays }: PageEdits): Size {
  const isBlackAndWhite = filter === 'blackAndWhite';
  const wanted = isBlackAndWhite ? BLACK_AND_WHITE_SHORT_SIDE : SHORT_SIDE;
  const enlargement = isBlackAndWhite || overlays.length > 0 ? MAX_ENLARGEMENT : 1;
  return withShortSide(page, Math.min(wanted, shortSideOf(page) * enlargement));
}
