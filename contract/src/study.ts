import { z } from 'zod';

import { MAX_REQUEST_CHARACTERS } from './limits';

const requestTextSchema = z
  .string()
  .regex(/\S/, 'There is no text to work on.')
  .refine(
    (text) => text.length <= MAX_REQUEST_CHARACTERS,
    `The text is longer than ${MAX_REQUEST_CHARACTERS} characters.`,
  );

export const textReplySchema = z.object({ text: z.string() });
export type TextReply = z.infer<typeof textReplySchema>;

export const improveRequestSchema = z.object({ text: requestTextSchema });
export type ImproveRequest = z.infer<typeof improveRequestSchema>;

export const SUMMARY_LENGTHS = ['short', 'medium', 'detailed'] as const;
export const summaryLengthSchema = z.enum(SUMMARY_LENGTHS);
export type SummaryLength = z.infer<typeof summaryLengthSchema>;

export const summaryRequestSchema = z.object({ text: requestTextSchema, length: summaryLengthSchema });
export type SummaryRequest = z.infer<typeof summaryRequestSchema>;

export const summaryReplySchema = z.object({ summary: z.string().min(1), keyPoints: z.array(z.string()) });
export type SummaryReply = z.infer<typeof summaryReplySchema>;

export const MAX_LANGUAGE_CHARACTERS = 60;

export const translateRequestSchema = z.object({
  text: requestTextSchema,
  /** A BCP-47 code, or a name that the user typed, on one line. */
  language: z.string().trim().max(MAX_LANGUAGE_CHARACTERS).regex(/^.+$/),
});
export type TranslateRequest = z.infer<typeof translateRequestSchema>;

export const QUIZ_FAILED_REASON = "Couldn't build quiz";

export const QUESTION_COUNTS = [5, 10, 20] as const;
export const questionTypeSchema = z.enum(['multipleChoice', 'trueFalse']);
export type QuestionType = z.infer<typeof questionTypeSchema>;

export const quizRequestSchema = z.object({
  text: requestTextSchema,
  count: z.literal(QUESTION_COUNTS),
  type: questionTypeSchema,
});
export type QuizRequest = z.infer<typeof quizRequestSchema>;

export const questionSchema = z.object({
  id: z.string(),
  type: questionTypeSchema,
  prompt: z.string(),
  options: z.array(z.string()),
  answerIndex: z.int(),
  explanation: z.string(),
  /** The words of the source that the answer rests on. */
  quote: z.string(),
});
export type Question = z.infer<typeof questionSchema>;

export const quizReplySchema = z.object({ questions: z.array(questionSchema).min(1) });
export type QuizReply = z.infer<typeof quizReplySchema>;
