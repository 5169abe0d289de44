import { centreX, centreY, heightOf, widthOf } from '../box';
import { median, steps } from '../numbers';
import { darknessOf } from '../picture/blobs';
import { levelAt } from '../picture/greyImage';
import type { PhotoAndPaper } from '../picture/ground';
import { paperAt } from '../picture/ink';
import { toPhoto, type Sheet } from '../picture/sheet';
import { isStreak } from '../picture/streaks';
import type { Survey } from '../picture/survey';
import type { Inked } from './marks';

type Chain = Inked & { shade: number };

/** Against the photo's bright parts, and against its middle. */
const BRIGHTEST_DESK = { ofBright: 0.62, ofMiddle: 0.85 };
/** Against the darkness of the page's print. */
const DARKEST_KNOT = 0.6;
/** The shade around writing on a coloured bar. A desk is never this even. */
const EVEN_GROUND = 0.05;
const FEWEST_WORDS = 4;

/** Where the camera was aimed. The brightest part of a photo may be a patch of sun, or a corner filled with white. */
function paperInMiddle({ photo: { width, height }, paper }: PhotoAndPaper): number {
  const shares = steps(0.3, 0.7, 0.1);
  return median(shares.flatMap((x) => shares.map((y) => paperAt(paper, { x: x * width, y: y * height }))));
}

/** A blurred line is a streak too, but it keeps the gaps between its words. */
function hasWordGaps(chain: Chain): boolean {
  return chain.blobs.filter((blob) => heightOf(blob) > heightOf(chain) / 2).length >= FEWEST_WORDS;
}

/** Leaves out the grain and the knots of a dark desk. */
export function withoutDesk<Item extends Chain>(
  chains: Item[],
  { main, reversed }: Survey,
  sheet: Sheet,
): Item[] {
  const { photo, paper } = main.isLight ? reversed : main;
  const brightestDesk = Math.min(
    BRIGHTEST_DESK.ofBright * levelAt(paper, 0.95),
    BRIGHTEST_DESK.ofMiddle * paperInMiddle({ photo, paper }),
  );
  const isOnPaper = (chain: Chain): boolean =>
    paperAt(paper, toPhoto(sheet, centreX(chain), centreY(chain))) > brightestDesk;
  const isKnot = (chain: Chain): boolean =>
    chain.blobs.length < FEWEST_WORDS &&
    chain.shade > EVEN_GROUND &&
    widthOf(chain) > main.print.size &&
    darknessOf(chain.blobs) < DARKEST_KNOT * main.print.darkness;
  const isGrain = (chain: Chain): boolean => !hasWordGaps(chain) && isStreak(photo, sheet, chain);
  return chains.filter((chain) => isOnPaper(chain) || !(isKnot(chain) || isGrain(chain)));
}
