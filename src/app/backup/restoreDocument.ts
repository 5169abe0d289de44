import { createNextState } from '@reduxjs/toolkit';

import type { FileWriter } from '../../device/files';
import type { AppThunk } from '../core/store';
import { withDocumentFolder } from '../documents/addPages';
import { putDocument } from '../documents/changeDocument';
import { filesOf, folderOf } from '../documents/documentFiles';
import { selectCard } from '../documents/librarySlice';
import type { Document } from '../documents/records';
import { MAX_TITLE_LENGTH } from '../documents/titles';
import { backedUpDocumentSchema, backedUpFiles, type DocumentHeading, recordNameOf } from './format';
import { inspectDocument } from './inspectDocument';
import type { ArchiveReader } from './readArchive';
import { checkPlainName, refusal } from './refusal';
import type { CountBytes } from './transfer';

const COPY_SUFFIX = ' (restored)';

export type Restoration = { archive: ArchiveReader; countBytes: CountBytes };

/**
 * The id that a backup's document gets here, or null when the library has no use for it. Nothing is ever
 * replaced, because either version may hold work that the other lacks.
 */
export function chooseRestoredId(heading: DocumentHeading): AppThunk<Promise<string | null>> {
  return async (_dispatch, getState, services) => {
    const { id, updatedAt } = heading;
    checkPlainName(id);
    if (!selectCard(getState(), id)) return id;

    const own = await services.writeQueue(() => inspectDocument(services, id));
    if (own && supersedes(own.heading, heading)) return null;

    // The same each time, so that restoring a backup twice adds one copy.
    const copyId = `${id}-${Date.parse(updatedAt)}`;
    return selectCard(getState(), copyId) ? null : copyId;
  };
}

function supersedes(own: DocumentHeading, backedUp: DocumentHeading): boolean {
  return (
    own.updatedAt >= backedUp.updatedAt &&
    backedUp.pageIds.every((pageId) => own.pageIds.includes(pageId)) &&
    own.lostFiles.every((path) => backedUp.lostFiles.includes(path))
  );
}

/** Adds a backup's document to the library as `restoredId`. A rejection leaves nothing behind. */
export function restoreDocument(
  restoration: Restoration,
  heading: DocumentHeading,
  restoredId: string,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { files }) => {
    const { id } = heading;
    const backedUp = await restoration.archive.readRecord(recordNameOf(id), backedUpDocumentSchema);
    if (backedUp.id !== id) throw refusal('damaged');
    for (const path of filesOf(backedUp)) checkInFolder(path, folderOf(id));

    await dispatch(
      withDocumentFolder(restoredId, async () => {
        for (const path of backedUpFiles(backedUp, heading)) {
          const restoredPath = folderOf(restoredId) + path.slice(folderOf(id).length);
          const writer = await files.openWriter(files.libraryUri(restoredPath));
          await unpackInto(writer, restoration, path).finally(writer.close);
        }
        await dispatch(putDocument(restoredId === id ? backedUp : copyOf(backedUp, restoredId)));
      }),
    );
  };
}

/** Refuses a path that leads anywhere but straight into `folder`. */
function checkInFolder(path: string, folder: string): void {
  if (!path.startsWith(`${folder}/`)) throw refusal('unsafe');
  checkPlainName(path.slice(`${folder}/`.length));
}

function unpackInto(writer: FileWriter, { archive, countBytes }: Restoration, path: string): Promise<void> {
  return archive.unpack(path, async (chunk) => {
    await writer.append(chunk);
    await countBytes(chunk.length);
  });
}

function copyOf(document: Document, id: string): Document {
  const move = (path: string): string => path.replace(folderOf(document.id), folderOf(id));

  return createNextState(document, (copy) => {
    copy.id = id;
    copy.title = [...copy.title].slice(0, MAX_TITLE_LENGTH - COPY_SUFFIX.length).join('') + COPY_SUFFIX;
    for (const page of copy.pages) {
      page.sourceUri = move(page.sourceUri);
      if (page.kind === 'pdf') continue;
      page.renderedUri = move(page.renderedUri);
      page.thumbnailUri = move(page.thumbnailUri);
    }
    for (const pdf of copy.pdfs) {
      pdf.originalUri = move(pdf.originalUri);
      pdf.workingUri = move(pdf.workingUri);
    }
    for (const material of [copy.summary, ...copy.translations, ...copy.quizzes]) {
      if (material) material.documentId = id;
    }
  });
}
