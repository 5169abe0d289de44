import type { ReactElement } from 'react';

import Card from './Card';
import ProgressRow, { type ProgressProps } from './ProgressRow';

export default function ProgressCard(props: ProgressProps): ReactElement {
  return (
    <Card>
      <ProgressRow {...props} />
    </Card>
  );
}
