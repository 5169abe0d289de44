import type { Signature } from '../../../app/signatures/signaturesSlice';
import { TEXT_INKS } from '../../../data/inks';
import type { Overlay, PageEdits, SignatureOverlay, TextOverlay } from '../../../imaging/edits';
import { measureText } from '../../../imaging/overlays/textBox';
import type { Typesetter } from '../../../imaging/overlays/typesetter';
import { clamp } from '../../../lib/clamp';
import { fitInside, type Point, type Rect, type Size } from '../../../lib/geometry';
import { isRightToLeft } from '../../../lib/textDirection';
import { moveRect } from './frame';

const FIRST_TEXT_STYLE = { fontSize: 18, color: TEXT_INKS[0].color };
const FIRST_SPOT: Point = { x: 0.3, y: 0.4 };
const SPOT_SPACING = 0.08;
/** In fractions of the page. */
const NEW_SIGNATURE_BOUNDS = { w: 0.4, h: 0.15 };
const MIN_SIGNATURE_SIDE = 0.06;

/** An empty text box, in the size and colour of the last one. */
export function newText(id: string, others: Overlay[]): TextOverlay {
  const { fontSize, color } = others.filter((other) => other.type === 'text').at(-1) ?? FIRST_TEXT_STYLE;
  return { id, type: 'text', text: '', fontSize, color, ...freeSpot(others), w: 0, h: 0 };
}

export function newSignature(
  id: string,
  signature: Signature,
  others: Overlay[],
  page: Size,
): SignatureOverlay {
  const bounds = { width: page.width * NEW_SIGNATURE_BOUNDS.w, height: page.height * NEW_SIGNATURE_BOUNDS.h };
  const { width, height } = fitInside(signature, bounds);
  const rect = moveRect({ x: 0, y: 0, w: width / page.width, h: height / page.height }, freeSpot(others));
  return { id, type: 'signature', signatureId: signature.id, ...rect };
}

/** Below any overlays that have not been moved yet, so that a new one hides none. */
function freeSpot(others: Overlay[]): Point {
  const unmoved = others.filter(({ x }) => x === FIRST_SPOT.x);
  const below = unmoved.map(({ y, h }) => y + Math.max(h, SPOT_SPACING));
  return { x: FIRST_SPOT.x, y: Math.max(FIRST_SPOT.y, ...below) };
}

/** Fits the box to its text. It grows away from the side where its lines begin, and stays on the page. */
export function fitTextBox(overlay: TextOverlay, typesetter: Typesetter, page: Size): TextOverlay {
  const size = measureText(typesetter, overlay, page);
  const shift = { x: isRightToLeft(overlay.text) ? overlay.w - size.w : 0, y: 0 };
  return { ...overlay, ...moveRect({ ...overlay, ...size }, shift) };
}

/** Drags the bottom right corner along the diagonal, so that the proportions stay. */
export function scaleRect({ x, y, w, h }: Rect, shift: Point): Rect {
  'worklet';
  const wanted = 1 + (shift.x * w + shift.y * h) / (w * w + h * h);
  const least = Math.min(1, MIN_SIGNATURE_SIDE / Math.max(w, h));
  const scale = clamp(wanted, least, 1 / Math.max(w, h));
  return moveRect({ x, y, w: w * scale, h: h * scale }, { x: 0, y: 0 });
}

/** An overlay that was cropped away is kept, and comes back when the crop is widened. */
export function isOnPage({ x, y, w, h }: Rect): boolean {
  return x < 1 && y < 1 && x + w > 0 && y + h > 0;
}

/** Adds the overlay, or replaces the one with its id. */
export function withOverlay(edits: PageEdits, overlay: Overlay): PageEdits {
  const replaced = edits.overlays.map((other) => (other.id === overlay.id ? overlay : other));
  return { ...edits, overlays: replaced.includes(overlay) ? replaced : [...replaced, overlay] };
}

export function withoutOverlay(edits: PageEdits, overlay: Overlay): PageEdits {
  return { ...edits, overlays: edits.overlays.filter(({ id }) => id !== overlay.id) };
}

export function withoutBlankText(edits: PageEdits): PageEdits {
  return {
    ...edits,
    overlays: edits.overlays.filter((overlay) => overlay.type !== 'text' || overlay.text.trim() !== ''),
  };
}
