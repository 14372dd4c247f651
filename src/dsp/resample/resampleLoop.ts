import type { Work } from '@/src/work/work';

import { copyLoopSlice } from '../loopSlice';
import type { StereoAudio } from '../stereoAudio';
import { createSincReader } from './sincReader';

/** Plays a loop faster or slower, like tape, so that one pass lasts exactly `frames`. */
export function* resampleLoop(loop: StereoAudio, frames: number): Work<StereoAudio> {
  const loopFrames = loop.left.length;
  if (frames === loopFrames) return loop;
  const { reachFrames, read } = createSincReader(loopFrames / frames);
  // The filter reads across the seam, so the seam stays as smooth as it was.
  const padded = yield* copyLoopSlice(loop, -reachFrames, loopFrames + reachFrames);
  return yield* read(padded, reachFrames, frames);
}
