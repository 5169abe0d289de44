import type { Clues } from './clues';

/** About 180 letters. */
const MIN_EMS = 100;

/**
 * Whether the lines look like upright print. One script upside down often shares a trait with another upright,
 * so each must show all of its traits.
 */
export function looksUpright(clues: Clues): boolean {
  return (
    clues.ems >= MIN_EMS && (isUprightLatin(clues) || isUprightArabic(clues) || isUprightDevanagari(clues))
  );
}

function isUprightLatin(clues: Clues): boolean {
  const { ems, strokesAbove, strokesBelow } = clues;
  const hasAscenders = strokesAbove >= Math.max(0.2 * ems, 1.7 * strokesBelow + 15);
  // Cyrillic and Greek have more descenders than ascenders, but no dots below.
  const hasDotsOnTop = clues.dotsAbove >= 3 * clues.dotsBelow + 0.02 * ems + 4;
  // Hebrew's vowels are dots below, but its ink gathers in a bar along the top.
  const hasNoBar = clues.rivalInk >= 0.8 * clues.barInk && clues.reachBelow >= 0.15 * clues.columns;
  // A column of Chinese or Japanese is ragged on both sides.
  const standsOnLine = clues.levelBelow >= 0.7 * clues.letters;
  return hasAscenders && hasDotsOnTop && hasNoBar && standsOnLine;
}

/** The bar is the base line that joins the letters. */
function isUprightArabic(clues: Clues): boolean {
  const standsOnBar = clues.stemsAbove >= 6 * clues.stemsBelow + 30;
  const hasTallLetters = clues.strokesAbove >= 1.3 * clues.strokesBelow + 15;
  // Devanagari upside down also stands on a bar, but nearly all of its letters are tall and few have dots.
  const isMostlyLow = clues.reachAbove <= 0.46 * clues.columns;
  const hasDotsOnBothSides = clues.dotsAbove >= clues.dotsBelow && clues.dotsBelow >= 0.09 * clues.ems;
  return hasBar(clues) && standsOnBar && hasTallLetters && isMostlyLow && hasDotsOnBothSides;
}

/** The bar is the head line that the letters hang from. */
function isUprightDevanagari(clues: Clues): boolean {
  const hangsFromBar =
    clues.stemsBelow >= 6 * clues.stemsAbove + 30 && clues.reachBelow >= 0.55 * clues.columns;
  const isBarUnbroken = clues.barInk >= 0.75 * clues.columns;
  // Underlined words upside down also hang from a bar, but little crosses it.
  const hasVowelSignsOnTop = clues.strokesAbove >= 0.2 * clues.ems;
  // So does Arabic in a square typeface, but it has dots on both sides.
  const hasDotsOnTop = clues.dotsAbove >= clues.dotsBelow + 5 && clues.dotsBelow <= 0.08 * clues.ems;
  return hasBar(clues) && hangsFromBar && isBarUnbroken && hasVowelSignsOnTop && hasDotsOnTop;
}

function hasBar({ barInk, rivalInk }: Clues): boolean {
  return rivalInk <= 0.65 * barInk;
}
