import type { Work } from '@/src/work/work';

import { BLOCK_FRAMES, inFrameBlocks } from '../frameBlocks';
import type { StereoAudio } from '../stereoAudio';

/**
 * A recursive filter that undoes the dulling of one bell, and cuts what would alias. Each is fitted
 * to its bell, so neither can change alone: docs/clip-processing.md says how.
 */
export interface Brightening {
  /** The weights of an input and of the three before it. */
  feedforward: readonly [number, number, number, number];
  /** The weights of the last four outputs, which are subtracted. */
  feedback: readonly [number, number, number, number];
}

/** The filter starts from rest, so this much at each end of what it is given comes out wrong. */
export const SETTLING_FRAMES = 128;

const FORWARDS = 1;
const BACKWARDS = -1;

/** How far a filter has got along a channel, and what it owes to each of the next four samples. */
interface Sweep {
  frame: number;
  step: number;
  owed: number[];
}

function sweepOn(samples: Float32Array, filter: Brightening, sweep: Sweep, frames: number): Sweep {
  const [forward0, forward1, forward2, forward3] = filter.feedforward;
  const [back1, back2, back3, back4] = filter.feedback;
  let [owed1, owed2, owed3, owed4] = sweep.owed;
  const { step } = sweep;
  const endFrame = sweep.frame + frames * step;
  for (let frame = sweep.frame; frame !== endFrame; frame += step) {
    const input = samples[frame];
    const output = owed1 + forward0 * input;
    owed1 = owed2 + forward1 * input - back1 * output;
    owed2 = owed3 + forward2 * input - back2 * output;
    owed3 = forward3 * input - (owed4 + back3 * output);
    owed4 = back4 * output;
    samples[frame] = output;
  }
  return { frame: endFrame, step, owed: [owed1, owed2, owed3, owed4] };
}

function* sweepChannel(samples: Float32Array, filter: Brightening, step: number): Work<void> {
  const frame = step === FORWARDS ? 0 : samples.length - 1;
  let sweep: Sweep = { frame, step, owed: [0, 0, 0, 0] };
  yield* inFrameBlocks(samples.length, BLOCK_FRAMES, (start, end) => {
    sweep = sweepOn(samples, filter, sweep, end - start);
  });
}

/** Filters audio in place, once in each direction, so that no frequency is delayed. */
export function* brighten({ left, right }: StereoAudio, filter: Brightening): Work<void> {
  for (const samples of [left, right]) {
    yield* sweepChannel(samples, filter, FORWARDS);
    yield* sweepChannel(samples, filter, BACKWARDS);
  }
}
