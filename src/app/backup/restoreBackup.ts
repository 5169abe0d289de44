import type { FileUri } from '../../device/files';
import { ignoreFailure } from '../../lib/errors';
import type { AppThunk } from '../core/store';
import { DamagedDataError, FORMAT_VERSION } from '../core/storedRecord';
import { deleteDocument } from '../documents/deleteDocument';
import { folderOf } from '../documents/documentFiles';
import { DEFAULT_SETTINGS, selectSettings, type Settings, settingsChanged } from '../settings/settingsSlice';
import { selectSignatures } from '../signatures/signaturesSlice';
import { type DocumentHeading, type Manifest, MANIFEST_NAME, manifestSchema } from './format';
import { type ArchiveReader, readArchive } from './readArchive';
import { refusal } from './refusal';
import { chooseRestoredId, type Restoration, restoreDocument } from './restoreDocument';
import { withRestoredSignatures } from './restoreSignatures';
import { beginTransfer, type TransferOptions } from './transfer';

/** What became of a backup's contents. */
export type RestoreReport = {
  addedCount: number;
  /** Those of the added ones that stand next to the library's own version. */
  copyCount: number;
  /** The library had them already, as new or newer and with all their pages. */
  keptCount: number;
  /** Damaged in the backup. One bad byte should not cost the user the others. */
  damagedTitles: string[];
  damagedSignatureCount: number;
};

type WantedDocument = DocumentHeading & { restoredId: string };

/** Adds to the library what it lacks of a backup. A rejection leaves the library as it was. */
export function restoreBackup(uri: FileUri, options: TransferOptions): AppThunk<Promise<RestoreReport>> {
  return (dispatch, getState, { files }) =>
    readArchive(files, uri, async (archive) => {
      const { documents, signatures, settings } = await readManifest(archive);
      const wanted = await dispatch(chooseDocuments(documents));
      const restoration = {
        archive,
        countBytes: await beginTransfer(files, sizeOf(archive, wanted), options),
      };

      const added = await dispatch(
        withRestoredSignatures(archive, signatures, () => dispatch(addDocuments(restoration, wanted))),
      );
      dispatch(restoreSettings(settings));

      const signatureIds = selectSignatures(getState()).map(({ id }) => id);
      return {
        addedCount: added.length,
        copyCount: added.filter(({ id, restoredId }) => restoredId !== id).length,
        keptCount: documents.length - wanted.length,
        damagedTitles: wanted.filter((document) => !added.includes(document)).map(({ title }) => title),
        damagedSignatureCount: signatures.filter(({ id }) => !signatureIds.includes(id)).length,
      };
    });
}

async function readManifest(archive: ArchiveReader): Promise<Manifest> {
  const { version } = await archive.readRecord(MANIFEST_NAME, manifestSchema.pick({ version: true }));
  if (version > FORMAT_VERSION) throw refusal('newer');
  return archive.readRecord(MANIFEST_NAME, manifestSchema);
}

function chooseDocuments(documents: DocumentHeading[]): AppThunk<Promise<WantedDocument[]>> {
  return async (dispatch) => {
    const wanted = new Map<string, WantedDocument>();
    for (const document of documents) {
      const restoredId = await dispatch(chooseRestoredId(document));
      if (restoredId) wanted.set(restoredId, { ...document, restoredId });
    }
    return [...wanted.values()];
  };
}

function sizeOf({ entries }: ArchiveReader, documents: DocumentHeading[]): number {
  const folders = new Set(documents.map(({ id }) => folderOf(id)));
  let byteCount = 0;
  for (const [path, { size }] of entries) {
    if (folders.has(path.slice(0, path.lastIndexOf('/')))) byteCount += size;
  }
  return byteCount;
}

/** Resolves with those that were not damaged. A rejection takes them all out again. */
function addDocuments(
  restoration: Restoration,
  wanted: WantedDocument[],
): AppThunk<Promise<WantedDocument[]>> {
  return async (dispatch) => {
    const added: WantedDocument[] = [];
    for (const document of wanted) {
      try {
        await dispatch(restoreDocument(restoration, document, document.restoredId));
        added.push(document);
      } catch (error) {
        if (error instanceof DamagedDataError) continue;
        for (const { restoredId } of added) await dispatch(deleteDocument(restoredId)).catch(ignoreFailure);
        throw error;
      }
    }
    return added;
  };
}

/** A setting that the user has chosen on this phone stays. */
function restoreSettings(backedUp: Settings): AppThunk {
  return (dispatch, getState) => {
    const own = selectSettings(getState());
    for (const name of Object.keys(backedUp) as (keyof Settings)[]) {
      if (own[name] === DEFAULT_SETTINGS[name]) dispatch(settingsChanged({ [name]: backedUp[name] }));
    }
  };
}
