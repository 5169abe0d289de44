import { questionSchema, summaryLengthSchema } from '@dogear/contract';
import { State } from 'ts-fsrs';
import { z } from 'zod';

const generatedSchema = z.object({
  id: z.string(),
  documentId: z.string(),
  /** The hash of the full text that this goes back to, also by way of a summary or a translation. */
  sourceHash: z.string(),
  createdAt: z.string(),
});

export const summarySchema = generatedSchema.extend({
  length: summaryLengthSchema,
  text: z.string(),
  keyPoints: z.array(z.string()),
});
export type Summary = z.infer<typeof summarySchema>;

export const translationSchema = generatedSchema.extend({
  /** A BCP-47 code, or a name that the user typed. */
  language: z.string(),
  sourceKind: z.enum(['text', 'summary']),
  text: z.string(),
});
export type Translation = z.infer<typeof translationSchema>;

/** How well a question is remembered. */
const memorySchema = z.object({
  wasRight: z.boolean(),
  /** A ts-fsrs card, with its dates in milliseconds since 1970 so that no time zone affects them. */
  card: z.object({
    due: z.number(),
    last_review: z.number(),
    stability: z.number(),
    difficulty: z.number(),
    elapsed_days: z.number(),
    scheduled_days: z.number(),
    learning_steps: z.number(),
    reps: z.number(),
    lapses: z.number(),
    state: z.enum(State),
  }),
});
export type Memory = z.infer<typeof memorySchema>;

const quizQuestionSchema = questionSchema.extend({
  /** The page that the quote is on, when the quiz was made from the text. */
  pageId: z.string().nullable(),
  /** Null until the question is first answered. */
  memory: memorySchema.nullable(),
});
export type QuizQuestion = z.infer<typeof quizQuestionSchema>;

const quizAttemptSchema = z.object({
  id: z.string(),
  quizId: z.string(),
  /** The question of each answer, since questions can be deleted later. */
  questionIds: z.array(z.string()),
  answers: z.array(z.int()),
  score: z.int(),
  total: z.int(),
  finishedAt: z.string(),
});
export type QuizAttempt = z.infer<typeof quizAttemptSchema>;

export const quizSchema = generatedSchema.extend({
  sourceKind: z.enum(['text', 'summary', 'translation']),
  /** The language of the translation that it was made from, if it was. */
  language: z.string().nullable(),
  /** The pages that it was made from, counted from 1, when they were not the whole text. */
  pageRange: z.object({ first: z.int(), last: z.int() }).nullable(),
  questions: z.array(quizQuestionSchema),
  /** Oldest first. */
  attempts: z.array(quizAttemptSchema),
});
export type Quiz = z.infer<typeof quizSchema>;

export const examSchema = z.object({
  /** A calendar day, such as 2027-06-14, in whatever time zone the phone is in. */
  day: z.iso.date(),
  setAt: z.string(),
});
export type Exam = z.infer<typeof examSchema>;
