import type { BarRange } from '@/src/project/song/blocks';

/** "bar 9" or "bars 9–16". Screens count from 1. */
export function describeBars({ startBar, endBar }: BarRange): string {
  return endBar - startBar === 1 ? `bar ${endBar}` : `bars ${startBar + 1}–${endBar}`;
}
