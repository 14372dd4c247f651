import type { Work } from '@/src/work/work';

import { inFrameBlocks } from '../frameBlocks';
import { createSilence, type StereoAudio } from '../stereoAudio';

/** Reads audio between its samples, at a steady speed, through a windowed-sinc low-pass. */
export interface SincReader {
  /** How many input frames must lie on each side of a position that is read. */
  reachFrames: number;
  read(input: StereoAudio, firstPosition: number, frames: number): Work<StereoAudio>;
}

/**
 * In terms of the lower of the two rates. Slowing down only has to remove the mirror images of
 * audible sound, which lie further off than the aliases of speeding up, so it needs fewer taps.
 */
const SPEEDING_FILTER = { taps: 28, cutoffCyclesPerFrame: 0.45 };
const SLOWING_FILTER = { taps: 20, cutoffCyclesPerFrame: 0.475 };
const WINDOW_STEEPNESS = 6.6;

/**
 * Positions between two samples are rounded to one of this many. It is 147 × 16, so that 48 to
 * 44.1 kHz (160 : 147) and the tape speeds need no rounding at all.
 */
const PHASES = 2352;
const TAPS_PER_PASS = 4;
const TAPS_PER_BLOCK = 4096;

function sinc(position: number): number {
  return position === 0 ? 1 : Math.sin(Math.PI * position) / (Math.PI * position);
}

/** The cosh window: Kaiser's shape, without the Bessel function. `position` runs from −1 to 1. */
function windowAt(position: number): number {
  return Math.cosh(WINDOW_STEEPNESS * Math.sqrt(1 - position * position)) - 1;
}

function designTaps(reachFrames: number, cutoff: number, fraction: number): Float32Array {
  const taps = new Float32Array(2 * reachFrames);
  let total = 0;
  for (let tap = 0; tap < taps.length; tap += 1) {
    const distance = tap + 1 - reachFrames - fraction;
    taps[tap] = sinc(2 * cutoff * distance) * windowAt(distance / reachFrames);
    total += taps[tap];
  }
  for (let tap = 0; tap < taps.length; tap += 1) taps[tap] /= total;
  return taps;
}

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

/** Stems rest for bars at a time. Where there is sound, this stops at the first sample. */
function isSilent({ left, right }: StereoAudio, firstFrame: number, lastFrame: number): boolean {
  return [left, right].every((channel) =>
    channel.subarray(firstFrame, lastFrame + 1).every((sample) => sample === 0),
  );
}

/** `speed` is input frames per output frame. Above 1 the filter narrows, so that nothing aliases. */
export function createSincReader(speed: number): SincReader {
  const filter = speed > 1 ? SPEEDING_FILTER : SLOWING_FILTER;
  const narrowing = Math.max(1, speed);
  const passes = Math.ceil((filter.taps * narrowing) / TAPS_PER_PASS);
  const reachFrames = (passes * TAPS_PER_PASS) / 2;
  const cutoff = filter.cutoffCyclesPerFrame / narrowing;
  const tapsByPhase = new Array<Float32Array | undefined>(PHASES + 1).fill(undefined);

  function* read(input: StereoAudio, firstPosition: number, frames: number): Work<StereoAudio> {
    const output = createSilence(frames);
    yield* inFrameBlocks(frames, Math.ceil(TAPS_PER_BLOCK / (2 * reachFrames)), (start, end) => {
      const firstRead = Math.floor(firstPosition + start * speed) - reachFrames;
      const lastRead = Math.floor(firstPosition + end * speed) + reachFrames;
      if (isSilent(input, firstRead, lastRead)) return;

      for (let frame = start; frame < end; frame += 1) {
        const position = firstPosition + frame * speed;
        const whole = position | 0;
        const phase = ((position - whole) * PHASES + 0.5) | 0;
        const taps = (tapsByPhase[phase] ??= designTaps(reachFrames, cutoff, phase / PHASES));
        convolveFrame(input, whole + 1 - reachFrames, taps, output, frame);
      }
    });
    return output;
  }

  return { reachFrames, read };
}
