/** Echoes and reverb are darker than their source, so they run at half the rate and half the cost. */
import { secondsToFrames } from '@/src/dsp/curve';
import { BLOCK_FRAMES, inFrameBlocks } from '@/src/dsp/frameBlocks';
import { addRamp } from '@/src/dsp/shaping/gain';
import { isSilent, SILENT_LEVEL } from '@/src/dsp/silence';
import { viewOf } from '@/src/dsp/viewOf';
import { SAMPLE_RATE_HZ } from '@/src/music/time';
import type { Work } from '@/src/work/work';

import type { MidSide } from './midSide';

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

/** One pass of a loop with soft ends, which add up to the whole when they are wrapped together. */
function onePass(loop: Float32Array, frames: number): Float32Array {
  const pass = new Float32Array(frames);
  pass.set(loop);
  for (let frame = 0; frame < SEAM_CROSSFADE_FRAMES; frame++) {
    pass[frame] *= frame / SEAM_CROSSFADE_FRAMES;
    pass[loop.length + frame] = loop[frame] - pass[frame];
  }
  return pass;
}

/** Takes the level of the lows before the block, and gives their level after it. */
function writeHalved(
  send: Float32Array,
  source: Float32Array,
  start: number,
  end: number,
  startLows: number,
): number {
  const smoothing = smoothingFor(SEND_LOW_CUT_HZ);
  let lows = startLows;
  let index = 2 * start - 1;
  let before = start > 0 ? source[index] : 0;
  for (let frame = start; frame < end; frame++) {
    const centre = source[++index];
    const after = source[++index];
    const highs = 0.5 * (centre + 0.5 * (before + after)) - lows;
    lows += highs * smoothing;
    send[frame] = highs;
    before = after;
  }
  return lows;
}

/** One pass of a loop at half rate, without its lows, followed by room for a tail. */
export function* createSend(loop: Float32Array, tailSeconds: number): Work<Float32Array> {
  // The crossfade's length again lets the low cut settle.
  const soundingFrames = Math.ceil(loop.length / 2) + SEAM_CROSSFADE_FRAMES;
  const source = onePass(loop, 2 * soundingFrames);
  const send = new Float32Array(soundingFrames + Math.ceil(tailSeconds * HALF_RATE_HZ));
  let lows = 0;
  yield* inFrameBlocks(soundingFrames, BLOCK_FRAMES, (start, end) => {
    if (Math.abs(lows) < SILENT_LEVEL && isSilent(source, 2 * start, 2 * end)) return;
    lows = writeHalved(send, source, start, end, lows);
  });
  return send;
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
