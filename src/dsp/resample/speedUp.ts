import type { Work } from '@/src/work/work';

import { inFrameBlocks } from '../frameBlocks';
import { copyLoopSlice } from '../loopSlice';
import { createSilence, type StereoAudio } from '../stereoAudio';
import { viewOf } from '../viewOf';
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
const PASSES_PER_BLOCK = 1536;

/**
 * Four neighbouring taps at one phase, and how each changes by the next. Brightening comes afterwards
 * here and would raise the noise of rounding a position to its phase, so it is not rounded.
 */
type Pass = Record<`${'tap' | 'slope'}${0 | 1 | 2 | 3}`, number>;

function passAt(first: number, taps: Float64Array, nextTaps: Float64Array): Pass {
  return {
    tap0: taps[first],
    tap1: taps[first + 1],
    tap2: taps[first + 2],
    tap3: taps[first + 3],
    slope0: nextTaps[first] - taps[first],
    slope1: nextTaps[first + 1] - taps[first + 1],
    slope2: nextTaps[first + 2] - taps[first + 2],
    slope3: nextTaps[first + 3] - taps[first + 3],
  };
}

function* designPasses(bell: Bell, passCount: number): Work<Pass[][]> {
  const tapsByPhase = yield* designTaps(bell, passCount * TAPS_PER_PASS, PHASES);
  const passesByPhase: Pass[][] = [];
  for (let phase = 0; phase < PHASES; phase += 1) {
    passesByPhase.push(
      Array.from({ length: passCount }, (_, pass) =>
        passAt(pass * TAPS_PER_PASS, tapsByPhase[phase], tapsByPhase[phase + 1]),
      ),
    );
    yield;
  }
  return passesByPhase;
}

/** Four taps a pass, for both channels: without a JIT the loop itself is a large part of the cost. */
function decimateBlock(
  { left, right }: StereoAudio,
  { firstPosition, speed }: Reading,
  passesByPhase: Pass[][],
  { left: leftOut, right: rightOut }: StereoAudio,
  startFrame: number,
  endFrame: number,
): void {
  const passCount = passesByPhase[0].length;
  const firstTapPosition = firstPosition + 1 - (passCount * TAPS_PER_PASS) / 2;
  for (let frame = startFrame; frame < endFrame; frame += 1) {
    const position = firstTapPosition + frame * speed;
    let at = position | 0;
    const exactPhase = (position - at) * PHASES;
    const phase = exactPhase | 0;
    const past = exactPhase - phase;
    const passes = passesByPhase[phase];
    let leftSum = 0;
    let rightSum = 0;
    for (let index = 0; index < passCount; index++, at += TAPS_PER_PASS) {
      const pass = passes[index];
      const tap0 = pass.tap0 + past * pass.slope0;
      const tap1 = pass.tap1 + past * pass.slope1;
      const tap2 = pass.tap2 + past * pass.slope2;
      const tap3 = pass.tap3 + past * pass.slope3;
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
  const bell = { ...BELL, widthFrames: BELL.widthFrames * speed };
  const passCount = Math.ceil(bell.widthFrames / TAPS_PER_PASS);
  const passesByPhase = yield* designPasses(bell, passCount);
  const marginFrames = Math.ceil(SETTLING_FRAMES * speed) + passCount * TAPS_PER_PASS;
  const padded = yield* copyLoopSlice(loop, -marginFrames, loopFrames + marginFrames);
  const reading: Reading = {
    firstPosition: marginFrames - SETTLING_FRAMES * speed,
    speed,
    frames: frames + 2 * SETTLING_FRAMES,
  };

  const output = createSilence(reading.frames);
  yield* inFrameBlocks(reading.frames, Math.ceil(PASSES_PER_BLOCK / passCount), (start, end) =>
    decimateBlock(padded, reading, passesByPhase, output, start, end),
  );
  yield* brighten(output, BRIGHTENING);
  const settled = (samples: Float32Array): Float32Array =>
    viewOf(samples, SETTLING_FRAMES, SETTLING_FRAMES + frames);
  return { left: settled(output.left), right: settled(output.right) };
}
