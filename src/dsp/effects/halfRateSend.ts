import { copyInto } from '@/src/dsp/copyInto';
import { secondsToFrames } from '@/src/dsp/curve';
import { BLOCK_FRAMES } from '@/src/dsp/frameBlocks';
import { isSilent, SILENT_LEVEL } from '@/src/dsp/silence';

import { smoothingFor } from './halfRate';

/** The last full-rate sample, and the level of the lows, at the end of the block before. */
interface SendMemory {
  before: number;
  lows: number;
}

/** Lows in a tail only muddy the kick and bass. */
const SEND_LOW_CUT_HZ = 260;
const SEAM_CROSSFADE_FRAMES = secondsToFrames(0.01);

function writeHalved(send: Float32Array, source: Float32Array, memory: SendMemory): void {
  const smoothing = smoothingFor(SEND_LOW_CUT_HZ);
  const frames = send.length;
  let { before, lows } = memory;
  for (let frame = 0, index = -1; frame < frames; frame++) {
    const centre = source[++index];
    const after = source[++index];
    const highs = 0.5 * (centre + 0.5 * (before + after)) - lows;
    lows += highs * smoothing;
    send[frame] = highs;
    before = after;
  }
  memory.before = before;
  memory.lows = lows;
}

/**
 * One pass of a loop at half rate, without its lows, and then silence. Its ends are soft, and add up
 * to the whole when they are wrapped together. Its blocks must be asked for in order.
 */
export function createSend(loop: Float32Array): (startFrame: number) => Float32Array {
  const opening = loop.slice(0, SEAM_CROSSFADE_FRAMES);
  const fadingIn = opening.map((sample, frame) => (sample * frame) / SEAM_CROSSFADE_FRAMES);
  const fadingOut = opening.map((sample, frame) => sample - fadingIn[frame]);
  const source = new Float32Array(2 * BLOCK_FRAMES);
  const send = new Float32Array(BLOCK_FRAMES);
  const memory = { before: 0, lows: 0 };
  return (startFrame) => {
    source.fill(0);
    copyInto(source, loop, -2 * startFrame);
    copyInto(source, fadingIn, -2 * startFrame);
    copyInto(source, fadingOut, loop.length - 2 * startFrame);
    if (Math.abs(memory.lows) < SILENT_LEVEL && isSilent(source)) return send.fill(0);
    writeHalved(send, source, memory);
    return send;
  };
}
