import type { Work } from '@/src/work/work';

import { addDriftingCopy } from './driftingCopy';
import { sideOf, type MidSide } from './midSide';

/** A slow sweep and a light shiver in each copy, as in a string machine's ensemble. */
const SIDE_COPY = {
  delaySeconds: 0.013,
  slow: { hz: 0.47, cents: 11 },
  fast: { hz: 5.3, cents: 3 },
};
const MID_COPY = {
  delaySeconds: 0.021,
  slow: { hz: 0.71, cents: -9 },
  fast: { hz: 6.1, cents: 2.5 },
};

/** Spreads a loop between the speakers without changing its mono sum. `drift` runs from 0 to 1. */
export function widen(loop: MidSide, gain: number, drift: number): Work<void> {
  return addDriftingCopy(sideOf(loop), loop.mid, { ...SIDE_COPY, gain, drift });
}

/** The half of a chorus that one speaker can play: a second, wandering voice in the centre. */
export function thicken({ mid }: MidSide, gain: number): Work<void> {
  return addDriftingCopy(mid, mid, { ...MID_COPY, gain, drift: 1 });
}
