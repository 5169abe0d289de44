import type { Files, FileUri } from '../../device/files';
import { dayOf } from '../../lib/calendarDays';
import type { AppThunk } from '../core/store';
import { FORMAT_VERSION } from '../core/storedRecord';
import type { DocumentCard } from '../documents/cards';
import { folderOf, totalBytes } from '../documents/documentFiles';
import { selectCards } from '../documents/librarySlice';
import { selectSettings, settingsSchema } from '../settings/settingsSlice';
import { selectSignatures } from '../signatures/signaturesSlice';
import { BACKUP_FOLDER, discardBackup } from './discardBackup';
import { backedUpFiles, type DocumentHeading, type Manifest, MANIFEST_NAME, recordNameOf } from './format';
import { inspectDocument } from './inspectDocument';
import { beginTransfer, type TransferOptions } from './transfer';
import { type ArchiveWriter, writeArchive } from './writeArchive';

type BackupContents = {
  documentCount: number;
  /** The documents that were left out. */
  damagedTitles: string[];
  /** The documents that went in without a file, which the phone has lost. */
  incompleteTitles: string[];
};

export type Backup = BackupContents & { uri: FileUri; byteCount: number };

/** Writes the whole library to one zip in the cache, to be shared or saved from there. */
export function backUpLibrary(options: TransferOptions): AppThunk<Promise<Backup>> {
  return async (dispatch, getState, services) => {
    const { files, system } = services;
    await dispatch(discardBackup());
    const countBytes = await beginTransfer(
      files,
      await sizeOfFolders(files, selectCards(getState())),
      options,
    );

    const uri = files.cacheUri(`${BACKUP_FOLDER}/Dogear backup ${dayOf(system.now())}.zip`);
    const contents = await writeArchive(services, { uri, countBytes }, (archive) =>
      dispatch(addLibrary(archive)),
    );
    return { ...contents, uri, byteCount: (await files.sizeOf(uri)) ?? 0 };
  };
}

function addLibrary(archive: ArchiveWriter): AppThunk<Promise<BackupContents>> {
  return async (dispatch, getState, { files }) => {
    const documents: DocumentHeading[] = [];
    const damagedTitles: string[] = [];
    for (const { id, title } of selectCards(getState())) {
      const heading = await dispatch(addDocument(archive, id));
      if (heading) documents.push(heading);
      else damagedTitles.push(title);
    }

    const signatures = selectSignatures(getState());
    for (const { imageUri } of signatures) {
      const isLost = (await files.sizeOf(files.libraryUri(imageUri))) === null;
      if (!isLost) await archive.addFile(imageUri);
    }

    const settings = settingsSchema.parse(selectSettings(getState()));
    const manifest: Manifest = { version: FORMAT_VERSION, documents, signatures, settings };
    await archive.addRecord(MANIFEST_NAME, manifest);
    const incompleteTitles = documents
      .filter(({ lostFiles }) => lostFiles.length > 0)
      .map(({ title }) => title);
    return { documentCount: documents.length, damagedTitles, incompleteTitles };
  };
}

/** In the write queue, so that no save replaces a file between reading the record and copying that file. */
function addDocument(archive: ArchiveWriter, id: string): AppThunk<Promise<DocumentHeading | null>> {
  return (_dispatch, _getState, services) =>
    services.writeQueue(async () => {
      const inspection = await inspectDocument(services, id);
      if (!inspection) return null;
      const { document, heading } = inspection;
      await archive.addRecord(recordNameOf(id), document);
      for (const path of backedUpFiles(document, heading)) await archive.addFile(path);
      return heading;
    });
}

async function sizeOfFolders(files: Files, cards: DocumentCard[]): Promise<number> {
  let byteCount = 0;
  for (const folder of cards.map(({ id }) => folderOf(id))) {
    const uris = (await files.list(files.libraryUri(folder))).map((name) => `${folder}/${name}`);
    byteCount += await totalBytes(files, uris);
  }
  return byteCount;
}
