import type { ReactElement } from 'react';

import Notice from '../common/Notice';

type OutdatedNoticeProps = {
  product: 'summary' | 'translation' | 'quiz';
  changedSource?: 'text' | 'summary';
};

export default function OutdatedNotice({
  product,
  changedSource = 'text',
}: OutdatedNoticeProps): ReactElement {
  return (
    <Notice
      kind="outdated"
      title="Outdated"
      message={`The ${changedSource} has changed since this ${product} was made.`}
    />
  );
}
