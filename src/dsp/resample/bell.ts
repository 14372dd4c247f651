import type { Work } from '@/src/work/work';

import { inFrameBlocks } from '../frameBlocks';

/**
 * Weights that give the level of audio between two of its samples. A bell leaves as little aliasing
 * as a windowed sinc three times as wide, but it dulls the highs, which `brighten` makes up for.
 */
export interface Bell {
  widthFrames: number;
  steepness: number;
}

const TAPS_PER_BLOCK = 2048;

/** The cosh window: Kaiser's shape, without the Bessel function. */
function heightAt({ widthFrames, steepness }: Bell, distanceFrames: number): number {
  const position = (2 * distanceFrames) / widthFrames;
  return Math.cosh(steepness * Math.sqrt(Math.max(0, 1 - position * position))) - 1;
}

function tapsAt(bell: Bell, tapCount: number, fraction: number): Float64Array {
  const taps = new Float64Array(tapCount);
  let total = 0;
  for (let tap = 0; tap < tapCount; tap += 1) {
    taps[tap] = heightAt(bell, tap + 1 - tapCount / 2 - fraction);
    total += taps[tap];
  }
  for (let tap = 0; tap < tapCount; tap += 1) taps[tap] /= total;
  return taps;
}

/**
 * The weights of the nearest `tapCount` frames, earliest first, for each position from one frame to
 * the next in `phases` equal steps. Both ends are included.
 */
export function* designTaps(bell: Bell, tapCount: number, phases: number): Work<Float64Array[]> {
  const tapsByPhase: Float64Array[] = [];
  yield* inFrameBlocks(phases + 1, Math.ceil(TAPS_PER_BLOCK / tapCount), (start, end) => {
    for (let phase = start; phase < end; phase += 1) {
      tapsByPhase.push(tapsAt(bell, tapCount, phase / phases));
    }
  });
  return tapsByPhase;
}
