export function total(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** 0 for no values. */
export function average(values: readonly number[]): number {
  return total(values) / Math.max(1, values.length);
}

/** The standard deviation. */
export function spread(values: readonly number[]): number {
  const middle = average(values);
  return Math.sqrt(average(values.map((value) => (value - middle) ** 2)));
}

/** The share of items, from 0 to 1, that pass a test. 0 for no items. */
export function share<Item>(items: readonly Item[], passes: (item: Item) => boolean): number {
  return items.filter(passes).length / Math.max(1, items.length);
}

/** The first item with the highest score. */
export function bestOf<Item>(items: readonly Item[], score: (item: Item) => number): Item {
  const scores = items.map(score);
  return items[scores.indexOf(Math.max(...scores))];
}

/** The first item with the lowest cost. */
export function cheapest<Item>(items: readonly Item[], costOf: (item: Item) => number): Item {
  return bestOf(items, (item) => -costOf(item));
}

export function nearest(values: readonly number[], target: number): number {
  return cheapest(values, (value) => Math.abs(value - target));
}
