export function clamp(value: number, low: number, high: number): number {
  return Math.min(high, Math.max(low, value));
}

/** The remainder that is never negative: a position wrapped into a loop of this length. */
export function wrap(position: number, length: number): number {
  return ((position % length) + length) % length;
}
