import { inFrameBlocks } from '@/src/dsp/frameBlocks';
import { viewOf } from '@/src/dsp/viewOf';
import type { Random } from '@/src/music/random';
import type { Work } from '@/src/work/work';

/** Hands out fresh white noise between -1 and 1. */
export type NoiseSource = (frames: number) => Work<Float32Array>;

const STOCK_FRAMES = 32_768;
/** Cuts this short, from random places in the stock, are never heard to repeat. */
const CUT_FRAMES = 512;
const FRAMES_PER_SEED = 8192;
const INT32_RANGE = 2 ** 31;

/** Marsaglia's 32-bit xorshift, inline because a call for each sample would cost far more. */
function fillWithNoise(samples: Float32Array, seed: number): void {
  const frames = samples.length;
  let state = seed;
  for (let frame = 0; frame < frames; frame++) {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    samples[frame] = state / INT32_RANGE;
  }
}

function* drawStock(random: Random): Work<Float32Array> {
  const stock = new Float32Array(STOCK_FRAMES);
  yield* inFrameBlocks(STOCK_FRAMES, FRAMES_PER_SEED, (start, end) =>
    fillWithNoise(viewOf(stock, start, end), random.integer(1, INT32_RANGE - 1)),
  );
  return stock;
}

/** Noise is drawn once and then copied, which is native and costs next to nothing. */
export function createNoiseSource(random: Random): NoiseSource {
  let drawnStock: Float32Array | undefined;

  return function* cutNoise(frames) {
    const stock = (drawnStock ??= yield* drawStock(random));
    const noise = new Float32Array(frames);
    for (let frame = 0; frame < frames; frame += CUT_FRAMES) {
      const from = random.integer(0, STOCK_FRAMES - CUT_FRAMES);
      noise.set(viewOf(stock, from, from + Math.min(CUT_FRAMES, frames - frame)), frame);
      if (frame % STOCK_FRAMES === 0) yield;
    }
    return noise;
  };
}
