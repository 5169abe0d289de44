import { z } from 'zod';

import type { AppThunk } from '../core/store';
import { changeDocument } from '../documents/changeDocument';
import { openDocument } from '../documents/openDocument';
import type { Document, Page } from '../documents/records';
import { defineJob } from '../jobs/defineJob';
import type { JobRun } from '../jobs/jobRun';
import { selectJob } from '../jobs/jobsSlice';
import { rewriteInChunks } from '../jobs/rewriteInChunks';
import { runSteps } from '../jobs/runSteps';
import { draftText, reviseText } from './draftText';
import { pageRequestSchema, requestPages, waitingPage, type PageRequest } from './pageRequests';
import { hasProposal, hasWords, shownText } from './textRecords';

export const improvementJob = defineJob({
  kind: 'improve',
  inputSchema: z.array(pageRequestSchema),
  work: (run, requests) => async (dispatch) => {
    const document = await dispatch(openDocument(run.documentId));
    const queue = requests.filter(
      (request) => waitingPage(document, request) && !hasProposal(document.texts[request.pageId]),
    );
    await run.runSteps(queue, (request) => dispatch(proposeForPage(run, request)));
  },
});

/** The pages with text that has not been improved yet or, when there are none, all pages with text. */
export function improvablePages({ pages, texts }: Document): Page[] {
  const withText = pages.filter(({ id }) => hasWords(texts[id]));
  const unimproved = withText.filter(({ id }) => texts[id]?.improvedText === null);
  return unimproved.length > 0 ? unimproved : withText;
}

/** Gets a proposal for each page that the AI would change. It is stored until the user accepts or discards it. */
export function improvePages(
  document: Document,
  pages: Page[],
): AppThunk<Promise<{ hasFoundNothing: boolean }>> {
  return async (dispatch, getState) => {
    await dispatch(improvementJob.start(document.id, requestPages(document, pages)));
    if (selectJob(getState(), document.id, 'improve')?.status !== 'done') return { hasFoundNothing: false };

    const { texts } = await dispatch(openDocument(document.id));
    return { hasFoundNothing: !pages.some(({ id }) => hasProposal(texts[id])) };
  };
}

export function acceptProposals(documentId: string, pages: Page[]): AppThunk<Promise<Document>> {
  return (dispatch, _getState, { system }) =>
    dispatch(
      changeDocument(documentId, ({ texts }) => {
        for (const text of pages.map(({ id }) => texts[id])) {
          if (!hasProposal(text)) continue;
          reviseText(text, { improvedText: text.proposal }, system.now());
        }
      }),
    );
}

export function discardProposals(documentId: string, pages: Page[]): AppThunk<Promise<Document>> {
  function discard({ texts }: Document): void {
    for (const text of pages.map(({ id }) => texts[id])) {
      if (text) text.proposal = null;
    }
  }
  return changeDocument(documentId, discard, { isEdit: false });
}

function proposeForPage({ documentId, signal, ai }: JobRun, request: PageRequest): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { system }) => {
    const document = await dispatch(openDocument(documentId));
    if (!waitingPage(document, request)) return;

    const original = shownText(document.texts[request.pageId]);
    const proposal = await rewriteInChunks(
      // Not the job's own steps: its progress counts pages, however many chunks a page has.
      { runSteps: (chunks, step) => runSteps(chunks, step, signal) },
      original,
      (text) => ai.improve({ text }),
    );
    function propose(draft: Document): void {
      if (!waitingPage(draft, request)) return;
      const text = draftText(draft, request.pageId);
      // An unchanged page leaves the user nothing to decide.
      if (proposal.trim() === original.trim()) reviseText(text, { improvedText: original }, system.now());
      else text.proposal = proposal;
    }
    await dispatch(changeDocument(documentId, propose, { isEdit: false }));
  };
}
