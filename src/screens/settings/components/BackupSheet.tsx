import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useRef } from 'react';

import type { Backup } from '../../../app/backup/backUpLibrary';
import { discardBackup } from '../../../app/backup/discardBackup';
import { useAppDispatch } from '../../../app/core/hooks';
import { useServices } from '../../../app/core/services';
import { listTitlesUnder } from '../../../app/documents/titles';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import type { Question } from '../../../components/common/ConfirmDialog';
import { useAction } from '../../../components/common/hooks/useAction';
import { useConfirm } from '../../../components/common/hooks/useConfirm';
import { useToast } from '../../../components/common/hooks/useToast';
import Notice from '../../../components/common/Notice';
import Sheet from '../../../components/common/Sheet';
import Text from '../../../components/common/Text';
import { countOf, formatBytes } from '../../../lib/amounts';
import { ignoreFailure } from '../../../lib/errors';

const DISCARD_QUESTION: Question = {
  title: 'Discard this backup?',
  message: 'It isn’t kept unless you save or share it.',
  confirmLabel: 'Discard',
  isDestructive: true,
};

type BackupSheetProps = { backup: Backup; onClose: () => void };

export default function BackupSheet({ backup, onClose }: BackupSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { sharing } = useServices();
  const showToast = useToast();
  const confirm = useConfirm();
  const wasShared = useRef(false);

  function close(): void {
    // The app that it was shared with may still be reading it. Then it goes at the next launch.
    if (!wasShared.current) dispatch(discardBackup()).catch(ignoreFailure);
    onClose();
  }

  const share = useAction(async () => {
    wasShared.current = true;
    await sharing.share(backup.uri, 'zip');
  }, 'Couldn’t share the backup.');

  const save = useAction(async () => {
    if (!(await sharing.saveToFolder(backup.uri, 'zip'))) return;
    showToast('Backup saved');
    close();
  }, 'Couldn’t save the backup there. Try another folder.');

  async function handleClose(): Promise<void> {
    if (save.isBusy) return;
    if (wasShared.current || (await confirm(DISCARD_QUESTION))) close();
  }

  const actions = (
    <ButtonRow>
      <Button label="Save" icon={Download} variant="secondary" isBusy={save.isBusy} onPress={save.run} />
      <Button label="Share" icon={Share} onPress={share.run} />
    </ButtonRow>
  );

  return (
    <Sheet title="Backup ready" footer={actions} onClose={handleClose}>
      <Text variant="cardTitle">{`${countOf(backup.documentCount, 'document')} · ${formatBytes(backup.byteCount)}`}</Text>
      <Text tone="supporting">
        Keep it somewhere other than this phone. It has no password, so anyone who has it can see your
        documents and signatures.
      </Text>
      {backup.damagedTitles.length > 0 && (
        <Notice
          kind="warning"
          title="Damaged documents were left out"
          message={listTitlesUnder(
            'Open each one to recover its pages, then back up again.',
            backup.damagedTitles,
          )}
        />
      )}
      {backup.incompleteTitles.length > 0 && (
        <Notice
          kind="warning"
          title="This phone has lost some files"
          message={listTitlesUnder(
            'The rest is backed up. Check these documents’ pages:',
            backup.incompleteTitles,
          )}
        />
      )}
    </Sheet>
  );
}
