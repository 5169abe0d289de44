import type { OcrRequest } from '@dogear/contract';

import { renderForReading } from '../../imaging/renderForReading';
import { openForCutting, type CutPage } from '../../pdf/cutPage';
import type { Services } from '../core/services';
import { folderOf } from '../documents/documentFiles';
import type { Page } from '../documents/records';

/** Gives what is sent to have one page read, which holds nothing of the other pages. */
export type PrepareUpload = (page: Page) => Promise<OcrRequest>;

export function createUploadPreparer(services: Services, documentId: string): PrepareUpload {
  const { files } = services;
  // A PDF's pages nearly always follow each other, and an open one can take 50 MB, so only the latest is kept.
  let openPdf: { sourceUri: string; cutter: Promise<CutPage> } | undefined;

  return async (page) => {
    const uri = files.libraryUri(page.sourceUri);
    if (page.kind === 'image') return { image: await renderForReading(services, uri, page.edits) };

    if (openPdf?.sourceUri !== page.sourceUri) {
      openPdf = { sourceUri: page.sourceUri, cutter: files.read(uri).then(openForCutting) };
    }
    const cutPage = await openPdf.cutter;
    return { pdf: await toBase64(services, documentId, await cutPage(page.pdfPageNumber)) };
  };
}

/** By way of a file, because the phone encodes a file natively and JavaScript would take seconds over a scan. */
async function toBase64({ files, system }: Services, documentId: string, bytes: Uint8Array): Promise<string> {
  // In the document's folder, which is swept of stray files should the app be killed meanwhile.
  const uri = files.libraryUri(`${folderOf(documentId)}/${system.newId()}.upload`);
  try {
    await files.write(uri, bytes);
    return await files.readBase64(uri);
  } finally {
    await files.remove(uri);
  }
}
