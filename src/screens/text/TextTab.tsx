import { useRef } from 'react';
import type { ReactElement } from 'react';

import { useAppSelector } from '../../app/core/hooks';
import type { Document } from '../../app/documents/records';
import { isActive, selectJob } from '../../app/jobs/jobsSlice';
import { isRead } from '../../app/text/pageStates';
import { hasProposal } from '../../app/text/textRecords';
import ScreenBody from '../../components/common/ScreenBody';
import NoText from './components/NoText';
import PageList from './components/PageList';
import type { PageListRef } from './components/PageList';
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
  const list = useRef<PageListRef>(null);
  const isBusy = useAppSelector(
    (state) => isActive(selectJob(state, id, 'ocr')) || isActive(selectJob(state, id, 'improve')),
  );

  if (!isBusy && !pages.some((page) => isRead(texts[page.id]))) return <NoText document={document} />;

  const proposedPages = pages.filter((page) => hasProposal(texts[page.id]));
  const actions =
    proposedPages.length > 0 ? (
      <ProposalActions
        documentId={id}
        pages={proposedPages}
        onShow={() => void list.current?.scrollToIndex({ index: pages.indexOf(proposedPages[0]) })}
      />
    ) : (
      <TextActions document={document} />
    );

  return (
    <ScreenBody isScrollable={false} footer={!isBusy && actions}>
      <TextJobs documentId={id} />
      <PageList
        key={focusedPageId}
        ref={list}
        document={document}
        focusedPageId={focusedPageId}
        query={query}
      />
    </ScreenBody>
  );
}
