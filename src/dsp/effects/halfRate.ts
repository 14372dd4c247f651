/** Echoes and reverb are darker than their source, so they run at half the rate and half the cost. */
import { inFrameBlocks } from '@/src/dsp/frameBlocks';
import { mixAroundLoop } from '@/src/dsp/shaping/gain';
import { SAMPLE_RATE_HZ } from '@/src/music/time';
import type { Work } from '@/src/work/work';

export const HALF_RATE_HZ = SAMPLE_RATE_HZ / 2;

/** Lows in a tail only muddy the kick and bass. */
const SEND_LOW_CUT_HZ = 260;
const BLOCK_FRAMES = 8192;
/** The share of a tail that is left alone before the rest is faded out. */
const UNFADED_TAIL = 0.6;

/** How far a one-pole low-pass at the half rate moves towards its input in each frame. */
export function smoothingFor(cutoffHz: number): number {
  return 1 - Math.exp((-2 * Math.PI * cutoffHz) / HALF_RATE_HZ);
}

/** One pass of a loop at half rate, without its lows, followed by room for a tail. */
export function* createSend(loop: Float32Array, tailSeconds: number): Work<Float32Array> {
  const frames = Math.ceil(loop.length / 2 + tailSeconds * HALF_RATE_HZ);
  const source = new Float32Array(2 * frames);
  source.set(loop);
  const send = new Float32Array(frames);
  const smoothing = smoothingFor(SEND_LOW_CUT_HZ);
  const state = { before: 0, lows: 0 };
  // Once the low cut has settled there is only silence to copy.
  const soundingFrames = Math.min(frames, Math.ceil(loop.length / 2) + BLOCK_FRAMES);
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

/** Adds a half-rate signal to the loop it was sent from, with its tail wrapped round to the start. */
export function* addReturn(loop: Float32Array, wet: Float32Array): Work<void> {
  const unrolled = new Float32Array(2 * wet.length);
  unrolled.set(loop);
  yield* inFrameBlocks(wet.length - 1, BLOCK_FRAMES, (start, end) => {
    let sample = wet[start];
    for (let frame = start, index = 2 * start; frame < end;) {
      const next = wet[++frame];
      unrolled[index++] += sample;
      unrolled[index++] += (sample + next) / 2;
      sample = next;
    }
  });
  loop.set(unrolled.subarray(0, loop.length));
  const tail = unrolled.subarray(loop.length);
  yield* mixAroundLoop(loop, tail, 0, [
    { frame: 0, gain: 1 },
    { frame: Math.floor(tail.length * UNFADED_TAIL), gain: 1 },
    { frame: tail.length, gain: 0 },
  ]);
}
