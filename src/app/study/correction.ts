import { hasRepeatedOptions } from '@dogear/contract';
import { z } from 'zod';

/** The parts of a question that a teacher can change, and their rules. */
export const correctionSchema = z
  .object({
    prompt: z.string().trim().min(1, 'Write the question.'),
    options: z
      .array(z.string().trim())
      .refine((options) => !options.includes(''), 'Fill in every answer.')
      .refine((options) => !hasRepeatedOptions(options), 'Make each answer different.'),
    answerIndex: z.int(),
    explanation: z.string().trim(),
  })
  .refine(({ options, answerIndex }) => answerIndex in options, {
    path: ['options'],
    error: 'Choose the correct answer.',
  });
export type Correction = z.infer<typeof correctionSchema>;
