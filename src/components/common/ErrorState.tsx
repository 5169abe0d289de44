import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';

import Button from './Button';
import EmptyState from './EmptyState';

type ErrorStateProps = {
  title: string;
  message: string;
  onRetry: () => void;
  /** Other ways out, below Retry. */
  children?: ReactNode;
};

export default function ErrorState({ title, message, onRetry, children }: ErrorStateProps): ReactElement {
  return (
    <EmptyState icon={TriangleAlert} title={title} message={message} isFailure>
      <Button label="Retry" onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
