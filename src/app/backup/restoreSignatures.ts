import { ignoreFailure } from '../../lib/errors';
import type { AppThunk } from '../core/store';
import { DamagedDataError } from '../core/storedRecord';
import { deleteSignature } from '../signatures/deleteSignature';
import { addSignature } from '../signatures/saveSignature';
import { selectSignatures, type Signature } from '../signatures/signaturesSlice';
import type { ArchiveReader } from './readArchive';
import { checkPlainName } from './refusal';

/** Adds a backup's signatures before `work` adds the pages that bear them. A rejection takes them out again. */
export function withRestoredSignatures<Result>(
  archive: ArchiveReader,
  signatures: Signature[],
  work: () => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch, getState) => {
    const ownIds = selectSignatures(getState()).map(({ id }) => id);
    const added: Signature[] = [];
    try {
      for (const signature of signatures.filter(({ id }) => !ownIds.includes(id))) {
        checkPlainName(signature.id);
        const png = await readUnlessDamaged(archive, signature.imageUri);
        if (png) added.push(await dispatch(addSignature(signature, png)));
      }
      return await work();
    } catch (error) {
      for (const signature of added) await dispatch(deleteSignature(signature)).catch(ignoreFailure);
      throw error;
    }
  };
}

async function readUnlessDamaged(archive: ArchiveReader, path: string): Promise<Uint8Array | null> {
  try {
    return await archive.readBytes(path);
  } catch (error) {
    if (error instanceof DamagedDataError) return null;
    throw error;
  }
}
