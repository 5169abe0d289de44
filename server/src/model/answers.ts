import { z } from 'zod';

import { Refusal } from '../refusal';
import { contentRefusal } from './modelErrors';
import { parseJson } from './parseJson';

const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }).default({}),
    }),
  ),
});

/** Local reasoning models put their thoughts ahead of the answer. */
const THOUGHTS = /^\s*<think>.*?(<\/think>|$)/s;
const CODE_FENCE = /^```\w*\n(.*?)\s*```$/s;

/** The model answered, but with nothing that can be passed on. Asking again may work. */
export class UnusableAnswer extends Refusal {
  constructor(fault: 'cut off' | 'empty' | 'unreadable') {
    super(502, `The AI service’s answer was ${fault}.`, { note: `The model’s answer was ${fault}` });
  }
}

export function readAnswer(completion: string): string {
  const choice = parseJson(completion, completionSchema)?.choices[0];
  if (!choice) throw new UnusableAnswer('unreadable');
  if (choice.message.refusal || choice.finish_reason === 'content_filter') throw contentRefusal();
  // Gateways report a provider that broke off half-way as `error`.
  if (choice.finish_reason === 'length' || choice.finish_reason === 'error') {
    throw new UnusableAnswer('cut off');
  }

  const answer = choice.message.content?.replace(THOUGHTS, '').trim();
  if (!answer || !withoutCodeFence(answer)) throw new UnusableAnswer('empty');
  return answer;
}

/** A model that ignores `response_format` puts its JSON in a code fence, or after a sentence. */
export function parseAnswer<T>(answer: string, schema: z.ZodType<T>): T {
  const value = parseJson(answer.slice(answer.indexOf('{'), answer.lastIndexOf('}') + 1), schema);
  if (value === null) throw new UnusableAnswer('unreadable');
  return value;
}

export function withoutCodeFence(answer: string): string {
  return answer.replace(CODE_FENCE, '$1');
}
