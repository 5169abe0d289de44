import { z } from 'zod';

import { Refusal } from '../refusal';
import { parseJson } from './parseJson';

const DEFAULT_RETRY_SECONDS = 5;

// What providers call these in an error's `code` or `type`.
const FILTERED_CONTENT = /content_filter|content_policy_violation/;
const CONTEXT_EXCEEDED = /context_length_exceeded|exceed_context_size_error/;
const QUOTA_SPENT = /insufficient_quota|credit_balance_exhausted|(spend|usage)_limit_exceeded/;

// The error's message is never read, because it can quote the key or the document.
const errorBodySchema = z.object({
  error: z.object({ code: z.unknown().optional(), type: z.unknown().optional() }),
});

export function contentRefusal(): Refusal {
  return new Refusal(422, 'The AI service declined to work on this content.');
}

/** Says what the model's error status means for our user. */
export function refusalForError({ status, headers }: Response, body: string): Refusal {
  const error = parseJson(body, errorBodySchema)?.error;
  const isError = (name: RegExp): boolean => name.test(`${error?.code} ${error?.type}`);

  if (isError(FILTERED_CONTENT)) return contentRefusal();
  if (isError(CONTEXT_EXCEEDED)) {
    return new Refusal(413, 'This text is too long for the AI service.', {
      note: 'The model’s context is too small',
    });
  }
  if (isError(QUOTA_SPENT) || status === 402) {
    return new Refusal(429, 'The AI service has used up its quota.', { note: 'The key’s quota is spent' });
  }
  if (status === 429) {
    return new Refusal(429, 'The AI service is busy, so try again shortly.', {
      retryAfterSeconds: retryAfterSeconds(headers),
      note: 'The model’s rate limit is reached',
    });
  }
  if (status >= 500) {
    return new Refusal(502, 'The AI service is having trouble.', { note: `The model answered ${status}` });
  }
  // A wrong key, address or model name is the operator's fault. A 4xx would blame the user.
  return new Refusal(502, 'The AI service is not set up correctly.', {
    note: `The model answered ${status}: check MODEL_BASE_URL, MODEL_API_KEY and the model’s name`,
  });
}

function retryAfterSeconds(headers: Headers): number {
  const seconds = Math.ceil(Number(headers.get('retry-after')));
  return seconds > 0 ? seconds : DEFAULT_RETRY_SECONDS;
}
