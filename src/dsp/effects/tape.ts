import { along, steady } from '@/src/dsp/curve';
import { filterLoop } from '@/src/dsp/shaping/filter';
import type { Work } from '@/src/work/work';

import { addDriftingCopy } from './driftingCopy';

const WOW = { hz: 0.55, cents: 16 };
const FLUTTER = { hz: 6.7, cents: 5 };
/** From new to worn out. */
const TOP_HZ = { from: 15_000, to: 3500 };

/** The unsteady speed of a tape that is worn by an amount from 0 to 1. */
export function addWobble(loop: Float32Array, wear: number): Work<void> {
  return addDriftingCopy(loop, loop, {
    replaces: true,
    gain: 1,
    drift: wear,
    delaySeconds: 0,
    slow: WOW,
    fast: FLUTTER,
  });
}

/** The treble that such a tape has lost. */
export function dullTop(loop: Float32Array, wear: number): Work<void> {
  return filterLoop(loop, { kind: 'lowPass', cutoffAt: steady(along(TOP_HZ, wear)) });
}
