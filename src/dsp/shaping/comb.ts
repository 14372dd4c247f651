import { inFrameBlocks } from '@/src/dsp/frameBlocks';
import { SAMPLE_RATE_HZ } from '@/src/music/time';
import type { Work } from '@/src/work/work';

const BLOCK_FRAMES = 8192;

/** Adds `source` to `target`, ringing at every multiple of `hz`. The source is used up. */
export function addComb(
  target: Float32Array,
  source: Float32Array,
  hz: number,
  feedback: number,
): Work<void> {
  const cycleFrames = Math.round(SAMPLE_RATE_HZ / hz);
  return inFrameBlocks(source.length, BLOCK_FRAMES, (start, end) => {
    for (let frame = start; frame < end; frame++) {
      const echo = frame < cycleFrames ? 0 : source[frame - cycleFrames] * feedback;
      target[frame] += source[frame] += echo;
    }
  });
}
