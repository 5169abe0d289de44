import { MIN_STUDY_CHARACTERS } from '@dogear/contract';

import type { System } from '../../device/system';
import { ExplainedError } from '../../lib/errors';
import type { AppThunk, RootState } from '../core/store';
import { openDocument } from '../documents/openDocument';
import type { Document } from '../documents/records';
import { readFullText, selectFullText, type FullText } from '../text/fullText';
import type { Quiz } from './studyRecords';
import { summaryAsText } from './summarise';

/** What study material is made from. Only the document's own text has pages. */
export type Source = FullText & { hash: string };

export function selectHasEnoughText(state: RootState, documentId: string): boolean {
  return isEnoughToStudy(selectFullText(state, documentId).text);
}

function isEnoughToStudy(text: string): boolean {
  return text.trim().length >= MIN_STUDY_CHARACTERS;
}

export function readSource(
  documentId: string,
  kind: Quiz['sourceKind'],
  language: string | null = null,
): AppThunk<Promise<Source>> {
  return async (dispatch) => {
    const fullText = await dispatch(readFullText(documentId));
    if (!isEnoughToStudy(fullText.text)) {
      throw new ExplainedError(`This needs at least ${MIN_STUDY_CHARACTERS} characters. Extract text first.`);
    }
    if (kind === 'text') return fullText;

    const source = generatedSource(await dispatch(openDocument(documentId)), kind, language);
    if (!source) throw new ExplainedError(`That ${kind} has been deleted.`);
    return source;
  };
}

/** The summary or a translation. It hands on its own hash, so what is made from an outdated one is outdated too. */
export function generatedSource(
  { summary, translations }: Document,
  kind: Quiz['sourceKind'],
  language: string | null,
): Source | null {
  if (kind === 'summary' && summary) {
    return { text: summaryAsText(summary.text, summary.keyPoints), hash: summary.sourceHash, pages: [] };
  }
  const translation = translations.find((saved) => saved.language === language);
  if (kind === 'translation' && translation) {
    return { text: translation.text, hash: translation.sourceHash, pages: [] };
  }
  return null;
}

/** The fields that every newly generated record has. */
export function newRecord(
  system: System,
  documentId: string,
  source: Source,
): Pick<Quiz, 'id' | 'documentId' | 'sourceHash' | 'createdAt'> {
  return { id: system.newId(), documentId, sourceHash: source.hash, createdAt: system.now().toISOString() };
}
