import { ExplainedError } from './errors';

export type Deadline = { ms: number; message: string };

/** Settles as `work` does, or rejects with the deadline's message. The work itself is not stopped. */
export function withDeadline<Result>(work: Promise<Result>, { ms, message }: Deadline): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new ExplainedError(message)), ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
