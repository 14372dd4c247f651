import { average } from '@/src/music/statistics';

const QUANTILES = 200;

/** The earth mover's distance: how far, on average, one set's values must move to become the other. */
export function earthMoversDistance(first: number[], second: number[]): number {
  const [these, those] = [first, second].map((values) =>
    [...values].sort((low, high) => low - high),
  );
  const at = (values: number[], index: number): number =>
    values[Math.floor(((index + 0.5) / QUANTILES) * values.length)];
  const moves = Array.from({ length: QUANTILES }, (_, index) =>
    Math.abs(at(these, index) - at(those, index)),
  );
  return average(moves);
}
