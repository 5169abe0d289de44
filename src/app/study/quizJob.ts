import { QUIZ_FAILED_REASON, quizRequestSchema, type Question, type QuizRequest } from '@dogear/contract';
import { z } from 'zod';

import { AiFailure } from '../../api/aiFailure';
import { ExplainedError } from '../../lib/errors';
import { changeDocument } from '../documents/changeDocument';
import { defineJob } from '../jobs/defineJob';
import type { JobRun } from '../jobs/jobRun';
import { excerptOf, pageIdsOfQuotes } from './quizExcerpt';
import { newRecord, readSource } from './sources';
import { quizSchema, type Quiz } from './studyRecords';

const MAX_TRIES = 2;

const quizOrderSchema = z.object({
  ...quizSchema.pick({ sourceKind: true, language: true }).shape,
  ...quizRequestSchema.pick({ count: true, type: true }).shape,
  /** Where to start in a long text. Null for its beginning. */
  firstPageId: z.string().nullable(),
});
export type QuizOrder = z.infer<typeof quizOrderSchema>;

/** Adds a quiz. The earlier ones stay, with their attempts and their place in review. */
export const quizJob = defineJob({
  kind: 'quiz',
  inputSchema: quizOrderSchema,
  work:
    (run, { sourceKind, language, firstPageId, count, type }) =>
    async (dispatch, _getState, { system }) => {
      const source = await dispatch(readSource(run.documentId, sourceKind, language));
      const excerpt = excerptOf(source, firstPageId);
      const questions = await askForQuestions(run, { text: excerpt.text, count, type });

      const pageIds = pageIdsOfQuotes(
        excerpt,
        questions.map(({ quote }) => quote),
      );
      const quiz: Quiz = {
        ...newRecord(system, run.documentId, source),
        sourceKind,
        language,
        pageRange: excerpt.pageRange,
        questions: questions.map((question, index) => ({
          ...question,
          pageId: pageIds[index],
          memory: null,
        })),
        attempts: [],
      };
      await dispatch(changeDocument(run.documentId, (document) => document.quizzes.push(quiz)));
    },
});

async function askForQuestions(run: JobRun, request: QuizRequest): Promise<Question[]> {
  for (let tries = 0; tries < MAX_TRIES; tries += 1) {
    try {
      return (await run.ai.quiz(request)).questions;
    } catch (error) {
      const isMalformed = error instanceof AiFailure && error.kind === 'malformed';
      if (!isMalformed) throw error;
    }
  }
  throw new ExplainedError(QUIZ_FAILED_REASON);
}
