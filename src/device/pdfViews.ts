import type { ComponentType } from 'react';

import type { FileUri } from './files';

export type PdfPageProps = {
  uri: FileUri;
  /** From 1. */
  pageNumber: number;
  onShown?: () => void;
  onFailure?: () => void;
};

/** Both views fill their parent and show one whole page. */
export interface PdfViews {
  /** Light enough for a grid. */
  Thumbnail: ComponentType<PdfPageProps>;
  /** Zooms sharply. Mount only one, and change its page rather than mounting it anew. */
  Viewer: ComponentType<PdfPageProps & { onZoomChange?: (isZoomed: boolean) => void }>;
}
