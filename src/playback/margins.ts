import { FADE_OUT_FRAMES } from '@/src/audio/edgeFades';
import { SAMPLE_RATE_HZ } from '@/src/music/time';

/** A late start never catches up, so even the fade before a change keeps 30 ms ahead of the clock. */
export const SCHEDULING_MARGIN_FRAMES = 0.03 * SAMPLE_RATE_HZ + FADE_OUT_FRAMES;

/** A request made closer than this to a bar line is too late for it, and takes the one after. */
export const LAUNCH_MARGIN_FRAMES = 0.04 * SAMPLE_RATE_HZ;
