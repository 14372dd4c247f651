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

/** The same for a loop that is set up afresh for each short stride, which is too little to yield for. */
export function inStrides(
  frames: number,
  strideFrames: number,
  processStride: (startFrame: number, endFrame: number) => void,
): Work<void> {
  return inFrameBlocks(frames, BLOCK_FRAMES, (firstFrame, lastFrame) => {
    for (let start = firstFrame; start < lastFrame; start += strideFrames) {
      processStride(start, Math.min(lastFrame, start + strideFrames));
    }
  });
}
