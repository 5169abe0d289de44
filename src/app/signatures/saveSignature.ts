import { drawSignature, type Handwriting } from '../../imaging/signatureImage';
import type { AppThunk } from '../core/store';
import { removeFiles } from '../documents/documentFiles';
import { selectSignatures, type Signature } from './signaturesSlice';
import { changeSignatures, signatureUriOf } from './storedSignatures';

/** Keeps what was drawn on the pad, for use on any page. */
export function saveSignature(handwriting: Handwriting): AppThunk<Promise<Signature>> {
  return async (dispatch, _getState, { skia, system }) => {
    const { png, ...size } = drawSignature(skia, handwriting);
    return dispatch(
      addSignature({ id: system.newId(), createdAt: system.now().toISOString(), ...size }, png),
    );
  };
}

/** Stores a signature with its image, unless it is saved already. A rejection leaves no file behind. */
export function addSignature(
  details: Omit<Signature, 'imageUri'>,
  png: Uint8Array,
): AppThunk<Promise<Signature>> {
  return async (dispatch, getState, { files }) => {
    const signature = { ...details, imageUri: signatureUriOf(details.id) };
    if (selectSignatures(getState()).some(({ id }) => id === signature.id)) return signature;

    // A restore that was cut short may have left this very file.
    await removeFiles(files, [signature.imageUri]);
    try {
      await files.write(files.libraryUri(signature.imageUri), png);
      await dispatch(changeSignatures((saved) => [...saved, signature]));
      return signature;
    } catch (error) {
      await removeFiles(files, [signature.imageUri]);
      throw error;
    }
  };
}
