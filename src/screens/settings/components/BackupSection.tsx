import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { type ReactElement, useState } from 'react';

import { type Backup, backUpLibrary } from '../../../app/backup/backUpLibrary';
import { useAppDispatch, useAppSelector } from '../../../app/core/hooks';
import { selectCards } from '../../../app/documents/librarySlice';
import ProgressDialog from '../../../components/common/ProgressDialog';
import RowGroup from '../../../components/common/RowGroup';
import SettingsRow from '../../../components/common/SettingsRow';
import { useRestore } from '../hooks/useRestore';
import { useTransfer } from '../hooks/useTransfer';
import BackupSheet from './BackupSheet';

export default function BackupSection(): ReactElement {
  const dispatch = useAppDispatch();
  const isLibraryEmpty = useAppSelector((state) => selectCards(state).length === 0);
  const [finishedBackup, setFinishedBackup] = useState<Backup | null>(null);

  const restore = useRestore();
  const backUp = useTransfer({
    busyTitle: 'Backing up',
    failureTitle: 'Couldn’t back up',
    async work(options) {
      setFinishedBackup(await dispatch(backUpLibrary(options)));
      return null;
    },
  });
  const status = backUp.status ?? restore.status;

  return (
    <>
      <RowGroup title="Backup">
        <SettingsRow
          icon={Archive}
          label="Back up library"
          description={
            isLibraryEmpty ? 'No documents to back up yet.' : 'Your phone’s own backups don’t include Dogear.'
          }
          isDisabled={isLibraryEmpty}
          onPress={backUp.start}
        />
        <SettingsRow
          icon={ArchiveRestore}
          label="Restore"
          description="Adds a backup’s documents. Nothing here is replaced."
          onPress={restore.start}
        />
      </RowGroup>
      {status && <ProgressDialog {...status} />}
      {finishedBackup && <BackupSheet backup={finishedBackup} onClose={() => setFinishedBackup(null)} />}
    </>
  );
}
