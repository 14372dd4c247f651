import { wrap } from '@/src/music/numbers';
import { runToEnd, type Work } from '@/src/work/work';

import { createSilence, type StereoAudio } from './stereoAudio';
import { viewOf } from './viewOf';

const COPY_BLOCK_FRAMES = 131_072;

/** A copy of part of a loop that plays for ever: it may start before 0 and go round many times. */
export function* copyLoopSlice(
  loop: StereoAudio,
  startFrame: number,
  endFrame: number,
): Work<StereoAudio> {
  const loopFrames = loop.left.length;
  const slice = createSilence(endFrame - startFrame);
  for (let frame = startFrame; frame < endFrame;) {
    const from = wrap(frame, loopFrames);
    const to = Math.min(loopFrames, from + endFrame - frame, from + COPY_BLOCK_FRAMES);
    slice.left.set(viewOf(loop.left, from, to), frame - startFrame);
    slice.right.set(viewOf(loop.right, from, to), frame - startFrame);
    frame += to - from;
    yield;
  }
  return slice;
}

/** The same in one go, for a slice that is too short to hold up the screen. */
export function loopSlice(loop: StereoAudio, startFrame: number, endFrame: number): StereoAudio {
  return runToEnd(copyLoopSlice(loop, startFrame, endFrame));
}
