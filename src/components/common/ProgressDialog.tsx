import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { colors } from '../../styles/theme';
import Button from './Button';
import Dialog from './Dialog';
import ProgressBar from './ProgressBar';
import type { ProgressCardProps } from './ProgressCard';

/** Blocks the app while work goes on. Only its button cancels, so a stray tap cannot. */
export default function ProgressDialog({
  title,
  message,
  progress,
  onCancel,
}: ProgressCardProps): ReactElement {
  return (
    <Dialog title={title} message={message}>
      {progress ? (
        <ProgressBar label={title} done={progress.done} total={progress.total} />
      ) : (
        <ActivityIndicator aria-label={title} size="large" color={colors.primary} />
      )}
      {onCancel && <Button label="Cancel" variant="neutral" onPress={onCancel} />}
    </Dialog>
  );
}
