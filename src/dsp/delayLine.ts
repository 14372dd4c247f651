import { viewOf } from './viewOf';

/** Two views of the same memory: what is written at a frame is read from `delayed` at a later one. */
export interface DelayLine {
  written: Float32Array;
  delayed: Float32Array;
}

/** It is as long as the whole sound, so that its sample loop needs no index but the frame. */
export function createDelayLine(frames: number, delayFrames: number): DelayLine {
  const delayed = new Float32Array(delayFrames + frames);
  return { written: viewOf(delayed, delayFrames), delayed };
}
