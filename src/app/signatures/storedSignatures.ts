import type { AppThunk } from '../core/store';
import { writeRecord } from '../core/storedRecord';
import { selectSignatures, signaturesLoaded, type Signature } from './signaturesSlice';

export const SIGNATURES_KEY = 'signatures';
export const SIGNATURES_FOLDER = 'signatures';

/** The image is named after the signature, so that the list can be rebuilt from the files. */
export function signatureUriOf(id: string): string {
  return `${SIGNATURES_FOLDER}/${id}.png`;
}

/** The store shows the new list only once it is stored. */
export function changeSignatures(change: (saved: Signature[]) => Signature[]): AppThunk<Promise<void>> {
  return (dispatch, getState, { storage, writeQueue }) =>
    writeQueue(async () => {
      const signatures = change(selectSignatures(getState()));
      await writeRecord(storage, SIGNATURES_KEY, signatures);
      dispatch(signaturesLoaded(signatures));
    });
}
