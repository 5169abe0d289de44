import type { PDFDocument, PDFPage } from '@cantoo/pdf-lib';

import { attachPdfs, type Attachment } from '../attachments';
import { setBookmarks } from '../bookmarks';
import { copyPages } from '../copyPages';
import { createPdf, openPdf, savePdf, type BuiltPdf } from '../pdfFile';
import type { PrintJob } from '../print/printJob';
import { printText } from '../print/printText';
import { coverBlocks } from './cover';
import { packSections, type PackWriting } from './packSections';
import { numberPages } from './pageNumbers';

type StudyPack = PackWriting & {
  date: string;
  /** The document's exported PDF, when the pack is to show its pages. */
  pagesPdf: Uint8Array | null;
  attachments: Attachment[];
};

type PrintedSection = { name: string; pages: PDFPage[] };

export async function buildStudyPack(job: PrintJob, pack: StudyPack): Promise<BuiltPdf> {
  const pdf = await createPdf(`Study pack: ${pack.title}`);
  const written = await printSections(job, pdf, pack);
  const sections = pack.pagesPdf ? [await pagesSection(pdf, pack.pagesPdf), ...written] : written;
  const everything = [{ name: 'Cover', pages: await printCover(job, pdf, pack, sections) }, ...sections];

  for (const page of everything.flatMap(({ pages }) => pages)) pdf.addPage(page);
  // The document's own pages stay as they are, without a number.
  const numbered = written.flatMap(({ pages }) => pages);
  const bookmarks = everything.map(({ name, pages }) => ({ title: name, page: pages[0] }));
  numberPages(pdf, numbered);
  setBookmarks(pdf, bookmarks);
  attachPdfs(pdf, pack.attachments);
  return { bytes: await savePdf(pdf), pageCount: pdf.getPageCount() };
}

async function printSections(job: PrintJob, pdf: PDFDocument, pack: StudyPack): Promise<PrintedSection[]> {
  const sections = packSections(pack);
  const printed: PrintedSection[] = [];
  for (const { name, blocks } of sections) {
    job.onProgress({ unit: 'sections', done: printed.length, total: sections.length });
    printed.push({ name, pages: await printText(job, pdf, blocks) });
  }
  return printed;
}

async function pagesSection(pdf: PDFDocument, pagesPdf: Uint8Array): Promise<PrintedSection> {
  const source = await openPdf(pagesPdf);
  return { name: 'Pages', pages: copyPages(pdf, source, source.getPageIndices()) };
}

/** The cover's own length moves the page numbers that it lists, so one that runs over is printed again. */
async function printCover(
  job: PrintJob,
  pdf: PDFDocument,
  pack: StudyPack,
  sections: PrintedSection[],
): Promise<PDFPage[]> {
  function print(coverLength: number): Promise<PDFPage[]> {
    const contents = sections.map(({ name }, index) => {
      const pagesBefore = sections.slice(0, index).flatMap(({ pages }) => pages);
      return { name, pageNumber: coverLength + pagesBefore.length + 1 };
    });
    const attachmentNames = pack.attachments.map(({ name }) => name);
    return printText(job, pdf, coverBlocks({ ...pack, contents, attachmentNames }));
  }
  const cover = await print(1);
  return cover.length === 1 ? cover : print(cover.length);
}
