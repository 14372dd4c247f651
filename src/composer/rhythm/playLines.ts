import type { Random } from '@/src/music/random';

import { layPasses, type Grid } from './grid';
import { readHits, type Hit } from './hits';
import { barOf, type Line } from './notation';
import { drawLuck, varyBar, type Variation } from './varyBar';

/** Which ending each pass has: A B A C, A B A D. */
const ENDING_OF_PASS = [0, 1, 0, 2, 0, 1, 0, 3];
const ENDINGS = 4;

/**
 * Plays lines round the loop, one a pass in turn. Every pass starts the same way, so that the
 * groove holds, and only its second half varies.
 */
export function playLines(
  lines: readonly Line[],
  grid: Grid,
  variation: Variation,
  random: Random,
): Hit[] {
  const half = grid.barSteps / 2;
  const opening = drawLuck(random, half);
  const endings = Array.from({ length: ENDINGS }, () => drawLuck(random, half));
  return layPasses(grid, (pass) => {
    const bar = barOf(lines[pass % lines.length], grid.writtenMeter);
    const ending = endings[ENDING_OF_PASS[pass % ENDING_OF_PASS.length]];
    return readHits(varyBar(bar, [...opening, ...ending], variation));
  });
}
