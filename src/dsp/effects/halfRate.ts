/** Echoes and reverb are darker than their source, so they run at half the rate and half the cost. */
import { secondsToFrames } from '@/src/dsp/curve';
import { inFrameBlocks } from '@/src/dsp/frameBlocks';
import { SAMPLE_RATE_HZ } from '@/src/music/time';
import type { Work } from '@/src/work/work';

export const HALF_RATE_HZ = SAMPLE_RATE_HZ / 2;

/** Lows in a tail only muddy the kick and bass. */
const SEND_LOW_CUT_HZ = 260;
const SEAM_CROSSFADE_FRAMES = secondsToFrames(0.01);
const BLOCK_FRAMES = 8192;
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

/** One pass of a loop at half rate, without its lows, followed by room for a tail. */
export function* createSend(loop: Float32Array, tailSeconds: number): Work<Float32Array> {
  // The crossfade's length again lets the low cut settle.
  const soundingFrames = Math.ceil(loop.length / 2) + SEAM_CROSSFADE_FRAMES;
  const source = onePass(loop, 2 * soundingFrames);
  const send = new Float32Array(soundingFrames + Math.ceil(tailSeconds * HALF_RATE_HZ));
  const smoothing = smoothingFor(SEND_LOW_CUT_HZ);
  const state = { before: 0, lows: 0 };
  yield* inFrameBlocks(soundingFrames, BLOCK_FRAMES, (start, end) => {
    let { before, lows } = state;
    for (let frame = start, index = 2 * start; frame < end; frame++) {
      const centre = source[index++];
      const after = source[index++];
      const highs = ((before + after) / 2 + centre) / 2 - lows;
      lows += highs * smoothing;
      send[frame] = highs;
      before = after;
    }
    state.before = before;
    state.lows = lows;
  });
  return send;
}

/** Adds what lies past the end of the loop back onto its start, as many times round as it takes. */
function* wrapTail(wet: Float32Array, loopFrames: number): Work<void> {
  const turnFrames = loopFrames / 2;
  const fadeFrames = (wet.length - turnFrames) * FADED_TAIL;
  for (let turnStart = turnFrames; turnStart < wet.length; turnStart += turnFrames) {
    // After an odd number of full-rate frames, a turn starts between two half-rate ones.
    const before = wet.subarray(Math.floor(turnStart));
    const after = wet.subarray(Math.ceil(turnStart));
    const framesLeft = after.length;
    yield* inFrameBlocks(
      Math.min(framesLeft, Math.ceil(turnFrames)),
      BLOCK_FRAMES,
      (start, end) => {
        for (let frame = start; frame < end; frame++) {
          const fade = (framesLeft - frame) / fadeFrames;
          wet[frame] += ((before[frame] + after[frame]) / 2) * (fade < 1 ? fade : 1);
        }
      },
    );
  }
}

function addDoubled(loop: Float32Array, wet: Float32Array, start: number, end: number): void {
  let sample = wet[start];
  for (let frame = start, index = 2 * start; frame < end;) {
    const next = wet[++frame];
    loop[index++] += sample;
    loop[index++] += (sample + next) / 2;
    sample = next;
  }
}

/** Adds a half-rate signal to the loop it was sent from, with its tail wrapped round to the start. */
export function* addReturn(loop: Float32Array, wet: Float32Array): Work<void> {
  yield* wrapTail(wet, loop.length);
  const pairs = Math.floor(loop.length / 2);
  if (loop.length % 2 === 0) wet[pairs] = wet[0];
  else loop[loop.length - 1] += wet[pairs];

  yield* inFrameBlocks(pairs, BLOCK_FRAMES, (start, end) => addDoubled(loop, wet, start, end));
}
