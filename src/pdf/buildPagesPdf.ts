import type { PDFPage, PDFRef } from '@cantoo/pdf-lib';

import type { FileUri } from '../device/files';
import { printedSize } from '../lib/sheet';
import { copyPages } from './copyPages';
import { createPdf, openPdf, savePdf } from './pdfFile';
import { batchImages, printImages, type PrintableImage } from './print/printImages';
import { stopIfCancelled, type PrintJob } from './print/printJob';
import { addTextLayer, type TextLayer } from './textLayer/addTextLayer';
import { embedBlankFont } from './textLayer/blankFont';

type ImagePageSource = PrintableImage & { kind: 'image'; textLayer: TextLayer | null };

/** `pageNumber` counts from 1. */
type ImportedPageSource = { kind: 'pdf'; uri: FileUri; pageNumber: number };

export type PageSource = ImagePageSource | ImportedPageSource;

/** A document's pages, in order: images are printed and made searchable, and imported pages are copied. */
export async function buildPagesPdf(job: PrintJob, sources: PageSource[]): Promise<Uint8Array> {
  const pdf = await createPdf();
  const numbered = sources.map((source, index) => ({ ...source, index }));
  const finished: { index: number; page: PDFPage }[] = [];
  const reportProgress = (): void =>
    job.onProgress({ unit: 'pages', done: finished.length, total: sources.length });

  let font: PDFRef | undefined;
  for (const batch of batchImages(numbered.filter((source) => source.kind === 'image'))) {
    reportProgress();
    const pages = await printImages(job, pdf, batch);
    for (const [place, image] of batch.entries()) {
      finished.push({ index: image.index, page: pages[place] });
      if (!image.textLayer) continue;
      font ??= embedBlankFont(pdf);
      addTextLayer(pages[place], font, printedSize(image), image.textLayer);
    }
  }

  const imported = numbered.filter((source) => source.kind === 'pdf');
  for (const uri of new Set(imported.map((source) => source.uri))) {
    stopIfCancelled(job);
    reportProgress();
    const group = imported.filter((source) => source.uri === uri);
    const indexes = group.map(({ pageNumber }) => pageNumber - 1);
    const pages = copyPages(pdf, await openPdf(await job.files.read(uri)), indexes);
    finished.push(...group.map(({ index }, place) => ({ index, page: pages[place] })));
  }

  for (const { page } of finished.sort((a, b) => a.index - b.index)) pdf.addPage(page);
  return savePdf(pdf);
}
