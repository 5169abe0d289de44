import { centreX, centreY, widthOf } from '../box';
import { darknessOf } from '../picture/blobs';
import { brightPaperOf, paperAt } from '../picture/ink';
import { toPhoto, type Sheet } from '../picture/sheet';
import { isStreak } from '../picture/streaks';
import type { Survey } from '../picture/survey';
import type { Inked } from './marks';

type Chain = Inked & { shade: number };

/** Against the well-lit paper. */
const BRIGHTEST_DESK = 0.62;
/** Against the darkness of the page's print. */
const DARKEST_KNOT = 0.6;
/** The shade around writing on a coloured bar. A desk is never this even. */
const EVEN_GROUND = 0.05;

/** Leaves out the grain and the knots of a dark desk. On the paper, a streak may be a blurred line, and stays. */
export function withoutDesk<Item extends Chain>(
  chains: Item[],
  { main, reversed }: Survey,
  sheet: Sheet,
): Item[] {
  const { photo, paper } = main.isLight ? reversed : main;
  const brightestDesk = BRIGHTEST_DESK * brightPaperOf(paper);
  const isOnPaper = (chain: Chain): boolean =>
    paperAt(paper, toPhoto(sheet, centreX(chain), centreY(chain))) > brightestDesk;
  const isKnot = (chain: Chain): boolean =>
    chain.blobs.length < 4 &&
    chain.shade > EVEN_GROUND &&
    widthOf(chain) > main.print.size &&
    darknessOf(chain.blobs) < DARKEST_KNOT * main.print.darkness;
  return chains.filter((chain) => isOnPaper(chain) || !(isKnot(chain) || isStreak(photo, sheet, chain)));
}
