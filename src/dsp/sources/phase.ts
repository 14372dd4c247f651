/** An oscillator's phase is a small integer, which an interpreter adds and wraps faster than a fraction. */
import { SAMPLE_RATE_HZ } from '@/src/music/time';

import { WAVETABLE_BITS } from './wavetable';

const PHASE_BITS = 29;

export const PHASE_PER_CYCLE = 2 ** PHASE_BITS;
export const PHASE_MASK = (1 << PHASE_BITS) - 1;
export const PHASE_TO_INDEX_BITS = PHASE_BITS - WAVETABLE_BITS;

const PHASE_STEP_PER_HZ = PHASE_PER_CYCLE / SAMPLE_RATE_HZ;

/** How far the phase moves in one frame. */
export function phaseStep(hz: number): number {
  return (hz * PHASE_STEP_PER_HZ) | 0;
}
