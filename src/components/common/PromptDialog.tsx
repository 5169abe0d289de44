import { useState, type ReactElement } from 'react';
import type { TextInputProps } from 'react-native';

import { explain } from '../../lib/errors';
import Button from './Button';
import ButtonRow from './ButtonRow';
import Dialog from './Dialog';
import { useConfirm } from './hooks/useConfirm';
import { DISCARD_QUESTION } from './hooks/useLeaveGuard';
import TextField from './TextField';

type PromptDialogProps = {
  title: string;
  message?: string;
  label: string;
  initialValue?: string;
  initialError?: string | null;
  confirmLabel: string;
  inputProps?: Pick<
    TextInputProps,
    'autoCapitalize' | 'autoCorrect' | 'inputMode' | 'maxLength' | 'placeholder' | 'secureTextEntry'
  >;
  /** The dialog closes once this succeeds. A failure is shown under the field, and the text is kept. */
  onSubmit: (text: string) => Promise<unknown> | void;
  onClose: () => void;
};

/** Asks for one line of text. */
export default function PromptDialog({
  title,
  message,
  label,
  initialValue = '',
  initialError = null,
  confirmLabel,
  inputProps,
  onSubmit,
  onClose,
}: PromptDialogProps): ReactElement {
  const confirm = useConfirm();
  const [text, setText] = useState(initialValue);
  const [error, setError] = useState(initialError);
  const [isBusy, setIsBusy] = useState(false);

  async function handleSubmit(): Promise<void> {
    if (isBusy) return;
    setError(null);
    setIsBusy(true);
    try {
      await onSubmit(text);
      onClose();
    } catch (failure) {
      setError(explain(failure));
    } finally {
      setIsBusy(false);
    }
  }

  async function handleDismiss(): Promise<void> {
    if (text === initialValue || (await confirm(DISCARD_QUESTION))) onClose();
  }

  return (
    <Dialog title={title} message={message} onDismiss={isBusy ? undefined : handleDismiss}>
      <TextField
        label={label}
        value={text}
        error={error}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
        {...inputProps}
      />
      <ButtonRow>
        <Button label="Cancel" variant="neutral" isDisabled={isBusy} onPress={onClose} />
        <Button label={confirmLabel} isBusy={isBusy} onPress={handleSubmit} />
      </ButtonRow>
    </Dialog>
  );
}
