import { MAX_PDF_BYTES } from '@dogear/contract';

import type { Files } from '../../device/files';
import type { PickedFile } from '../../device/pickers';
import { ExplainedError, explain, ignoreFailure } from '../../lib/errors';
import { inspectPdf, PasswordNeededError, type InspectedPdf } from '../../pdf/inspectPdf';
import type { AppThunk } from '../core/store';
import { addPages, withDocumentFolder, type Destination } from '../documents/addPages';
import { folderOf, newFileUri, removeFiles } from '../documents/documentFiles';
import { checkRoom, selectRoom } from '../documents/pageLimit';
import { pdfRecords, workingUriOf } from '../documents/pdfPages';
import { titleOfFile } from '../documents/titles';

export type PdfImport = {
  /** Null stands for a new document. */
  documentId: string | null;
  file: PickedFile;
  /** Gives null when the user cancels. */
  askPassword: (wasWrong: boolean) => Promise<string | null>;
};

const MEGABYTE = 1024 * 1024;

const REFUSED_MESSAGE =
  'Dogear couldn’t get that file. Check that it is on your phone and that Dogear may open it, then try again.';

/** Opens the file picker. Gives null when the user cancels. */
export function pickPdf(documentId: string | null): AppThunk<Promise<PickedFile | null>> {
  return async (_dispatch, getState, { pickers }) => {
    checkRoom(selectRoom(getState(), documentId), 1);
    return pickers.pickFile('pdf').catch((cause: unknown) => {
      throw new ExplainedError(explain(cause, REFUSED_MESSAGE), { cause });
    });
  };
}

/** Adds all of a PDF's pages or none. Gives the document's id, or null when no password was given. */
export function importPdf({ documentId, file, askPassword }: PdfImport): AppThunk<Promise<string | null>> {
  return async (dispatch, getState, { files, system }) => {
    try {
      const inspected = await inspectWithPassword(await readWithinLimit(files, file), askPassword);
      if (!inspected) return null;
      checkRoom(selectRoom(getState(), documentId), inspected.pageSizes.length);

      const destination = { id: documentId ?? system.newId(), title: titleOfFile(file.name) };
      await dispatch(
        withDocumentFolder(destination.id, () => dispatch(storePdf(destination, file, inspected))),
      );
      return destination.id;
    } finally {
      await files.remove(file.uri).catch(ignoreFailure);
    }
  };
}

async function readWithinLimit(files: Files, { uri }: PickedFile): Promise<Uint8Array> {
  const size = (await files.sizeOf(uri)) ?? 0;
  if (size <= MAX_PDF_BYTES) return files.read(uri);
  throw new ExplainedError(
    `This PDF is ${Math.ceil(size / MEGABYTE)} MB. Dogear opens PDFs of up to ${MAX_PDF_BYTES / MEGABYTE} MB.`,
  );
}

async function inspectWithPassword(
  bytes: Uint8Array,
  askPassword: PdfImport['askPassword'],
): Promise<InspectedPdf | null> {
  let password: string | null = '';
  while (password !== null) {
    try {
      return await inspectPdf(bytes, password);
    } catch (error) {
      if (!(error instanceof PasswordNeededError)) throw error;
      password = await askPassword(password !== '');
    }
  }
  return null;
}

function storePdf(
  destination: Destination,
  file: PickedFile,
  inspected: InspectedPdf,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { files, system }) => {
    const { pageSizes, workingCopy } = inspected;
    const originalUri = newFileUri(system, folderOf(destination.id), 'original', 'pdf');
    const workingUri = workingCopy ? workingUriOf(originalUri) : originalUri;
    try {
      await files.move(file.uri, files.libraryUri(originalUri));
      if (workingCopy) await files.write(files.libraryUri(workingUri), workingCopy);
    } catch (error) {
      await removeFiles(files, [originalUri, workingUri]);
      throw error;
    }
    await dispatch(
      addPages(destination, pdfRecords(system, { name: file.name, originalUri, workingUri }, pageSizes)),
    );
  };
}
