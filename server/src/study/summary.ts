import type { SummaryLength, SummaryReply, SummaryRequest } from '@dogear/contract';
import { z } from 'zod';

import { parseAnswer, UnusableAnswer } from '../model/answers';
import type { ChatModel } from '../model/chatModel';
import { instructionsFor } from './instructions';

const SIZES: Record<SummaryLength, { words: number; keyPoints: string }> = {
  short: { words: 70, keyPoints: '3 or 4' },
  medium: { words: 160, keyPoints: '5 to 7' },
  detailed: { words: 320, keyPoints: '8 to 12' },
};

const shape = z.object({ summary: z.string().trim(), keyPoints: z.array(z.string().trim()) });

export async function summarise(
  model: ChatModel,
  { text, length }: SummaryRequest,
  signal: AbortSignal,
): Promise<SummaryReply> {
  const size = SIZES[length];
  const instructions = instructionsFor('Write a summary of a document for a student who is revising it.', [
    'Reply with JSON: {"summary": string, "keyPoints": string[]}.',
    `"summary" is one paragraph of at most ${size.words} words that brings out the main ideas.`,
    `"keyPoints" holds ${size.keyPoints} facts worth remembering, a sentence each, or fewer if the document is brief.`,
    'Cover the document from start to end, and say only what it says.',
    'Write in the language of the document, without Markdown.',
  ]);

  const answer = parseAnswer(await model.complete({ instructions, content: text, shape }, signal), shape);
  const keyPoints = [...new Set(answer.keyPoints)].filter((point) => point !== '');
  if (answer.summary === '' || keyPoints.length === 0) throw new UnusableAnswer('empty');
  return { summary: answer.summary, keyPoints };
}
