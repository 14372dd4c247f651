/** Echoes and reverb are darker than their source, so they run at half the rate and half the cost. */
import { SAMPLE_RATE_HZ } from '@/src/music/time';

import type { MidSide } from './midSide';

/** Takes each block of a send in turn, and puts what comes of it in a block of `wet`. */
export type SendEffect = (send: Float32Array, wet: Required<MidSide>) => void;

export const HALF_RATE_HZ = SAMPLE_RATE_HZ / 2;

/** How far a one-pole low-pass at the half rate moves towards its input in each frame. */
export function smoothingFor(cutoffHz: number): number {
  return 1 - Math.exp((-2 * Math.PI * cutoffHz) / HALF_RATE_HZ);
}
