import type { ReactElement } from 'react';

import type { Document } from '../../../app/documents/records';
import { isDoubtful } from '../../../app/text/pageStates';
import Notice from '../../../components/common/Notice';
import { countOf } from '../../../lib/amounts';

type DoubtfulPagesNoticeProps = { document: Document; onShow: (pageId: string) => void };

/** Points to badly read pages further down, while their paper may still be at hand. */
export default function DoubtfulPagesNotice({
  document: { pages, texts },
  onShow,
}: DoubtfulPagesNoticeProps): ReactElement | null {
  const doubtful = pages.filter(({ id }) => isDoubtful(texts[id]));
  // The first page's own warning is already in view.
  const firstOutOfView = doubtful.find((page) => page !== pages[0]);
  if (!firstOutOfView) return null;

  return (
    <Notice
      kind="warning"
      message={`${countOf(doubtful.length, 'page was', 'pages were')} hard to read.`}
      action={{ label: 'Show', onPress: () => onShow(firstOutOfView.id) }}
    />
  );
}
