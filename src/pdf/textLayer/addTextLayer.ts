import type { PDFPage, PDFRef } from '@cantoo/pdf-lib';
import type { OcrLine } from '@dogear/contract';

import { rotateSize, type Rotation, type Size } from '../../lib/geometry';
import { BASELINE_DROP, encodeText } from './blankFont';
import { toVisualOrder } from './visualOrder';

export type TextLayer = {
  /** Their boxes refer to the page as it stands when its text is upright. */
  lines: OcrLine[];
  /** How far the page's image is turned from there. */
  rotation: Rotation;
};

/** A PDF's y axis points up, so these turn clockwise. */
const TURN_MATRICES: Record<Rotation, string> = {
  0: '1 0 0 1',
  90: '0 -1 1 0',
  180: '-1 0 0 -1',
  270: '0 1 -1 0',
};

const INVISIBLE_TEXT_MODE = '3 Tr';

/** A slanted line has a tall box, and readers drop letters that are far narrower than they are tall. */
const MIN_STRETCH = 0.6;

/** Lays a page's lines behind its image, which has the size `image` and lies in the middle of the sheet. */
export function addTextLayer(page: PDFPage, font: PDFRef, image: Size, { lines, rotation }: TextLayer): void {
  const fontName = page.node.newFontDictionary('Blank', font);
  const upright = rotateSize(image, rotation);
  const operators = [
    `q ${TURN_MATRICES[rotation]} ${page.getWidth() / 2} ${page.getHeight() / 2} cm`,
    `BT ${fontName} 1 Tf ${INVISIBLE_TEXT_MODE}`,
    ...lines.map((line) => writeLine(line, upright)),
    'ET Q',
  ];
  const { context } = page.doc;
  page.node.normalizedEntries().Contents?.insert(0, context.register(context.stream(operators.join('\n'))));
}

/** Stretches a line to fill its box. Positions count from the middle of the image. */
function writeLine({ text, box }: OcrLine, image: Size): string {
  const { literal, width } = encodeText(toVisualOrder(text));
  const fillingSize = (box.w * image.width) / width;
  const size = Math.min(box.h * image.height, fillingSize / MIN_STRETCH);
  if (text === '' || size <= 0) return '';

  const x = (box.x - 0.5) * image.width;
  const y = (0.5 - box.y - box.h / 2) * image.height - size * BASELINE_DROP;
  return `${fillingSize.toFixed(2)} 0 0 ${size.toFixed(1)} ${x.toFixed(1)} ${y.toFixed(1)} Tm${literal}Tj`;
}
