import { viewOf } from './viewOf';

/**
 * Two views of the same memory: what is written at a frame is read from `delayed` at a later one.
 * Unlike a ring, it needs no index but the frame.
 */
export interface DelayLine {
  written: Float32Array;
  delayed: Float32Array;
}

export function createDelayLine(blockFrames: number, delayFrames: number): DelayLine {
  const delayed = new Float32Array(delayFrames + blockFrames);
  return { written: viewOf(delayed, delayFrames), delayed };
}

/** Once a block is written, makes frame 0 the first of the next. */
export function advance({ written, delayed }: DelayLine): void {
  delayed.copyWithin(0, written.length);
}
