import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';

import { useAppDispatch } from '../../../app/core/hooks';
import { movePage } from '../../../app/documents/organise';
import type { Document, Page } from '../../../app/documents/records';
import { hasWords } from '../../../app/text/textRecords';
import ActionSheet from '../../../components/common/ActionSheet';
import { useToast } from '../../../components/common/hooks/useToast';
import PromptDialog from '../../../components/common/PromptDialog';
import { pageNumberOf } from '../../../components/documents/pageNumberOf';
import { usePageActions } from '../../../components/documents/usePageActions';
import { useAppNavigation } from '../../../navigation/routes';
import { indexOfTypedPosition } from '../logic/typedPosition';

type PageMenuProps = {
  document: Document;
  /** Null while the menu is closed. */
  page: Page | null;
  onClose: () => void;
};

export default function PageMenu({ document, page, onClose }: PageMenuProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { editAction, deleteAction } = usePageActions(document);
  const [moved, setMoved] = useState<Page | null>(null);
  const pageCount = document.pages.length;

  async function handleMove(pageId: string, typedPosition: string): Promise<void> {
    const toIndex = indexOfTypedPosition(typedPosition, pageCount);
    await dispatch(movePage(document.id, pageId, toIndex));
    showToast(`Moved to position ${toIndex + 1}`);
  }

  return (
    <>
      {page && (
        <ActionSheet
          title={`Page ${pageNumberOf(document.pages, page.id)}`}
          actions={[
            editAction(page),
            hasWords(document.texts[page.id]) && {
              label: 'View text',
              icon: FileText,
              onPress: () =>
                navigation.popTo('Document', { documentId: document.id, tab: 'text', pageId: page.id }),
            },
            pageCount > 1 && { label: 'Move to', icon: ArrowUpDown, onPress: () => setMoved(page) },
            deleteAction(page),
          ]}
          onClose={onClose}
        />
      )}
      {moved && (
        <PromptDialog
          title={`Move page ${pageNumberOf(document.pages, moved.id)}`}
          label={`New position, from 1 to ${pageCount}`}
          confirmLabel="Move"
          inputProps={{ inputMode: 'numeric' }}
          onSubmit={(typed) => handleMove(moved.id, typed)}
          onClose={() => setMoved(null)}
        />
      )}
    </>
  );
}
