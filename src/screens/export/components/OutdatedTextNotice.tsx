import type { ReactElement } from 'react';

import type { Document } from '../../../app/documents/records';
import { extractionJob } from '../../../app/text/extractText';
import { isTextOutdated } from '../../../app/text/pageStates';
import Notice from '../../../components/common/Notice';
import ConnectionNotice from '../../../components/jobs/ConnectionNotice';
import JobStatus from '../../../components/jobs/JobStatus';
import { useCanStart } from '../../../components/jobs/useCanStart';
import { useReExtract } from '../../../components/text/useReExtract';
import { countOf } from '../../../lib/amounts';

type OutdatedTextNoticeProps = { document: Document };

/** Offers to read again the pages whose text an export would leave out. Nothing when there are none. */
export default function OutdatedTextNotice({ document }: OutdatedTextNoticeProps): ReactElement | null {
  const reExtract = useReExtract(document);
  const canStart = useCanStart(extractionJob, document.id);
  const outdated = document.pages.filter((page) => isTextOutdated(page, document.texts[page.id]));
  if (outdated.length === 0) return null;

  return (
    <>
      <Notice
        kind="outdated"
        title={`Outdated text on ${countOf(outdated.length, 'page')}`}
        message="It was read before you cropped or straightened, so it is left out."
        action={{ label: 'Re-extract', isDisabled: !canStart, onPress: () => reExtract(outdated) }}
      />
      <ConnectionNotice />
      <JobStatus job={extractionJob} documentId={document.id} activity="Extracting text" unit="pages" />
    </>
  );
}
