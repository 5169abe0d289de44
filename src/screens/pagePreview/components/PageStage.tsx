import { useState, type ReactElement } from 'react';

import type { Page, PdfPage } from '../../../app/documents/records';
import SwipeToTurn, { type Turning } from './SwipeToTurn';
import ZoomableImage from './ZoomableImage';
import ZoomablePdf from './ZoomablePdf';

type PageStageProps = Turning & { page: Page };

/** One page at full size. It can be zoomed, and swiped away while it is not. */
export default function PageStage({ page, ...turning }: PageStageProps): ReactElement {
  const [isImageZoomed, setIsImageZoomed] = useState(false);
  const [isPdfZoomed, setIsPdfZoomed] = useState(false);
  // Unmounting the PDF viewer while it draws can crash Android, so it waits behind the image pages.
  const [lastPdfPage, setLastPdfPage] = useState<PdfPage | null>(null);
  if (page.kind === 'pdf' && page !== lastPdfPage) setLastPdfPage(page);

  return (
    <SwipeToTurn {...turning} isEnabled={page.kind === 'pdf' ? !isPdfZoomed : !isImageZoomed}>
      {lastPdfPage && (
        <ZoomablePdf page={lastPdfPage} isHidden={page.kind !== 'pdf'} onZoomChange={setIsPdfZoomed} />
      )}
      {page.kind === 'image' && (
        <ZoomableImage key={page.renderedUri} page={page} onZoomChange={setIsImageZoomed} />
      )}
    </SwipeToTurn>
  );
}
