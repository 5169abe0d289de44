import type { Files, FileUri } from '../../device/files';
import { ExplainedError } from '../../lib/errors';
import { pdfFileName } from '../../pdf/fileName';
import type { BuiltPdf } from '../../pdf/pdfFile';
import { stopIfCancelled, type PrintJob } from '../../pdf/print/printJob';
import type { AppThunk } from '../core/store';
import { cacheFolderOf } from '../documents/documentFiles';
import { savedDocument } from '../documents/openDocument';
import type { Document } from '../documents/records';

export type ExportedFile = {
  label: string;
  name: string;
  uri: FileUri;
  byteCount: number;
  pageCount: number;
};

/** An exported file that is still to be written. `bytes` is null for one that is on disk already. */
export type Draft = ExportedFile & { bytes: Uint8Array | null };

/** Packs and handouts are built anew each time, so they only go into the cache. */
export function cachedDraft(files: Files, document: Document, label: string, pdf: BuiltPdf): Draft {
  const name = pdfFileName(document.title, label);
  const uri = files.cacheUri(`${cacheFolderOf(document.id)}/${name}`);
  return { ...pdf, label, name, uri, byteCount: pdf.bytes.length };
}

/** Writes all of the drafts or none. The write queue keeps an export from outliving a deleted page. */
export function writeDrafts(job: PrintJob, document: Document, drafts: Draft[]): AppThunk<Promise<void>> {
  return (dispatch, _getState, { files, writeQueue }) =>
    writeQueue(async () => {
      stopIfCancelled(job);
      const { pages } = await dispatch(savedDocument(document.id));
      if (JSON.stringify(pages) !== JSON.stringify(document.pages)) {
        throw new ExplainedError('The pages changed while the PDF was being made.');
      }

      // A file only gets its name once it is whole, in case the app is killed while it is written.
      const unfinished = files.cacheUri(`${cacheFolderOf(document.id)}/unfinished`);
      const written = [unfinished];
      await files.remove(files.cacheUri(cacheFolderOf(document.id)));
      try {
        for (const { uri, bytes } of drafts) {
          if (!bytes) continue;
          written.push(uri);
          await files.write(unfinished, bytes);
          await files.move(unfinished, uri);
        }
        stopIfCancelled(job);
      } catch (error) {
        for (const uri of written) await files.remove(uri);
        throw error;
      }
    });
}
