import type { ReactElement } from 'react';

import { selectIsOnline } from '../../../app/core/connectionSlice';
import { useAppSelector } from '../../../app/core/hooks';
import type { Document } from '../../../app/documents/records';
import { extractionJob } from '../../../app/text/extractText';
import { isTextOutdated } from '../../../app/text/pageStates';
import Notice from '../../../components/common/Notice';
import { useCanStart } from '../../../components/jobs/useCanStart';
import { useReExtract } from '../../../components/text/useReExtract';
import { countOf } from '../../../lib/amounts';

type OutdatedTextNoticeProps = { document: Document };

const LEFT_OUT = 'It was read before the last crop or straightening, so it is left out.';

/** Offers to read again the pages whose text an export would leave out. Nothing when there are none. */
export default function OutdatedTextNotice({ document }: OutdatedTextNoticeProps): ReactElement | null {
  const reExtract = useReExtract(document);
  const isOnline = useAppSelector(selectIsOnline);
  const canStart = useCanStart(extractionJob, document.id);
  const outdated = document.pages.filter((page) => isTextOutdated(page, document.texts[page.id]));
  if (outdated.length === 0) return null;

  return (
    <Notice
      kind="outdated"
      title={`Outdated text on ${countOf(outdated.length, 'page')}`}
      message={isOnline ? LEFT_OUT : `${LEFT_OUT} Re-extract needs a connection.`}
      action={{ label: 'Re-extract', isDisabled: !canStart, onPress: () => reExtract(outdated) }}
    />
  );
}
