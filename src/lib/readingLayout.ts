import { directionMark, mainScript, textDirection } from './textDirection';
import type { Direction, Script } from './textDirection';

/** From `start` up to, but not including, `end`. */
export type TextRange = { start: number; end: number };

type Span = { text: string; isMarked: boolean };

export type Paragraph = { direction: Direction; script: Script; spans: Span[] };

/** A run of lines with no blank one among them. */
const PARAGRAPH = /^.*\S.*(?:\r?\n.*\S.*)*/gm;
const LINE = /[^\n]+\n?/g;

/** `offset` is where `line` starts in the text that the marks refer to. */
function splitAtMarks(line: string, offset: number, marks: readonly TextRange[]): Span[] {
  const spans: Span[] = [];
  let position = 0;
  for (const mark of marks) {
    const start = Math.max(mark.start - offset, position);
    const end = Math.min(mark.end - offset, line.length);
    if (start >= end) continue;
    spans.push({ text: line.slice(position, start), isMarked: false });
    spans.push({ text: line.slice(start, end), isMarked: true });
    position = end;
  }
  return [...spans, { text: line.slice(position), isMarked: false }];
}

/** Cuts text into paragraphs, each with its own direction and script. The marks are in reading order. */
export function layOutParagraphs(text: string, marks: readonly TextRange[] = []): Paragraph[] {
  return Array.from(text.matchAll(PARAGRAPH), (paragraph) => {
    const direction = textDirection(paragraph[0]);
    const spans = Array.from(paragraph[0].matchAll(LINE)).flatMap((line) => [
      { text: directionMark(line[0], direction), isMarked: false },
      ...splitAtMarks(line[0], paragraph.index + line.index, marks),
    ]);
    return { direction, script: mainScript(paragraph[0]), spans: spans.filter((span) => span.text !== '') };
  });
}
