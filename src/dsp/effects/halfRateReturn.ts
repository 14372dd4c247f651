import { BLOCK_FRAMES } from '@/src/dsp/frameBlocks';
import { wrap } from '@/src/music/numbers';

import { createMidSide, type MidSide } from './midSide';

/** The last samples of the block before. */
interface ReturnMemory {
  lastMid: number;
  lastSide: number;
}

/** Each sample is added after the point halfway to it from the one before. */
function addDoubled(
  { mid, side }: Required<MidSide>,
  firstFrame: number,
  { mid: wetMid, side: wetSide }: Required<MidSide>,
  memory: ReturnMemory,
): void {
  const frames = wetMid.length;
  let { lastMid, lastSide } = memory;
  for (let frame = 0, index = firstFrame; frame < frames; frame++, index++) {
    const nextMid = wetMid[frame];
    const nextSide = wetSide[frame];
    mid[index] += 0.5 * (lastMid + nextMid);
    side[index] += 0.5 * (lastSide + nextSide);
    index++;
    mid[index] += nextMid;
    side[index] += nextSide;
    lastMid = nextMid;
    lastSide = nextSide;
  }
  memory.lastMid = lastMid;
  memory.lastSide = lastSide;
}

function addAcrossSeam(loop: Float32Array, samples: Float32Array, firstFrame: number): void {
  for (let frame = 0; frame < samples.length; frame++) {
    loop[(firstFrame + frame) % loop.length] += samples[frame];
  }
}

/** Adds half-rate blocks, in order, to the loop that they were sent from, round and round it. */
export function createReturn(
  loop: Required<MidSide>,
): (wet: Required<MidSide>, startFrame: number) => void {
  const loopFrames = loop.mid.length;
  const memory = { lastMid: 0, lastSide: 0 };
  return (wet, startFrame) => {
    const firstFrame = wrap(2 * startFrame - 1, loopFrames);
    if (firstFrame + 2 * BLOCK_FRAMES <= loopFrames) {
      addDoubled(loop, firstFrame, wet, memory);
      return;
    }
    const doubled = createMidSide(2 * BLOCK_FRAMES);
    addDoubled(doubled, 0, wet, memory);
    addAcrossSeam(loop.mid, doubled.mid, firstFrame);
    addAcrossSeam(loop.side, doubled.side, firstFrame);
  };
}
