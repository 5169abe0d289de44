import type { PageEdits } from '../../imaging/edits';
import { ExplainedError } from '../../lib/errors';
import type { AppThunk, RootState } from '../core/store';
import type { DocumentCard } from '../documents/cards';
import { removeFiles } from '../documents/documentFiles';
import { selectCards } from '../documents/librarySlice';
import { listTitlesUnder } from '../documents/titles';
import { editPages } from '../editing/editPages';
import type { Signature } from './signaturesSlice';
import { changeSignatures } from './storedSignatures';

export function selectSignedDocuments(state: RootState, signatureId: string): DocumentCard[] {
  return selectCards(state).filter(({ signatureIds }) => signatureIds.includes(signatureId));
}

/** Takes a signature off every page, and only then forgets it, so that a failure can be tried again. */
export function deleteSignature({ id, imageUri }: Signature): AppThunk<Promise<void>> {
  return async (dispatch, getState, { files }) => {
    const signed = selectSignedDocuments(getState(), id);
    const damaged = signed.find(({ isDamaged }) => isDamaged);
    if (damaged) {
      throw new ExplainedError(
        listTitlesUnder('A damaged document has this signature. Recover or delete it first:', [
          damaged.title,
        ]),
      );
    }

    for (const card of signed) await dispatch(editPages(card.id, ({ edits }) => withoutSignature(edits, id)));
    await dispatch(changeSignatures((saved) => saved.filter((signature) => signature.id !== id)));
    await removeFiles(files, [imageUri]);
  };
}

function withoutSignature(edits: PageEdits, id: string): PageEdits {
  return {
    ...edits,
    overlays: edits.overlays.filter((overlay) => overlay.type === 'text' || overlay.signatureId !== id),
  };
}
