/** The most text that one request may carry, in UTF-16 code units. The app cuts longer text into chunks. */
export const MAX_REQUEST_CHARACTERS = 12_000;

/** The least text that a summary, translation or quiz can be made from. */
export const MIN_STUDY_CHARACTERS = 50;

export const MAX_PDF_BYTES = 50 * 1024 * 1024;

export const REQUEST_TIMEOUT_MS = 60_000;
