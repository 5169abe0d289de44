import type { ErrorReply } from '@dogear/contract';

type RefusalDetails = {
  code?: ErrorReply['code'];
  /** For a refusal that will pass. */
  retryAfterSeconds?: number;
  /** The cause, for the operator's log. It must hold nothing that a user or the model wrote. */
  note?: string;
};

/** A request that we cannot serve. Its message is the `{reason}` that the user reads. */
export class Refusal extends Error {
  readonly status: number;
  readonly details: RefusalDetails;

  constructor(status: number, reason: string, details: RefusalDetails = {}) {
    super(reason);
    this.status = status;
    this.details = details;
  }
}
