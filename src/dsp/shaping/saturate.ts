import { inFrameBlocks } from '@/src/dsp/frameBlocks';
import type { Work } from '@/src/work/work';

/** A high-pass at about 8 Hz. */
const DC_DRAIN = 0.001;
const BLOCK_FRAMES = 8192;

/**
 * Soft clipping on the curve x / √(1 + x²). A sample of size `fullScale` comes out unchanged, and
 * is pushed to `hardness` on the curve: 1 is warm, 5 is fuzz. Each output is the curve's mean
 * between two inputs, which keeps most of the new overtones from aliasing. A lopsided wave gains DC
 * as it is clipped, and that is drained off.
 */
export function saturate(samples: Float32Array, hardness: number, fullScale = 1): Work<void> {
  // Working in the samples' own units saves scaling each one on the way in.
  const kneePower = (fullScale / hardness) ** 2;
  const makeUp = Math.sqrt(kneePower + fullScale * fullScale);
  const state = { previous: 0, offset: 0 };
  return inFrameBlocks(samples.length, BLOCK_FRAMES, (start, end) => {
    const squareRoot = Math.sqrt;
    let { previous, offset } = state;
    let previousRoot = squareRoot(kneePower + previous * previous);
    for (let frame = start; frame < end; frame++) {
      const sample = samples[frame];
      const root = squareRoot(kneePower + sample * sample);
      const clipped = (makeUp * (sample + previous)) / (root + previousRoot) - offset;
      samples[frame] = clipped;
      offset += clipped * DC_DRAIN;
      previous = sample;
      previousRoot = root;
    }
    state.previous = previous;
    state.offset = offset;
  });
}
