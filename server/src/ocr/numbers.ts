export function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function shareOf<Item>(items: Item[], test: (item: Item) => boolean): number {
  return items.filter(test).length / Math.max(1, items.length);
}

export function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}

/** From `first` up to and including `last`. */
export function steps(first: number, last: number, step: number): number[] {
  return Array.from({ length: Math.round((last - first) / step) + 1 }, (_, index) => first + index * step);
}

/** The item with the highest score, and the first of those in a tie. */
export function best<Item>(items: Item[], score: (item: Item) => number): Item {
  const scores = items.map(score);
  return items[scores.indexOf(scores.reduce((highest, value) => Math.max(highest, value), -Infinity))];
}

export function quantile(values: number[], share: number): number {
  return values.toSorted((a, b) => a - b)[Math.round((values.length - 1) * share)];
}

export function median(values: number[]): number {
  return quantile(values, 0.5);
}

export type Weighted = [value: number, weight: number];

export function weightedMean(values: Weighted[]): number {
  const totalWeight = sum(values.map(([, weight]) => weight));
  return totalWeight === 0 ? 0 : sum(values.map(([value, weight]) => value * weight)) / totalWeight;
}

export function weightedMedian(values: Weighted[]): number {
  let remaining = sum(values.map(([, weight]) => weight)) / 2;
  for (const [value, weight] of values.toSorted(([a], [b]) => a - b)) {
    remaining -= weight;
    if (remaining <= 0) return value;
  }
  return 0;
}
