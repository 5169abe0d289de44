import { grow, heightOf, scaleBox, type Box } from '../box';
import { withoutDesk } from '../layout/desk';
import { addMarks, findChains, joinPhrases, type Phrase } from '../layout/phrases';
import { groupIntoRows } from '../layout/rows';
import { findBlobs, type Blob } from '../picture/blobs';
import type { GreyImage } from '../picture/greyImage';
import { wipe } from '../picture/ink';
import { flatten, type Sheet } from '../picture/sheet';
import type { Layer } from '../picture/survey';
import type { FlatPage } from '../run';

export interface Lettering {
  /** In pixels. A lower blob can only be a dot or an accent. */
  smallestLetter: number;
  /** Of the ground around the letters, against the darkness of their ink. */
  deepestShade: number;
}

/** A grainy photo has thousands, and comparing them all would take long. */
const MOST_CHAINS = 500;
/** In line heights. Gutters are not known here, so a line ends at any gap that might be one. */
const WIDEST_SPACE = 1;

/** The blobs of `ink`, which is `shrink` times smaller than the photo, outside the boxes that were `read`. */
export function findLeftoverBlobs(ink: GreyImage, shrink: number, sheet: Sheet, read: Box[]): Blob[] {
  const flat = flatten(ink, sheet, shrink);
  for (const box of read) wipe(flat, grow(scaleBox(box, 1 / shrink), 1));
  return findBlobs(flat).map((blob) => ({
    ...scaleBox(blob, shrink),
    area: blob.area * shrink ** 2,
    darkness: blob.darkness,
  }));
}

export function chainIntoLines(
  blobs: Blob[],
  { smallestLetter, deepestShade }: Lettering,
  layer: Layer,
  { survey, sheet }: FlatPage,
): Phrase[] {
  const specks = blobs.filter((blob) => heightOf(blob) < smallestLetter);
  const letters = blobs.filter((blob) => heightOf(blob) >= smallestLetter);
  const chains = findChains(letters, layer, 'main', sheet)
    .filter((chain) => chain.shade < deepestShade)
    .slice(0, MOST_CHAINS);
  const phrases = addMarks(withoutDesk(chains, survey, sheet), specks, layer);
  return groupIntoRows(phrases, WIDEST_SPACE, []).map(joinPhrases);
}
