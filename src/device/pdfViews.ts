import type { ComponentType } from 'react';

import type { FileUri } from './files';

export type PdfPageProps = {
  uri: FileUri;
  /** From 1. */
  pageNumber: number;
  onShown?: () => void;
  onFailure?: () => void;
};

export type PdfViewerProps = PdfPageProps & { onZoomChange?: (isZoomed: boolean) => void };

/** Both views fill their parent and show one whole page. */
export interface PdfViews {
  /** Light enough for a grid. It leaves out annotations, such as a form's filled-in values. */
  Thumbnail: ComponentType<PdfPageProps>;
  /** Zooms sharply. Mount only one, and change its page rather than mounting it anew. */
  Viewer: ComponentType<PdfViewerProps>;
}
