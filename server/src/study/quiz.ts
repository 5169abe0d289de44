import { randomUUID } from 'node:crypto';

import { fewestQuestionsFor, QUIZ_FAILED_REASON, shuffleOptions } from '@dogear/contract';
import type { QuestionType, QuizReply, QuizRequest } from '@dogear/contract';
import { z } from 'zod';

import { parseAnswer, UnusableAnswer } from '../model/answers';
import type { ChatModel } from '../model/chatModel';
import { Refusal } from '../refusal';
import { draftSchema, groundedDrafts, validDrafts } from './drafts';
import { instructionsFor } from './instructions';

/** Some questions will fail our checks, so the model is asked for more than the user wants. */
const SPARE_QUESTIONS: Record<QuizRequest['count'], number> = { 5: 3, 10: 4, 20: 5 };

const TYPE_RULES: Record<QuestionType, string[]> = {
  multipleChoice: [
    'Each is multiple choice: "prompt" is a question, and "options" holds four different answers, of which one is right.',
    'Wrong options are plausible, and as long and detailed as the right one.',
    'The options will be shuffled. Do not label them, and let none refer to the others, as "all of the above" does.',
  ],
  trueFalse: [
    'Each is true or false: "prompt" is a statement, and "options" is ["True", "False"] in the language of the document.',
    'Make about half of the statements false, in no regular order.',
  ],
};

export async function buildQuiz(
  model: ChatModel,
  request: QuizRequest,
  signal: AbortSignal,
): Promise<QuizReply> {
  const { text, count, type } = request;
  const written = await writeQuestions(model, request, signal);
  const drafts = groundedDrafts(validDrafts(written, type), text);
  if (drafts.length < fewestQuestionsFor(request)) {
    throw malformedQuiz(`Only ${drafts.length} of ${written.length} questions were usable`);
  }
  return {
    questions: drafts.slice(0, count).map((draft) => shuffleOptions({ id: randomUUID(), type, ...draft })),
  };
}

/** The model's questions, unchecked: a bad one must not take the others with it. */
export async function writeQuestions(
  model: ChatModel,
  { text, count, type }: QuizRequest,
  signal: AbortSignal,
): Promise<unknown[]> {
  const task = `Write a quiz of ${count + SPARE_QUESTIONS[count]} questions on a document, each on a different point.`;
  const instructions = instructionsFor(task, [
    'Reply with JSON: {"questions": [{"prompt", "options", "answerIndex", "explanation", "quote"}]}.',
    ...TYPE_RULES[type],
    'A prompt makes sense by itself, weeks later, without the document at hand.',
    '"answerIndex" is the place of the right option, counted from 0.',
    '"explanation" says why in a sentence or two. It never names an option by its letter, number or place.',
    '"quote" is one unbroken sentence or clause that proves the answer, copied letter for letter from the document.',
    'Ask about ideas from all over the document. Write in its language, without Markdown.',
  ]);
  const shape = z.object({ questions: z.array(draftSchema) });

  try {
    const answer = await model.complete({ instructions, content: text, shape }, signal);
    return parseAnswer(answer, z.object({ questions: z.array(z.unknown()) })).questions;
  } catch (error) {
    throw error instanceof UnusableAnswer ? malformedQuiz(error.details.note) : error;
  }
}

function malformedQuiz(note?: string): Refusal {
  return new Refusal(502, QUIZ_FAILED_REASON, { code: 'malformed', note });
}
