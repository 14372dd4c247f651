import { steady } from '@/src/dsp/curve';
import { filterLoop } from '@/src/dsp/shaping/filter';
import type { Work } from '@/src/work/work';

import { addDriftingCopy } from './driftingCopy';

const WOW = { hz: 0.55, cents: 16 };
const FLUTTER = { hz: 6.7, cents: 5 };
const NEW_TAPE_TOP_HZ = 15_000;
const WORN_TAPE_TOP_HZ = 3500;

/** The unsteady speed of a tape that is worn by an amount from 0 to 1. */
export function* addWobble(loop: Float32Array, wear: number): Work<void> {
  const wobbled = new Float32Array(loop.length);
  yield* addDriftingCopy(wobbled, loop, {
    gain: 1,
    delaySeconds: 0,
    slow: { hz: WOW.hz, cents: WOW.cents * wear },
    fast: { hz: FLUTTER.hz, cents: FLUTTER.cents * wear },
  });
  loop.set(wobbled);
}

/** The treble that such a tape has lost. */
export function dullTop(loop: Float32Array, wear: number): Work<void> {
  const topHz = NEW_TAPE_TOP_HZ * (WORN_TAPE_TOP_HZ / NEW_TAPE_TOP_HZ) ** wear;
  return filterLoop(loop, { kind: 'lowPass', cutoffAt: steady(topHz) });
}
