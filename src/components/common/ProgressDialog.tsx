import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { colors } from '../../styles/theme';
import Button from './Button';
import Dialog from './Dialog';
import ProgressBar from './ProgressBar';
import type { ProgressProps } from './ProgressRow';

/** Blocks the app while work goes on. Only its button cancels, so a stray tap cannot. */
export default function ProgressDialog({ title, message, progress, onCancel }: ProgressProps): ReactElement {
  return (
    <Dialog title={title} message={message}>
      {progress ? (
        <ProgressBar label={title} {...progress} />
      ) : (
        <ActivityIndicator aria-label={title} size="large" color={colors.primary} />
      )}
      {onCancel && <Button label="Cancel" variant="neutral" onPress={onCancel} />}
    </Dialog>
  );
}
