import { createDelayLine, type DelayLine } from '@/src/dsp/delayLine';
import { BLOCK_FRAMES, inFrameBlocks } from '@/src/dsp/frameBlocks';
import { isSilent } from '@/src/dsp/silence';
import { viewOf } from '@/src/dsp/viewOf';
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

interface Repeater extends Echo {
  midLine: DelayLine;
  sideLine: DelayLine;
}

/** Each repeat is duller than the last, as on tape. */
const TOP_HZ = 3800;
const DULLING = smoothingFor(TOP_HZ);
/** How far to each side the repeats bounce. At 1 each would be in one speaker only. */
const BOUNCE = 0.75;
/** Repeats quieter than this are dropped. */
const FAINTEST_GAIN = 0.01;

export function echoTailSeconds({ seconds, gain, feedback }: Echo): number {
  const laterRepeats = Math.log(FAINTEST_GAIN / gain) / Math.log(feedback);
  return seconds * (1 + Math.max(1, laterRepeats));
}

/** The lines hold each repeat one delay before it is heard, which is where `later` starts. */
function addRepeats(
  later: Required<MidSide>,
  send: Float32Array,
  start: number,
  end: number,
  { midLine, sideLine, gain, feedback }: Repeater,
): void {
  const { mid: laterMid, side: laterSide } = later;
  const { written: nextMid, delayed: lastMid } = midLine;
  const { written: nextSide, delayed: lastSide } = sideLine;
  const kept = 1 - DULLING;
  const inputGain = gain * DULLING;
  const returnGain = feedback * DULLING;
  const bounce = BOUNCE;
  let mid = start > 0 ? nextMid[start - 1] : 0;
  let side = start > 0 ? nextSide[start - 1] : 0;
  for (let frame = start; frame < end; frame++) {
    const input = inputGain * send[frame];
    mid = mid * kept + (input + returnGain * lastMid[frame]);
    // The side changes sign on every repeat, which swaps left and right.
    side = side * kept + (input - returnGain * lastSide[frame]);
    nextMid[frame] = mid;
    nextSide[frame] = side;
    laterMid[frame] += mid;
    laterSide[frame] += side * bounce;
  }
}

/** Adds a ping-pong delay of a half-rate send to `wet`. */
export function addEchoes(wet: Required<MidSide>, send: Float32Array, echo: Echo): Work<void> {
  const delayFrames = Math.round(echo.seconds * HALF_RATE_HZ);
  const later = { mid: viewOf(wet.mid, delayFrames), side: viewOf(wet.side, delayFrames) };
  const frames = later.mid.length;
  const midLine = createDelayLine(frames, delayFrames);
  const repeater = { ...echo, midLine, sideLine: createDelayLine(frames, delayFrames) };
  return inFrameBlocks(frames, BLOCK_FRAMES, (start, end) => {
    if (isSilent(send, start, end) && isSilent(midLine.delayed, start, end)) return;
    addRepeats(later, send, start, end, repeater);
  });
}
