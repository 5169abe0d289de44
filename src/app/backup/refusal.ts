import { ExplainedError } from '../../lib/errors';
import { DamagedDataError } from '../core/storedRecord';

const REASONS = {
  foreign: 'This file isn’t a Dogear backup.',
  wrapped: 'This zip holds another zip. Unpack it, then choose the backup inside.',
  cutOff: 'This file is incomplete. Copy or download the backup again.',
  damaged: 'This backup is damaged.',
  unsupported: 'This zip has a password or an unusual format. Choose the file that Dogear made.',
  newer: 'This backup is from a newer version of Dogear. Update the app, then try again.',
  unsafe: 'This backup would put files outside their folder, so it isn’t safe to restore.',
};

export function refusal(problem: keyof typeof REASONS): ExplainedError {
  return problem === 'damaged' ? new DamagedDataError(REASONS.damaged) : new ExplainedError(REASONS[problem]);
}

/** For an id or a file name from a backup, before it becomes part of a path. */
export function checkPlainName(name: string): void {
  if (!/^\w[\w.-]*$/.test(name)) throw refusal('unsafe');
}
