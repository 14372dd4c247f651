import type { Work } from '@/src/work/work';

import { copyLoopSlice } from '../loopSlice';
import type { StereoAudio } from '../stereoAudio';
import { brighten, SETTLING_FRAMES, type Brightening } from './brighten';
import { createInterpolator, INTERPOLATION_TAPS } from './interpolate';

/** With the interpolator's bell: flat to 21 kHz, and mirror images from 28 kHz up 70 dB down. */
const BRIGHTENING: Brightening = {
  feedforward: [2.4469765, 2.8270245, 0.3609725, -0.0208508],
  feedback: [2.2459761, 1.7540094, 0.5526425, 0.0614948],
};
/** It divides by 3 and by 16, so that the tape speeds need no rounding at all. */
const PHASES = 2352;
const MARGIN_FRAMES = SETTLING_FRAMES + INTERPOLATION_TAPS;

/** Resamples a loop to more frames than it has. */
export function* slowDown(loop: StereoAudio, frames: number): Work<StereoAudio> {
  const loopFrames = loop.left.length;
  const padded = yield* copyLoopSlice(loop, -MARGIN_FRAMES, loopFrames + MARGIN_FRAMES);
  yield* brighten(padded, BRIGHTENING);
  const interpolate = yield* createInterpolator(PHASES);
  const speed = loopFrames / frames;
  return yield* interpolate(padded, { firstPosition: MARGIN_FRAMES, speed, frames });
}
