/** Shorter lines are verse, lists or headings, and fit a phone's screen as they are. */
const MIN_WRAPPED_LENGTH = 30;
/** Letters differ in width, so full lines differ in length. */
const MIN_SHARE_OF_LONGEST = 0.8;

/** A small letter, or one of a script without capitals. */
const STARTS_MID_SENTENCE = /^[\p{Ll}\p{Lo}]/u;
const ENDS_MID_SENTENCE = /[\p{L}\p{M},;،؛'’-]$/u;
/** A bullet or other sign, or a number or letter as in "12." and "(b)". */
const STARTS_ITEM = /^(?:[^\p{L}\p{N}("“„«¿¡]|\(?(?:\p{N}{1,2}|[ivx]+|\p{L})\s?[).-]\s)/u;
const FORMULA_OR_TABLE = /[=<>{}|\t]/;

/**
 * Joins the lines that only the edge of the paper broke, since a phone would break them again elsewhere. Where in
 * doubt, a break stays.
 */
export function joinWrappedLines(text: string): string {
  return text.split('\n\n').map(joinParagraph).join('\n\n');
}

function joinParagraph(paragraph: string): string {
  const lines = paragraph.split('\n');
  const fullLength = MIN_SHARE_OF_LONGEST * Math.max(...lines.map(({ length }) => length));
  const isWrapped = (line: string, next: string): boolean =>
    line.length >= MIN_WRAPPED_LENGTH &&
    line.length + next.split(' ')[0].length >= fullLength &&
    !STARTS_ITEM.test(next) &&
    !FORMULA_OR_TABLE.test(line + next);

  const breaks = lines.slice(1).map((next, index) => ({ line: lines[index], next }));
  // One sentence that runs on over a break tells prose from a list whose items have no bullets.
  const isProse = breaks.some(
    ({ line, next }) =>
      isWrapped(line, next) && ENDS_MID_SENTENCE.test(line) && STARTS_MID_SENTENCE.test(next),
  );
  if (!isProse) return paragraph;

  const joined = breaks.map(({ line, next }) => (isWrapped(line, next) ? runOn(line, next) : `${line}\n`));
  return joined.join('') + lines[lines.length - 1];
}

/** A hyphen at the end of a line nearly always splits a word. Before a capital or a digit it is a real one. */
function runOn(line: string, next: string): string {
  if (!/\S-$/.test(line)) return `${line} `;
  return /^\p{Ll}/u.test(next) ? line.slice(0, -1) : line;
}
