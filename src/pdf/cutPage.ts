import { flattenAnnotations, hasPicture } from './annotations';
import { copyPages } from './copyPages';
import { createPdf, openPdf, savePdf } from './pdfFile';

/** Gives one page, counted from 1, as a PDF of its own that holds nothing of the other pages. */
export type CutPage = (pageNumber: number) => Promise<Uint8Array>;

/** Opens a PDF once, however many pages are then cut from it. */
export async function openForCutting(bytes: Uint8Array): Promise<CutPage> {
  const source = await openPdf(bytes);
  return async (pageNumber) => {
    const single = await createPdf();
    const [page] = copyPages(single, source, [pageNumber - 1]);
    single.addPage(page);
    // Text readers and the phones' page renderers leave out typed notes and highlights.
    flattenAnnotations(page, hasPicture);
    return savePdf(single);
  };
}
