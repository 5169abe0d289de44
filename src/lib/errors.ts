/** A failure whose message is written for the user, and is shown as it is. */
export class ExplainedError extends Error {}

export const STORAGE_FULL_MESSAGE = 'Your phone’s storage is full. Free some space, then try again.';

// SQLite, Linux and Cocoa each have their own words for a full disk, and no error code reaches JavaScript.
const STORAGE_FULL_WORDS =
  /SQLITE_FULL|(disk|storage) is full|ENOSPC|no space left|out of space|enough space|Code=640/i;

export function isStorageFull(error: unknown): boolean {
  return STORAGE_FULL_WORDS.test(String(error));
}

/** What to tell the user about a failure. `otherwise` is for one whose cause we cannot name. */
export function explain(error: unknown, otherwise = 'Something went wrong. Please try again.'): string {
  if (error instanceof ExplainedError) return error.message;
  return isStorageFull(error) ? STORAGE_FULL_MESSAGE : otherwise;
}

/** For the `catch` of tidying up that is tried again later, and whose failure costs the user nothing. */
export function ignoreFailure(): void {}
