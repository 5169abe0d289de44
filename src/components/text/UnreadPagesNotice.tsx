import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../app/core/hooks';
import type { Document } from '../../app/documents/records';
import { isActive, selectJob } from '../../app/jobs/jobsSlice';
import { extractionJob, extractText } from '../../app/text/extractText';
import { unreadPages } from '../../app/text/pageStates';
import { countOf } from '../../lib/amounts';
import Notice from '../common/Notice';
import { useCanStart } from '../jobs/useCanStart';

type UnreadPagesNoticeProps = { document: Document };

/** Warns that the text covers only part of the document, and offers to read the rest. */
export default function UnreadPagesNotice({ document }: UnreadPagesNoticeProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const extraction = useAppSelector((state) => selectJob(state, document.id, 'ocr'));
  const canExtract = useCanStart(extractionJob, document.id);
  const unreadCount = unreadPages(document).length;
  // A job that is running, or offers Retry, already speaks for the unread pages.
  if (unreadCount === 0 || isActive(extraction) || extraction?.status === 'failed') return null;

  return (
    <Notice
      kind="info"
      message={`${countOf(unreadCount, 'page is', 'pages are')} still to be read.`}
      action={{
        label: 'Extract text',
        isDisabled: !canExtract,
        onPress: () => void dispatch(extractText(document.id)),
      }}
    />
  );
}
