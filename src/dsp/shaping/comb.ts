import { inFrameBlocks } from '@/src/dsp/frameBlocks';
import { SAMPLE_RATE_HZ } from '@/src/music/time';
import type { Work } from '@/src/work/work';

const BLOCK_FRAMES = 16_384;

/** Makes a sound ring at every multiple of `hz`, or with negative feedback halfway between them. */
export function applyComb(samples: Float32Array, hz: number, feedback: number): Work<void> {
  const later = samples.subarray(Math.round(SAMPLE_RATE_HZ / hz));
  return inFrameBlocks(later.length, BLOCK_FRAMES, (start, end) => {
    for (let frame = start; frame < end; frame++) later[frame] += samples[frame] * feedback;
  });
}
