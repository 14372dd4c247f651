/** Echoes and reverb are darker than their source, so they run at half the rate and half the cost. */
import { copyInto } from '@/src/dsp/copyInto';
import { secondsToFrames } from '@/src/dsp/curve';
import { BLOCK_FRAMES, inFrameBlocks } from '@/src/dsp/frameBlocks';
import { addRamp } from '@/src/dsp/shaping/gain';
import { isSilent, SILENT_LEVEL } from '@/src/dsp/silence';
import { viewOf } from '@/src/dsp/viewOf';
import { SAMPLE_RATE_HZ } from '@/src/music/time';
import type { Work } from '@/src/work/work';

import type { MidSide } from './midSide';

/** Takes each block of a send in turn, and puts what comes of it in a block of `wet`. */
export type SendEffect = (send: Float32Array, wet: Required<MidSide>) => void;

/** The last full-rate sample, and the level of the lows, at the end of the block before. */
interface SendMemory {
  before: number;
  lows: number;
}

export const HALF_RATE_HZ = SAMPLE_RATE_HZ / 2;

/** Lows in a tail only muddy the kick and bass. */
const SEND_LOW_CUT_HZ = 260;
const SEAM_CROSSFADE_FRAMES = secondsToFrames(0.01);
/** The last share of a tail, over which it is faded out. */
const FADED_TAIL = 0.4;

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

/** Room for all that comes back from a loop's send, with a tail after it. */
export function createReturn(loopFrames: number, tailSeconds: number): Required<MidSide> {
  // The crossfade's length again lets the low cut settle.
  const sentFrames = Math.ceil(loopFrames / 2) + SEAM_CROSSFADE_FRAMES;
  const frames = sentFrames + Math.ceil(tailSeconds * HALF_RATE_HZ);
  return { mid: new Float32Array(frames), side: new Float32Array(frames) };
}

/** Adds what lies past the end of the loop back onto its start, as many times round as it takes. */
function* wrapTail(wet: Float32Array, loopFrames: number): Work<void> {
  const turnFrames = loopFrames / 2;
  const fadeFrames = (wet.length - turnFrames) * FADED_TAIL;
  for (let turnStart = turnFrames; turnStart < wet.length; turnStart += turnFrames) {
    // After an odd number of full-rate frames, a turn starts between two half-rate ones.
    const firstFrames = new Set([Math.floor(turnStart), Math.ceil(turnStart)]);
    for (const firstFrame of firstFrames) {
      const tail = viewOf(wet, firstFrame);
      const gainAt = (frame: number): number =>
        Math.min(1, (tail.length - frame) / fadeFrames) / firstFrames.size;
      const frames = Math.min(tail.length, Math.ceil(turnFrames));
      yield* inFrameBlocks(frames, BLOCK_FRAMES, (start, end) =>
        addRamp(wet, tail, start, end, gainAt(start), gainAt(end)),
      );
    }
  }
}

function addDoubled(
  { mid, side }: Required<MidSide>,
  { mid: wetMid, side: wetSide }: Required<MidSide>,
  start: number,
  end: number,
): void {
  let midSample = wetMid[start];
  let sideSample = wetSide[start];
  for (let frame = start + 1, index = 2 * start; frame <= end; frame++, index++) {
    const nextMid = wetMid[frame];
    const nextSide = wetSide[frame];
    mid[index] += midSample;
    side[index] += sideSample;
    index++;
    mid[index] += 0.5 * (midSample + nextMid);
    side[index] += 0.5 * (sideSample + nextSide);
    midSample = nextMid;
    sideSample = nextSide;
  }
}

/** Adds a half-rate signal to the loop it was sent from, with its tail wrapped round to the start. */
export function* addReturn(loop: Required<MidSide>, wet: Required<MidSide>): Work<void> {
  const frames = loop.mid.length;
  const pairs = Math.floor(frames / 2);
  for (const channel of ['mid', 'side'] as const) {
    yield* wrapTail(wet[channel], frames);
    if (frames % 2 === 0) wet[channel][pairs] = wet[channel][0];
    else loop[channel][frames - 1] += wet[channel][pairs];
  }
  yield* inFrameBlocks(pairs, BLOCK_FRAMES, (start, end) => addDoubled(loop, wet, start, end));
}
