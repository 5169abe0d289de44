import type { ReactElement } from 'react';

import { selectIsOnline } from '../../app/core/connectionSlice';
import { useAppSelector } from '../../app/core/hooks';
import { NEEDS_CONNECTION } from '../../app/jobs/defineJob';
import Notice from '../common/Notice';

/** Says why the AI actions beside it are disabled. Nothing while online. */
export default function ConnectionNotice(): ReactElement | null {
  return useAppSelector(selectIsOnline) ? null : <Notice kind="offline" message={NEEDS_CONNECTION} />;
}
