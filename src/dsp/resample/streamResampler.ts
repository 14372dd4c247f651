import type { Work } from '@/src/work/work';

import { createSilence, type StereoAudio } from '../stereoAudio';
import { createSincReader } from './sincReader';

/** Changes the sample rate of audio that arrives in blocks of any size, with no delay. */
export interface StreamResampler {
  /** Returns as much as can be worked out so far. The block is copied and may be reused. */
  push(block: StereoAudio): Work<StereoAudio>;
  /** Returns the last few frames, which bring the total to `resampledFrames`. */
  finish(): Work<StereoAudio>;
}

export function resampledFrames(frames: number, fromHz: number, toHz: number): number {
  return Math.round((frames * toHz) / fromHz);
}

function join(first: Float32Array, second: Float32Array): Float32Array {
  const joined = new Float32Array(first.length + second.length);
  joined.set(first);
  joined.set(second, first.length);
  return joined;
}

export function createStreamResampler(fromHz: number, toHz: number): StreamResampler {
  const { reachFrames, read } = createSincReader(fromHz / toHz);
  let held = createSilence(reachFrames);
  let heldStartFrame = -reachFrames;
  let framesIn = 0;
  let framesOut = 0;

  function* readUpTo(endFrameOut: number, block: StereoAudio): Work<StereoAudio> {
    const position = (framesOut * fromHz) / toHz - heldStartFrame;
    const spentFrames = Math.floor(position) - reachFrames;
    held = {
      left: join(held.left.subarray(spentFrames), block.left),
      right: join(held.right.subarray(spentFrames), block.right),
    };
    heldStartFrame += spentFrames;
    const frames = Math.max(0, endFrameOut - framesOut);
    framesOut += frames;
    return yield* read(held, position - spentFrames, frames);
  }

  return {
    *push(block) {
      framesIn += block.left.length;
      return yield* readUpTo(Math.floor(((framesIn - reachFrames) * toHz) / fromHz), block);
    },
    finish: () => readUpTo(resampledFrames(framesIn, fromHz, toHz), createSilence(reachFrames)),
  };
}
