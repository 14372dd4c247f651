/** Reading audio between its samples, with all of its band kept. */
import type { Work } from '@/src/work/work';

import { inFrameBlocks } from '../frameBlocks';
import { createSilence, type StereoAudio } from '../stereoAudio';
import { designTaps, type Bell } from './bell';
import type { Reading } from './reading';

/** The input must have been brightened, and reach `INTERPOLATION_TAPS / 2` past each position. */
type Interpolate = (input: StereoAudio, reading: Reading) => Work<StereoAudio>;

export const INTERPOLATION_TAPS = 8;

const BELL: Bell = { widthFrames: INTERPOLATION_TAPS, steepness: 14.1 };
const BLOCK_FRAMES = 1024;

/** Written out, with each tap read once for both channels: without a JIT, loops and reads are costly. */
function interpolateBlock(
  { left, right }: StereoAudio,
  { firstPosition, speed }: Reading,
  tapsByPhase: Float64Array[],
  { left: leftOut, right: rightOut }: StereoAudio,
  startFrame: number,
  endFrame: number,
): void {
  const phases = tapsByPhase.length - 1;
  const firstTapPosition = firstPosition + 1 - INTERPOLATION_TAPS / 2;
  for (let frame = startFrame; frame < endFrame; frame += 1) {
    const position = firstTapPosition + frame * speed;
    const at = position | 0;
    const taps = tapsByPhase[((position - at) * phases + 0.5) | 0];
    const tap0 = taps[0];
    const tap1 = taps[1];
    const tap2 = taps[2];
    const tap3 = taps[3];
    const tap4 = taps[4];
    const tap5 = taps[5];
    const tap6 = taps[6];
    const tap7 = taps[7];
    leftOut[frame] =
      tap0 * left[at] +
      tap1 * left[at + 1] +
      tap2 * left[at + 2] +
      tap3 * left[at + 3] +
      tap4 * left[at + 4] +
      tap5 * left[at + 5] +
      tap6 * left[at + 6] +
      tap7 * left[at + 7];
    rightOut[frame] =
      tap0 * right[at] +
      tap1 * right[at + 1] +
      tap2 * right[at + 2] +
      tap3 * right[at + 3] +
      tap4 * right[at + 4] +
      tap5 * right[at + 5] +
      tap6 * right[at + 6] +
      tap7 * right[at + 7];
  }
}

/** A position between two samples is rounded to the nearest of `phases` steps. */
export function* createInterpolator(phases: number): Work<Interpolate> {
  const tapsByPhase = yield* designTaps(BELL, INTERPOLATION_TAPS, phases);
  return function* interpolate(input, reading) {
    const output = createSilence(reading.frames);
    yield* inFrameBlocks(reading.frames, BLOCK_FRAMES, (start, end) =>
      interpolateBlock(input, reading, tapsByPhase, output, start, end),
    );
    return output;
  };
}
