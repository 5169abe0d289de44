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

/** The value that `share` of the values lie below. */
export function quantile(values: number[], share: number): number {
  return [...values].sort((a, b) => a - b)[Math.round(share * (values.length - 1))];
}

export function range(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}
