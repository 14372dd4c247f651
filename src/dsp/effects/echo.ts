import { inFrameBlocks } from '@/src/dsp/frameBlocks';
import type { Work } from '@/src/work/work';

import { HALF_RATE_HZ, smoothingFor } from './halfRate';
import type { MidSide } from './midSide';

export interface Echo {
  seconds: number;
  /** The level of the first repeat. */
  gain: number;
  /** The level of each repeat against the one before. */
  feedback: number;
}

/** Each repeat is duller than the last, as on tape. */
const TOP_HZ = 3800;
/** How far to each side the repeats bounce. At 1 each would be in one speaker only. */
const BOUNCE = 0.75;
/** Repeats quieter than this are dropped. */
const FAINTEST_GAIN = 0.01;
const BLOCK_FRAMES = 6144;

export function echoTailSeconds({ seconds, gain, feedback }: Echo): number {
  const laterRepeats = Math.log(FAINTEST_GAIN / gain) / Math.log(feedback);
  return seconds * (1 + Math.max(1, laterRepeats));
}

/** Writes a ping-pong delay of a half-rate send into `wet`, which must be silent. */
export function writeEchoes(
  { mid, side }: Required<MidSide>,
  send: Float32Array,
  { seconds, gain, feedback }: Echo,
): Work<void> {
  const delayFrames = Math.round(seconds * HALF_RATE_HZ);
  const laterMid = mid.subarray(delayFrames);
  const laterSide = side.subarray(delayFrames);
  const smoothing = smoothingFor(TOP_HZ);
  const state = { dullMid: 0, dullSide: 0 };
  return inFrameBlocks(laterMid.length, BLOCK_FRAMES, (start, end) => {
    let { dullMid, dullSide } = state;
    for (let frame = start; frame < end; frame++) {
      const input = send[frame] * gain;
      laterMid[frame] = dullMid += (input + mid[frame] * feedback - dullMid) * smoothing;
      // The side changes sign on every repeat, which swaps left and right.
      laterSide[frame] = dullSide +=
        (input * BOUNCE - side[frame] * feedback - dullSide) * smoothing;
    }
    state.dullMid = dullMid;
    state.dullSide = dullSide;
  });
}
