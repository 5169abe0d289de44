import { z } from 'zod';

export const errorReplySchema = z.object({
  /** One short sentence for the user. */
  reason: z.string(),
  code: z.literal('malformed').optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
