import type { Meter } from '@/src/music/meter';

import { DOUBLE_TIME, HALF_TIME } from './pace';

/**
 * Halved or doubled as written, the 2+2+3 of 7/8 would fall between the groups of the real bar.
 * These tables say where each of the 14 written steps goes instead.
 *
 * In half time a pass is two bars. Its third group starts the second bar, and the pickup to that
 * group leads back to the top instead.
 */
const HALF_TIME_STEPS = [0, 1, 2, 3, 4, 5, 6, 13, 7, 8, 9, 10, 11, 12];
/** In double time a bar is two passes. The second waits for the long group, led in by its last eighth. */
const DOUBLE_TIME_SECOND_PASS_STEPS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 0, 1];

/** Where in its pass a written step is played, still counted in written steps. */
export function regroup(step: number, pass: number, meter: Meter, stepScale: number): number {
  if (meter !== '7/8') return step;
  if (stepScale === HALF_TIME) return HALF_TIME_STEPS[step];
  return stepScale === DOUBLE_TIME && pass % 2 === 1 ? DOUBLE_TIME_SECOND_PASS_STEPS[step] : step;
}
