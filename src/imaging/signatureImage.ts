import type { SkiaApi } from '../device/drawing';
import type { Point, Size } from '../lib/geometry';
import { withTemporaries } from './disposal';
import { encodePng } from './encodePage';
import { drawImage } from './images';
import { PaintStyle, StrokeCap, StrokeJoin } from './skiaEnums';

/** Where a finger went between touching the pad and leaving it, in points. */
export type Stroke = Point[];
export type Handwriting = { strokes: Stroke[]; color: string };

export const PEN_WIDTH = 3;
const PIXELS_PER_POINT = 3;

/** An SVG path that curves smoothly through the strokes. The pad and the saved image both draw this. */
export function pathOfStrokes(strokes: Stroke[]): string {
  'worklet';
  const paths = strokes.map((stroke) => {
    const curves = stroke.map((point, index) => {
      // The last curve gets a little length, or the dot of an i would not show.
      const next = stroke[index + 1] ?? { x: point.x + 0.2, y: point.y };
      return `Q${point.x} ${point.y} ${(point.x + next.x) / 2} ${(point.y + next.y) / 2}`;
    });
    return stroke.length === 0 ? '' : `M${stroke[0].x} ${stroke[0].y}${curves.join('')}`;
  });
  return paths.join('');
}

/** A transparent PNG, trimmed to the ink. */
export function drawSignature(skia: SkiaApi, { strokes, color }: Handwriting): Size & { png: Uint8Array } {
  return withTemporaries((temporary) => {
    const path = skia.Path.MakeFromSVGString(pathOfStrokes(strokes));
    if (!path) throw new Error('The strokes make no path.');
    const ink = temporary(path).computeTightBounds();
    const width = Math.ceil((ink.width + 2 * PEN_WIDTH) * PIXELS_PER_POINT);
    const height = Math.ceil((ink.height + 2 * PEN_WIDTH) * PIXELS_PER_POINT);

    const pen = temporary(skia.Paint());
    pen.setColor(skia.Color(color));
    pen.setStyle(PaintStyle.Stroke);
    pen.setStrokeWidth(PEN_WIDTH);
    pen.setStrokeCap(StrokeCap.Round);
    pen.setStrokeJoin(StrokeJoin.Round);

    const image = drawImage(skia, { width, height }, (canvas) => {
      canvas.clear(skia.Color('transparent'));
      canvas.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
      canvas.translate(PEN_WIDTH - ink.x, PEN_WIDTH - ink.y);
      canvas.drawPath(path, pen);
    });
    return { width, height, png: encodePng(temporary(image)).bytes };
  });
}
