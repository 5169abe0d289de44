import { z } from 'zod';

import { Refusal } from '../refusal';
import { contentRefusal } from './modelErrors';
import { parseJson } from './parseJson';
import { isProseRefusal } from './proseRefusal';

const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }).default({}),
    }),
  ),
});

/** Besides `length`, these are how gateways and other servers report an answer that broke off. */
const CUT_OFF_REASONS = ['length', 'model_length', 'error', 'abort'];

/** Local reasoning models put their thoughts ahead of the answer. */
const TAGGED_THOUGHTS = /^\s*<think>.*?(<\/think>|$)/s;
/** Some chat templates write the opening tag themselves, so that it is not part of the answer. */
const UNOPENED_THOUGHTS = /^.*?<\/think>/s;
const CODE_FENCE = /^```\w*\n(.*?)\s*```$/s;

/** The model answered, but with nothing that can be passed on. Asking again may work. */
export class UnusableAnswer extends Refusal {
  constructor(fault: 'cut off' | 'empty' | 'unreadable') {
    super(502, `The AI service’s answer was ${fault}.`, { note: `The model’s answer was ${fault}` });
  }
}

export function readAnswer(completion: string, sentText: string): string {
  const choice = parseJson(completion, completionSchema)?.choices[0];
  if (!choice) throw new UnusableAnswer('unreadable');
  if (choice.message.refusal || choice.finish_reason === 'content_filter') throw contentRefusal();
  if (CUT_OFF_REASONS.includes(choice.finish_reason ?? '')) throw new UnusableAnswer('cut off');

  const answer = withoutThoughts(choice.message.content ?? '', sentText).trim();
  if (withoutCodeFence(answer) === '') throw new UnusableAnswer('empty');
  if (isProseRefusal(answer, sentText)) throw contentRefusal();
  return answer;
}

function withoutThoughts(content: string, sentText: string): string {
  const answer = content.replace(TAGGED_THOUGHTS, '');
  return sentText.includes('</think>') ? answer : answer.replace(UNOPENED_THOUGHTS, '');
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
