import type { Files } from '../../device/files';
import { formatDay } from '../../lib/formatDates';
import { unusedName } from '../../lib/unusedName';
import type { Attachment } from '../../pdf/attachments';
import type { PrintJob } from '../../pdf/print/printJob';
import { buildStudyPack } from '../../pdf/study/buildStudyPack';
import type { AppThunk } from '../core/store';
import { totalBytes } from '../documents/documentFiles';
import type { Document, ImportedPdf } from '../documents/records';
import { readFullText } from '../text/fullText';
import { draftPagesPdf } from './draftPagesPdf';
import { cachedDraft, type Draft } from './drafts';
import type { PackPart } from './exportRequest';
import { originalFileName, repeatsAnOriginal } from './originals';
import { packWritingOf } from './packWriting';
import { checkPackSize, estimatePagesBytes } from './sizeLimit';

/** `pages` is the PDF of the document's pages, when the pack needed it. */
type PackDrafts = { pack: Draft; pages: Draft | null };

export function draftPack(
  job: PrintJob,
  document: Document,
  parts: PackPart[],
): AppThunk<Promise<PackDrafts>> {
  return async (dispatch, _getState, { files, system }) => {
    const originals = parts.includes('originals') ? document.pdfs : [];
    const originalsBytes = await totalBytes(
      files,
      originals.map((pdf) => pdf.originalUri),
    );
    const showsPages = parts.includes('pages');
    const attachesPages = showsPages && !repeatsAnOriginal(document);
    const checkSize = (pagesBytes: number): void =>
      checkPackSize({ pages: attachesPages ? 2 * pagesBytes : pagesBytes, originals: originalsBytes });

    checkSize(showsPages ? await estimatePagesBytes(files, document) : 0);
    const pages = showsPages ? await dispatch(draftPagesPdf(job, document)) : null;
    if (pages) checkSize(pages.byteCount);

    const pagesFile = pages && { name: pages.name, bytes: pages.bytes ?? (await files.read(pages.uri)) };
    const attachments = await readOriginals(files, originals);
    if (pagesFile && attachesPages) attachments.push(pagesFile);

    const { hash } = await dispatch(readFullText(document.id));
    const pack = await buildStudyPack(job, {
      ...packWritingOf(document, parts, hash),
      date: formatDay(system.now()),
      pagesPdf: pagesFile?.bytes ?? null,
      attachments: withDistinctNames(attachments),
    });
    return { pack: cachedDraft(files, document, 'Study pack', pack), pages };
  };
}

function readOriginals(files: Files, originals: ImportedPdf[]): Promise<Attachment[]> {
  const attachments = originals.map(async (pdf) => ({
    name: originalFileName(pdf),
    bytes: await files.read(files.libraryUri(pdf.originalUri)),
  }));
  return Promise.all(attachments);
}

function withDistinctNames(attachments: Attachment[]): Attachment[] {
  const names: string[] = [];
  for (const { name } of attachments) names.push(unusedName(name, names));
  return attachments.map(({ bytes }, index) => ({ name: names[index], bytes }));
}
