import { useEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';

import { useServices } from '../../../app/core/services';
import type { PdfPage } from '../../../app/documents/records';
import { cutOutPdfPage } from '../../../app/editing/addAsImage';
import type { FileUri } from '../../../device/files';
import { ignoreFailure } from '../../../lib/errors';
import { fitInside, type Size } from '../../../lib/geometry';

type ScreenshotStatus = 'drawing' | 'ready' | 'failed';

export type Screenshot = {
  /** The page as a PDF of its own, once it has been cut out. */
  pdfUri: FileUri | null;
  pixels: Size;
  sheetRef: RefObject<View | null>;
  status: ScreenshotStatus;
  setStatus: (status: ScreenshotStatus) => void;
  take: () => Promise<FileUri>;
};

/** An A4 page at 200 dpi, either way up. */
const LARGEST: Size = { width: 2339, height: 2339 };

export function useScreenshot(documentId: string, page: PdfPage): Screenshot {
  const services = useServices();
  const sheetRef = useRef<View>(null);
  const [pdfUri, setPdfUri] = useState<FileUri | null>(null);
  const [status, setStatus] = useState<ScreenshotStatus>('drawing');
  const { width, height } = fitInside(page, LARGEST);
  const pixels = { width: Math.round(width), height: Math.round(height) };

  useEffect(() => {
    const cutting = cutOutPdfPage(services, documentId, page);
    cutting.then(setPdfUri, () => setStatus('failed'));
    return () => void cutting.then(services.files.remove).catch(ignoreFailure);
  }, [services, documentId, page]);

  async function take(): Promise<FileUri> {
    if (!sheetRef.current) throw new Error('The page is not on the screen.');
    return services.viewShot.capture(sheetRef.current, pixels);
  }

  return { pdfUri, pixels, sheetRef, status, setStatus, take };
}
