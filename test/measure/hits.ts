import { loopSlice } from '@/src/dsp/loopSlice';
import type { StereoAudio } from '@/src/dsp/stereoAudio';

const OPENING_FRAMES = 48;
const SEARCH_FRAMES = 960;
const WINDOW_FRAMES = 240;
const REMEMBERED_WINDOWS = 6;
/** Energy ratios: 6 dB up, and no more than 40 dB under the loudest window. */
const HIT_RISE = 4;
const QUIETEST_HIT = 1e-4;

/** How far from `expectedFrame` the first millisecond of one of the original's hits turns up. */
export function hitStrayFrames(
  original: StereoAudio,
  hitFrame: number,
  processed: StereoAudio,
  expectedFrame: number,
): number {
  const opening = loopSlice(original, hitFrame, hitFrame + OPENING_FRAMES).left;
  const endFrame = expectedFrame + SEARCH_FRAMES + OPENING_FRAMES;
  const nearby = loopSlice(processed, expectedFrame - SEARCH_FRAMES, endFrame).left;
  const errors = Array.from({ length: 2 * SEARCH_FRAMES }, (_, start) =>
    opening.reduce((sum, sample, frame) => sum + (sample - nearby[start + frame]) ** 2, 0),
  );
  return Math.abs(errors.indexOf(Math.min(...errors)) - SEARCH_FRAMES);
}

/** To the nearest 5 ms, where the highs jump above all of the 30 ms before: audible hits in a mix. */
export function suddenRiseFrames({ left }: StereoAudio): number[] {
  const energies = new Array<number>(Math.floor(left.length / WINDOW_FRAMES)).fill(0);
  for (let frame = 1; frame < energies.length * WINDOW_FRAMES; frame += 1) {
    energies[Math.floor(frame / WINDOW_FRAMES)] += (left[frame] - left[frame - 1]) ** 2;
  }
  const floor = Math.max(...energies) * QUIETEST_HIT;
  return energies.flatMap((energy, window) => {
    if (window < REMEMBERED_WINDOWS || energy < floor) return [];
    const before = Math.max(...energies.slice(window - REMEMBERED_WINDOWS, window));
    return energy > HIT_RISE * before ? [window * WINDOW_FRAMES] : [];
  });
}
