import { hasRepeatedOptions, lettersOf } from '@dogear/contract';
import type { QuestionType } from '@dogear/contract';
import { z } from 'zod';

import { dependsOnOrder, withoutLabels } from './optionOrder';

/** A word or two is found in any text, and proves nothing. */
const MIN_QUOTE_LETTERS = 8;
const MIN_CHINESE_QUOTE_LETTERS = 4;

const OPTION_COUNTS: Record<QuestionType, number[]> = { multipleChoice: [3, 4, 5], trueFalse: [2] };

/** A question as the model writes it. */
export const draftSchema = z.object({
  prompt: z.string().trim(),
  options: z.array(z.string().trim()),
  answerIndex: z.int().min(0).max(4),
  explanation: z.string().trim(),
  quote: z.string().trim(),
});
export type Draft = z.infer<typeof draftSchema>;

/** The well-formed questions among those written, each once. */
export function validDrafts(written: unknown[], type: QuestionType): Draft[] {
  const drafts = written
    .flatMap((question) => draftSchema.safeParse(question).data ?? [])
    .map((draft) => ({ ...draft, options: withoutLabels(draft.options) }))
    .filter((draft) => isValid(draft, type));
  return drafts.filter((draft) => draft === drafts.find((other) => asksTheSame(draft, other)));
}

/** The questions whose quote really is in the text. */
export function groundedDrafts(drafts: Draft[], text: string): Draft[] {
  const textLetters = lettersOf(text);
  return drafts.filter(({ quote }) => {
    const quoteLetters = lettersOf(quote);
    const minLength = /\p{Script=Han}/u.test(quote) ? MIN_CHINESE_QUOTE_LETTERS : MIN_QUOTE_LETTERS;
    return quoteLetters.length >= minLength && textLetters.includes(quoteLetters);
  });
}

function isValid({ prompt, options, answerIndex, explanation }: Draft, type: QuestionType): boolean {
  return (
    [prompt, explanation, ...options].every((part) => part !== '') &&
    OPTION_COUNTS[type].includes(options.length) &&
    answerIndex < options.length &&
    !hasRepeatedOptions(options) &&
    (type === 'trueFalse' || !dependsOnOrder(options, explanation))
  );
}

function asksTheSame(a: Draft, b: Draft): boolean {
  return (
    a.prompt.toLowerCase() === b.prompt.toLowerCase() && a.options[a.answerIndex] === b.options[b.answerIndex]
  );
}
