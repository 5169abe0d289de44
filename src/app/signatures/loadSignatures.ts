import { z } from 'zod';

import { withTemporaries } from '../../imaging/disposal';
import { decodeImage, sizeOfImage } from '../../imaging/images';
import type { Services } from '../core/services';
import type { AppThunk } from '../core/store';
import { readRecord } from '../core/storedRecord';
import { signatureSchema, signaturesLoaded, type Signature } from './signaturesSlice';
import { SIGNATURES_FOLDER, SIGNATURES_KEY, signatureUriOf } from './storedSignatures';

/** Runs at launch, and only reads. */
export function loadSignatures(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const signatures = await readRecord(services.storage, SIGNATURES_KEY, z.array(signatureSchema));
    dispatch(signaturesLoaded(signatures ?? (await listFromFiles(services))));
  };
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
