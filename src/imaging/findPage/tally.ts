/** Running totals along a line, so that the amount between any two places costs one subtraction. */
export type Tally = Float32Array;

/** The length of line that one entry covers. */
export const TALLY_STEP = 4;

/** Takes, for each step, the amount per pixel of length. */
export function toTally(amounts: Float32Array): Tally {
  const count = amounts.length;
  const tally = new Float32Array(count + 1);
  for (let step = 0; step < count; step++) tally[step + 1] = tally[step] + amounts[step] * TALLY_STEP;
  return tally;
}

export function tallyBetween(tally: Tally, from: number, to: number): number {
  return tallyUpTo(tally, to) - tallyUpTo(tally, from);
}

function tallyUpTo(tally: Tally, along: number): number {
  const position = along / TALLY_STEP;
  const last = tally.length - 1;
  if (position <= 0) return 0;
  if (position >= last) return tally[last];
  const step = Math.floor(position);
  return tally[step] + (position - step) * (tally[step + 1] - tally[step]);
}
