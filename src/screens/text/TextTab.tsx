import { useState, type ReactElement } from 'react';

import { useAppSelector } from '../../app/core/hooks';
import type { Document } from '../../app/documents/records';
import { isActive, selectJob } from '../../app/jobs/jobsSlice';
import { improvementJob } from '../../app/text/improveText';
import { isRead } from '../../app/text/pageStates';
import { hasProposal } from '../../app/text/textRecords';
import ScreenBody from '../../components/common/ScreenBody';
import JobStatus from '../../components/jobs/JobStatus';
import ExtractionStatus from '../../components/text/ExtractionStatus';
import NoText from './components/NoText';
import PageList from './components/PageList';
import ProposalActions from './components/ProposalActions';
import TextActions from './components/TextActions';

type TextTabProps = {
  document: Document;
  /** The page to open at, and what to mark on it. */
  focusedPageId?: string;
  query?: string;
};

export default function TextTab({ document, focusedPageId, query }: TextTabProps): ReactElement {
  const { id, pages, texts } = document;
  // A jump opens the list afresh. Scrolling there would miss, since the pages between have not been measured.
  const [jump, setJump] = useState({ count: 0, pageId: focusedPageId });
  const showPage = (pageId: string): void => setJump({ count: jump.count + 1, pageId });
  const isExtracting = useAppSelector((state) => isActive(selectJob(state, id, 'ocr')));

  if (!isExtracting && !pages.some((page) => isRead(texts[page.id]))) return <NoText document={document} />;

  const proposedPages = pages.filter((page) => hasProposal(texts[page.id]));
  const actions =
    proposedPages.length > 0 ? (
      <ProposalActions documentId={id} pages={proposedPages} onShow={() => showPage(proposedPages[0].id)} />
    ) : (
      <TextActions document={document} />
    );
  const footer = (
    <ExtractionStatus documentId={id}>
      <JobStatus job={improvementJob} documentId={id} activity="Improving text" unit="pages">
        {actions}
      </JobStatus>
    </ExtractionStatus>
  );

  return (
    <ScreenBody isScrollable={false} footer={footer}>
      <PageList
        key={jump.count}
        document={document}
        openingPageId={jump.pageId ?? proposedPages.at(0)?.id}
        query={jump.count === 0 ? query : undefined}
        onShowPage={showPage}
      />
    </ScreenBody>
  );
}
