import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { useAppDispatch } from '../../app/core/hooks';
import { renameDocument } from '../../app/documents/organise';
import ActionSheet, { type SheetAction } from '../common/ActionSheet';
import PromptDialog from '../common/PromptDialog';
import { useDeleteDocument, type NamedDocument } from './useDeleteDocument';

type DocumentMenuProps = {
  /** Null while the menu is closed. The component stays mounted, since its dialogs outlast the menu. */
  document: NamedDocument | null;
  otherActions?: (SheetAction | false)[];
  onClose: () => void;
  onDeleted?: () => void;
};

export default function DocumentMenu({
  document,
  otherActions = [],
  onClose,
  onDeleted,
}: DocumentMenuProps): ReactElement {
  const dispatch = useAppDispatch();
  const deletion = useDeleteDocument(onDeleted);
  const [renamed, setRenamed] = useState<NamedDocument | null>(null);

  return (
    <>
      {document && (
        <ActionSheet
          title={document.title}
          actions={[
            { label: 'Rename', icon: PencilLine, onPress: () => setRenamed(document) },
            ...otherActions,
            { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => deletion.run(document) },
          ]}
          onClose={onClose}
        />
      )}
      {renamed && (
        <PromptDialog
          title="Rename document"
          label="Title"
          initialValue={renamed.title}
          confirmLabel="Save"
          onSubmit={(title) => dispatch(renameDocument(renamed.id, title))}
          onClose={() => setRenamed(null)}
        />
      )}
    </>
  );
}
