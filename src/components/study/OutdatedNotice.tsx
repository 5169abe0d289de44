import type { ReactElement } from 'react';

import Notice from '../common/Notice';
import type { Material } from './materials';

type OutdatedNoticeProps = {
  material: Material;
  changedSource?: 'text' | 'summary';
};

export default function OutdatedNotice({
  material,
  changedSource = 'text',
}: OutdatedNoticeProps): ReactElement {
  return (
    <Notice
      kind="outdated"
      title="Outdated"
      message={`The ${changedSource} has changed since this ${material} was made.`}
    />
  );
}
