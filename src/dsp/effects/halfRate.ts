/** Echoes and reverb are darker than their source, so they run at half the rate and half the cost. */
import { copyInto } from '@/src/dsp/copyInto';
import { secondsToFrames } from '@/src/dsp/curve';
import { BLOCK_FRAMES } from '@/src/dsp/frameBlocks';
import { isSilent, SILENT_LEVEL } from '@/src/dsp/silence';
import { wrap } from '@/src/music/numbers';
import { SAMPLE_RATE_HZ } from '@/src/music/time';

import { createMidSide, type MidSide } from './midSide';

/** Takes each block of a send in turn, and puts what comes of it in a block of `wet`. */
export type SendEffect = (send: Float32Array, wet: Required<MidSide>) => void;

/** The last full-rate sample, and the level of the lows, at the end of the block before. */
interface SendMemory {
  before: number;
  lows: number;
}

interface ReturnMemory {
  lastMid: number;
  lastSide: number;
}

export const HALF_RATE_HZ = SAMPLE_RATE_HZ / 2;

/** Lows in a tail only muddy the kick and bass. */
const SEND_LOW_CUT_HZ = 260;
const SEAM_CROSSFADE_FRAMES = secondsToFrames(0.01);

/** How far a one-pole low-pass at the half rate moves towards its input in each frame. */
export function smoothingFor(cutoffHz: number): number {
  return 1 - Math.exp((-2 * Math.PI * cutoffHz) / HALF_RATE_HZ);
}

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
    if (firstFrame + 2 * BLOCK_FRAMES <= loopFrames)
      return addDoubled(loop, firstFrame, wet, memory);
    const doubled = createMidSide(2 * BLOCK_FRAMES);
    addDoubled(doubled, 0, wet, memory);
    addAcrossSeam(loop.mid, doubled.mid, firstFrame);
    addAcrossSeam(loop.side, doubled.side, firstFrame);
  };
}
