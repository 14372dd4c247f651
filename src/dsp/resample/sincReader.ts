import type { Work } from '@/src/work/work';

import { inFrameBlocks } from '../frameBlocks';
import { createSilence, type StereoAudio } from '../stereoAudio';
import { designSincFilter } from './sincFilter';

/** Reads audio between its samples, at a steady speed, through a windowed-sinc low-pass. */
export interface SincReader {
  /** How many input frames must lie on each side of a position that is read. */
  reachFrames: number;
  read(input: StereoAudio, firstPosition: number, frames: number): Work<StereoAudio>;
}

/**
 * Positions between two samples are rounded to one of this many. It divides by 3 and by 16, so
 * that the tape speeds need no rounding at all.
 */
const PHASES = 2352;
const TAPS_PER_PASS = 4;
const TAPS_PER_BLOCK = 4096;

/** Four taps a pass, for both channels: without a JIT the loop itself is a large part of the cost. */
function convolveFrame(
  { left, right }: StereoAudio,
  firstFrame: number,
  taps: Float32Array,
  output: StereoAudio,
  outputFrame: number,
): void {
  const tapCount = taps.length;
  let leftSum = 0;
  let rightSum = 0;
  for (let tap = 0; tap < tapCount; tap += TAPS_PER_PASS) {
    const tap0 = taps[tap];
    const tap1 = taps[tap + 1];
    const tap2 = taps[tap + 2];
    const tap3 = taps[tap + 3];
    const at0 = firstFrame + tap;
    const at1 = at0 + 1;
    const at2 = at0 + 2;
    const at3 = at0 + 3;
    leftSum += tap0 * left[at0] + tap1 * left[at1] + tap2 * left[at2] + tap3 * left[at3];
    rightSum += tap0 * right[at0] + tap1 * right[at1] + tap2 * right[at2] + tap3 * right[at3];
  }
  output.left[outputFrame] = leftSum;
  output.right[outputFrame] = rightSum;
}

/** `speed` is input frames per output frame. */
export function createSincReader(speed: number): SincReader {
  const { reachFrames, tapsAt } = designSincFilter(speed, TAPS_PER_PASS);
  const tapsByPhase = new Array<Float32Array | undefined>(PHASES + 1).fill(undefined);

  function* read(input: StereoAudio, firstPosition: number, frames: number): Work<StereoAudio> {
    const output = createSilence(frames);
    yield* inFrameBlocks(frames, Math.ceil(TAPS_PER_BLOCK / (2 * reachFrames)), (start, end) => {
      for (let frame = start; frame < end; frame += 1) {
        const position = firstPosition + frame * speed;
        const whole = position | 0;
        const phase = ((position - whole) * PHASES + 0.5) | 0;
        const taps = (tapsByPhase[phase] ??= tapsAt(phase / PHASES));
        convolveFrame(input, whole + 1 - reachFrames, taps, output, frame);
      }
    });
    return output;
  }

  return { reachFrames, read };
}
