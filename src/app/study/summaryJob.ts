import { changeDocument } from '../documents/changeDocument';
import { defineJob } from '../jobs/defineJob';
import { newRecord, readSource } from './sources';
import { summarySchema } from './studyRecords';
import { summarise } from './summarise';

/** The old summary stays until the new one is saved. */
export const summaryJob = defineJob({
  kind: 'summary',
  inputSchema: summarySchema.pick({ length: true }),
  work:
    (run, { length }) =>
    async (dispatch, _getState, { system }) => {
      const source = await dispatch(readSource(run.documentId, 'text'));
      const { summary: text, keyPoints } = await summarise(run, source.text, length);
      await dispatch(
        changeDocument(run.documentId, (document) => {
          document.summary = { ...newRecord(system, document.id, source), length, text, keyPoints };
        }),
      );
    },
});
