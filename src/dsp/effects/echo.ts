import { advance, createDelayLine, type DelayLine } from '@/src/dsp/delayLine';
import { BLOCK_FRAMES } from '@/src/dsp/frameBlocks';
import { isSilent } from '@/src/dsp/silence';

import { HALF_RATE_HZ, smoothingFor, type SendEffect } from './halfRate';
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
  /** What was last written to each line. */
  dullMid: number;
  dullSide: number;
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

function addRepeats(send: Float32Array, wet: Required<MidSide>, repeater: Repeater): void {
  const { mid: wetMid, side: wetSide } = wet;
  const { written: writtenMid, delayed: delayedMid } = repeater.midLine;
  const { written: writtenSide, delayed: delayedSide } = repeater.sideLine;
  const kept = 1 - DULLING;
  const inputGain = repeater.gain * DULLING;
  const repeatGain = repeater.feedback * DULLING;
  const bounce = BOUNCE;
  const frames = wetMid.length;
  let { dullMid, dullSide } = repeater;
  for (let frame = 0; frame < frames; frame++) {
    const input = inputGain * send[frame];
    const mid = delayedMid[frame];
    const side = delayedSide[frame];
    dullMid = dullMid * kept + (input + repeatGain * mid);
    // The side changes sign on every repeat, which swaps left and right.
    dullSide = dullSide * kept + (input - repeatGain * side);
    writtenMid[frame] = dullMid;
    writtenSide[frame] = dullSide;
    wetMid[frame] += mid;
    wetSide[frame] += side * bounce;
  }
  repeater.dullMid = dullMid;
  repeater.dullSide = dullSide;
}

/** A ping-pong delay, which adds to each block of `wet`. */
export function createEcho(echo: Echo): SendEffect {
  const delayFrames = Math.round(echo.seconds * HALF_RATE_HZ);
  const midLine = createDelayLine(BLOCK_FRAMES, delayFrames);
  const sideLine = createDelayLine(BLOCK_FRAMES, delayFrames);
  const repeater = { ...echo, midLine, sideLine, dullMid: 0, dullSide: 0 };
  return (send, wet) => {
    if (isSilent(send) && isSilent(midLine.delayed, 0, BLOCK_FRAMES)) {
      midLine.written.fill(0);
      sideLine.written.fill(0);
    } else {
      addRepeats(send, wet, repeater);
    }
    advance(midLine);
    advance(sideLine);
  };
}
