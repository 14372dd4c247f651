import { SAMPLE_RATE_HZ } from '@/src/music/time';

export const FRAMES_PER_MS = SAMPLE_RATE_HZ / 1000;

/** One cycle of the lowest A on a piano, 27.5 Hz. */
export const LONGEST_CYCLE_FRAMES = 37 * FRAMES_PER_MS;
