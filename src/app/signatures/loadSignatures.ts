import { z } from 'zod';

import { withTemporaries } from '../../imaging/disposal';
import { decodeImage, sizeOfImage } from '../../imaging/images';
import type { Services } from '../core/services';
import type { AppThunk } from '../core/store';
import { DamagedDataError, readRecord } from '../core/storedRecord';
import { signatureSchema, signaturesLoaded, type Signature } from './signaturesSlice';
import { SIGNATURES_FOLDER, SIGNATURES_KEY, signatureUriOf } from './storedSignatures';

/** Runs at launch, and only reads. */
export function loadSignatures(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    dispatch(signaturesLoaded((await readList(services)) ?? (await listFromFiles(services))));
  };
}

/** Null when the record is damaged or missing. Android drops its whole database after one failed open. */
async function readList({ storage }: Services): Promise<Signature[] | null> {
  try {
    return await readRecord(storage, SIGNATURES_KEY, z.array(signatureSchema));
  } catch (error) {
    if (error instanceof DamagedDataError) return null;
    throw error;
  }
}

async function listFromFiles(services: Services): Promise<Signature[]> {
  const names = await services.files.list(services.files.libraryUri(SIGNATURES_FOLDER));
  const found = await Promise.all(names.map((name) => signatureOfFile(services, name).catch(() => null)));
  return found.filter((signature) => signature !== null);
}

async function signatureOfFile({ files, skia, system }: Services, name: string): Promise<Signature> {
  const id = name.replace('.png', '');
  const png = await files.read(files.libraryUri(signatureUriOf(id)));
  const size = withTemporaries((temporary) => sizeOfImage(temporary(decodeImage(skia, png))));
  return { id, imageUri: signatureUriOf(id), ...size, createdAt: system.now().toISOString() };
}
