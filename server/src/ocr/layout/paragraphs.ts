import { centreY, heightOf, overlapX, type Box } from '../box';
import { median, quantile } from '../numbers';

export interface TextLine extends Box {
  text: string;
}

export const SENTENCE_END = /[.!?:؟।…][\s"'’”»)]*$/u;
/** Perspective changes the spacing down a page, so a line is compared with this many on each side. */
const NEARBY_LINES = 6;

function pitchAbove(lines: Box[], index: number): number {
  return centreY(lines[index]) - centreY(lines[index - 1]);
}

function startsParagraph(lines: TextLine[], index: number): boolean {
  const [previous, line] = [lines[index - 1], lines[index]];
  const nearby = lines.slice(Math.max(0, index - NEARBY_LINES), index + NEARBY_LINES);
  const lineHeight = median(nearby.map(heightOf));
  const endsSentence = SENTENCE_END.test(previous.text);

  const isNewColumn = pitchAbove(lines, index) < -lineHeight && overlapX(previous, line) < 0;
  if (isNewColumn) return endsSentence;

  const pitches = nearby
    .slice(1)
    .map((_, above) => pitchAbove(nearby, above + 1))
    .filter((pitch) => pitch > lineHeight / 2);
  // Tops and bottoms must both be far apart, since a line without tall letters moves one of them.
  const pitch = Math.min(line.top - previous.top, line.bottom - previous.bottom);
  const isSetApart = pitch > Math.min(1.22 * quantile(pitches, 0.3), 3 * lineHeight);
  const isIndented = line.left - previous.left > 0.7 * lineHeight;
  return isSetApart || (isIndented && endsSentence);
}

/** One line of text for each of the page's, with an empty one between paragraphs. Lines start on the left. */
export function joinIntoParagraphs(lines: TextLine[]): string {
  return lines
    .map(({ text }, index) => (index > 0 && startsParagraph(lines, index) ? `\n${text}` : text))
    .join('\n');
}
