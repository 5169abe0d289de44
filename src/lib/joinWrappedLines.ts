/** Shorter lines are verse, lists or headings, and fit a phone's screen as they are. */
const MIN_WRAPPED_LENGTH = 30;
/** Letters differ in width, so full lines differ in length. */
const MIN_SHARE_OF_LONGEST = 0.8;
const MIN_SHARE_OF_FIGURES_IN_TABLE = 0.25;

/** A small letter, or one of a script without capitals. */
const STARTS_MID_SENTENCE = /^[\p{Ll}\p{Lo}]/u;
const ENDS_MID_SENTENCE = /[\p{L}\p{M},،'’-]$/u;
/** A bullet or other sign, or a number or letter as in "12." and "(b)". */
const STARTS_ITEM = /^(?:[^\p{L}\p{N}("“„«¿¡]|\(?(?:\p{N}{1,2}|[ivx]+|\p{L})\s?[).-]\s)/u;
const LEADS_TO_ITEM = /[:;؛]$/;
const FORMULA_OR_TABLE_SIGN = /[=<>{}|\t]/;

const BETWEEN_WORDS = /[^\p{L}\p{N}-]/u;
/** Print only splits a word between small letters, and not one that has a hyphen already. */
const SPLIT_WORD = /^[^-]*\p{L}\p{Ll}-\p{Ll}{2}[^-]*$/u;
const COMMON_COMPOUND = /^(?:well|self|half)-|-(?:based|même|là)$/i;
/** As in "pre- and post-war". */
const FOLLOWS_HANGING_HYPHEN = /^(?:and|und|oder) /;

type Break = { line: string; next: string };

/**
 * Joins the lines that only the edge of the paper broke, since a phone would break them again elsewhere. Where in
 * doubt, a break stays.
 */
export function joinWrappedLines(page: string): string {
  return page
    .split('\n\n')
    .map((paragraph) => joinParagraph(paragraph, page))
    .join('\n\n');
}

function joinParagraph(paragraph: string, page: string): string {
  const lines = paragraph.split('\n');
  const fullLength = MIN_SHARE_OF_LONGEST * Math.max(...lines.map(({ length }) => length));
  const isAtEdge = ({ line, next }: Break): boolean =>
    line.length >= MIN_WRAPPED_LENGTH && line.length + next.split(' ')[0].length >= fullLength;
  const breaks = lines.slice(1).map((next, index) => ({ line: lines[index], next }));

  // Prose breaks its sentences at the edge of the paper. A list without bullets stops short of it.
  const midSentence = breaks.filter((one) => isMidSentence(one) && !isMeant(one));
  const isProse = midSentence.length > 0 && midSentence.filter(isAtEdge).length >= midSentence.length / 2;
  if (!isProse) return paragraph;

  const joined = breaks.map((one) => (isAtEdge(one) && !isMeant(one) ? runOn(one, page) : `${one.line}\n`));
  return joined.join('') + lines[lines.length - 1];
}

function isMidSentence({ line, next }: Break): boolean {
  return ENDS_MID_SENTENCE.test(line) && STARTS_MID_SENTENCE.test(next);
}

function isMeant({ line, next }: Break): boolean {
  return LEADS_TO_ITEM.test(line) || STARTS_ITEM.test(next) || [line, next].some(isFormulaOrTableRow);
}

function isFormulaOrTableRow(line: string): boolean {
  const words = line.split(' ');
  const figureCount = words.filter((word) => /\p{N}/u.test(word) && !/\p{L}/u.test(word)).length;
  const hasManyFigures = figureCount > 1 && figureCount >= words.length * MIN_SHARE_OF_FIGURES_IN_TABLE;
  return hasManyFigures || FORMULA_OR_TABLE_SIGN.test(line);
}

/** The line, ending as it must for the next one to follow straight on. */
function runOn({ line, next }: Break, page: string): string {
  if (!/\S-$/.test(line) || FOLLOWS_HANGING_HYPHEN.test(next)) return `${line} `;
  const word = `${line.split(BETWEEN_WORDS).at(-1)}${next.split(BETWEEN_WORDS)[0]}`;
  const isCompound = COMMON_COMPOUND.test(word) || page.toLowerCase().includes(word.toLowerCase());
  return SPLIT_WORD.test(word) && !isCompound ? line.slice(0, -1) : line;
}
