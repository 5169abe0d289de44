import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../../app/core/hooks';
import { selectCards } from '../../../app/documents/librarySlice';
import { deleteAllData } from '../../../app/settings/deleteAllData';
import { useAction } from '../../../components/common/hooks/useAction';
import { useConfirm } from '../../../components/common/hooks/useConfirm';
import { useToast } from '../../../components/common/hooks/useToast';
import ProgressDialog from '../../../components/common/ProgressDialog';
import RowGroup from '../../../components/common/RowGroup';
import SettingsRow from '../../../components/common/SettingsRow';
import { countOf } from '../../../lib/amounts';

export default function DeleteAllSection(): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const documentCount = useAppSelector((state) => selectCards(state).length);

  const deleteAll = useAction(async () => {
    await dispatch(deleteAllData());
    showToast('All data deleted');
  }, 'Some data couldn’t be deleted. Please try again.');

  async function handlePress(): Promise<void> {
    const documents = documentCount > 0 ? `${countOf(documentCount, 'document')}, ` : '';
    const isConfirmed = await confirm({
      title: 'Delete all data?',
      message: `This removes ${documents}your signatures and your settings from this phone. It can’t be undone.`,
      confirmLabel: 'Delete all',
      isDestructive: true,
    });
    if (isConfirmed) await deleteAll.run();
  }

  return (
    <>
      <RowGroup>
        <SettingsRow icon={Trash} label="Delete all data" isDestructive onPress={handlePress} />
      </RowGroup>
      {deleteAll.isBusy && <ProgressDialog title="Deleting" />}
    </>
  );
}
