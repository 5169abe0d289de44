import type { ReactElement } from 'react';

import Card from './Card';
import ProgressRow, { type ProgressProps } from './ProgressRow';

export type ProgressCardProps = ProgressProps;

export default function ProgressCard(props: ProgressCardProps): ReactElement {
  return (
    <Card>
      <ProgressRow {...props} />
    </Card>
  );
}
