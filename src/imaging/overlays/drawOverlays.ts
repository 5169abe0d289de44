import type { SkCanvas } from '@shopify/react-native-skia';

import type { SkiaApi } from '../../device/drawing';
import type { FileUri } from '../../device/files';
import type { Size } from '../../lib/geometry';
import { withTemporaries } from '../disposal';
import type { Overlay } from '../edits';
import { decodeImage, fillWithImage } from '../images';
import type { ImagingTools } from '../tools';
import { drawText } from './textBox';
import { loadTypesetter, type Typesetter } from './typesetter';

/** `typesetter` is null for a page without added text. `signatures` holds each signature's PNG by its id. */
type OverlayAssets = { typesetter: Typesetter | null; signatures: Map<string, Uint8Array> };

export async function loadOverlayAssets(
  tools: ImagingTools,
  overlays: Overlay[],
  signatureUris: Record<string, FileUri>,
): Promise<OverlayAssets> {
  const signatures = new Map<string, Uint8Array>();
  for (const [id, uri] of Object.entries(signatureUris)) {
    const isPlaced = overlays.some((overlay) => overlay.type === 'signature' && overlay.signatureId === id);
    if (isPlaced) signatures.set(id, await tools.files.read(uri));
  }
  const hasText = overlays.some((overlay) => overlay.type === 'text');
  return { typesetter: hasText ? await loadTypesetter(tools) : null, signatures };
}

/** Draws onto a finished page of `size`. A signature that no longer exists is left out. */
export function drawOverlays(
  skia: SkiaApi,
  canvas: SkCanvas,
  { typesetter, signatures, size }: OverlayAssets & { size: Size },
  overlays: Overlay[],
): void {
  for (const overlay of overlays) {
    canvas.save();
    canvas.translate(overlay.x * size.width, overlay.y * size.height);
    if (overlay.type === 'text') {
      if (typesetter) drawText(canvas, typesetter, overlay, size);
    } else {
      const png = signatures.get(overlay.signatureId);
      if (png) drawPng(skia, canvas, png, { width: overlay.w * size.width, height: overlay.h * size.height });
    }
    canvas.restore();
  }
}

function drawPng(skia: SkiaApi, canvas: SkCanvas, png: Uint8Array, size: Size): void {
  withTemporaries((temporary) => fillWithImage(skia, canvas, temporary(decodeImage(skia, png)), size));
}
