import ImagePlus from 'lucide-react-native/icons/image-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import { useAppDispatch } from '../../app/core/hooks';
import { deletePage } from '../../app/documents/organise';
import type { Document, Page } from '../../app/documents/records';
import { useAppNavigation } from '../../navigation/routes';
import type { SheetAction } from '../common/ActionSheet';
import { useAction } from '../common/hooks/useAction';
import { useConfirm } from '../common/hooks/useConfirm';
import { pageNumberOf } from './pageNumberOf';

type PageActions = { editAction: (page: Page) => SheetAction; deleteAction: (page: Page) => SheetAction };

/** What can be done to one page, from the grid or from its preview. */
export function usePageActions({ id: documentId, pages }: Document): PageActions {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const confirm = useConfirm();

  const deletion = useAction(async (pageId: string) => {
    const isConfirmed = await confirm({
      title: `Delete page ${pageNumberOf(pages, pageId)}?`,
      message: 'The page and its text will be deleted for good.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(deletePage(documentId, pageId));
  }, 'The page couldn’t be deleted.');

  function editAction({ id: pageId, kind }: Page): SheetAction {
    return kind === 'image'
      ? {
          label: 'Edit page',
          description: 'Crop, filter, add text or sign',
          icon: Pencil,
          onPress: () => navigation.navigate('PageEditor', { documentId, pageId }),
        }
      : {
          label: 'Add as image',
          description: 'To sign, crop or write on this page',
          icon: ImagePlus,
          onPress: () => navigation.navigate('AddAsImage', { documentId, pageId }),
        };
  }

  function deleteAction({ id }: Page): SheetAction {
    return { label: 'Delete page', icon: Trash, isDestructive: true, onPress: () => deletion.run(id) };
  }

  return { editAction, deleteAction };
}
