import { ExplainedError } from '../../lib/errors';
import type { PrintJob } from '../../pdf/print/printJob';
import { buildAnswerKey, buildStudentCopy } from '../../pdf/study/buildHandouts';
import type { AppThunk } from '../core/store';
import { openDocument } from '../documents/openDocument';
import type { Document } from '../documents/records';
import { draftPack } from './draftPack';
import { draftPagesPdf } from './draftPagesPdf';
import { cachedDraft, writeDrafts, type Draft, type ExportedFile } from './drafts';
import type { ExportRequest } from './exportRequest';
import { selectPaper } from './paper';

type ExportControls = Pick<PrintJob, 'signal' | 'onProgress'>;

/** `asked` is what the user gets. `kept` was made on the way, and spares a later export its work. */
type Drafts = { asked: Draft[]; kept?: Draft | null };

/** Builds and writes the files that were asked for. A failed or cancelled export leaves no file behind. */
export function exportDocument(
  documentId: string,
  request: ExportRequest,
  controls: ExportControls,
): AppThunk<Promise<ExportedFile[]>> {
  return async (dispatch, getState, { files, fontFiles, printer, system }) => {
    const job = { files, fontFiles, printer, paper: selectPaper(getState(), system), ...controls };
    const allowSleep = system.keepAwake();
    try {
      const document = await dispatch(openDocument(documentId));
      const { asked, kept } = await dispatch(draft(job, document, request));
      await dispatch(writeDrafts(job, document, kept ? [...asked, kept] : asked));
      return asked.map(({ bytes, ...file }) => file);
    } finally {
      allowSleep();
    }
  };
}

function draft(job: PrintJob, document: Document, request: ExportRequest): AppThunk<Promise<Drafts>> {
  return async (dispatch) => {
    if (request.kind === 'pdf') return { asked: [await dispatch(draftPagesPdf(job, document))] };
    if (request.kind === 'handout') return { asked: await draftHandouts(job, document, request.quizId) };
    const { pack, pages } = await dispatch(draftPack(job, document, request.parts));
    return { asked: [pack], kept: pages };
  };
}

async function draftHandouts(job: PrintJob, document: Document, quizId: string): Promise<Draft[]> {
  const { title, quizzes } = document;
  const questions = quizzes.find(({ id }) => id === quizId)?.questions ?? [];
  if (questions.length === 0) throw new ExplainedError('This quiz has no questions.');
  return [
    cachedDraft(job.files, document, 'Student copy', await buildStudentCopy(job, title, questions)),
    cachedDraft(job.files, document, 'Answer key', await buildAnswerKey(job, title, questions)),
  ];
}
