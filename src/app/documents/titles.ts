import type { System } from '../../device/system';
import { formatMoment } from '../../lib/formatDates';

export const MAX_TITLE_LENGTH = 120;

const SPACES_AND_CONTROLS = /[\s\p{Cc}]+/gu;
const NOTHING_VISIBLE = /^[\s\p{Cf}]*$/u;

/** A title on one line, without the stray spaces that typing and pasting leave. */
export function tidyTitle(typed: string): string {
  return typed.normalize('NFC').replace(SPACES_AND_CONTROLS, ' ').trim();
}

/** Why a typed title cannot be used, or null if it can. */
export function titleProblem(typed: string): string | null {
  const title = tidyTitle(typed);
  if (NOTHING_VISIBLE.test(title)) return 'Enter a title.';
  return [...title].length > MAX_TITLE_LENGTH ? `Use at most ${MAX_TITLE_LENGTH} characters.` : null;
}

export function titleOfFile(fileName: string): string {
  const title = [...tidyTitle(fileName.replace(/\.pdf$/i, ''))].slice(0, MAX_TITLE_LENGTH).join('').trim();
  return titleProblem(title) ? 'Imported PDF' : title;
}

/** Such as "Scan 7 Jan 2027, 14:05". */
export function datedTitle(system: System, origin: 'Scan' | 'Photos'): string {
  return `${origin} ${formatMoment(system.now())}`;
}

/** Each title gets a line of its own, since an Arabic one would wrap out of order inside the sentence. */
export function listTitlesUnder(sentence: string, titles: string[]): string {
  return [sentence, ...titles.map((title) => `“${title}”`)].join('\n');
}
