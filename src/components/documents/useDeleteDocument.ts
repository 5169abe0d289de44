import { useAppDispatch } from '../../app/core/hooks';
import { deleteDocument } from '../../app/documents/deleteDocument';
import type { Document } from '../../app/documents/records';
import { useAction, type Action } from '../common/hooks/useAction';
import { useConfirm } from '../common/hooks/useConfirm';

export type NamedDocument = Pick<Document, 'id' | 'title'>;

/** Deletes a document once the user has confirmed it. */
export function useDeleteDocument(onDeleted?: () => void): Action<[NamedDocument]> {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  return useAction(async ({ id, title }: NamedDocument) => {
    const isConfirmed = await confirm({
      title: 'Delete this document?',
      subject: title,
      message: 'Its pages, text and study material will be deleted for good.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(deleteDocument(id));
    onDeleted?.();
  }, 'The document couldn’t be deleted.');
}
