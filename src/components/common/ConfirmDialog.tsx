import type { ReactElement } from 'react';

import Button from './Button';
import ButtonRow from './ButtonRow';
import Dialog from './Dialog';

export type Question = {
  title: string;
  /** The name of what it is about. Inside an English sentence, an Arabic one would wrap out of order. */
  subject?: string;
  message: string;
  confirmLabel: string;
  /** Null for news that can only be acknowledged. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
};

type ConfirmDialogProps = Question & { onConfirm: () => void; onCancel: () => void };

export default function ConfirmDialog({
  title,
  subject,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog title={title} subject={subject} message={message} onDismiss={onCancel}>
      <ButtonRow>
        {cancelLabel !== null && <Button label={cancelLabel} variant="neutral" onPress={onCancel} />}
        <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={onConfirm} />
      </ButtonRow>
    </Dialog>
  );
}
