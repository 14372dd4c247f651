import type { Work } from '@/src/work/work';

/** About a millisecond of a usual sample loop, without a JIT. */
export const BLOCK_FRAMES = 4096;

/** Runs a sample loop over `frames` frames, one block between each yield. */
export function* inFrameBlocks(
  frames: number,
  blockFrames: number,
  processBlock: (startFrame: number, endFrame: number) => void,
): Work<void> {
  for (let startFrame = 0; startFrame < frames; startFrame += blockFrames) {
    processBlock(startFrame, Math.min(frames, startFrame + blockFrames));
    yield;
  }
}
