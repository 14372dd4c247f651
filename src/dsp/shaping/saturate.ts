import { BLOCK_FRAMES, inFrameBlocks } from '@/src/dsp/frameBlocks';
import type { Work } from '@/src/work/work';

interface Clipper {
  kneePower: number;
  makeUp: number;
  /** The last input, and the DC in the output so far. */
  previous: number;
  offset: number;
}

/** A high-pass at about 8 Hz. */
const DC_DRAIN = 0.001;

function clip(samples: Float32Array, start: number, end: number, clipper: Clipper): void {
  const squareRoot = Math.sqrt;
  const drain = DC_DRAIN;
  const { kneePower, makeUp } = clipper;
  let { previous, offset } = clipper;
  let previousRoot = squareRoot(kneePower + previous * previous);
  for (let frame = start; frame < end; frame++) {
    const sample = samples[frame];
    const root = squareRoot(kneePower + sample * sample);
    const clipped = (makeUp * (sample + previous)) / (root + previousRoot) - offset;
    samples[frame] = clipped;
    offset += clipped * drain;
    previous = sample;
    previousRoot = root;
  }
  clipper.previous = previous;
  clipper.offset = offset;
}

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
  const clipper = { kneePower, makeUp, previous: 0, offset: 0 };
  return inFrameBlocks(samples.length, BLOCK_FRAMES, (start, end) =>
    clip(samples, start, end, clipper),
  );
}
