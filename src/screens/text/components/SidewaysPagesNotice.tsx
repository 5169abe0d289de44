import type { ReactElement } from 'react';

import type { Document } from '../../../app/documents/records';
import { turnPagesUpright } from '../../../app/editing/pageChanges';
import { turnToUpright } from '../../../app/text/pageStates';
import Notice from '../../../components/common/Notice';
import ProgressDialog from '../../../components/common/ProgressDialog';
import { usePageBatch } from '../../../components/documents/usePageBatch';

type SidewaysPagesNoticeProps = { document: Document };

/** A phone held flat over a desk often turns a whole scan. A single page has its own offer. */
export default function SidewaysPagesNotice({ document }: SidewaysPagesNoticeProps): ReactElement | null {
  const { start, work } = usePageBatch((options) => turnPagesUpright(document, options));
  const count = document.pages.filter((page) => turnToUpright(page, document.texts[page.id]) !== 0).length;

  if (work) return <ProgressDialog title="Turning pages" {...work} />;
  if (count < 2) return null;
  return (
    <Notice
      kind="info"
      message={`${count} pages are not upright.`}
      action={{ label: 'Turn all', onPress: start }}
    />
  );
}
