import { useState } from 'react';
import type { ReactElement } from 'react';

import { useAppSelector } from '../../app/core/hooks';
import type { Document } from '../../app/documents/records';
import { isActive, selectJob } from '../../app/jobs/jobsSlice';
import { isRead } from '../../app/text/pageStates';
import { hasProposal } from '../../app/text/textRecords';
import ScreenBody from '../../components/common/ScreenBody';
import NoText from './components/NoText';
import PageList from './components/PageList';
import ProposalActions from './components/ProposalActions';
import TextActions from './components/TextActions';
import TextJobs from './components/TextJobs';

type TextTabProps = {
  document: Document;
  /** The page to open at, and what to mark on it. */
  focusedPageId?: string;
  query?: string;
};

export default function TextTab({ document, focusedPageId, query }: TextTabProps): ReactElement {
  const { id, pages, texts } = document;
  // "Show" opens the list afresh. Scrolling there would miss, since the pages between have not been measured.
  const [showCount, setShowCount] = useState(0);
  const isBusy = useAppSelector(
    (state) => isActive(selectJob(state, id, 'ocr')) || isActive(selectJob(state, id, 'improve')),
  );

  if (!isBusy && !pages.some((page) => isRead(texts[page.id]))) return <NoText document={document} />;

  const proposedPages = pages.filter((page) => hasProposal(texts[page.id]));
  const firstProposedId = proposedPages.at(0)?.id;
  const openingPageId = showCount > 0 ? firstProposedId : (focusedPageId ?? firstProposedId);
  const actions =
    proposedPages.length > 0 ? (
      <ProposalActions documentId={id} pages={proposedPages} onShow={() => setShowCount(showCount + 1)} />
    ) : (
      <TextActions document={document} />
    );

  return (
    <ScreenBody isScrollable={false} footer={!isBusy && actions}>
      <TextJobs documentId={id} />
      <PageList
        key={`${focusedPageId}/${showCount}`}
        openingPageId={openingPageId}
        document={document}
        focusedPageId={focusedPageId}
        query={query}
      />
    </ScreenBody>
  );
}
