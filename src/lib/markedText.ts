/** A text in pieces, some of which are highlighted. */
export type MarkedText = { text: string; isMarked: boolean }[];

export type TextRange = { start: number; end: number };

/** Marks the ranges, which come in order. Ranges that overlap, or have only a space between, become one. */
export function markRanges(text: string, ranges: TextRange[]): MarkedText {
  const pieces: MarkedText = [];
  let offset = 0;
  for (const { start, end } of ranges) {
    const gap = text.slice(offset, start);
    if (pieces.length > 0 && (gap === '' || gap === ' ')) {
      pieces[pieces.length - 1].text += text.slice(offset, end);
    } else {
      pieces.push({ text: gap, isMarked: false }, { text: text.slice(start, end), isMarked: true });
    }
    offset = Math.max(offset, end);
  }
  pieces.push({ text: text.slice(offset), isMarked: false });
  return pieces.filter((piece) => piece.text !== '');
}
