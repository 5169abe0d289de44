import type { SkCanvas } from '@shopify/react-native-skia';

import type { Rect, Size } from '../../lib/geometry';
import { printedSize } from '../../lib/sheet';
import { withTemporaries } from '../disposal';
import type { TextOverlay } from '../edits';
import type { StyledText, Typesetter } from './typesetter';

// Text is set in points of the exported sheet and then scaled, so its lines break alike at every page size.

/** Points to spare, so that rounding never pushes a line's last word onto the next. */
const SLACK = 2;

/** The box that text needs, in fractions of a page. It wraps at the page's width. */
export function measureText(typesetter: Typesetter, text: StyledText, page: Size): Pick<Rect, 'w' | 'h'> {
  const printed = printedSize(page);
  return withTemporaries((temporary) => {
    const paragraph = temporary(typesetter(text, printed.width - SLACK));
    return {
      w: (paragraph.getLongestLine() + SLACK) / printed.width,
      h: paragraph.getHeight() / printed.height,
    };
  });
}

/** Draws text with its box's top left at the canvas's origin, as large as it is on a page of that size. */
export function drawText(canvas: SkCanvas, typesetter: Typesetter, overlay: TextOverlay, page: Size): void {
  const printed = printedSize(page);
  withTemporaries((temporary) => {
    canvas.save();
    canvas.scale(page.width / printed.width, page.height / printed.height);
    temporary(typesetter(overlay, overlay.w * printed.width)).paint(canvas, 0, 0);
    canvas.restore();
  });
}
