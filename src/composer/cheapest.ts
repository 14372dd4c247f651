/** The first of the items that cost least. There must be at least one. */
export function cheapest<Item>(items: readonly Item[], costOf: (item: Item) => number): Item {
  const costs = items.map(costOf);
  return items[costs.indexOf(Math.min(...costs))];
}

export function nearest(pitches: readonly number[], target: number): number {
  return cheapest(pitches, (pitch) => Math.abs(pitch - target));
}
