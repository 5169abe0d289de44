import { ExplainedError } from '../lib/errors';

export type AiFailureKind =
  /** The service will not do it (a 4xx): content, quota or a bad file. */
  | 'refused'
  /** The answer was not in the agreed shape. */
  | 'malformed'
  /** The service tried and failed (a 5xx). */
  | 'unavailable'
  /** No answer came back. */
  | 'unreachable';

/** A request that the AI service did not fulfil. Its message is the short reason for the user. */
export class AiFailure extends ExplainedError {
  readonly kind: AiFailureKind;
  /** How long the service asked us to wait before sending the same request again, if it did. */
  readonly retryAfterMs: number | null;

  constructor(kind: AiFailureKind, reason: string, retryAfterMs: number | null = null) {
    super(reason);
    this.kind = kind;
    this.retryAfterMs = retryAfterMs;
  }
}
