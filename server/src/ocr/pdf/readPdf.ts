import type { OcrReply } from '@dogear/contract';

import type { GreyImage } from '../picture/greyImage';
import { readPicture } from '../readPicture';
import type { Upload } from '../upload';
import { isGarbled } from './garbled';
import { renderPage, withFirstPage, type PdfPage } from './pdfPage';
import { mayBeStampOnScan } from './stamp';
import { readTextLayer, toReading } from './textLayer';

interface PdfReading {
  reading: OcrReply;
  /** What was read, unless it was the text layer. */
  picture?: GreyImage;
}

/** An A4 sheet at 300 dots an inch. */
const RENDER_PIXELS = 8_700_000;
/** A layer is only a stamp when the picture holds this many times its text. */
const SCAN_TO_STAMP = 1.3;

async function readRendered(page: PdfPage, { language }: Upload): Promise<PdfReading> {
  const picture = renderPage(page, RENDER_PIXELS);
  return { reading: await readPicture(picture, language), picture };
}

/** Gives the first page's text layer where that is sound, and otherwise reads the page as a picture. */
export function readPdf(upload: Upload): Promise<PdfReading> {
  return withFirstPage(upload.bytes, async (page) => {
    if (upload.forceOcr) return readRendered(page, upload);

    const layer = readTextLayer(page);
    if (layer.lines.length === 0 || (await isGarbled(page, layer.lines, upload.language)))
      return readRendered(page, upload);

    const reading = toReading(page, layer);
    if (!mayBeStampOnScan(page, layer.lines)) return { reading };

    const rendered = await readRendered(page, upload);
    return rendered.reading.text.length > SCAN_TO_STAMP * reading.text.length ? rendered : { reading };
  });
}
