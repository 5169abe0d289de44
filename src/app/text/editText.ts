import { ExplainedError } from '../../lib/errors';
import type { AppThunk } from '../core/store';
import { changeDocument } from '../documents/changeDocument';
import type { Document } from '../documents/records';
import { requirePageIndex } from '../documents/requirePageIndex';
import { draftText, reviseText } from './draftText';
import { shownText } from './textRecords';

/** About thirty printed pages. A phone's text field crawls beyond that. */
export const MAX_PAGE_CHARACTERS = 100_000;

// Windows, Word and PDF viewers each put their own line breaks and invisible characters on the clipboard.
const LINE_BREAK = /\r\n?|[\v\u0085\u2028]/g;
const PARAGRAPH_BREAK = /[\f\u2029]/g;
const UNPRINTABLE = /[\0-\b\x0e-\x1f\x7f\u00ad\ufeff\ufffc]/g;

/** Why this text cannot be saved, or null when it can. */
export function textProblem(typed: string): string | null {
  const excess = typed.length - MAX_PAGE_CHARACTERS;
  if (excess <= 0) return null;
  const limit = MAX_PAGE_CHARACTERS.toLocaleString('en-GB');
  return `A page holds up to ${limit} characters. Remove ${excess.toLocaleString('en-GB')} to save it.`;
}

/** Replaces the text that a page shows: the improved text where there is one, and else the extracted text. */
export function editText(documentId: string, pageId: string, typed: string): AppThunk<Promise<Document>> {
  return (dispatch, _getState, { system }) =>
    dispatch(
      changeDocument(documentId, (draft) => {
        const problem = textProblem(typed);
        if (problem) throw new ExplainedError(problem);
        requirePageIndex(draft.pages, pageId);

        const edited = tidyText(typed);
        if (edited === shownText(draft.texts[pageId])) return;
        const text = draftText(draft, pageId);
        const change = text.improvedText === null ? { rawText: edited } : { improvedText: edited };
        reviseText(text, { ...change, isEdited: true }, system.now());
      }),
    );
}

function tidyText(typed: string): string {
  return typed
    .replace(LINE_BREAK, '\n')
    .replace(PARAGRAPH_BREAK, '\n\n')
    .replace(UNPRINTABLE, '')
    .normalize('NFC')
    .trimEnd();
}
