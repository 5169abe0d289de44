import { z } from 'zod';

import type { AppThunk } from '../core/store';
import { changeDocument } from '../documents/changeDocument';
import { openDocument } from '../documents/openDocument';
import type { Document, Page } from '../documents/records';
import { defineJob } from '../jobs/defineJob';
import type { JobRun } from '../jobs/jobRun';
import { rewriteInChunks } from '../jobs/rewriteInChunks';
import { runSteps } from '../jobs/runSteps';
import { draftText, reviseText } from './draftText';
import { pageRequestSchema, requestPages, waitingPage } from './pageRequests';
import type { PageRequest } from './pageRequests';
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

/** Gets a proposal for each page. It is stored with the page until the user accepts or discards it. */
export function improvePages(document: Document, pages: Page[]): AppThunk<Promise<void>> {
  return improvementJob.start(document.id, requestPages(document, pages));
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
  return async (dispatch) => {
    const document = await dispatch(openDocument(documentId));
    if (!waitingPage(document, request)) return;

    const proposal = await rewriteInChunks(
      // Not the job's own steps: its progress counts pages, however many chunks a page has.
      { runSteps: (chunks, step) => runSteps(chunks, step, signal) },
      shownText(document.texts[request.pageId]),
      (text) => ai.improve({ text }),
    );
    function propose(draft: Document): void {
      if (waitingPage(draft, request)) draftText(draft, request.pageId).proposal = proposal;
    }
    await dispatch(changeDocument(documentId, propose, { isEdit: false }));
  };
}
