import { fitInside, rotateSize, type Size } from './geometry';

export const PAPERS = ['a4', 'letter'] as const;
export type Paper = (typeof PAPERS)[number];

/** Portrait, in whole points, because Android's print engine takes no fractions. */
export const PAPER_SIZES: Record<Paper, Size> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

/** Printers cannot reach a sheet's edge, and an image that touches it can spill onto a blank page. */
const MARGIN = 12;

/** A4 is the narrower paper and Letter the shorter one. */
const SHARED_AREA: Size = {
  width: PAPER_SIZES.a4.width - 2 * MARGIN,
  height: PAPER_SIZES.letter.height - 2 * MARGIN,
};

export function paperOfRegion(regionCode: string | null): Paper {
  return LETTER_REGIONS.includes(regionCode ?? '') ? 'letter' : 'a4';
}

export function isLandscape({ width, height }: Size): boolean {
  return width > height;
}

/** The sheet that an image is printed on: portrait or landscape, as the image is. */
export function sheetFor(image: Size, paper: Paper): Size {
  return turnToSuit(PAPER_SIZES[paper], image);
}

/**
 * An image page's size in points on the exported sheet. It is the same on A4 and on Letter, so that text
 * drawn into the image has its true point size on both.
 */
export function printedSize(image: Size): Size {
  return fitInside(image, turnToSuit(SHARED_AREA, image));
}

function turnToSuit(portrait: Size, image: Size): Size {
  return rotateSize(portrait, isLandscape(image) ? 90 : 0);
}
