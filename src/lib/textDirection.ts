export type Direction = 'ltr' | 'rtl';

/** Arabic and Devanagari have typefaces of their own. */
export type Script = 'arabic' | 'devanagari' | 'other';

const LETTER = /\p{L}/u;
const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const ARABIC = /[\u0600-\u06FF\u0750-\u077F\uFB50-\uFDFF\uFE70-\uFEFC]/;
const DEVANAGARI = /[\u0900-\u097F]/;

const DIRECTION_MARKS: Record<Direction, string> = { ltr: '\u200E', rtl: '\u200F' };

/** Counts words, not letters: one French term can have more letters than the Arabic sentence around it. */
function isMostly(script: RegExp, text: string): boolean {
  if (!script.test(text)) return false;
  const words = text.split(/\s+/).filter((word) => LETTER.test(word));
  return words.filter((word) => script.test(word)).length * 2 >= words.length;
}

/** Goes by most of the words, so Arabic that opens with a French term is still right to left. */
export function isRightToLeft(text: string): boolean {
  return isMostly(RIGHT_TO_LEFT, text);
}

export function textDirection(text: string): Direction {
  return isRightToLeft(text) ? 'rtl' : 'ltr';
}

export function mainScript(text: string): Script {
  if (isMostly(ARABIC, text)) return 'arabic';
  return isMostly(DEVANAGARI, text) ? 'devanagari' : 'other';
}

/**
 * Android orders each line by its first letter, whatever the style says. This is the invisible mark to put
 * before a line whose first letter would mislead it, and empty for any other line.
 */
export function directionMark(line: string, direction: Direction): string {
  const firstLetter = LETTER.exec(line)?.[0] ?? '';
  return textDirection(firstLetter) === direction ? '' : DIRECTION_MARKS[direction];
}
