type Limits<Item> = { maxCount: number; maxWeight: number; weightOf: (item: Item) => number };

/** Cuts a list into runs that keep to both limits. An item that is too heavy by itself goes alone. */
export function toBatches<Item>(items: Item[], { maxCount, maxWeight, weightOf }: Limits<Item>): Item[][] {
  const batches: Item[][] = [];
  let batch: Item[] = [];
  let weight = Infinity;
  for (const item of items) {
    if (batch.length === maxCount || weight + weightOf(item) > maxWeight) {
      batch = [];
      batches.push(batch);
      weight = 0;
    }
    batch.push(item);
    weight += weightOf(item);
  }
  return batches;
}
