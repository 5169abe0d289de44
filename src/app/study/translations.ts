import { isSameLanguage, toLanguage } from '../../lib/languageNames';
import type { AppThunk } from '../core/store';
import { changeDocument } from '../documents/changeDocument';
import { defineJob } from '../jobs/defineJob';
import { rewriteInChunks } from '../jobs/rewriteInChunks';
import { newRecord, readSource } from './sources';
import { translationSchema, type Summary, type Translation } from './studyRecords';

/** A document has one translation for each language, so a new one replaces the last. */
export const translationJob = defineJob({
  kind: 'translate',
  inputSchema: translationSchema.pick({ sourceKind: true, language: true }),
  work:
    (run, input) =>
    async (dispatch, _getState, { system }) => {
      const { sourceKind } = input;
      const language = toLanguage(input.language);
      const source = await dispatch(readSource(run.documentId, sourceKind));
      const text = await rewriteInChunks(run, source.text, (chunk) =>
        run.ai.translate({ text: chunk, language }),
      );
      await dispatch(
        changeDocument(run.documentId, (document) => {
          document.translations = [
            ...document.translations.filter((saved) => !isSameLanguage(saved.language, language)),
            { ...newRecord(system, document.id, source), language, sourceKind, text },
          ];
        }),
      );
    },
});

export function deleteTranslation(documentId: string, translationId: string): AppThunk<Promise<unknown>> {
  return changeDocument(documentId, (document) => {
    document.translations = document.translations.filter(({ id }) => id !== translationId);
  });
}

/** Whether it translates a summary that has since been regenerated. */
export function isOfOlderSummary({ sourceKind, createdAt }: Translation, summary: Summary | null): boolean {
  return sourceKind === 'summary' && summary !== null && createdAt < summary.createdAt;
}
