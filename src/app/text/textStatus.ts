import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../core/store';
import type { Document } from '../documents/records';
import { isActive, selectJob } from '../jobs/jobsSlice';
import { extractionSchema } from './extractText';
import { waitingPage } from './pageRequests';
import { isRead } from './pageStates';

export type TextStatus = 'none' | 'pending' | 'done' | 'failed';

const selectRequests = createSelector(
  (state: RootState, documentId: string) => {
    const job = selectJob(state, documentId, 'ocr');
    return isActive(job) ? job?.input : null;
  },
  (input) => (input ? extractionSchema.parse(input).requests : []),
);

/** "Pending" comes from the running job and is never stored, so no page can be left pending for ever. */
export function selectTextStatus(state: RootState, document: Document, pageId: string): TextStatus {
  const text = document.texts[pageId];
  // A page that still has its earlier text is fine again once the failed job has been dismissed.
  if (text?.error && (!isRead(text) || selectJob(state, document.id, 'ocr'))) return 'failed';
  const request = selectRequests(state, document.id).find((one) => one.pageId === pageId);
  if (request && waitingPage(document, request)) return 'pending';
  return isRead(text) ? 'done' : 'none';
}
