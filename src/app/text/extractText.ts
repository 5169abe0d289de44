import { LOW_OCR_CONFIDENCE, type OcrLanguage, type OcrReply } from '@dogear/contract';
import { z } from 'zod';

import { pageGeometrySchema } from '../../imaging/edits';
import { explain, ignoreFailure } from '../../lib/errors';
import { joinWrappedLines } from '../../lib/joinWrappedLines';
import type { AppThunk } from '../core/store';
import { changeDocument } from '../documents/changeDocument';
import { openDocument } from '../documents/openDocument';
import { selectDocument } from '../documents/openDocumentsSlice';
import type { Document, Page } from '../documents/records';
import { defineJob } from '../jobs/defineJob';
import type { JobRun } from '../jobs/jobRun';
import { draftText, reviseText } from './draftText';
import { pageRequestSchema, requestPages, waitingPage, type PageRequest } from './pageRequests';
import { unreadPages } from './pageStates';
import { createUploadPreparer } from './pageUploads';

export const extractionSchema = z.object({
  requests: z.array(pageRequestSchema),
  /** Reads a PDF page's picture instead of its text layer. */
  forceOcr: z.boolean(),
});

type Read = (page: Page, language: OcrLanguage | undefined) => Promise<OcrReply>;

export const extractionJob = defineJob({
  kind: 'ocr',
  inputSchema: extractionSchema,
  work:
    (run, { requests, forceOcr }) =>
    async (dispatch, _getState, services) => {
      const prepareUpload = createUploadPreparer(services, run.documentId);
      const read: Read = async (page, language) =>
        run.ai.ocr({ ...(await prepareUpload(page)), language, forceOcr });
      const queue = await dispatch(queuePages(run.documentId, requests));
      await run.runSteps(queue, (request) => dispatch(readPage(run, request, read)));
    },
});

/** Reads the pages that have no text yet, or only outdated text that the user has not worked on. */
export function extractText(documentId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // An open document needs no waiting for, so its pages are pending from the moment of the tap.
    const document = selectDocument(getState(), documentId) ?? (await dispatch(openDocument(documentId)));
    const pages = unreadPages(document);
    if (pages.length > 0) await dispatch(extractPages(document, pages));
  };
}

/** Reads these pages, and replaces whatever text they have now. */
export function extractPages(
  document: Document,
  pages: Page[],
  { forceOcr = false } = {},
): AppThunk<Promise<void>> {
  return extractionJob.start(document.id, { requests: requestPages(document, pages), forceOcr });
}

/** The requests still to do. Pages that failed before go last, so that they can never hold up the others. */
function queuePages(documentId: string, requests: PageRequest[]): AppThunk<Promise<PageRequest[]>> {
  return async (dispatch) => {
    const document = await dispatch(openDocument(documentId));
    const waiting = requests.filter((request) => waitingPage(document, request));
    const failed = waiting.filter(({ pageId }) => document.texts[pageId]?.error);
    await dispatch(saveError(documentId, failed, null));
    return [...waiting.filter((request) => !failed.includes(request)), ...failed];
  };
}

function readPage({ documentId, signal }: JobRun, request: PageRequest, read: Read): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const document = await dispatch(openDocument(documentId));
    const page = waitingPage(document, request);
    if (!page) return;
    try {
      const reply = await read(page, languageOfOtherPages(document, page));
      await dispatch(saveReading(documentId, request, page, reply));
    } catch (error) {
      if (signal.aborted) throw error;
      // A page that was deleted meanwhile took its photo with it, which is no failure.
      if (!waitingPage(await dispatch(openDocument(documentId)), request)) return;
      await dispatch(saveError(documentId, [request], explain(error))).catch(ignoreFailure);
      throw error;
    }
  };
}

/** A hint that spares the server its search for the language. */
function languageOfOtherPages({ pages, texts }: Document, page: Page): OcrLanguage | undefined {
  const readings = pages.filter((other) => other !== page).map(({ id }) => texts[id]?.reading);
  return (
    readings.find((reading) => reading?.language && reading.confidence >= LOW_OCR_CONFIDENCE)?.language ??
    undefined
  );
}

function saveReading(
  documentId: string,
  request: PageRequest,
  sentPage: Page,
  { text, ...found }: OcrReply,
): AppThunk<Promise<Document>> {
  return (dispatch, _getState, { system }) => {
    const geometry = sentPage.kind === 'image' ? pageGeometrySchema.parse(sentPage.edits) : null;
    const change = {
      rawText: joinWrappedLines(text),
      improvedText: null,
      isEdited: false,
      reading: { ...found, geometry },
    };
    return dispatch(
      changeDocument(documentId, (draft) => {
        if (waitingPage(draft, request)) reviseText(draftText(draft, request.pageId), change, system.now());
      }),
    );
  };
}

function saveError(
  documentId: string,
  requests: PageRequest[],
  error: string | null,
): AppThunk<Promise<Document>> {
  function setError(draft: Document): void {
    for (const request of requests) {
      if (waitingPage(draft, request)) draftText(draft, request.pageId).error = error;
    }
  }
  return changeDocument(documentId, setError, { isEdit: false });
}
