import { SAMPLE_RATE_HZ } from '@/src/music/time';

/** A late start never catches up, so nothing is scheduled closer to the clock than this. */
export const SCHEDULING_MARGIN_FRAMES = 0.03 * SAMPLE_RATE_HZ;

/** A request made closer than this to a bar line is too late for it, and takes the one after. */
export const LAUNCH_MARGIN_FRAMES = 0.04 * SAMPLE_RATE_HZ;
