import { wrap } from '@/src/music/numbers';

import { createSilence, type StereoAudio } from './stereoAudio';

/** A copy of part of a loop that plays for ever: it may start before 0 and go round many times. */
export function loopSlice(loop: StereoAudio, startFrame: number, endFrame: number): StereoAudio {
  const loopFrames = loop.left.length;
  const slice = createSilence(endFrame - startFrame);
  for (let frame = startFrame; frame < endFrame;) {
    const from = wrap(frame, loopFrames);
    const to = Math.min(loopFrames, from + endFrame - frame);
    slice.left.set(loop.left.subarray(from, to), frame - startFrame);
    slice.right.set(loop.right.subarray(from, to), frame - startFrame);
    frame += to - from;
  }
  return slice;
}
