import { withTemporaries } from '../../imaging/disposal';
import { NO_EDITS } from '../../imaging/edits';
import { decodeImage, sizeOfImage } from '../../imaging/images';
import { inspectPdf } from '../../pdf/inspectPdf';
import type { Services } from '../core/services';
import { filesEndingIn, folderOf } from './documentFiles';
import { isWholeJpeg, renderImagePage } from './imagePages';
import { pdfRecords, workingUriOf } from './pdfPages';
import type { Document, ImagePage } from './records';

type Contents = Pick<Document, 'pages' | 'pdfs'>;

/** A page without edits for each photo in the document's folder. */
export async function findPhotos(services: Services, documentId: string): Promise<ImagePage[]> {
  const { files, skia, system } = services;
  const pages: ImagePage[] = [];
  for (const sourceUri of await filesEndingIn(files, folderOf(documentId), '.source.jpg')) {
    const bytes = await files.read(files.libraryUri(sourceUri));
    if (!isWholeJpeg(bytes)) continue;
    const sourceSize = withTemporaries((temporary) => sizeOfImage(temporary(decodeImage(skia, bytes))));
    pages.push(await renderImagePage(services, { id: system.newId(), sourceUri, sourceSize }, NO_EDITS));
  }
  return pages;
}

/** The records of each PDF in the document's folder, and of all its pages. */
export async function findPdfs(services: Services, documentId: string): Promise<Contents> {
  const { files, system } = services;
  const found: Contents[] = [];
  for (const originalUri of await filesEndingIn(files, folderOf(documentId), '.original.pdf')) {
    const hasCopy = (await files.sizeOf(files.libraryUri(workingUriOf(originalUri)))) !== null;
    const workingUri = hasCopy ? workingUriOf(originalUri) : originalUri;
    const { pageSizes } = await inspectPdf(await files.read(files.libraryUri(workingUri)));
    found.push(pdfRecords(system, { name: 'Recovered.pdf', originalUri, workingUri }, pageSizes));
  }
  return { pages: found.flatMap(({ pages }) => pages), pdfs: found.flatMap(({ pdfs }) => pdfs) };
}
