/** A soft threshold: 0 up to `none`, 1 from `full` on, and in proportion between them. It may run downhill. */
export function ramp(value: number, none: number, full: number): number {
  const share = (value - none) / (full - none);
  if (share >= 1) return 1;
  return share > 0 ? share : 0;
}

export function sumOf<Item>(items: Item[], amountOf: (item: Item) => number): number {
  let sum = 0;
  for (let index = 0; index < items.length; index++) sum += amountOf(items[index]);
  return sum;
}

export function meanOf<Item>(items: Item[], amountOf: (item: Item) => number): number {
  return sumOf(items, amountOf) / items.length;
}

export function medianOf<Item>(items: Item[], amountOf: (item: Item) => number): number {
  return new Float64Array(items.map(amountOf)).sort()[Math.floor(items.length / 2)];
}

export function range(length: number): number[] {
  const indices = [];
  for (let index = 0; index < length; index++) indices.push(index);
  return indices;
}

/** The middles of `count` equal parts of the way from 0 to 1. */
export function evenShares(count: number): number[] {
  return range(count).map((index) => (index + 0.5) / count);
}
