import type { Paragraph } from '../../lib/readingLayout';

/** `share` is how far into its paragraph the mark begins, from 0 to 1. */
type MarkPlace = { paragraphIndex: number; share: number };

export function placeOfFirstMark(paragraphs: Paragraph[]): MarkPlace | null {
  for (const [paragraphIndex, { spans }] of paragraphs.entries()) {
    const spanIndex = spans.findIndex(({ isMarked }) => isMarked);
    if (spanIndex !== -1)
      return { paragraphIndex, share: lengthOf(spans.slice(0, spanIndex)) / lengthOf(spans) };
  }
  return null;
}

function lengthOf(spans: Paragraph['spans']): number {
  return spans.reduce((total, { text }) => total + text.length, 0);
}
