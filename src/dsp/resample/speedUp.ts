import type { Work } from '@/src/work/work';

import { inFrameBlocks } from '../frameBlocks';
import { copyLoopSlice } from '../loopSlice';
import { createSilence, type StereoAudio } from '../stereoAudio';
import { designTaps, type Bell } from './bell';
import { brighten, SETTLING_FRAMES, type Brightening } from './brighten';
import type { Reading } from './reading';

/** In frames of the output. Just under ten, so that a speed a hair over 2 takes no extra pass. */
const BELL: Bell = { widthFrames: 9.99, steepness: 16.3 };
/** With that bell: flat to 19 kHz, and whatever is pushed past 25.3 kHz 68 dB down. */
const BRIGHTENING: Brightening = {
  feedforward: [3.1619621, 3.0750906, -0.088963, -0.0040344],
  feedback: [2.3069441, 1.9955957, 0.7407156, 0.1007999],
};
const PHASES = 512;
const TAPS_PER_PASS = 4;
const TAPS_PER_BLOCK = 6144;

/**
 * Brightening comes afterwards here, and would raise the noise of rounding a position to its phase.
 * So a position's taps are found along the slope from one phase's to the next's.
 */
interface TapTable {
  tapCount: number;
  tapsByPhase: Float64Array[];
  slopesByPhase: Float64Array[];
}

function* designTapTable(speed: number): Work<TapTable> {
  const widthFrames = BELL.widthFrames * speed;
  const tapCount = Math.ceil(widthFrames / TAPS_PER_PASS) * TAPS_PER_PASS;
  const tapsByPhase = yield* designTaps({ ...BELL, widthFrames }, tapCount, PHASES);
  const slopesByPhase: Float64Array[] = [];
  for (let phase = 0; phase < PHASES; phase += 1) {
    slopesByPhase.push(tapsByPhase[phase + 1].map((next, tap) => next - tapsByPhase[phase][tap]));
    yield;
  }
  return { tapCount, tapsByPhase, slopesByPhase };
}

/** Four taps a pass, for both channels: without a JIT the loop itself is a large part of the cost. */
function decimateBlock(
  { left, right }: StereoAudio,
  { firstPosition, speed }: Reading,
  { tapCount, tapsByPhase, slopesByPhase }: TapTable,
  { left: leftOut, right: rightOut }: StereoAudio,
  startFrame: number,
  endFrame: number,
): void {
  const firstTapPosition = firstPosition + 1 - tapCount / 2;
  for (let frame = startFrame; frame < endFrame; frame += 1) {
    const position = firstTapPosition + frame * speed;
    let at = position | 0;
    const exactPhase = (position - at) * PHASES;
    const phase = exactPhase | 0;
    const past = exactPhase - phase;
    const taps = tapsByPhase[phase];
    const slopes = slopesByPhase[phase];
    let leftSum = 0;
    let rightSum = 0;
    for (let tap = 0; tap < tapCount; tap += TAPS_PER_PASS, at += TAPS_PER_PASS) {
      const tap0 = taps[tap] + past * slopes[tap];
      const tap1 = taps[tap + 1] + past * slopes[tap + 1];
      const tap2 = taps[tap + 2] + past * slopes[tap + 2];
      const tap3 = taps[tap + 3] + past * slopes[tap + 3];
      leftSum += tap0 * left[at] + tap1 * left[at + 1] + tap2 * left[at + 2] + tap3 * left[at + 3];
      rightSum +=
        tap0 * right[at] + tap1 * right[at + 1] + tap2 * right[at + 2] + tap3 * right[at + 3];
    }
    leftOut[frame] = leftSum;
    rightOut[frame] = rightSum;
  }
}

/** Resamples a loop to fewer frames than it has. The bell widens, so that nothing aliases. */
export function* speedUp(loop: StereoAudio, frames: number): Work<StereoAudio> {
  const loopFrames = loop.left.length;
  const speed = loopFrames / frames;
  const table = yield* designTapTable(speed);
  const marginFrames = Math.ceil(SETTLING_FRAMES * speed) + table.tapCount;
  const padded = yield* copyLoopSlice(loop, -marginFrames, loopFrames + marginFrames);
  const reading: Reading = {
    firstPosition: marginFrames - SETTLING_FRAMES * speed,
    speed,
    frames: frames + 2 * SETTLING_FRAMES,
  };

  const output = createSilence(reading.frames);
  yield* inFrameBlocks(reading.frames, Math.ceil(TAPS_PER_BLOCK / table.tapCount), (start, end) =>
    decimateBlock(padded, reading, table, output, start, end),
  );
  yield* brighten(output, BRIGHTENING);
  return yield* copyLoopSlice(output, SETTLING_FRAMES, SETTLING_FRAMES + frames);
}
